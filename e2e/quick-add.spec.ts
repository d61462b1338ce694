import {openQuickAdd, seedGuests} from './support/guests';
import {createEvent} from './support/server';
import {expect, test} from './support/test';

test('Enter adds the party and leaves the field ready for the next name', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('Quick add');
  await expect(phone.getField('Guest name')).toBeFocused();

  await phone.page.keyboard.type('Sam Lee +2\nKai Berg\n');

  await expect(phone.getText('Kai Berg added to Main list')).toBeVisible();
  await expect(phone.getField('Guest name')).toHaveValue('');
  await expect
    .poll(() => event.fetchChanges())
    .toMatchObject({
      checked_in_headcount: 0,
      guests: [
        {name: 'Sam Lee', plus_ones: 2},
        {name: 'Kai Berg', plus_ones: 0},
      ],
    });
});

test('an invalid line shows its cause and stays in the field', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await openQuickAdd(phone, 'Sam Lee +11');
  await phone.tapButton('Add');

  await expect(
    phone.getText('A guest can bring at most 10 plus-ones'),
  ).toBeVisible();
  await expect(phone.getField('Guest name')).toHaveValue('Sam Lee +11');
});

test('a name that is already on a list gets a warning', async ({openPhone}) => {
  const event = await createEvent();
  await event.addGuest({name: 'José Álvarez'});
  const phone = await openPhone({user: event.owner, event});
  await openQuickAdd(phone, 'alvarez jose +1');

  await expect(
    phone.getText('José Álvarez is already on Main list'),
  ).toBeVisible();
});

test('the last list and tier are kept after a restart', async ({openPhone}) => {
  const event = await createEvent();
  const list = await event.addList('Crew');
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('Quick add');
  await phone.selectOption('Artist');
  await phone.tapButton('List: Main list');
  await phone.selectOption('Crew');
  await expect(phone.getButton('List: Crew')).toBeVisible();

  await phone.page.reload();
  await phone.openEvent(event.name);
  await openQuickAdd(phone, 'Sam Lee');
  await phone.tapButton('Add');

  await expect
    .poll(() => event.fetchChanges())
    .toMatchObject({
      guests: [{list_id: list.id, tier_id: event.getTierId('Artist')}],
    });
});

test('undo after "Add & check in" keeps the guest on the list', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: await event.addMember('door'), event});
  await openQuickAdd(phone, 'Sam Lee +1');
  await phone.tapButton('Add & check in');
  await phone.tapButton('Undo');

  await expect
    .poll(() => event.fetchChanges())
    .toMatchObject({
      total_headcount: 2,
      guests: [{check_ins: [{undone_at: expect.any(String)}]}],
    });
});

test('"Add & check in" at a full event needs the over-capacity confirmation', async ({
  openPhone,
}) => {
  const event = await createEvent({capacity: 1});
  await seedGuests(event, 1, () => ({checkInTime: Date.now()}));
  const phone = await openPhone({user: event.owner, event});
  await openQuickAdd(phone, 'Sam Lee');
  await phone.tapButton('Add & check in');
  await expect(phone.getText('Over capacity')).toBeVisible();
  expect((await event.fetchChanges()).total_headcount).toBe(1);

  await phone.tapButton('Check in anyway');

  await expect
    .poll(() => event.fetchChanges())
    .toMatchObject({checked_in_headcount: 2});
});

test('a promoter can neither check in nor add to a full list', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const list = await event.addList('Noor’s list', 1);
  await event.addGuest({list_id: list.id});
  const promoter = await event.addMember('promoter', {listIds: [list.id]});
  const phone = await openPhone({user: promoter, event});
  await openQuickAdd(phone, 'Kai Berg');
  await expect(phone.getButton('Add & check in')).toBeHidden();

  await phone.tapButton('Add');
  await expect(phone.getText('No room on this list')).toBeVisible();
  await phone.tapButton('OK');

  await expect(phone.getField('Guest name')).toHaveValue('Kai Berg');
});

test('a name blocked by the free limit can be added after the upgrade without retyping', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await seedGuests(event, 24);
  const phone = await openPhone({user: event.owner, event});
  await openQuickAdd(phone, 'Sam Lee');
  await phone.tapButton('Add');
  await phone.tapButton('See plan');
  await event.upgradePlan();
  await phone.tapButton('Back');
  await expect(phone.getField('Guest name')).toBeVisible();
  await expect(phone.getText(/free plan/)).toHaveCount(0);

  await phone.tapButton('Add');

  await expect(phone.getText('Sam Lee added to Main list')).toBeVisible();
});

test('closing the sheet asks before it discards a typed name', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await openQuickAdd(phone, 'Sam Lee');
  await phone.closeSheet();
  await phone.tapButton('Keep editing');

  await expect(phone.getField('Guest name')).toHaveValue('Sam Lee');
});

test('several pasted lines open Import', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await openQuickAdd(phone, 'Sam Lee +2\nKai Berg');

  await expect(
    phone.page.getByRole('heading', {name: /^Import/}),
  ).toBeVisible();
  await expect(phone.getText(/Kai Berg/)).toBeVisible();
});

test('door staff, who cannot import, are told to add pasted lines one at a time', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: await event.addMember('door'), event});
  await openQuickAdd(phone, 'Sam Lee\nKai Berg');
  await phone.tapButton('Add');

  await expect(phone.getText('Add one guest at a time')).toBeVisible();
});
