import {getOutboxPrefix} from '../../src/db/keys';
import {TEST_PASSWORD} from '../../test/support/testUser';
import {LONGEST_NAME} from '../support/guests';
import {createEvent} from '../support/server';
import {addAndCheckInGuest, blockServer, searchGuests} from '../support/sync';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

test('offline, with a failed save', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: await event.addMember('door'), event});
  await phone.setOffline(true);
  await addAndCheckInGuest(phone, 'Sam Lee +2');
  await captureScreen(phone, 'sync/offline-home');

  await searchGuests(phone, 'Sam');
  await captureScreen(phone, 'sync/offline-search');
  await phone.tapButton('Back');
  await phone.tapButton('Scan');
  await captureScreen(phone, 'sync/offline-scanner');
  await phone.tapButton('Close scanner');

  await phone.setDeviceState({isStorageFull: true});
  await addAndCheckInGuest(phone, 'Ana Ruiz');
  await phone.tapButton('Back');
  await expect(phone.getText('Couldn’t save to this phone')).toBeVisible();
  await captureScreen(phone, 'sync/failed-save-events');
});

test('online without a server', async ({openPhone}) => {
  // The five retries take 109 s.
  test.slow();
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await blockServer(phone);
  await addAndCheckInGuest(phone, 'Sam Lee');
  await expect(phone.getText('1 change waiting to send')).toBeVisible();
  await captureScreen(phone, 'sync/slow-send');

  await expect(phone.getText(/^Can’t reach Ropeline/)).toBeVisible({
    timeout: 60_000,
  });
  await captureScreen(phone, 'sync/stale');

  await phone.getButton('1 sync problem to review').click({timeout: 120_000});
  await captureScreen(phone, 'sync/problem-retries-exhausted');
});

test('incomplete download', async ({openPhone}) => {
  const event = await createEvent();
  for (const name of ['Ana Ruiz', 'Ben Castillo', 'Sam Lee']) {
    await event.addGuest({name});
  }
  const phone = await openPhone();
  await phone.page.route('**/changes?*', route => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '2');
    return url.searchParams.get('since') === '0'
      ? route.continue({url: url.href})
      : route.abort();
  });
  await phone.getField('Email').fill(event.owner.email);
  await phone.getField('Password').fill(TEST_PASSWORD);
  await phone.tapButton('Sign in');
  await phone.openEvent(event.name);
  await expect(phone.getText('Downloading · 2 of 3 guests')).toBeVisible();
  await captureScreen(phone, 'sync/downloading');

  await phone.setOffline(true);
  await phone.tapButton('Scan');
  await captureScreen(phone, 'sync/incomplete-scanner');
});

test('rejected changes', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: await event.addMember('door'), event});
  await phone.setOffline(true);
  await addAndCheckInGuest(phone, 'Sam Lee +2');
  await addAndCheckInGuest(phone, `${LONGEST_NAME} +3`);
  await event.addGuest({plus_ones: 10});
  await event.addGuest({plus_ones: 10});
  await phone.setOffline(false);
  await expect(phone.getButton(/^Undo/)).toBeHidden();
  await expect(phone.getButton('2 sync problems to review')).toBeVisible();
  await captureScreen(phone, 'sync/problems-home');

  await phone.tapButton('2 sync problems to review');
  await captureScreen(phone, 'sync/problems');
  await phone.getButton('Discard').last().click();
  await captureScreen(phone, 'sync/problem-discard');
  await phone.tapButton('Keep');

  await event.upgradePlan();
  await expect(phone.getButton('Try again')).toHaveCount(2);
  await phone.setOffline(true);
  await captureScreen(phone, 'sync/problems-upgraded-offline');
  await phone.tapButton('Try all again');
  await captureScreen(phone, 'sync/problems-waiting');

  await phone.setOffline(false);
  await expect(phone.getText('No sync problems')).toBeVisible();
  await captureScreen(phone, 'sync/problems-empty');
});

test('unreadable changes', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.page.evaluate(
    key =>
      new Promise(resolve => {
        const request = indexedDB.open('ropeline');
        request.onsuccess = () => {
          const [storeName] = request.result.objectStoreNames;
          const transaction = request.result.transaction(
            storeName,
            'readwrite',
          );
          transaction.objectStore(storeName).put('corrupt value', key);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    `${getOutboxPrefix(event.owner.id)}chunk`,
  );
  await phone.page.reload();
  await phone.tapButton('1 sync problem to review');
  await captureScreen(phone, 'sync/problem-unreadable');
});
