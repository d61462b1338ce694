import {TEST_PASSWORD} from '../../test/support/testUser';
import {submitQuickAdd} from './guests';
import type {Phone} from './phone';
import {waitForMail} from './server';

export const NEW_PASSWORD = 'a different passphrase';
export const CODE_PATTERN = /\b[A-Z\d]{4} [A-Z\d]{4}\b/;

export async function submitSignIn(
  phone: Phone,
  email: string,
  password = TEST_PASSWORD,
) {
  await phone.getField('Email').fill(email);
  await phone.getField('Password').fill(password);
  await phone.tapButton('Sign in');
}

export async function submitSignUp(
  phone: Phone,
  email: string,
  password = TEST_PASSWORD,
) {
  await phone.tapButton('Create an account');
  await phone.getField('Display name').fill('Kai Nakamura');
  await phone.getField('Email').fill(email);
  await phone.getField('Password').fill(password);
  await phone.tapButton('Sign up');
}

/** Starts on Events. */
export async function submitPasswordChange(
  phone: Phone,
  {currentPassword = TEST_PASSWORD, repeatedPassword = NEW_PASSWORD} = {},
) {
  await phone.tapButton('Settings');
  await phone.tapButton('Change password');
  await phone.getField('Current password').fill(currentPassword);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getField('Repeat new password').fill(repeatedPassword);
  await phone.tapButton('Save new password');
}

/** Starts on Event Home and ends on Events. */
export async function quickAddGuest(phone: Phone, name: string) {
  await submitQuickAdd(phone, name, 'Add');
  await phone.tapButton('Back');
}

export async function waitForMailedCode(address: string): Promise<string> {
  return (await waitForMail(address)).text.match(CODE_PATTERN)[0];
}

/** Every key and value that the app has stored, as one string. */
export function dumpStorage({page}: Phone) {
  return page
    .context()
    .storageState({indexedDB: true})
    .then(state => JSON.stringify(state));
}
