import {
  expectAbove,
  expectServerGuest,
  getPopup,
  UNKNOWN_CODE,
} from './support/door';
import {expect, test} from './support/doorTest';
import {createEvent} from './support/server';

test('undo works after leaving the screen, and reaches a second phone', async ({
  openDoor,
  openPhone,
}) => {
  const event = await createEvent();
  await event.addGuest();
  const ownerPhone = await openPhone({user: event.owner, event});
  const phone = await openDoor(event, 'Search guests');
  await phone.tapButton('Check in Sam Lee');
  await expect(ownerPhone.getCapacityBar()).toHaveAttribute(
    'aria-valuenow',
    '1',
  );

  await phone.tapButton('Back');
  await phone.tapButton('Undo');

  await expect(ownerPhone.getCapacityBar()).toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await expect(phone.getButton('Undo')).toBeHidden();
});

test('undo counts down and ends after 10 s', async ({openDoor}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openDoor(event, 'Search guests');

  await phone.tapButton('Check in Sam Lee');
  await expect(phone.getButton('Undo')).toHaveText('Undo · 10');
  await phone.advanceTime(9999);
  await expect(phone.getButton('Undo')).toHaveText('Undo · 1');
  await phone.advanceTime(1);

  await expect(phone.getButton('Undo')).toBeHidden();
  await expectServerGuest(event, guest.id, {arrived_count: 1});
});

test('undoing the latest check-in offers the previous one', async ({
  openDoor,
}) => {
  const event = await createEvent();
  await event.addGuest({name: 'Grace Liu'});
  await event.addGuest({name: 'Sam Lee'});
  const phone = await openDoor(event, 'Search guests');
  await phone.tapButton('Check in Grace Liu');
  await phone.advanceTime(3000);
  await phone.tapButton('Check in Sam Lee');

  await phone.tapButton('Undo');

  await expect(phone.getButton('Check in Sam Lee')).toBeVisible();
  await expect(phone.getText('Grace Liu is in')).toBeVisible();
  await expect(phone.getButton('Undo')).toHaveText('Undo · 7');
});

test('the undo bar stays above bottom bars, the pop-up, sheets and floating buttons', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openDoor(event, 'Scan');
  const undoButton = phone.getButton('Undo');
  await phone.scanCode(guest.qr_code);
  await phone.tapButton('Check in');
  await expectAbove(undoButton, phone.getButton('Quick add'));

  await phone.scanCode(UNKNOWN_CODE);
  await expectAbove(undoButton, getPopup(phone));

  await phone.tapButton('Scan next');
  await phone.tapButton('Quick add');
  await expect(phone.getButton('Add & check in')).toBeInViewport();
  await expectAbove(
    undoButton,
    phone.page.getByRole('dialog', {name: 'Quick add'}),
  );

  await phone.page.keyboard.press('Escape');
  await phone.tapButton('Close scanner');
  await expectAbove(undoButton, phone.getButton('Scan'));

  await phone.tapButton('Back');
  await expectAbove(undoButton, phone.getButton('New event'));
});
