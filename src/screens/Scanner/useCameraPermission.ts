import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../context/services';

/** Requests the camera permission if it is undetermined, and follows changes to it. */
export function useCameraPermission() {
  const {camera, openSystemSettings} = useServices();
  const [permission, setPermission] = useState(() => camera.getPermission());

  useEffect(() => {
    if (permission === 'undetermined') {
      camera
        .requestPermission()
        .then(setPermission, () => setPermission('denied'));
    }
  }, [camera, permission]);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        setPermission(camera.getPermission());
      }
    });
    return () => subscription.remove();
  }, [camera]);

  async function openSettings() {
    await openSystemSettings();
    setPermission(camera.getPermission());
  }

  return {permission, openSettings};
}
