import {
  doubleTap,
  expectServerGuest,
  getPopup,
  getSearchField,
  UNKNOWN_CODE,
} from './support/door';
import {expect, test} from './support/doorTest';
import type {Phone} from './support/phone';
import {createEvent} from './support/server';

/** Types into whatever has focus, as a keyboard-type scanner does. */
function typeCode({page}: Phone, code: string) {
  return page.keyboard.type(`${code}\n`);
}

test('search lists matches, then similar names', async ({openDoor}) => {
  const event = await createEvent();
  for (const name of ['Lena Joseph', 'Josie Tan', 'José Álvarez', 'Sam Lee']) {
    await event.addGuest({name});
  }
  const phone = await openDoor(event, 'Search guests');
  await expect(phone.getText('4 guests')).toBeVisible();

  await getSearchField(phone).fill('jose');

  for (const text of [
    '2 guests',
    'José Álvarez',
    'Lena Joseph',
    'Similar names',
    'Josie Tan',
  ]) {
    await expect(phone.getText(text)).toBeVisible();
  }
  await expect(phone.getText('Sam Lee')).toBeHidden();
});

test('a row checks a lone guest in at once, and only once for a double tap', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openDoor(event, 'Search guests');

  await doubleTap(phone.getButton('Check in Sam Lee'));

  await expect(
    phone.page.getByLabel(/^Checked in at \d\d:\d\d$/),
  ).toBeVisible();
  await expect(getPopup(phone)).toBeHidden();
  await expectServerGuest(event, guest.id, {check_ins: [{undone_at: null}]});
});

test('offline, search shows the changes that are waiting', async ({
  openDoor,
}) => {
  const event = await createEvent();
  await event.addGuest();
  const phone = await openDoor(event, 'Search guests');
  await phone.setOffline(true);

  await getSearchField(phone).fill('lee s');
  await phone.tapButton('Check in Sam Lee');

  await expect(phone.getText(/1 change waiting/)).toBeVisible();
});

test('a keyboard-type scanner works through a queue without a tap on the field', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const firstGuest = await event.addGuest({name: 'Sam Lee'});
  const secondGuest = await event.addGuest({name: 'Grace Liu'});
  const phone = await openDoor(event, 'Search guests');
  await expect(getSearchField(phone)).toBeFocused();

  await typeCode(phone, UNKNOWN_CODE);
  await expect(phone.getText('Not on any list')).toBeVisible();
  await typeCode(phone, firstGuest.qr_code);
  await typeCode(phone, secondGuest.qr_code);
  await expect(phone.getText('Finish with this guest first')).toBeVisible();
  await phone.tapButton('Check in');
  await expect(getSearchField(phone)).toBeFocused();
  await typeCode(phone, secondGuest.qr_code);

  await expect(getPopup(phone)).toContainText(/On the list.*Grace Liu/);
  await expectServerGuest(event, firstGuest.id, {arrived_count: 1});
});

test('no match offers Quick add with the query filled in', async ({
  openDoor,
}) => {
  const phone = await openDoor(await createEvent(), 'Search guests');

  await getSearchField(phone).fill('Kofi Mensah');
  await expect(phone.getText('No guest by that name')).toBeVisible();
  await phone.tapButton('Add “Kofi Mensah” as a guest');
  await expect(phone.getField('Guest name')).toHaveValue('Kofi Mensah');
  await phone.tapButton('Add & check in');

  await expect(phone.getText('Kofi Mensah is in')).toBeVisible();
});

test('a row opens the pop-up for door staff', async ({openDoor}) => {
  const event = await createEvent();
  await event.addGuest();
  const phone = await openDoor(event, 'Search guests');

  await phone.tapButton(/^Sam Lee/);

  await expect(getPopup(phone)).toContainText(/On the list.*Sam Lee/);
});

test('a row opens the Guest form for a manager', async ({openPhone}) => {
  const event = await createEvent();
  await event.addGuest();
  const phone = await openPhone({
    user: await event.addMember('manager'),
    event,
  });
  await phone.tapButton('Search guests');

  await phone.tapButton(/^Sam Lee/);

  await expect(phone.getField('Name')).toHaveValue('Sam Lee');
});

test('a promoter finds only their own guests, and cannot check them in', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const ownGuest = await event.addGuest({name: 'Sam Lee'});
  const otherGuest = await event.addGuest({
    name: 'Sam Jones',
    list_id: (await event.addList('Press')).id,
  });
  const phone = await openPhone({
    user: await event.addMember('promoter'),
    event,
  });
  await phone.tapButton('Search guests');
  await expect(phone.getText('1 guest')).toBeVisible();
  await expect(phone.getButton('Scan')).toBeHidden();

  await typeCode(phone, otherGuest.qr_code);
  await expect(phone.getText('Not on your lists')).toBeVisible();
  await typeCode(phone, ownGuest.qr_code);

  await expect(getPopup(phone)).toContainText(/On the list.*Sam Lee/);
  await expect(phone.getButton(/^Check in/)).toHaveCount(0);
});
