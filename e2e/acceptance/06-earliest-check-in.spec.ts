import {formatClockTime} from '../../src/utils/formatTime';
import {createEvent} from '../support/server';
import {getCheckInMark, searchGuests} from '../support/sync';
import {expect, test} from '../support/test';

test('acceptance check 6: the server keeps the earlier of two offline check-ins', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const doorUser = await event.addMember('door');
  const earlierPhone = await openPhone({user: doorUser, event});
  const laterPhone = await openPhone({user: event.owner, event});
  const fetchCheckIns = async () =>
    (await event.fetchGuest(guest.id)).check_ins;
  for (const phone of [earlierPhone, laterPhone]) {
    await phone.setOffline(true);
    await searchGuests(phone, 'Sam');
    await phone.tapButton('Check in Sam Lee');
    await expect(getCheckInMark(phone)).toBeVisible();
  }

  await laterPhone.setOffline(false);
  await expect.poll(fetchCheckIns).toHaveLength(1);
  const [laterCheckIn] = await fetchCheckIns();
  await earlierPhone.setOffline(false);
  await expect.poll(fetchCheckIns).toHaveLength(2);

  const {checked_in_at, checked_in_by} = await event.fetchGuest(guest.id);
  expect(checked_in_by).toBe(doorUser.id);
  expect(Date.parse(checked_in_at!)).toBeLessThan(
    Date.parse(laterCheckIn.checked_in_at),
  );
  const expectedTime = formatClockTime(
    checked_in_at!,
    event.details.event.time_zone,
  );
  await expect(getCheckInMark(laterPhone, expectedTime)).toBeVisible();
  await laterPhone.tapButton('Back');
  await expect(laterPhone.getCapacityBar()).toHaveAttribute(
    'aria-valuenow',
    '1',
  );
});
