import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {AppState} from 'react-native';
import {useProfileRefresh} from '../queries/profile';
import {createSessionRenewal} from '../sync/sessionUpdates';
import {createUserRuntime} from '../sync/userRuntime';
import type {UserRuntime} from '../sync/userRuntime';
import type {Profile} from '../types/entities';
import {ServerProvider} from './ServerProvider';
import {useServices} from './services';
import {
  ProfileProvider,
  SyncEngineProvider,
  useSessionStore,
  useSyncEngine,
} from './session';

/** Runs the signed-in user's sync engine. Give it the user's id as its key. */
export function UserProvider({
  profile,
  children,
}: PropsWithChildren<{profile: Profile}>) {
  const runtime = useUserRuntime(profile.id);
  return (
    runtime && (
      <ServerProvider api={runtime.api}>
        <SyncEngineProvider value={runtime.engine}>
          <QueryRefresher />
          <ProfileProvider value={profile}>{children}</ProfileProvider>
        </SyncEngineProvider>
      </ServerProvider>
    )
  );
}

function useUserRuntime(userId: string) {
  const services = useServices();
  const sessionStore = useSessionStore();
  const [runtime, setRuntime] = useState<UserRuntime | null>(null);

  useEffect(() => {
    const {api, engine} = createUserRuntime(sessionStore, {
      ...services,
      userId,
    });
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        engine.handleForeground();
      }
    });
    engine.onRefresh(
      createSessionRenewal(sessionStore, api, engine.getCurrentTime),
    );
    engine.start();
    setRuntime({api, engine});
    return () => {
      subscription.remove();
      engine.stop();
    };
  }, [services, sessionStore, userId]);

  return runtime;
}

function QueryRefresher() {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  useProfileRefresh();
  useEffect(
    () => engine.onRefresh(() => queryClient.invalidateQueries()),
    [engine, queryClient],
  );
  return null;
}
