import {useMutation} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';
import {signIn, signUp} from '../api/account';
import {useApi, useSessionState} from '../context/session';
import type {Session} from '../types/entities';

export function useSignUp() {
  return useSessionMutation(signUp);
}

export function useSignIn() {
  return useSessionMutation(signIn);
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
