import {useNavigation} from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import {Button} from '../../components/Button';
import {useConfirmation} from '../../components/Confirmation';
import {getMailStatus} from '../../domain/invitationMail';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useMailInvitations} from '../../queries/invitations';
import {useIsOnline} from '../../sync/hooks';
import type {Guest} from '../../types/entities';

export function EmailButton({eventId, guest}: {eventId: string; guest: Guest}) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const mailInvitations = useMailInvitations(eventId);
  const isOnline = useIsOnline();
  const status = getMailStatus(guest);
  const [sendInvitation, isSending] = useConfirmedAction({
    title: status === 'sent' ? 'Email it again?' : 'Email this invitation?',
    message: `It goes to ${guest.contact}, with the QR code and a link to answer.`,
    confirmLabel: 'Send',
    isDestructive: false,
    failureTitle: 'Couldn’t email the invitation',
    action: () => mailInvitations.mutateAsync({guest_id: guest.id}),
  });

  async function requestAddress() {
    const isConfirmed = await requestConfirmation({
      title: 'No email address',
      message: `Add one for ${guest.name}, or share the invitation another way.`,
      confirmLabel: 'Add address',
    });
    if (isConfirmed) {
      navigation.navigate(
        'GuestForm',
        {eventId, guestId: guest.id},
        {pop: true},
      );
    }
  }

  return (
    <Button
      label="Email"
      icon={Mail}
      variant="secondary"
      isBusy={isSending}
      isDisabled={!isOnline || status === 'queued'}
      onPress={status === 'no_address' ? requestAddress : sendInvitation}
    />
  );
}
