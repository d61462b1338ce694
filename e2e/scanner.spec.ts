import {
  expectHaptics,
  expectServerGuest,
  getPopup,
  openPartlyDownloadedEvent,
  UNKNOWN_CODE,
} from './support/door';
import {expect, test} from './support/doorTest';
import {createEvent} from './support/server';

test('a valid code shows the name, plus-ones, tier, list and note', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest({
    name: 'Amara Okafor',
    tierName: 'Super VIP',
    plus_ones: 2,
    note: 'Table 4',
  });
  const phone = await openDoor(event, 'Scan');

  await phone.scanCode(guest.qr_code);

  await expect(getPopup(phone)).toContainText(
    /On the list.*Amara Okafor\s\+2.*Super VIP.*Main list.*Table 4/,
  );
  await expect
    .poll(() => phone.getDeviceState())
    .toMatchObject({
      announcements: [
        'On the list · Amara Okafor +2 · Super VIP · Main list · Table 4',
      ],
    });
});

test('the next code replaces an unknown or duplicate result, each with its own vibration', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const arrivedGuest = await event.addGuest({name: 'Jonas Weber'});
  const guest = await event.addGuest();
  const otherEventGuest = await (await createEvent()).addGuest();
  await event.checkInGuest(arrivedGuest.id);
  const phone = await openDoor(event, 'Scan');

  await phone.scanCode(otherEventGuest.qr_code);
  await expect(phone.getText('Not on any list')).toBeVisible();
  await phone.scanCode(arrivedGuest.qr_code);
  await expect(phone.getText(/^Already checked in at/)).toBeVisible();
  await phone.scanCode(guest.qr_code);
  await expect(phone.getText('On the list')).toBeVisible();

  await expectHaptics(phone, ['error', 'warning', 'success']);
});

test('a code that stays in the frame is scanned once, before and after its check-in', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openDoor(event, 'Scan');
  async function showCodeForFourSeconds() {
    for (let frameIndex = 0; frameIndex < 8; frameIndex++) {
      await phone.scanCode(guest.qr_code);
      await phone.advanceTime(500);
    }
  }

  await showCodeForFourSeconds();
  await phone.tapButton('Check in');
  await showCodeForFourSeconds();

  await expect(phone.getText('Undo · 6')).toBeVisible();
  await expect(getPopup(phone)).toBeHidden();
  await expectHaptics(phone, ['success', 'impact']);
});

test('a second code waits until the valid pop-up is answered', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const firstGuest = await event.addGuest({name: 'Sam Lee'});
  const secondGuest = await event.addGuest({name: 'Grace Liu'});
  const phone = await openDoor(event, 'Scan');

  await phone.scanCode(firstGuest.qr_code);
  await phone.scanCode(secondGuest.qr_code);
  await phone.tapButton('Check in');
  await phone.scanCode(secondGuest.qr_code);

  await expect(phone.getText('Sam Lee is in')).toBeVisible();
  await expect(getPopup(phone)).toContainText('Grace Liu');
});

test('an unknown code starts a pull, and the pop-up shows the guest that it brings', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.page.routeWebSocket(/./, () => {});
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.openEvent(event.name);
  await phone.tapButton('Scan');
  await expect(phone.getText('Point at an invitation code')).toBeVisible();
  // Without the socket and the poll timer, only the scan can start a pull.
  const pollResponse = phone.page.waitForResponse(/\/changes\b/);
  await phone.page.clock.pauseAt(Date.now() + 35_000);
  await pollResponse;
  const guest = await event.addGuest({name: 'Grace Liu'});

  await phone.scanCode(guest.qr_code);

  await expect(getPopup(phone)).toContainText(/On the list.*Grace Liu/);
});

test('offline, an unknown code shows the time of the last sync', async ({
  openDoor,
}) => {
  const phone = await openDoor(await createEvent(), 'Scan');
  await phone.setOffline(true);

  await phone.scanCode(UNKNOWN_CODE);

  await expect(getPopup(phone)).toContainText(
    /Not on any list.*Last updated at \d\d:\d\d/,
  );
});

test('during the first download, a missing code shows progress until its guest arrives', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await event.addGuest();
  const guest = await event.addGuest({name: 'Grace Liu'});
  const phone = await openPhone();
  const resumeDownload = await openPartlyDownloadedEvent(phone, event);
  await phone.tapButton('Scan');

  await phone.scanCode(guest.qr_code);
  await expect(getPopup(phone)).toContainText(
    /Still downloading guests.*1 of 2 guests/,
  );

  resumeDownload();
  await expect(getPopup(phone)).toContainText(/On the list.*Grace Liu/);
});

test('an offline check-in counts at once, and is sent on reconnect', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openDoor(event, 'Scan');
  await phone.setOffline(true);

  await phone.scanCode(guest.qr_code);
  await phone.tapButton('Check in');
  await expect(phone.getText('1 / 100')).toBeVisible();
  await expect(phone.getText(/^As of \d\d:\d\d · 1 waiting$/)).toBeVisible();

  await phone.setOffline(false);
  await expectServerGuest(event, guest.id, {arrived_count: 1});
});

test('a scan and a check-in do not wait for a server that never responds', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openDoor(event, 'Scan');
  await phone.page.route(`${event.owner.serverUrl}/**`, () => {});

  await phone.scanCode(UNKNOWN_CODE);
  await expect(phone.getText('Not on any list')).toBeVisible();
  await phone.scanCode(guest.qr_code);
  await phone.tapButton('Check in');

  await expect(phone.getText('1 / 100')).toBeVisible();
});
