import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../constants/layout';
import {useAppTheme} from '../constants/theme';
import {useAlertPages} from '../queries/alerts';
import {formatCount} from '../utils/formatNumber';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import type {IconButtonProps} from './IconButton';

const MAX_SHOWN_COUNT = 9;

export function AlertsButton({variant}: Pick<IconButtonProps, 'variant'>) {
  const navigation = useNavigation();
  const {colors} = useAppTheme();
  const unreadCount = useAlertPages().data?.pages[0].unread_count ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          unreadCount > 0
            ? `Alerts, ${formatCount(unreadCount)} unread`
            : 'Alerts'
        }
        variant={variant}
        onPress={() => navigation.navigate('Alerts')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          style={[styles.badge, {backgroundColor: colors.error}]}>
          <AppText
            variant="captionBold"
            color="onStatus"
            allowFontScaling={false}
            isCentered>
            {unreadCount > MAX_SHOWN_COUNT
              ? `${MAX_SHOWN_COUNT}+`
              : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    right: -4,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.round,
    pointerEvents: 'none',
  },
});
