import {quickAddGuest, submitPasswordChange} from '../support/account';
import {createEvent, createUser, signInSampleUser} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

test('settings, display name and account deletion', async ({openPhone}) => {
  const phone = await openPhone({
    user: await signInSampleUser('owner'),
    deviceState: {notificationPermission: 'granted'},
  });
  await phone.tapButton('Settings');
  await captureScreen(phone, 'settings/top');
  await phone.getButton('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings/bottom');

  await phone.tapButton('Delete account');
  await captureScreen(phone, 'settings/delete-account');
  await phone.tapButton('Back');
  await phone.tapButton(/^Maya Lindqvist/);
  await captureScreen(phone, 'settings/display-name');
});

test('settings with denied notifications, offline and signing out', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({
    user: event.owner,
    event,
    deviceState: {notificationPermission: 'denied'},
  });
  await phone.setOffline(true);
  await quickAddGuest(phone, 'Sam Lee');
  await phone.tapButton('Settings');
  await captureScreen(phone, 'settings/offline-denied');
  await phone.tapButton('Sign out');
  await captureScreen(phone, 'settings/sign-out');
});

test('change password', async ({openPhone}) => {
  const phone = await openPhone({user: await createUser()});
  await submitPasswordChange(phone, {currentPassword: 'not the password'});
  await expect(phone.getText('That isn’t your current password')).toBeVisible();
  await captureScreen(phone, 'settings/change-password');
});
