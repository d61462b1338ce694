import {useNavigation} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {useHeaderStyle} from '../../components/ScreenHeader';
import {RADII, SIZES} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {isEventFull} from '../../domain/capacity';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';

/** The close button and the live headcount. */
export function ScannerHeader({view}: {view: EventView}) {
  const navigation = useNavigation();
  const {colors} = useAppTheme();
  const {arrivedCount} = view.counts;
  const {capacity} = view.details.event;
  const countColor = isEventFull(view) ? 'error' : 'onCover';
  return (
    <Row isSpread gap={8} style={useHeaderStyle()}>
      <IconButton
        icon={X}
        label="Close scanner"
        variant="cover"
        onPress={navigation.goBack}
      />
      <Row
        gap={6}
        style={[
          styles.count,
          {
            backgroundColor: colors.background,
            borderColor: colors.coverControlOutline,
          },
        ]}>
        <Icon icon={Users} color={countColor} size={18} />
        <AppText
          variant="bodyBold"
          color={countColor}
          isTabular
          aria-label={`${arrivedCount} of ${capacity} checked in`}>
          {`${formatCount(arrivedCount)} / ${formatCount(capacity)}`}
        </AppText>
      </Row>
      <View style={styles.spacer} />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  spacer: {width: SIZES.touchTarget, flexShrink: 1},
});
