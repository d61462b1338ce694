import {
  listNotifications,
  openAlerts,
  waitForNotification,
} from '../support/alerts';
import {createEvent} from '../support/server';
import {expect, test} from '../support/test';

test('acceptance check 12: other managers get a new guest alert, and the adder does not', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const adder = await openPhone({
    user: await event.addMember('manager'),
    event,
  });
  const otherManager = await openPhone({
    user: await event.addMember('manager', {displayName: 'Ines Duarte'}),
    event,
  });

  await adder.tapButton('Quick add');
  await adder.getField('Guest name').fill('Grace Liu');
  await adder.tapButton('Add');

  await waitForNotification(otherManager, '1 new guest: Grace Liu');
  await openAlerts(otherManager);
  await expect(
    otherManager.getText('Added by Omar Haddad · Ember Nights'),
  ).toBeVisible();

  expect(await listNotifications(adder)).toEqual([]);
  await adder.page.reload();
  await openAlerts(adder);
  await expect(adder.getText('No alerts yet')).toBeVisible();
});
