import {getHeadcount} from '../../domain/arrival';
import type {ShareContent} from '../../services/files';
import type {Event, Guest} from '../../types/entities';
import {joinDetails} from '../../utils/formatText';
import {formatSchedule} from '../../utils/formatTime';

interface InvitationContent {
  serverUrl: string;
  event: Event;
  /** A synced guest, who has `qr_code` and `link_token`. */
  guest: Guest;
  pngBase64: string;
}

export function buildShareContent({
  serverUrl,
  event,
  guest,
  pngBase64,
}: InvitationContent): ShareContent {
  const title = `${guest.name}, you’re invited to ${event.name}`.replace(
    /\s+/g,
    ' ',
  );
  return {
    title,
    message: [
      title,
      joinDetails(
        formatSchedule(event),
        event.venue,
        `Admits ${getHeadcount(guest)}`,
      ),
      '',
      `Invite code: ${guest.qr_code}`,
      `Your pass and RSVP: ${serverUrl}/invitations/${guest.link_token}`,
    ].join('\n'),
    // The name is unique, because a receiving app can read the file after the next share.
    file: {
      name: `invitation-${guest.qr_code}.png`,
      mimeType: 'image/png',
      base64: pngBase64,
    },
  };
}
