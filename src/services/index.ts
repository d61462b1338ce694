import type {Billing} from './billing';
import type {Camera} from './camera';
import type {CrashReporter} from './crashReporter';
import type {Clipboard, DateTimePicker, Haptics, KeepAwake} from './device';
import type {FilePicker, Sharing} from './files';
import type {Connectivity, SocketFactory} from './network';
import type {AlertSource, Notifications, PushService} from './push';
import type {KeyValueStorage, TokenStorage} from './storage';

/** Everything that the app needs from the device. An entry point provides it. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  createSocket: SocketFactory;
  camera: Camera;
  haptics: Haptics;
  keepAwake: KeepAwake;
  clipboard: Clipboard;
  DateTimePicker: DateTimePicker;
  filePicker: FilePicker;
  sharing: Sharing;
  notifications: Notifications;
  createPushService(socketAlerts: AlertSource): PushService;
  billing: Billing;
  crashReporter: CrashReporter;
  openSystemSettings(): Promise<void>;
}
