import {seedGuests} from '../support/guests';
import {createEvent} from '../support/server';
import {expect, test} from '../support/test';

test('acceptance check 9: 8 Standard and 2 Artist guests at price 10 and cost 50 give a profit of 30', async ({
  openPhone,
}) => {
  const event = await createEvent({ticket_price: '10', cost: '50'});
  await seedGuests(event, 10, index => ({
    tier_id: event.getTierId(index < 8 ? 'Standard' : 'Artist'),
    checkInTime: Date.now(),
  }));
  const phone = await openPhone({user: event.owner, event});

  await phone.tapButton('Stats');

  await expect(phone.page.getByLabel(/^Profit/)).toHaveText('€30');
});
