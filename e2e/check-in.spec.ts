import {
  doubleTap,
  expectAbove,
  expectServerGuest,
  getPopup,
} from './support/door';
import {expect, test} from './support/doorTest';
import {createEvent} from './support/server';

test('"Cancel" and the back button close the pop-up without a check-in', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openDoor(event, 'Scan');

  await phone.scanCode(guest.qr_code);
  await phone.tapButton('Cancel');
  await phone.advanceTime(1000);
  await phone.scanCode(guest.qr_code);
  await expect(phone.getText('On the list')).toBeVisible();
  await phone.page.keyboard.press('Escape');

  await expect(phone.getText('Point at an invitation code')).toBeVisible();
  await expect(phone.getText('0 / 100')).toBeVisible();
});

test('the RSVP "no" warns, and the check-in proceeds', async ({openDoor}) => {
  const event = await createEvent();
  const guest = await event.addGuest({rsvp: 'no'});
  const phone = await openDoor(event, 'Search guests');

  await phone.tapButton('Check in Sam Lee');
  await expect(phone.getText('This guest’s RSVP is “No”.')).toBeVisible();
  await phone.tapButton('Check in');

  await expectServerGuest(event, guest.id, {arrived_count: 1});
});

test('part of a party checks in at one door, and the rest at another', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest({plus_ones: 3});
  const firstDoor = await openDoor(event, 'Scan');
  const secondDoor = await openDoor(event, 'Scan', 'Ida Berg');

  await firstDoor.scanCode(guest.qr_code);
  await firstDoor.tapButton('Arriving now: one fewer');
  await firstDoor.tapButton('Arriving now: one fewer');
  await firstDoor.tapButton('Check in');
  await expect(secondDoor.getText('2 / 100')).toBeVisible();

  await secondDoor.scanCode(guest.qr_code);
  await expect(getPopup(secondDoor)).toContainText(
    /Already checked in at \d\d:\d\d.*2 of 4 arrived/,
  );
  await secondDoor.tapButton('Check in 2 more');
  await expect(firstDoor.getText('4 / 100')).toBeVisible();
});

test('a double tap on "Check in" checks in once and presses nothing underneath', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest({plus_ones: 3});
  const phone = await openDoor(event, 'Scan');
  await phone.scanCode(guest.qr_code);
  await phone.tapButton('Arriving now: one fewer');

  await doubleTap(phone.getButton('Check in'));

  await expectServerGuest(event, guest.id, {check_ins: [{admitted_count: 3}]});
  expect(await phone.getDeviceState()).toMatchObject({
    isCameraActive: true,
    isTorchOn: false,
  });
});

test.describe('an open pop-up', () => {
  test('turns into a duplicate when another door checks the guest in', async ({
    openDoor,
  }) => {
    const event = await createEvent();
    const guest = await event.addGuest();
    const firstDoor = await openDoor(event, 'Scan');
    const secondDoor = await openDoor(event, 'Search guests', 'Ida Berg');
    await firstDoor.scanCode(guest.qr_code);
    await expect(firstDoor.getText('On the list')).toBeVisible();

    await secondDoor.tapButton('Check in Sam Lee');

    await expect(getPopup(firstDoor)).toContainText(
      /Already checked in at \d\d:\d\d.*Checked in by Ida Berg/,
    );
    await expect(firstDoor.getButton('Check in')).toBeHidden();
  });

  test('follows an edit to the guest', async ({openDoor}) => {
    const event = await createEvent();
    const guest = await event.addGuest({plus_ones: 4});
    const phone = await openDoor(event, 'Scan');
    await phone.scanCode(guest.qr_code);
    await phone.tapButton('Arriving now: one fewer');

    await event.owner.api.patch(`${event.path}/guests/${guest.id}`, {
      plus_ones: 1,
      note: 'Check ID',
    });

    await expect(getPopup(phone)).toContainText(/Check ID.*Party of 2/);
    await phone.tapButton('Check in');
    await expectServerGuest(event, guest.id, {
      arrived_count: 2,
      check_ins: [{admitted_count: null}],
    });
  });

  test('stops offering a check-in when the guest is deleted', async ({
    openDoor,
  }) => {
    const event = await createEvent();
    const guest = await event.addGuest();
    const phone = await openDoor(event, 'Scan');
    await phone.scanCode(guest.qr_code);

    await event.owner.api.delete(`${event.path}/guests/${guest.id}`);

    await expect(getPopup(phone)).toContainText(
      /Not on any list.*Sam Lee.*was removed/,
    );
    await expect(phone.getButton('Check in')).toBeHidden();
  });
});

