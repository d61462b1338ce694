import {listNotifications, waitForNotification} from '../support/alerts';
import {createEvent} from '../support/server';
import {expect, test} from '../support/test';

test('acceptance check 3: a scanned Super VIP is named in the pop-up, and the manager gets an arrival push', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest({
    name: 'Amara Okafor',
    tierName: 'Super VIP',
  });
  const manager = await openPhone({
    user: await event.addMember('manager'),
    event,
  });
  const door = await openPhone({user: await event.addMember('door'), event});

  await door.tapButton('Scan');
  await door.scanCode(guest.qr_code);
  const popup = door.page.getByRole('dialog', {name: 'Check-in'});
  await expect(popup).toContainText('Amara Okafor');
  await expect(popup).toContainText('Super VIP');
  expect(await listNotifications(manager)).toEqual([]);
  await door.tapButton('Check in');

  const notification = await waitForNotification(
    manager,
    'Amara Okafor arrived',
  );
  expect(notification.body).toMatch(/^Super VIP · Ember Nights · \d\d:\d\d$/);
});
