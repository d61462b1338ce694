import {generateEmail} from '../test/support/testUser';
import {
  dumpStorage,
  NEW_PASSWORD,
  submitSignIn,
  submitSignUp,
  waitForMailedCode,
} from './support/account';
import type {Phone} from './support/phone';
import {createUser} from './support/server';
import {expect, test} from './support/test';

async function requestResetCode(phone: Phone, email: string) {
  await phone.getField('Email').fill(email);
  await phone.tapButton('Forgot password?');
  await phone.tapButton('Email me a code');
}

async function submitResetCode(phone: Phone, resetCode: string) {
  await phone.getField('Reset code').fill(resetCode);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.tapButton('Save and sign in');
}

test('sign-in with a wrong password shows an inline error', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await submitSignIn(phone, (await createUser()).email, 'not the password');

  await expect(phone.getText('Wrong email or password')).toBeVisible();
});

test('sign-up with a registered email shows an inline error', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await submitSignUp(phone, (await createUser()).email.toUpperCase());

  await expect(phone.getText('Email already registered')).toBeVisible();
});

test('sign-up refuses a password of 7 characters', async ({openPhone}) => {
  const phone = await openPhone();

  await submitSignUp(phone, generateEmail(), '1234567');

  await expect(phone.getText('Use at least 8 characters')).toBeVisible();
});

for (const submitForm of [submitSignUp, submitSignIn]) {
  test(`${submitForm.name} explains the limit for a password of 74 bytes`, async ({
    openPhone,
  }) => {
    const phone = await openPhone();

    await submitForm(phone, generateEmail(), 'é'.repeat(37));

    await expect(phone.getText(/^That’s too long.* 72 /)).toBeVisible();
  });
}

test('a mailed reset code signs this phone in and other phones out', async ({
  openPhone,
}) => {
  const user = await createUser();
  const otherPhone = await openPhone({user});
  const phone = await openPhone();

  await requestResetCode(phone, user.email);
  await submitResetCode(phone, await waitForMailedCode(user.email));

  await expect(phone.getText('No events yet – create one')).toBeVisible();
  await expect(otherPhone.getText(/^You were signed out/)).toBeVisible();
});

test('an unregistered email reaches the code screen, where a code is refused inline', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await requestResetCode(phone, generateEmail());
  await submitResetCode(phone, 'ACDE 3467');

  await expect(
    phone.getText('That code is wrong or has expired'),
  ).toBeVisible();
});

test('the app stores a renewed token when it starts', async ({openPhone}) => {
  const phone = await openPhone({user: await createUser()});
  await expect(phone.getText('No events yet – create one')).toBeVisible();
  await phone.page.goto('about:blank');
  const renewal = phone.page.waitForResponse('**/auth/refresh');

  await phone.page.goto('/');

  const {token} = await (await renewal).json();
  await expect.poll(() => dumpStorage(phone)).toContain(token);
});
