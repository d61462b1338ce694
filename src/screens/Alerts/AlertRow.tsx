import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {Dot} from '../../components/Dot';
import {Column} from '../../components/Flex';
import {ListRow} from '../../components/ListRow';
import {useAppTheme} from '../../constants/theme';
import {getTierColors, TIER_ICONS} from '../../constants/tierStyle';
import type {Alert} from '../../types/entities';
import {formatPastTime} from '../../utils/formatTime';
import {describeAlert} from './describeAlert';
import {useOpenAlertSubject} from './useOpenAlertSubject';

interface AlertRowProps {
  alert: Alert;
  isNew: boolean;
  currentTime: number;
}

export function AlertRow({alert, isNew, currentTime}: AlertRowProps) {
  const {colors} = useAppTheme();
  const openSubject = useOpenAlertSubject();
  const time = formatPastTime(alert.created_at, alert.time_zone, currentTime);
  return (
    <ListRow
      {...describeAlert(alert)}
      leading={<AlertIcon alert={alert} />}
      trailing={
        <Column gap={6} style={styles.status}>
          <AppText
            variant="caption"
            color="textSecondary"
            isTabular
            style={styles.time}>
            {time.replace(', ', '\n')}
          </AppText>
          {isNew && (
            <View accessible role="img" aria-label="Unread">
              <Dot color={colors.primary} />
            </View>
          )}
        </Column>
      }
      hasChevron={false}
      onPress={() => openSubject(alert)}
    />
  );
}

function AlertIcon({alert: {kind, payload}}: {alert: Alert}) {
  const theme = useAppTheme();
  const {tier_icon = 'none', tier_color = theme.colors.primary} = payload;
  switch (kind) {
    case 'vip_arrival':
      return (
        <IconAvatar
          icon={TIER_ICONS[tier_icon] ?? UserCheck}
          colors={getTierColors(tier_color, theme)}
        />
      );
    case 'event_full':
      return <IconAvatar icon={Users} tone="error" />;
    case 'list_full':
      return <IconAvatar icon={TriangleAlert} tone="warning" />;
    case 'new_guest':
      return <IconAvatar icon={UserPlus} />;
  }
}

const styles = StyleSheet.create({
  status: {alignItems: 'flex-end'},
  time: {textAlign: 'right'},
});
