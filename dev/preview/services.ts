import type {Services} from '../../src/services';
import {createWebSocket} from '../../src/services/webSocket';
import {createSessionStore} from '../../src/sync/sessionStore';
import type {Session} from '../../src/types/entities';
import {previewCamera} from './camera';
import {PreviewDateTimePicker} from './DateTimePicker';
import {previewDevice, requestDevicePermission} from './device';
import {previewFilePicker, previewSharing} from './files';
import {previewConnectivity} from './network';
import {previewStorage, previewTokenStorage} from './storage';

const {getState, setState} = previewDevice;

export function createPreviewServices(serverUrl: string): Services {
  return {
    serverUrl,
    storage: previewStorage,
    tokenStorage: previewTokenStorage,
    connectivity: previewConnectivity,
    createSocket: createWebSocket,
    camera: previewCamera,
    haptics: {
      playFeedback: feedback =>
        setState(state => ({haptics: [...state.haptics, feedback]})),
    },
    keepAwake: {
      acquireWakeLock: () => setState({isAwake: true}),
      releaseWakeLock: () => setState({isAwake: false}),
    },
    clipboard: {copyText: clipboardText => setState({clipboardText})},
    DateTimePicker: PreviewDateTimePicker,
    filePicker: previewFilePicker,
    sharing: previewSharing,
    notifications: {
      getPermission: async () => getState().notificationPermission,
      requestPermission: () =>
        requestDevicePermission('notificationPermission'),
      showNotification: async notification =>
        setState(state => ({
          notifications: [...state.notifications, notification],
        })),
      clearNotifications: async () => setState({notifications: []}),
      onNotificationPress(handler) {
        const {launchAlert} = getState();
        if (launchAlert) {
          setState({launchAlert: null});
          handler(launchAlert);
        }
        return previewDevice.notificationPresses.subscribe(handler);
      },
    },
    createPushService: previewDevice.push.createPushService,
    billing: previewDevice.billing,
    crashReporter: {
      reportError: (error, tags) => console.info('Crash report', error, tags),
    },
    openSystemSettings: async () =>
      setState({
        cameraPermission: 'granted',
        notificationPermission: 'granted',
      }),
  };
}

/** Stores a session for the app to restore when it next starts. */
export function storeSession(services: Services, session: Session) {
  return createSessionStore(services).getState().setSession(session);
}
