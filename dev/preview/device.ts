import {create} from 'zustand';
import type {HapticFeedback, PermissionStatus} from '../../src/services/device';
import type {ShareContent} from '../../src/services/files';
import type {AlertNotification} from '../../src/services/push';
import type {Alert} from '../../src/types/entities';
import {createEmitter} from '../../src/utils/emitter';
import {createFakeBilling} from '../fakes/billing';
import {createScriptedPush} from '../fakes/pushService';

const INITIAL_STATE = {
  // Inputs, which the controls and the end-to-end tests set.
  isAirplaneMode: false,
  cameraPermission: 'undetermined' as PermissionStatus,
  notificationPermission: 'undetermined' as PermissionStatus,
  /** The answer to the next permission request. */
  permissionAnswer: 'granted' as PermissionStatus,
  /** The alert of the notification that launched the app. */
  launchAlert: null as Alert | null,
  hasCameraError: false,
  isStorageFull: false,

  // Outputs, which the stand-ins record.
  isCameraActive: false,
  isTorchOn: false,
  isAwake: false,
  clipboardText: '',
  haptics: [] as HapticFeedback[],
  /** What a screen reader was asked to say. */
  announcements: [] as string[],
  notifications: [] as AlertNotification[],
  shares: [] as ShareContent[],
};

export type DeviceState = typeof INITIAL_STATE;

export const useDeviceState = create(() => INITIAL_STATE);

/** The simulated phone. */
export const previewDevice = {
  getState: useDeviceState.getState,
  setState: useDeviceState.setState,
  scannedCodes: createEmitter<string>(),
  notificationPresses: createEmitter<Alert>(),
  billing: createFakeBilling(),
  push: createScriptedPush(),
};

/** Like the operating system, asks only while the permission is undetermined. */
export async function requestDevicePermission(
  name: 'cameraPermission' | 'notificationPermission',
) {
  useDeviceState.setState(state =>
    state[name] === 'undetermined' ? {[name]: state.permissionAnswer} : {},
  );
  return useDeviceState.getState()[name];
}
