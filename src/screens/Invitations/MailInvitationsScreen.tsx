import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import {useMemo} from 'react';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {EventGate} from '../../components/EventGate';
import {Column} from '../../components/Flex';
import {MissingList} from '../../components/MissingList';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen, ScreenFrame} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionedList} from '../../components/SectionedList';
import {Skeleton} from '../../components/Skeleton';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {UnavailableScreen} from '../../components/UnavailableScreen';
import {useSyncEngine} from '../../context/session';
import {findList} from '../../domain/eventDetails';
import {
  countMailableGuests,
  groupByMailStatus,
  listFailedGuests,
} from '../../domain/invitationMail';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import type {RouteParams, ScreenProps} from '../../navigation/routes';
import {useMailInvitations} from '../../queries/invitations';
import {useIsOnline} from '../../sync/hooks';
import type {EventView} from '../../types/eventView';
import {formatQuantity} from '../../utils/formatNumber';
import {MailingSummary} from './MailingSummary';
import {RecipientRow} from './RecipientRow';

const TITLE = 'Email invitations';

export function MailInvitationsScreen({route}: ScreenProps<'MailInvitations'>) {
  const {eventId, listId} = route.params;
  return (
    <EventGate eventId={eventId} title={TITLE} permission="edit_guests">
      {view =>
        // The server mails the whole list, so a partial count would understate the mailing.
        view.download ? (
          <Screen title={TITLE}>
            <SyncBanner view={view} />
            <Skeleton cardHeights={[140]} />
          </Screen>
        ) : (
          <Mailing view={view} listId={listId} />
        )
      }
    </EventGate>
  );
}

function Mailing({
  view: {details, guests},
  listId,
}: {
  view: EventView;
  listId: string;
}) {
  const eventId = details.event.id;
  const engine = useSyncEngine();
  const list = findList(details, listId);
  const listGuests = useMemo(
    () => guests.getListedGuests().filter(guest => guest.list_id === listId),
    [guests, listId],
  );
  const groups = useMemo(() => groupByMailStatus(listGuests), [listGuests]);
  const sections = useMemo(
    () => [
      {title: 'Couldn’t send', items: listFailedGuests(groups)},
      {title: 'Sending', items: groups.queued},
      {title: 'Not sent yet', items: groups.unsent},
      {title: 'Sent', items: groups.sent},
      {title: 'No email address', items: groups.no_address},
    ],
    [groups],
  );
  const mailableCount = countMailableGuests(groups);

  if (!list) {
    return <MissingList title={TITLE} />;
  }
  if (groups.no_address.length === listGuests.length) {
    return (
      <UnavailableScreen
        screenTitle={TITLE}
        icon={Mail}
        title="No email addresses yet"
        message="Add an address to guests on this list, or share each invitation from the guest’s own screen."
      />
    );
  }
  return (
    <ScreenFrame>
      <ScreenHeader title={TITLE} />
      <SectionedList
        sections={sections}
        renderRow={guest => <RecipientRow details={details} guest={guest} />}
        header={
          <Column>
            <OfflineNotice action="Sending invitations" />
            <MailingSummary listName={list.name} groups={groups} />
          </Column>
        }
        onRefresh={() => engine.refreshEvent(eventId)}
      />
      {mailableCount > 0 && (
        <BottomBar>
          <SendButton
            eventId={eventId}
            listId={listId}
            guestCount={mailableCount}
          />
        </BottomBar>
      )}
    </ScreenFrame>
  );
}

function SendButton({
  eventId,
  listId,
  guestCount,
}: RouteParams['MailInvitations'] & {guestCount: number}) {
  const mailInvitations = useMailInvitations(eventId);
  const label = `Send ${formatQuantity(guestCount, 'invitation')}`;
  const [sendInvitations, isSending] = useConfirmedAction({
    title: `${label}?`,
    message:
      'Each guest gets their own QR code and a link to answer. Guests who already have one aren’t emailed again.',
    confirmLabel: 'Send',
    isDestructive: false,
    failureTitle: 'Couldn’t send the invitations',
    action: () => mailInvitations.mutateAsync({list_id: listId}),
  });
  return (
    <Button
      label={label}
      icon={Send}
      flex={1}
      isBusy={isSending}
      isDisabled={!useIsOnline()}
      onPress={sendInvitations}
    />
  );
}
