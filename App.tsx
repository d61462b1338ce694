import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ServicesProvider} from './src/context/services';
import {SessionStoreProvider} from './src/context/session';
import {ThemePreferenceProvider} from './src/context/themePreference';
import {NavigationRoot} from './src/navigation/NavigationRoot';
import type {Services} from './src/services';
import {createSessionStore} from './src/sync/sessionStore';

export default function App({services}: {services: Services}) {
  const [sessionStore] = useState(() => createSessionStore(services));
  useEffect(() => {
    sessionStore.getState().restoreSession();
  }, [sessionStore]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider value={services}>
          <SessionStoreProvider value={sessionStore}>
            <ThemePreferenceProvider>
              <NavigationRoot />
            </ThemePreferenceProvider>
          </SessionStoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
