import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {showFailureToast} from '../../components/Toast';
import {SPACING} from '../../constants/layout';
import {useAppTheme} from '../../constants/theme';
import {getTierColors} from '../../constants/tierStyle';
import {getTier} from '../../domain/eventDetails';
import {getMailStatus} from '../../domain/invitationMail';
import {useMailInvitations} from '../../queries/invitations';
import {useIsOnline} from '../../sync/hooks';
import type {EventDetails, Guest} from '../../types/entities';
import {MAIL_FAILURE_CAUSES} from './labels';

/** Opens the guest's form, where an address can be added or corrected. */
export function RecipientRow({
  details,
  guest,
}: {
  details: EventDetails;
  guest: Guest;
}) {
  const eventId = details.event.id;
  const navigation = useNavigation();
  const tierColors = getTierColors(
    getTier(details, guest.tier_id).color,
    useAppTheme(),
  );
  const status = getMailStatus(guest);
  const failureCause = MAIL_FAILURE_CAUSES[status];
  return (
    <>
      <ListRow
        title={guest.name}
        detail={guest.contact ?? undefined}
        maxDetailLineCount={1}
        leading={<Avatar name={guest.name} colors={tierColors} />}
        trailing={
          <>
            {status === 'queued' && <Icon icon={Clock} color="primaryText" />}
            {status === 'sent' && <Icon icon={MailCheck} color="success" />}
          </>
        }
        hasChevron={status !== 'queued' && status !== 'sent'}
        onPress={() =>
          navigation.navigate('GuestForm', {eventId, guestId: guest.id})
        }
      />
      {failureCause && (
        <Row style={styles.failure}>
          <AppText variant="small" color="error" style={styles.cause}>
            {failureCause}
          </AppText>
          <RetryButton key={guest.id} eventId={eventId} guest={guest} />
        </Row>
      )}
    </>
  );
}

function RetryButton({eventId, guest}: {eventId: string; guest: Guest}) {
  const {mutateAsync: mailInvitations, isPending} = useMailInvitations(eventId);
  const isOnline = useIsOnline();
  return (
    <Button
      label="Retry"
      aria-label={`Retry ${guest.name}`}
      variant="secondary"
      layout="compact"
      isBusy={isPending}
      isDisabled={!isOnline}
      onPress={() =>
        mailInvitations({guest_id: guest.id}).catch(error =>
          showFailureToast(`Couldn’t email ${guest.name}`, error),
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  failure: {paddingBottom: SPACING.gap},
  cause: {flex: 1},
});
