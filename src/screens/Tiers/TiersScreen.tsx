import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EventGate} from '../../components/EventGate';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {useSyncEngine} from '../../context/session';
import {MAX_TIER_COUNT} from '../../domain/groupForms';
import type {ScreenProps} from '../../navigation/routes';
import type {EventView} from '../../types/eventView';
import {formatCount} from '../../utils/formatNumber';
import {joinDetails} from '../../utils/formatText';
import {TierAvatar} from './TierAvatar';
import {describePayment} from './tierLabels';

export function TiersScreen({route}: ScreenProps<'Tiers'>) {
  return (
    <EventGate
      eventId={route.params.eventId}
      title="Tiers"
      permission="edit_event">
      {view => <TierList view={view} />}
    </EventGate>
  );
}

function TierList({view: {details, counts}}: {view: EventView}) {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const eventId = details.event.id;
  const isAtLimit = details.tiers.length >= MAX_TIER_COUNT;
  return (
    <Screen
      title="Tiers"
      onRefresh={() => engine.refreshEvent(eventId)}
      footer={
        <Button
          label="New tier"
          icon={Plus}
          flex={1}
          isDisabled={isAtLimit}
          onPress={() => navigation.navigate('TierForm', {eventId})}
        />
      }>
      <OfflineNotice action="Changing tiers" />
      {isAtLimit && (
        <Notice
          tone="neutral"
          message={`An event can have ${MAX_TIER_COUNT} tiers. Delete one to add another.`}
        />
      )}
      <AppText color="textSecondary">
        A tier tells the door who is in front of them. A bell means that you get
        an alert when one of its guests arrives.
      </AppText>
      <RowGroup>
        {details.tiers.map(tier => {
          const {listedCount, arrivedCount} = counts.byTier[tier.id];
          return (
            <ListRow
              key={tier.id}
              title={tier.name}
              detail={joinDetails(
                describePayment(tier),
                listedCount + arrivedCount === 0
                  ? 'No guests'
                  : `${formatCount(arrivedCount)}/${formatCount(listedCount)}\u00A0in`,
              )}
              leading={<TierAvatar tier={tier} />}
              trailing={
                tier.notify_on_arrival && (
                  <View accessible role="img" aria-label="Notifies on arrival">
                    <Icon icon={BellRing} color="primaryText" size={18} />
                  </View>
                )
              }
              onPress={() =>
                navigation.navigate('TierForm', {eventId, tierId: tier.id})
              }
            />
          );
        })}
      </RowGroup>
    </Screen>
  );
}
