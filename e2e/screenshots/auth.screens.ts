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
