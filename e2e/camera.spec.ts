import {expect, test} from './support/doorTest';
import type {Phone} from './support/phone';
import {createEvent} from './support/server';

function expectDeviceState(phone: Phone, expected: Record<string, boolean>) {
  return expect.poll(() => phone.getDeviceState()).toMatchObject(expected);
}

/** react-native-web derives `AppState` from the document's visibility. */
function setAppVisibility({page}: Phone, visibility: 'hidden' | 'visible') {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

test('the scanner holds the camera, torch and wake lock only while it has focus', async ({
  openDoor,
}) => {
  const phone = await openDoor(await createEvent(), 'Scan');
  await phone.page.getByRole('switch', {name: 'Torch'}).click();
  await expectDeviceState(phone, {
    isCameraActive: true,
    isTorchOn: true,
    isAwake: true,
  });

  await phone.tapButton('Search guests');
  await expectDeviceState(phone, {
    isCameraActive: false,
    isTorchOn: false,
    isAwake: false,
  });

  await phone.tapButton('Scan');
  await expectDeviceState(phone, {
    isCameraActive: true,
    isTorchOn: true,
    isAwake: true,
  });

  await phone.tapButton('Close scanner');
  await expect(phone.getCapacityBar()).toBeVisible();
  await expectDeviceState(phone, {isCameraActive: false, isAwake: false});
});

test('the camera is released while the app is in the background', async ({
  openDoor,
}) => {
  const phone = await openDoor(await createEvent(), 'Scan');
  await expectDeviceState(phone, {isCameraActive: true});

  await setAppVisibility(phone, 'hidden');
  await expectDeviceState(phone, {isCameraActive: false});

  await setAppVisibility(phone, 'visible');
  await expectDeviceState(phone, {isCameraActive: true});
});

test('the camera is released while Quick add is open', async ({openDoor}) => {
  const phone = await openDoor(await createEvent(), 'Scan');

  await phone.tapButton('Quick add');
  await expect(phone.getButton('Add & check in')).toBeInViewport();
  await expectDeviceState(phone, {isCameraActive: false});

  await phone.page.keyboard.press('Escape');
  await expectDeviceState(phone, {isCameraActive: true});
});

test('the camera starts on return from the system settings with the permission granted', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({
    user: event.owner,
    event,
    deviceState: {cameraPermission: 'denied'},
  });
  await phone.tapButton('Scan');
  await expect(phone.getText('Camera access is off')).toBeVisible();

  await setAppVisibility(phone, 'hidden');
  await phone.setDeviceState({cameraPermission: 'granted'});
  await setAppVisibility(phone, 'visible');

  await expectDeviceState(phone, {isCameraActive: true});
});

test('a camera error offers retry and search', async ({openDoor}) => {
  const phone = await openDoor(await createEvent(), 'Scan');

  await phone.setDeviceState({hasCameraError: true});
  await expect(phone.getText('The camera isn’t working')).toBeVisible();
  await expect(phone.getButton('Search guests')).toBeVisible();

  await phone.setDeviceState({hasCameraError: false});
  await phone.tapButton('Try again');
  await expectDeviceState(phone, {isCameraActive: true});
});

test('a member who loses access while scanning loses the camera too', async ({
  openDoor,
}) => {
  const event = await createEvent();
  const phone = await openDoor(event, 'Scan');
  await expectDeviceState(phone, {isCameraActive: true});

  await event.owner.api.delete(event.path);

  await expect(phone.getText('You no longer have access')).toBeVisible();
  await expectDeviceState(phone, {isCameraActive: false, isAwake: false});
});
