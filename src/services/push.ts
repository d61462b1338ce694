import type {Alert} from '../types/entities';
import type {Unsubscribe} from '../types/subscription';
import type {PermissionStatus} from './device';

export type AlertHandler = (alert: Alert) => void;

/** Subscribes to the socket's alerts that the user has notifications on for. */
export type AlertSource = (handler: AlertHandler) => Unsubscribe;

/** Transports alerts from the server to the device. */
export interface PushService {
  register(): Promise<void>;
  onMessage(handler: AlertHandler): Unsubscribe;
  unregister(): Promise<void>;
}

export interface AlertNotification {
  title: string;
  body: string;
  alert: Alert;
}

/** Shows system notifications. */
export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: AlertNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /** Also reports the notification that launched the app. */
  onNotificationPress(handler: AlertHandler): Unsubscribe;
}
