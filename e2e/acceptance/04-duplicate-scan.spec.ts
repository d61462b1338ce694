import moment from 'moment-timezone';
import {freezeTime} from '../support/door';
import {createEvent} from '../support/server';
import {expect, test} from '../support/test';

test('acceptance check 4: scanning a checked-in guest again shows "Already checked in at" and the time', async ({
  openPhone,
}) => {
  const event = await createEvent({time_zone: 'Asia/Kolkata'});
  const guest = await event.addGuest();
  const phone = await openPhone({user: await event.addMember('door'), event});
  const advanceTime = await freezeTime(phone);
  const fetchCheckInTime = async () =>
    (await event.fetchGuest(guest.id)).checked_in_at;
  await phone.tapButton('Scan');
  await phone.scanCode(guest.qr_code);
  await phone.tapButton('Check in');
  await expect.poll(fetchCheckInTime).not.toBeNull();

  await advanceTime(2000);
  await phone.scanCode(guest.qr_code);

  const expectedTime = moment(await fetchCheckInTime())
    .tz('Asia/Kolkata')
    .format('HH:mm');
  await expect(
    phone.getText(`Already checked in at ${expectedTime}`),
  ).toBeVisible();
});
