import {SERVER_URL} from './environment';
import {submitQuickAdd} from './guests';
import type {Phone} from './phone';

/** Starts and ends on Event Home. */
export async function addAndCheckInGuest(phone: Phone, guestLine: string) {
  await submitQuickAdd(phone, guestLine, 'Add & check in');
}

/** Starts on Event Home. */
export async function searchGuests(phone: Phone, query: string) {
  await phone.tapButton('Search guests');
  await phone.getField('Name or invite code').fill(query);
}

export function getCheckInMark(phone: Phone, clockTime = '') {
  return phone.page.getByRole('img', {name: `Checked in at ${clockTime}`});
}

/** The phone stays online and can load the app, but no request reaches the server. */
export async function blockServer({page}: Phone) {
  await page.route(`${SERVER_URL}/**`, route => route.abort());
  await page.routeWebSocket('**/socket', socket => socket.close());
}
