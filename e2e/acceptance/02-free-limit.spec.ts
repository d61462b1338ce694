import {seedGuests} from '../support/guests';
import {createEvent} from '../support/server';
import {expect, test} from '../support/test';

test('acceptance check 2: the 25th guest of a free event is blocked with a message about the plan', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await seedGuests(event, 12, () => ({plus_ones: 1}));
  const phone = await openPhone({user: event.owner, event});

  await phone.tapButton(/^Main list 24 listed/);
  await phone.tapButton('Add guest');
  await phone.getField('Name').fill('Sam Lee');
  await phone.tapButton('Save');

  await expect(phone.getText('The free plan holds 24 guests')).toBeVisible();
  await phone.tapButton('See plan');
  await expect(
    phone.page.getByRole('heading', {name: 'Plan', exact: true}),
  ).toBeVisible();
  expect((await event.fetchChanges()).total_headcount).toBe(24);
});
