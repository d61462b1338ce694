import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useMemo} from 'react';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {createApiClient} from '../api/client';
import {UndoProvider} from '../components/checkIn/UndoProvider';
import {ConfirmationProvider} from '../components/Confirmation';
import {CrashBoundary} from '../components/CrashBoundary';
import {ToastHost} from '../components/Toast';
import {useAppTheme} from '../constants/theme';
import {ServerProvider} from '../context/ServerProvider';
import {useServices} from '../context/services';
import {useSessionState} from '../context/session';
import {useThemePreference} from '../context/themePreference';
import {UserProvider} from '../context/UserProvider';
import {AlertListener} from '../screens/Alerts/AlertListener';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

export function NavigationRoot() {
  const {theme} = useThemePreference();
  return (
    <PaperProvider theme={theme}>
      <View style={[styles.root, {backgroundColor: theme.colors.background}]}>
        <SessionScreens />
        <ToastHost />
      </View>
    </PaperProvider>
  );
}

/** Each user gets a new tree, so no state passes from one account to the next. */
function SessionScreens() {
  const {serverUrl} = useServices();
  const anonymousApi = useMemo(() => createApiClient({serverUrl}), [serverUrl]);
  const isRestored = useSessionState(state => state.isRestored);
  const profile = useSessionState(state => state.session?.profile);

  if (!isRestored) {
    return null;
  }
  return profile ? (
    <UserProvider key={profile.id} profile={profile}>
      <ThemedContainer>
        <UndoProvider>
          <SignedInNavigator />
          <AlertListener />
        </UndoProvider>
      </ThemedContainer>
    </UserProvider>
  ) : (
    <ServerProvider api={anonymousApi}>
      <ThemedContainer>
        <SignedOutNavigator />
      </ThemedContainer>
    </ServerProvider>
  );
}

/** Its boundary catches errors in sheets and dialogs. The sync engine runs above it. */
function ThemedContainer({children}: PropsWithChildren) {
  const {colors, dark} = useAppTheme();
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return (
    <CrashBoundary>
      <NavigationContainer
        theme={{
          ...baseTheme,
          colors: {...baseTheme.colors, background: colors.background},
        }}>
        <ConfirmationProvider>{children}</ConfirmationProvider>
      </NavigationContainer>
    </CrashBoundary>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
