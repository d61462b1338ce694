import {useMutation} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';
import {
  deleteAccount,
  requestPasswordReset,
  resetPassword,
  signIn,
  signUp,
} from '../api/account';
import {useServices} from '../context/services';
import {
  useApi,
  useProfile,
  useSessionState,
  useSessionStore,
  useSyncEngine,
} from '../context/session';
import {replacePassword} from '../sync/sessionUpdates';
import type {Schemas, Session} from '../types/entities';

export function useSignUp() {
  return useSessionMutation(signUp);
}

export function useSignIn() {
  return useSessionMutation(signIn);
}

export function useRequestPasswordReset() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => requestPasswordReset(api, email),
  });
}

export function useResetPassword() {
  return useSessionMutation(resetPassword);
}

export function useChangePassword() {
  const api = useApi();
  const engine = useSyncEngine();
  const sessionStore = useSessionStore();
  const {email} = useProfile();
  return useMutation({
    mutationFn: (request: Schemas['ChangePasswordRequest']) =>
      replacePassword(sessionStore, api, email, request),
    // The server closed the old token's socket.
    onSuccess: () => engine.handleForeground(),
  });
}

/** Returns a function that erases the user's data and notifications, and ends the session. */
export function useSignOut() {
  const engine = useSyncEngine();
  const {notifications, crashReporter} = useServices();
  const clearSession = useSessionState(state => state.clearSession);

  function reportError(error: unknown) {
    crashReporter.reportError(error, {sync_stage: 'sign_out'});
  }

  // The session ends last, so an interrupted sign-out can be repeated.
  return async function signOut() {
    await engine.eraseUserData().catch(reportError);
    await notifications.clearNotifications().catch(reportError);
    await clearSession();
  };
}

export function useDeleteAccount() {
  const api = useApi();
  const signOut = useSignOut();
  const suspendExpiry = useSessionState(state => state.suspendExpiry);
  return useMutation({
    mutationFn: (request: Schemas['DeleteAccountRequest']) =>
      suspendExpiry(() => deleteAccount(api, request).then(signOut)),
  });
}

/** A mutation whose reply becomes the current session. */
function useSessionMutation<Request>(
  sendRequest: (api: AxiosInstance, request: Request) => Promise<Session>,
) {
  const api = useApi();
  const setSession = useSessionState(state => state.setSession);
  return useMutation({
    mutationFn: (request: Request) => sendRequest(api, request),
    onSuccess: session => setSession(session),
  });
}
