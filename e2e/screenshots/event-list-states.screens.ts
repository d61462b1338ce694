import {TestEvent} from '../../test/support/testEvent';
import {TEST_PASSWORD} from '../../test/support/testUser';
import {createEvent, createUser} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

const DAY_MS = 86_400_000;
const LONGEST_CONTENT = {
  name: 'The Midsummer Benefit Gala and Silent Auction for the Old Harbour Lifeboat Trust',
  venue:
    'The Grand Ballroom of the Royal Maritime Institute, 14 Lighthouse Promenade, entrance by the east courtyard',
  capacity: 100_000,
};

function buildSchedule(dayOffset: number) {
  const startTime = Date.now() + dayOffset * DAY_MS;
  return {
    starts_at: new Date(startTime).toISOString(),
    ends_at: new Date(startTime + DAY_MS / 4).toISOString(),
  };
}

test('events before the first download', async ({openPhone}) => {
  const user = await createUser();
  const phone = await openPhone();
  let releaseResponses!: () => void;
  const release = new Promise<void>(resolve => (releaseResponses = resolve));
  await phone.page.route('**/events', async route => {
    await release;
    await route.fulfill({
      status: 503,
      json: {error: {code: 'unavailable', message: 'outage'}},
    });
  });
  await phone.getField('Email').fill(user.email);
  await phone.getField('Password').fill(TEST_PASSWORD);
  await phone.tapButton('Sign in');
  await expect(
    phone.page.getByRole('progressbar', {name: 'Loading'}),
  ).toBeVisible();
  await captureScreen(phone, 'events/loading');

  releaseResponses();
  await expect(phone.getText('That didn’t load')).toBeVisible();
  await captureScreen(phone, 'events/error');
});

test('events with the longest content', async ({openPhone}) => {
  const {owner} = await createEvent(LONGEST_CONTENT);
  await TestEvent.createEvent(owner, {
    ...LONGEST_CONTENT,
    ...buildSchedule(400),
  });
  await TestEvent.createEvent(owner, {
    name: 'Winter Social',
    ...buildSchedule(-3),
  });
  await TestEvent.createEvent(owner, {
    name: 'Rooftop Closing Party',
    ...buildSchedule(-120),
  });
  const phone = await openPhone({user: owner});
  await expect(phone.getText('Coming up')).toBeVisible();
  await captureScreen(phone, 'events/longest');

  await phone.selectOption('Past');
  await captureScreen(phone, 'events/past');

  await phone.selectOption('Upcoming');
  await phone.setOffline(true);
  await captureScreen(phone, 'events/offline');
});
