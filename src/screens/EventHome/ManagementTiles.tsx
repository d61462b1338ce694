import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {useCardStyle} from '../../components/Card';
import {Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {SIZES} from '../../constants/layout';
import {hasPermission} from '../../domain/permissions';
import type {EventDetails} from '../../types/entities';

const TILES = [
  {route: 'Stats', icon: ChartColumn, permission: 'view_reports'},
  {route: 'Team', icon: Users, permission: 'manage_team'},
  {route: 'Activity', icon: History, permission: 'view_reports'},
  {route: 'Plan', icon: Ticket, permission: 'view_event'},
] as const;

export function ManagementTiles({
  details: {event, membership},
}: {
  details: EventDetails;
}) {
  const navigation = useNavigation();
  const cardStyle = useCardStyle();
  return (
    <Row gap={8}>
      {TILES.filter(tile =>
        hasPermission(membership.role, tile.permission),
      ).map(({route, icon}) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route, {eventId: event.id})}
          style={[cardStyle, styles.tile]}>
          <Icon icon={icon} color="primaryText" size={22} />
          <AppText variant="caption" numberOfLines={1}>
            {route}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
