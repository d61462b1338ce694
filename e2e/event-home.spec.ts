import {createEvent} from './support/server';
import {expect, test} from './support/test';

test('the back button stays in view when the cover scrolls away', async ({
  openPhone,
}) => {
  const event = await createEvent();
  for (let listNumber = 1; listNumber <= 9; listNumber++) {
    await event.addList(`Table ${listNumber}`);
  }
  const phone = await openPhone({user: event.owner, event});

  await phone.getButton(/^Table 9/).scrollIntoViewIfNeeded();

  await expect(phone.getText(/The Foundry$/)).not.toBeInViewport();
  await expect(phone.getButton('Back')).toBeInViewport();
});
