import {createApiClient} from '../api/client';
import {createSyncEngine} from './engine';
import type {SessionStore} from './sessionStore';
import type {SyncEngineOptions} from './types';

/** Creates an API client and a sync engine that can only ever act as `userId`. */
export function createUserRuntime(
  sessionStore: SessionStore,
  options: Omit<SyncEngineOptions, 'api' | 'getToken'>,
) {
  function getToken() {
    const {session} = sessionStore.getState();
    return session?.profile.id === options.userId ? session.token : null;
  }

  const api = createApiClient({
    serverUrl: options.serverUrl,
    getToken,
    onUnauthorized() {
      if (getToken()) {
        sessionStore.getState().expireSession();
      }
    },
  });
  return {api, engine: createSyncEngine({...options, api, getToken})};
}

export type UserRuntime = ReturnType<typeof createUserRuntime>;
