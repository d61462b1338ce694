import {createUser} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

test('sign in and sign up', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.getField('Email').fill('kai@example.com');
  await phone.getField('Password').fill('wrong password');
  await phone.tapButton('Sign in');
  await expect(phone.getText('Wrong email or password')).toBeVisible();
  await captureScreen(phone, 'auth/sign-in-error');

  await phone.tapButton('Create an account');
  await phone.tapButton('Sign up');
  await expect(phone.getText('Enter a name')).toBeVisible();
  await captureScreen(phone, 'auth/sign-up-errors');
});

test('forgot and reset password', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.getField('Email').fill('kai@example.com');
  await phone.tapButton('Forgot password?');
  await captureScreen(phone, 'auth/forgot-password');

  await phone.tapButton('Email me a code');
  await phone.getField('Reset code').fill('ACDE 3467');
  await phone.getField('New password').fill('a different passphrase');
  await phone.tapButton('Save and sign in');
  await expect(
    phone.getText('That code is wrong or has expired'),
  ).toBeVisible();
  await captureScreen(phone, 'auth/reset-password');
});

test('expired session', async ({openPhone}) => {
  const user = await createUser();
  const phone = await openPhone({
    user: {...user, session: {...user.session, token: 'expired'}},
  });
  await expect(phone.getText(/^You were signed out/)).toBeVisible();
  await captureScreen(phone, 'auth/expired-session');
});
