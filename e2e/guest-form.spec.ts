import {openGuest, seedGuests} from './support/guests';
import {createEvent} from './support/server';
import {expect, test} from './support/test';

test('a new guest is saved with every field and appears on the list', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton(/^Main list/);
  await expect(phone.getText('No guests – add the first')).toBeVisible();

  await phone.tapButton('Add guest');
  await phone.getField('Name').fill(' Amara Okafor ');
  await phone.getField('Email or phone').fill('amara@example.com');
  await phone.selectOption('Super VIP');
  await phone.tapButton('Plus-ones: one more');
  await phone.selectOption('Maybe');
  await phone.getField('Note').fill('Table 4');
  await phone.tapButton('Save');

  await expect(phone.getButton('Check in Amara Okafor')).toBeVisible();
  await expect
    .poll(async () => (await event.fetchChanges()).guests)
    .toMatchObject([
      {
        name: 'Amara Okafor',
        contact: 'amara@example.com',
        tier_id: event.getTierId('Super VIP'),
        plus_ones: 1,
        rsvp: 'maybe',
        note: 'Table 4',
      },
    ]);
});

test('a guest added offline gets an invite code once synced', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.setOffline(true);
  await phone.tapButton(/^Main list/);
  await phone.tapButton('Add guest');
  await phone.getField('Name').fill('Sam Lee');
  await phone.tapButton('Save');
  await phone.tapButton(/^Sam Lee/);
  await expect(phone.getText(/once this guest has synced/)).toBeVisible();
  await phone.tapButton('Share invitation');
  await expect(phone.getText('No invite code yet')).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getButton('Share invitation')).toBeEnabled();
  const {guests} = await event.fetchChanges();
  await expect(phone.getText(guests[0].qr_code)).toBeVisible();
});

test('an offline edit to the note keeps another phone’s earlier edit to the RSVP', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openPhone({user: event.owner, event});
  await openGuest(phone, guest.name);
  await phone.setOffline(true);
  await event.owner.api.patch(`${event.path}/guests/${guest.id}`, {
    rsvp: 'yes',
  });

  await phone.getField('Note').fill('Arrives late');
  await phone.tapButton('Save');
  await phone.setOffline(false);

  await expect
    .poll(() => event.fetchGuest(guest.id))
    .toMatchObject({note: 'Arrives late', rsvp: 'yes'});
});

test('an open form shows another phone’s edit and keeps what was typed', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openPhone({user: event.owner, event});
  await openGuest(phone, guest.name);
  await phone.getField('Note').fill('Arrives late');

  await event.owner.api.patch(`${event.path}/guests/${guest.id}`, {
    name: 'Samuel Lee',
  });

  await expect(phone.getField('Name')).toHaveValue('Samuel Lee');
  await expect(phone.getField('Note')).toHaveValue('Arrives late');
});

test('leaving with unsaved edits asks first', async ({openPhone}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openPhone({user: event.owner, event});
  await openGuest(phone, guest.name);
  await phone.selectOption('VIP');
  await phone.tapButton('Back');

  await expect(phone.getText('Discard your changes?')).toBeVisible();
});

test('more plus-ones are blocked at the free limit, and a manager is told to ask the owner', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await seedGuests(event, 3, () => ({plus_ones: 7}));
  const phone = await openPhone({
    user: await event.addMember('manager'),
    event,
  });
  await openGuest(phone, 'Guest 1');
  await phone.tapButton('Plus-ones: one more');
  await phone.tapButton('Save');

  await expect(phone.getText(/Ask the owner to upgrade/)).toBeVisible();
});

test('a move to a full list needs the over-capacity confirmation', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const list = await event.addList('Crew', 1);
  await event.addGuest({name: 'Kai Berg', list_id: list.id});
  const guest = await event.addGuest();
  const phone = await openPhone({user: event.owner, event});
  await openGuest(phone, guest.name);
  await phone.tapButton('List: Main list');
  await phone.selectOption('Crew Full');
  await phone.tapButton('Save');
  await phone.tapButton('Add anyway');

  await expect
    .poll(() => event.fetchGuest(guest.id))
    .toMatchObject({list_id: list.id});
});

test('deleting a checked-in guest warns, and takes them off the count', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await seedGuests(event, 1, () => ({plus_ones: 1, checkInTime: Date.now()}));
  const phone = await openPhone({user: event.owner, event});
  await openGuest(phone, 'Guest 1');
  await phone.tapButton('Delete guest');
  await expect(phone.getText(/takes 2 people off the count/)).toBeVisible();
  await phone.tapButton('Delete');

  await expect(phone.getText('No guests – add the first')).toBeVisible();
  await expect
    .poll(() => event.fetchChanges())
    .toMatchObject({total_headcount: 0, checked_in_headcount: 0});
});

test('a form with unsaved edits says when its guest is deleted elsewhere', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openPhone({user: event.owner, event});
  await openGuest(phone, guest.name);
  await phone.getField('Note').fill('Arrives late');

  await event.owner.api.delete(`${event.path}/guests/${guest.id}`);

  await expect(phone.getText('This guest was removed')).toBeVisible();
  await phone.tapButton('Go back');
  await expect(phone.getText('No guests – add the first')).toBeVisible();
});

test('a manager can undo another member’s check-in later', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await seedGuests(event, 1, () => ({checkInTime: Date.now() - 600_000}));
  const phone = await openPhone({
    user: await event.addMember('manager'),
    event,
  });
  await openGuest(phone, 'Guest 1');
  await phone.tapButton('Undo check-in of Guest 1');
  await phone.tapButton('Undo check-in');

  await expect(phone.getText(/^Undone at .* by Omar Haddad$/)).toBeVisible();
  await expect
    .poll(() => event.fetchChanges())
    .toMatchObject({checked_in_headcount: 0});
});

test('a check-in locks the tier, list, plus-ones and deletion for a promoter', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openPhone({
    user: await event.addMember('promoter'),
    event,
  });
  await openGuest(phone, guest.name);
  await phone.tapButton('Plus-ones: one more');
  await phone.getField('Note').fill('Birthday');

  await event.checkInGuest(guest.id);

  await expect(
    phone.getButton(/^(Delete guest|List:|Plus-ones|Undo)/),
  ).toHaveCount(0);
  await phone.tapButton('Save');
  await expect
    .poll(() => event.fetchGuest(guest.id))
    .toMatchObject({note: 'Birthday', plus_ones: 0});
});

test('door staff see a guest read-only', async ({openPhone}) => {
  const event = await createEvent();
  await seedGuests(event, 1, () => ({
    note: 'Table 4',
    checkInTime: Date.now(),
  }));
  const phone = await openPhone({user: await event.addMember('door'), event});
  await openGuest(phone, 'Guest 1');

  await expect(phone.getText('Table 4')).toBeVisible();
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);
  await expect(phone.getButton(/^(Save|Delete|Share|Undo)/)).toHaveCount(0);
});
