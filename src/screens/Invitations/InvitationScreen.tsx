import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import UserX from 'lucide-react-native/icons/user-x';
import {useRef} from 'react';
import type Svg from 'react-native-svg';
import {Button} from '../../components/Button';
import {EventGate} from '../../components/EventGate';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {showFailureToast} from '../../components/Toast';
import {UnavailableScreen} from '../../components/UnavailableScreen';
import {useServices} from '../../context/services';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {ScreenProps} from '../../navigation/routes';
import type {EventDetails, Guest} from '../../types/entities';
import {EmailButton} from './EmailButton';
import {MailStatusNotice} from './MailStatusNotice';
import {Pass} from './Pass';
import {buildShareContent} from './shareContent';

const TITLE = 'Invitation';

const UNAVAILABLE_STATES = {
  deleted: {
    icon: UserX,
    title: 'This guest was removed',
    message: 'They’re no longer on your lists, so there’s nothing to share.',
  },
  unsynced: {
    icon: CloudOff,
    title: 'No invite code yet',
    message: 'This guest gets their code when your phone next syncs.',
  },
};

export function InvitationScreen({route}: ScreenProps<'Invitation'>) {
  const {eventId, guestId} = route.params;
  return (
    <EventGate eventId={eventId} title={TITLE} permission="edit_guests">
      {view => {
        const guest = view.guests.getById(guestId);
        if (!guest || guest.deleted_at) {
          return (
            <UnavailableScreen
              screenTitle={TITLE}
              {...UNAVAILABLE_STATES.deleted}
            />
          );
        }
        return guest.qr_code && guest.link_token ? (
          <Invitation
            details={view.details}
            guest={guest}
            code={guest.qr_code}
          />
        ) : (
          <UnavailableScreen
            screenTitle={TITLE}
            {...UNAVAILABLE_STATES.unsynced}
          />
        );
      }}
    </EventGate>
  );
}

function Invitation(props: {
  details: EventDetails;
  guest: Guest;
  code: string;
}) {
  const {guest} = props;
  const {event} = props.details;
  const {serverUrl, sharing} = useServices();
  const qrCodeRef = useRef<Svg | null>(null);
  const [shareInvitation, isSharing] = useAsyncAction(async () => {
    try {
      const pngBase64 = await new Promise<string>(resolve =>
        qrCodeRef.current?.toDataURL(resolve),
      );
      await sharing.openShareSheet(
        buildShareContent({serverUrl, event, guest, pngBase64}),
      );
    } catch (error) {
      showFailureToast('Couldn’t share the invitation', error);
    }
  });

  const footer = (
    <>
      <EmailButton eventId={event.id} guest={guest} />
      <Button
        label="Share invitation"
        icon={Share}
        flex={1}
        isBusy={isSharing}
        onPress={shareInvitation}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <OfflineNotice action="Email" />
      <MailStatusNotice guest={guest} />
      <Pass
        {...props}
        getQrCodeRef={svg => {
          qrCodeRef.current = svg;
        }}
      />
    </Screen>
  );
}
