import {createEvent} from '../support/server';
import {expect, test} from '../support/test';

test('acceptance check 8: a promoter sees only their list, without Scan or Stats', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const listA = await event.addList('List A');
  const listB = await event.addList('List B');
  await event.addGuest({name: 'Sam Adler', list_id: listA.id});
  await event.addGuest({name: 'Sam Berger', list_id: listB.id});
  const promoter = await event.addMember('promoter', {listIds: [listA.id]});

  const phone = await openPhone({user: promoter, event});

  await expect(phone.getText('List A')).toBeVisible();
  await expect(phone.getText('List B')).toBeHidden();
  await expect(phone.getText('Main list')).toBeHidden();
  await expect(phone.getButton('Scan')).toBeHidden();
  await expect(phone.getButton('Stats')).toBeHidden();

  await phone.tapButton('Search guests');
  await phone.page.getByRole('textbox').fill('Sam');
  await expect(phone.getText('Sam Adler')).toBeVisible();
  await expect(phone.getText('Sam Berger')).toBeHidden();
});