test('a removed guest who is inside shows the removal and the check-in', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  await event.owner.api.delete(`${event.path}/guests/${guest.id}`);
  await event.checkInGuest(guest.id);
  const phone = await openDoor(event, 'Scan');

  await phone.scanCode(guest.qr_code);

  await expect(getPopup(phone)).toContainText(
    /was removed.*Already checked in at.*by Maya Lindqvist/,
  );
});

test.describe('capacity', () => {
  test('a party that crosses the limit gets a warning and no confirmation', async ({
    openDoor,
  }) => {
    const event = await createEvent({capacity: 2});
    const guest = await event.addGuest({plus_ones: 2});
    const phone = await openDoor(event, 'Scan');

    await phone.scanCode(guest.qr_code);
    await expect(getPopup(phone)).toContainText(
      'There’s only room for 2 more. Letting them in makes it 3 of 2.',
    );
    await phone.tapButton('Check in');

    await expectServerGuest(event, guest.id, {arrived_count: 3});
  });

  test('a full event needs "Check in anyway", above the position of "Check in"', async ({
    openDoor,
  }) => {
    const event = await createEvent({capacity: 1});
    await event.checkInGuest((await event.addGuest({name: 'Grace Liu'})).id);
    const guest = await event.addGuest();
    const phone = await openDoor(event, 'Scan');
    await phone.scanCode(guest.qr_code);
    await expect(getPopup(phone)).toContainText('The event is full');

    await doubleTap(phone.getButton('Check in'));
    await expect(phone.getText('Over capacity')).toBeVisible();
    await expectAbove(
      phone.getButton('Check in anyway'),
      phone.getButton('Cancel'),
    );
    await expect(phone.getText('1 / 1')).toBeVisible();

    await phone.tapButton('Check in anyway');
    await expectServerGuest(event, guest.id, {
      check_ins: [{is_over_capacity: true}],
    });
  });

  test('for the rest of a party, "Check in anyway" is below the pressed button', async ({
    openDoor,
  }) => {
    const event = await createEvent({capacity: 1});
    const guest = await event.addGuest({plus_ones: 1});
    await event.checkInGuest(guest.id, {admitted_count: 1});
    const phone = await openDoor(event, 'Scan');
    await phone.scanCode(guest.qr_code);
    await expectAbove(
      phone.getButton('Check in 1 more'),
      phone.getButton('Scan next'),
    );

    await phone.tapButton('Check in 1 more');

    await expectAbove(
      phone.getButton('Cancel'),
      phone.getButton('Check in anyway'),
    );
  });

  test('a full list needs the confirmation, and "Cancel" admits nobody', async ({
    openDoor,
  }) => {
    const event = await createEvent();
    await event.addGuest({list_id: (await event.addList('Press', 1)).id});
    const phone = await openDoor(event, 'Search guests');

    await phone.tapButton('Check in Sam Lee');
    await expect(getPopup(phone)).toContainText('Press is full.');
    await phone.tapButton('Check in');
    await expect(phone.getText('Over capacity')).toBeVisible();
    await phone.tapButton('Cancel');

    await expect(getPopup(phone)).toBeHidden();
    await expect(phone.getButton('Check in Sam Lee')).toBeVisible();
  });
});
