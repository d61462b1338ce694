import {useStore} from 'zustand';
import type {SessionState, SessionStore} from '../sync/sessionStore';
import type {SyncEngine} from '../sync/types';
import type {Profile} from '../types/entities';
import type {AxiosInstance} from 'axios';
import {createRequiredContext} from './createRequiredContext';

export const [SessionStoreProvider, useSessionStore] =
  createRequiredContext<SessionStore>('SessionStore');

/** Signed out, the client sends no token. */
export const [ApiProvider, useApi] =
  createRequiredContext<AxiosInstance>('Api');

/** Available while signed in. */
export const [ProfileProvider, useProfile] =
  createRequiredContext<Profile>('Profile');

/** Available while signed in. */
export const [SyncEngineProvider, useSyncEngine] =
  createRequiredContext<SyncEngine>('SyncEngine');

export function useSessionState<Selected>(
  select: (state: SessionState) => Selected,
) {
  return useStore(useSessionStore(), select);
}
