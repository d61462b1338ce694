import {openMenuItem} from './support/eventSettings';
import {createEvent} from './support/server';
import {expect, test} from './support/test';

test('a new tier is saved with its colour, icon and switches', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await openMenuItem(phone, 'Tiers');
  await phone.tapButton('New tier');

  await phone.getField('Name').fill('Press');
  await phone.selectOption('Teal');
  await phone.selectOption('camera');
  await phone.page.getByRole('switch', {name: 'Notify on arrival'}).check();
  await phone.page
    .getByRole('switch', {name: 'Pays the ticket price'})
    .uncheck();
  await phone.tapButton('Add tier');

  await expect(phone.getButton(/^Press/)).toBeVisible();
  expect((await event.fetchChanges()).event_details!.tiers[4]).toMatchObject({
    name: 'Press',
    color: '#0E9AA7',
    icon: 'camera',
    notify_on_arrival: true,
    is_paying: false,
  });
});

test('a tier name that is in use is refused beside the field', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await openMenuItem(phone, 'Tiers');
  await phone.tapButton(/^Artist/);

  await phone.getField('Name').fill('vip');
  await phone.tapButton('Save');

  await expect(phone.getText('That name is already in use')).toBeVisible();
});

test('a deleted tier’s guest shows the replacement at another door', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest({tierName: 'VIP'});
  const door = await openPhone({user: await event.addMember('door'), event});
  const owner = await openPhone({user: event.owner, event});
  await openMenuItem(owner, 'Tiers');
  await owner.tapButton(/^VIP/);

  await owner.tapButton('Delete tier');
  await owner.tapButton(/^Move guests to/);
  await owner.selectOption(/^Artist/);
  await owner.tapButton('Move guests and delete');

  await expect(owner.getButton(/^Artist.*0\/1/)).toBeVisible();
  await door.tapButton('Scan');
  await door.scanCode(guest.qr_code);
  await expect(door.page.getByRole('dialog', {name: 'Check-in'})).toContainText(
    'Artist',
  );
});

test('a new list appears on Event Home with its capacity', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('New list');

  await phone.getField('Name').fill('Press');
  await phone.getField('Capacity').fill('20');
  await phone.tapButton('Add list');

  await expect(phone.getButton(/^Press.*0\/20 listed/)).toBeVisible();
});

test('clearing a list’s capacity removes its limit', async ({openPhone}) => {
  const event = await createEvent();
  await event.addList('Press', 20);
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton(/^Press/);
  await openMenuItem(phone, 'Edit list');

  await phone.getField('Capacity').clear();
  await phone.tapButton('Save');

  await expect(phone.getText('No guests – add the first')).toBeVisible();
  expect(
    (await event.fetchChanges()).event_details!.lists[1].capacity,
  ).toBeNull();
});

test('deleting a list moves its guests and returns to Event Home', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const list = await event.addList('Press');
  await event.addGuest({list_id: list.id, plus_ones: 2});
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton(/^Press/);
  await openMenuItem(phone, 'Edit list');

  await phone.tapButton('Delete list');
  await phone.tapButton('Move guests and delete');

  await expect(phone.getButton(/^Main list.*3 listed/)).toBeVisible();
  await expect(phone.getButton(/^Press/)).toBeHidden();
});

test('the only list cannot be deleted', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton(/^Main list/);
  await openMenuItem(phone, 'Edit list');

  await phone.tapButton('Delete list');

  await expect(phone.getText('This is the only list')).toBeVisible();
});
