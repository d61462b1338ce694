import {PNG} from 'pngjs';
import {decodeQrCode} from './decodeQrCode';
import {SERVER_URL} from './environment';
import {openGuest} from './guests';
import type {Phone} from './phone';

const BACKGROUND_MARGIN = 60;

export function getInvitationUrl(guest: {link_token: string | null}) {
  return `${SERVER_URL}/invitations/${guest.link_token}`;
}

/** Decodes the image as a dark chat or mail client shows it: over and surrounded by black. */
export function decodeQrOnBlack(pngBase64: string) {
  const image = PNG.sync.read(Buffer.from(pngBase64, 'base64'));
  const canvas = new PNG({
    width: image.width + 2 * BACKGROUND_MARGIN,
    height: image.height + 2 * BACKGROUND_MARGIN,
  });
  PNG.bitblt(
    image,
    canvas,
    0,
    0,
    image.width,
    image.height,
    BACKGROUND_MARGIN,
    BACKGROUND_MARGIN,
  );
  // Colour type 2 has no alpha channel, so transparent pixels take `bgColor`.
  return decodeQrCode(
    PNG.sync.write(canvas, {
      colorType: 2,
      bgColor: {red: 0, green: 0, blue: 0},
    }),
  );
}

/** Starts on Event Home. */
export async function openInvitation(phone: Phone, guestName: string) {
  await openGuest(phone, guestName);
  await phone.tapButton('Share invitation');
  await phone.page
    .getByRole('heading', {name: 'Invitation', exact: true})
    .waitFor();
}

/** Starts on Event Home. */
export async function openMailing(phone: Phone) {
  await phone.tapButton(/^Main list/);
  await phone.tapButton('More');
  await phone.tapButton('Email invitations');
}

export async function sendMailing(phone: Phone) {
  await phone.tapButton(/^Send \d+ invitations?$/);
  await phone.tapButton('Send');
}
