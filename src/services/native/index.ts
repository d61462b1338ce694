import {Linking, Platform} from 'react-native';
import type {Services} from '..';
import {createSocketPushService} from '../socketPushService';
import {createWebSocket} from '../webSocket';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {unavailableBilling} from './billing';
import {createCamera} from './camera';
import {clipboard} from './clipboard';
import {createConnectivity} from './connectivity';
import {startCrashReporter} from './crashReporter';
import {filePicker} from './filePicker';
import {haptics} from './haptics';
import {IosDateTimePicker} from './IosDateTimePicker';
import {keepAwake} from './keepAwake';
import {createNotifications} from './notifications';
import {sharing} from './sharing';
import {createStorage} from './storage';
import {tokenStorage} from './tokenStorage';

interface NativeSettings {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  /** An empty string turns crash reports off. */
  sentryDsn: string;
}

/** Call this once, from an entry point: it installs global listeners. */
export function createNativeServices({
  serverUrl,
  sentryDsn,
}: NativeSettings): Services {
  const crashReporter = startCrashReporter(sentryDsn);

  return {
    serverUrl,
    storage: createStorage('ropeline'),
    tokenStorage,
    connectivity: createConnectivity(serverUrl),
    createSocket: createWebSocket,
    camera: createCamera(),
    haptics,
    keepAwake,
    clipboard,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    filePicker,
    sharing,
    notifications: createNotifications(
      createStorage('notifications'),
      crashReporter,
    ),
    createPushService: createSocketPushService,
    billing: unavailableBilling,
    crashReporter,
    openSystemSettings: () => Linking.openSettings(),
  };
}
