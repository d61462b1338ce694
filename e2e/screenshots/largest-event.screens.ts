import {createLargestEvent, LONGEST_NAME} from '../support/guests';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

test('ten tiers, six-digit counts and the longest names', async ({
  openPhone,
}) => {
  const event = await createLargestEvent();
  const phone = await openPhone({user: event.owner, event});
  await expect(phone.getText(/^104,500\/100,000 listed/)).toBeVisible();
  await captureScreen(phone, 'event-home/largest');
  await phone.getButton(/Full/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'event-home/largest-lists');

  await phone.tapButton('Stats');
  await expect(phone.getText('Turnout')).toBeVisible();
  await captureScreen(phone, 'stats/largest');
  await phone.tapButton('Back');

  await phone.tapButton('Activity');
  await expect(phone.getText('All · 9,400')).toBeVisible();
  await captureScreen(phone, 'activity/largest');
  await phone.tapButton('Back');

  await phone.tapButton(/Full/);
  await expect(phone.getField('Search this list')).toBeVisible();
  await captureScreen(phone, 'guest-list/largest');
  await phone.tapButton('Back');

  await phone.tapButton('Quick add');
  await phone.getField('Guest name').fill(`${LONGEST_NAME} +10`);
  await captureScreen(phone, 'quick-add/largest');
});
