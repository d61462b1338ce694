import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../context/services';
import type {PermissionStatus} from '../services/device';

/** Follows the system's notification permission, which is `undefined` until it is read. */
export function useNotificationPermission() {
  const {notifications, openSystemSettings} = useServices();
  const [permission, setPermission] = useState<PermissionStatus>();
  const readPermission = useCallback(
    () => notifications.getPermission().then(setPermission),
    [notifications],
  );

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [readPermission]);

  return {
    permission,
    requestPermission: () =>
      notifications.requestPermission().then(setPermission),
    openSettings: () => openSystemSettings().then(readPermission),
  };
}
