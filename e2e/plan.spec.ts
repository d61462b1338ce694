import type {TestEvent} from '../test/support/testEvent';
import {openMenuItem, startUpgrade} from './support/eventSettings';
import type {Phone} from './support/phone';
import {createEvent} from './support/server';
import {expect, test as baseTest} from './support/test';

const FULL_PLAN_TEXT = 'Paid. This event can be any size.';

/** `owner` is the owner's phone, on Plan. */
const test = baseTest.extend<{event: TestEvent; owner: Phone}>({
  async event({}, provideFixture) {
    await provideFixture(await createEvent());
  },
  async owner({event, openPhone}, provideFixture) {
    const phone = await openPhone({user: event.owner, event});
    await phone.tapButton('Plan');
    await provideFixture(phone);
  },
});

test('Plan counts plus-ones, live', async ({event, owner}) => {
  await event.addGuest({plus_ones: 4});

  await expect(owner.getText('19')).toBeVisible();
  await expect(owner.getText(/^5 of 24 used/)).toBeVisible();
});

test('a confirmed purchase ends on the full plan', async ({owner}) => {
  await startUpgrade(owner, 'confirm');

  await expect(owner.getText(FULL_PLAN_TEXT)).toBeVisible();
});

test('a declined purchase returns to the free plan', async ({owner}) => {
  await startUpgrade(owner, 'decline');

  await expect(owner.getText('The purchase didn’t go through')).toBeVisible();
  await expect(owner.getText('Free')).toBeVisible();
});

test('a hanging purchase can be cancelled', async ({owner}) => {
  await startUpgrade(owner, 'hang');

  await owner.tapButton('Cancel upgrade');

  await expect(owner.getButton(/^Upgrade this event/)).toBeEnabled();
});

test('another member follows a hanging purchase and its restore, read-only', async ({
  event,
  owner,
  openPhone,
}) => {
  const door = await openPhone({user: await event.addMember('door'), event});
  await openMenuItem(door, 'Plan');
  await expect(door.getText('Ask Maya Lindqvist to upgrade')).toBeVisible();

  await startUpgrade(owner, 'hang');
  await expect(door.getText('Upgrade pending')).toBeVisible();
  await expect(door.getButton(/upgrade|purchase/i)).toBeHidden();

  await owner.tapButton('Restore purchase');
  await expect(door.getText(FULL_PLAN_TEXT)).toBeVisible();
});

test('without a store, the request stays pending and names a contact', async ({
  owner,
}) => {
  await startUpgrade(owner, 'unavailable');
  await expect(owner.getText('Store purchases aren’t available')).toBeVisible();

  await owner.tapButton('Copy billing@ropeline.example');

  await expect(owner.getText('Upgrade pending')).toBeVisible();
  expect((await owner.getDeviceState()).clipboardText).toBe(
    'billing@ropeline.example',
  );
});

test('a receipt whose upload failed can be sent again', async ({owner}) => {
  await owner.page.route('**/plan/receipts', route => route.abort(), {
    times: 1,
  });
  await startUpgrade(owner, 'confirm');
  await expect(owner.getText('Your payment isn’t confirmed yet')).toBeVisible();

  await owner.tapButton('Send receipt');

  await expect(owner.getText(FULL_PLAN_TEXT)).toBeVisible();
});

test('a restore without a purchase says so', async ({owner}) => {
  await owner.tapButton('Restore purchase');

  await expect(owner.getText('No purchase found for this event')).toBeVisible();
});
