import {SERVER_URL} from './environment';
import type {Phone} from './phone';
import {expect} from './test';

/** Starts and ends on Event Home. */
export async function addAndCheckInGuest(phone: Phone, guestLine: string) {
  await phone.tapButton('Quick add');
  await phone.getField('Guest name').fill(guestLine);
  await phone.tapButton('Add & check in');
  await expect(phone.getField('Guest name')).toHaveValue('');
  await phone.getButton('Close').click({position: {x: 10, y: 10}});
  await expect(phone.getField('Guest name')).toBeHidden();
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
