import {openMenuItem, startUpgrade} from '../support/eventSettings';
import {createEvent} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

test('plan as owner', async ({openPhone}) => {
  const event = await createEvent({name: 'Gallery Preview'});
  await event.addGuest({plus_ones: 10});
  await event.addGuest({plus_ones: 7});
  const phone = await openPhone({user: event.owner, event});

  async function captureState(text: string | RegExp, name: string) {
    await expect(phone.getText(text)).toBeVisible();
    await captureScreen(phone, `plan/${name}`);
  }

  await phone.page.route('**/plan', route => route.abort());
  await phone.tapButton('Plan');
  await captureState(/^The price didn’t load/, 'error');
  await phone.page.unroute('**/plan');
  await phone.setOffline(true);
  await captureState(/^You’re offline/, 'offline');
  await phone.setOffline(false);
  await captureState('Upgrade this event · €29', 'free');

  await startUpgrade(phone, 'decline');
  await captureState('The purchase didn’t go through', 'declined');
  await startUpgrade(phone, 'hang');
  await captureState('Upgrade pending', 'pending');
  await phone.tapButton('Cancel upgrade');
  await startUpgrade(phone, 'unavailable');
  await captureState('Store purchases aren’t available', 'no-store');
  await phone.tapButton('Cancel upgrade');

  await phone.page.route('**/plan/receipts', route => route.abort(), {
    times: 1,
  });
  await startUpgrade(phone, 'confirm');
  await captureState('Your payment isn’t confirmed yet', 'receipt-failed');
  await phone.tapButton('Send receipt');
  await captureState('Full', 'full');
});

test('plan at the limit as door staff', async ({openPhone}) => {
  const event = await createEvent({
    name: 'The Midsummer Benefit Gala and Silent Auction for the Harbour Lifeboat Trust',
  });
  for (const plusOnes of [10, 10, 1]) {
    await event.addGuest({plus_ones: plusOnes});
  }
  const phone = await openPhone({user: await event.addMember('door'), event});
  await openMenuItem(phone, 'Plan');
  await expect(phone.getText(/^24 of 24 used/)).toBeVisible();
  await captureScreen(phone, 'plan/read-only');
});
