import {randomUUID} from 'node:crypto';
import {signIn, signUp} from '../../src/api/account';
import {createApiClient} from '../../src/api/client';
import type {Session} from '../../src/types/entities';

export const TEST_PASSWORD = 'correct horse battery';

export type TestUser = ReturnType<typeof buildUser>;

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function signUpUser(
  serverUrl: string,
  displayName = 'Maya Lindqvist',
) {
  const request = {
    email: generateEmail(),
    password: TEST_PASSWORD,
    display_name: displayName,
  };
  return buildUser(
    serverUrl,
    await signUp(createApiClient({serverUrl}), request),
  );
}

export async function signInUser(
  serverUrl: string,
  email: string,
  password = TEST_PASSWORD,
) {
  return buildUser(
    serverUrl,
    await signIn(createApiClient({serverUrl}), {email, password}),
  );
}

function buildUser(serverUrl: string, session: Session) {
  return {
    ...session.profile,
    serverUrl,
    session,
    api: createApiClient({serverUrl, getToken: () => session.token}),
  };
}
