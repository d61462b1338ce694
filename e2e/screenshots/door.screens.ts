import {
  freezeTime,
  getPopup,
  getSearchField,
  openPartlyDownloadedEvent,
  UNKNOWN_CODE,
} from '../support/door';
import type {Phone} from '../support/phone';
import {LONGEST_NAME} from '../support/guests';
import {createEvent, signInSampleUser} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

const EARLIER_CHECK_IN = {
  checked_in_at: new Date(Date.now() - 97 * 60_000).toISOString(),
};

async function captureResult(phone: Phone, code: string, name: string) {
  await phone.scanCode(code);
  await expect(getPopup(phone)).toBeVisible();
  await captureScreen(phone, `scanner/${name}`);
}

test('scanner results', async ({openPhone}) => {
  const event = await createEvent({capacity: 250});
  const door = await event.addMember('door');
  const valid = await event.addGuest({
    name: 'Amara Okafor',
    tierName: 'Super VIP',
    plus_ones: 2,
    note: 'Table 4. Walk her to the host.',
  });
  const duplicate = await event.addGuest({
    name: 'Jonas Weber',
    tierName: 'VIP',
  });
  const party = await event.addGuest({
    name: 'Dev Malhotra',
    tierName: 'Artist',
    plus_ones: 3,
  });
  const declined = await event.addGuest({name: 'Elif Yılmaz', rsvp: 'no'});
  const removed = await event.addGuest({name: 'Ben Castillo'});
  await event.owner.api.delete(`${event.path}/guests/${removed.id}`);
  await event.checkInGuest(removed.id, {}, door);
  await event.checkInGuest(duplicate.id, EARLIER_CHECK_IN, door);
  await event.checkInGuest(
    party.id,
    {...EARLIER_CHECK_IN, admitted_count: 2},
    door,
  );
  const phone = await openPhone({user: event.owner, event});
  await freezeTime(phone);
  await phone.tapButton('Scan');

  await captureScreen(phone, 'scanner/ready');
  await captureResult(phone, duplicate.qr_code, 'duplicate');
  await captureResult(phone, party.qr_code, 'rest-of-party');
  await captureResult(phone, removed.qr_code, 'removed');
  await captureResult(phone, valid.qr_code, 'valid');
  await phone.setOffline(true);
  await phone.tapButton('Check in');
  await phone.page.getByRole('switch', {name: 'Torch'}).click();
  await captureScreen(phone, 'scanner/checked-in-offline');
  await captureResult(phone, UNKNOWN_CODE, 'unknown-offline');
  await captureResult(phone, declined.qr_code, 'rsvp-no');
  await phone.tapButton('Cancel');
  await phone.tapButton('Quick add');
  await expect(phone.getButton('Add & check in')).toBeInViewport();
  await captureScreen(phone, 'scanner/quick-add');
});

test('scanner at capacity', async ({openPhone}) => {
  const event = await createEvent({capacity: 10});
  const firstParty = await event.addGuest({plus_ones: 8});
  const lastGuest = await event.addGuest({name: 'Grace Liu'});
  const guest = await event.addGuest({name: 'Priya Nair', plus_ones: 1});
  await event.checkInGuest(firstParty.id);
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('Scan');

  await captureResult(phone, guest.qr_code, 'party-exceeds-capacity');
  await event.checkInGuest(lastGuest.id);
  await expect(getPopup(phone)).toContainText('The event is full');
  await captureScreen(phone, 'scanner/event-full');
  await phone.tapButton('Check in');
  await captureScreen(phone, 'scanner/over-capacity');
});

test('door screens with the longest content', async ({openPhone}) => {
  const event = await createEvent({capacity: 100_000});
  const list = await event.addList(
    'Friends and family of the headline act',
    11,
  );
  const guest = await event.addGuest({
    name: LONGEST_NAME,
    tierName: 'Super VIP',
    list_id: list.id,
    plus_ones: 10,
    rsvp: 'no',
    note: 'Needs step-free access and a seat near the stage. '
      .repeat(10)
      .trim(),
  });
  const phone = await openPhone({user: event.owner, event});
  await freezeTime(phone);
  await phone.tapButton('Scan');

  await captureResult(phone, guest.qr_code, 'longest');
  await phone.tapButton('Arriving now: one fewer');
  await phone.tapButton('Check in');
  await phone.tapButton('Check in anyway');
  await phone.tapButton('Search guests');
  await captureScreen(phone, 'search/longest');
});

test('scanner without a camera', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({
    user: event.owner,
    event,
    deviceState: {cameraPermission: 'denied', hasCameraError: true},
  });
  await phone.tapButton('Scan');
  await captureScreen(phone, 'scanner/denied');
  await phone.tapButton('Open settings');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'scanner/camera-error');
  await phone.tapButton('Search guests');
  await captureScreen(phone, 'search/empty');
});

test('door screens during the first download', async ({openPhone}) => {
  const event = await createEvent();
  await Promise.all(
    ['Ben Castillo', 'Grace Liu', 'Sam Lee'].map(name =>
      event.addGuest({name}),
    ),
  );
  const phone = await openPhone();
  await openPartlyDownloadedEvent(phone, event);
  await phone.tapButton('Scan');

  await captureResult(phone, UNKNOWN_CODE, 'downloading');
  await phone.tapButton('Search by name');
  await getSearchField(phone).fill('Amara');
  await captureScreen(phone, 'search/downloading');
});

test('search', async ({openPhone}) => {
  const event = await createEvent({capacity: 250});
  const list = await event.addList('Artists & crew');
  await event.addGuest({
    name: 'José Álvarez',
    tierName: 'VIP',
    plus_ones: 1,
    note: 'Birthday tonight',
  });
  await event.addGuest({name: 'Josefine Berg'});
  await event.addGuest({
    name: 'Lena Joseph',
    tierName: 'Artist',
    list_id: list.id,
  });
  await event.addGuest({name: 'Josie Tan', plus_ones: 2});
  const phone = await openPhone({user: await event.addMember('door'), event});
  await freezeTime(phone);
  await phone.tapButton('Search guests');

  await getSearchField(phone).fill('jose');
  await phone.tapButton('Check in Lena Joseph');
  await captureScreen(phone, 'search/undo');
  await phone.tapButton('Check in José Álvarez');
  await captureScreen(phone, 'search/popup');
  await phone.tapButton('Cancel');
  await phone.tapButton(/^Lena Joseph/);
  await captureScreen(phone, 'search/duplicate');
  await phone.tapButton('Close');
  await phone.setOffline(true);
  await phone.tapButton('Undo');
  await getSearchField(phone).fill('Kofi Mensah');
  await captureScreen(phone, 'search/no-match-offline');
});

test('search as promoter', async ({openPhone}) => {
  const phone = await openPhone({
    user: await signInSampleUser('promoter'),
    event: {name: 'Ember Nights'},
  });
  await phone.tapButton('Search guests');
  await expect(phone.getText(/^\d+ guests$/)).toBeVisible();
  await captureScreen(phone, 'search/promoter');
});
