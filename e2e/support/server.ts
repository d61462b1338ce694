import {expect} from '@playwright/test';
import logins from '../../server/dev/seed/logins.json';
import type {Role, Schemas} from '../../src/types/entities';
import {TestEvent} from '../../test/support/testEvent';
import {signInUser, signUpUser} from '../../test/support/testUser';
import {SERVER_URL} from './environment';

export function createUser(displayName?: string) {
  return signUpUser(SERVER_URL, displayName);
}

/** Creates an event that a new user owns. */
export async function createEvent(input?: Partial<Schemas['EventInput']>) {
  return TestEvent.createEvent(await createUser(), input);
}

/** All tests share the sample data, so they must not change it. */
export function signInSampleUser(role: Role) {
  const {email} = logins.accounts.find(account => account.role === role)!;
  return signInUser(SERVER_URL, email, logins.password);
}

/** Resolves to the newest mail for `address`: `{subject, text, html, images}`. */
export async function waitForMail(address: string) {
  const fetchMessages = async () =>
    (
      await fetch(`${SERVER_URL}/dev/mail?to=${encodeURIComponent(address)}`)
    ).json();
  await expect.poll(fetchMessages).not.toHaveLength(0);
  return (await fetchMessages())[0];
}
