import type {AxiosInstance} from 'axios';
import {changePassword, refreshSession, signIn} from '../api/account';
import {ApiError} from '../api/apiError';
import type {Profile, Schemas} from '../types/entities';
import {createCoalescedTask} from '../utils/coalescedTask';
import type {SessionStore} from './sessionStore';

/** A token lasts 30 days, so one in use always has at least 29 left. */
const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1_000;

/** Ignores a profile that arrives after its user has signed out. */
export async function storeProfile(
  sessionStore: SessionStore,
  profile: Profile,
) {
  const {session, setSession} = sessionStore.getState();
  if (
    session?.profile.id === profile.id &&
    JSON.stringify(session.profile) !== JSON.stringify(profile)
  ) {
    await setSession({...session, profile});
  }
}

/** Returns a function that renews the session unless it did so in the last 24 hours. */
export function createSessionRenewal(
  sessionStore: SessionStore,
  api: AxiosInstance,
  getCurrentTime: () => number,
) {
  let renewalDueAt = 0;
  return createCoalescedTask(async () => {
    if (getCurrentTime() < renewalDueAt) {
      return;
    }
    const previousToken = sessionStore.getState().session?.token;
    // After a failure, the next call is the retry.
    const renewedSession = await refreshSession(api).catch(() => null);
    const {session, setSession} = sessionStore.getState();
    // A sign-out or a password change during the request makes its reply obsolete.
    if (renewedSession && session?.token === previousToken) {
      renewalDueAt = getCurrentTime() + RENEWAL_INTERVAL_MS;
      await setSession(renewedSession);
    }
  });
}

/** Changes the password, which ends every session, and continues with the new session. */
export function replacePassword(
  sessionStore: SessionStore,
  api: AxiosInstance,
  email: string,
  request: Schemas['ChangePasswordRequest'],
) {
  const {suspendExpiry, setSession} = sessionStore.getState();

  /** The server may have applied a change whose reply was lost. */
  async function recoverSession(error: unknown) {
    const isReplyLost = error instanceof ApiError && error.status === null;
    const session =
      isReplyLost &&
      (await signIn(api, {email, password: request.new_password}).catch(
        () => null,
      ));
    if (!session) {
      throw error;
    }
    return session;
  }

  return suspendExpiry(async () => {
    const session = await changePassword(api, request).catch(recoverSession);
    if (sessionStore.getState().session?.profile.id === session.profile.id) {
      await setSession(session);
    }
  });
}
