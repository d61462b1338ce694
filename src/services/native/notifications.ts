import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';
import type {NotificationSettings} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {CrashReporter} from '../crashReporter';
import type {PermissionStatus} from '../device';
import type {Notifications} from '../push';
import type {KeyValueStorage} from '../storage';
import {listenForNotificationPresses} from './notificationPresses';

const REQUESTED_KEY = 'permission_requested';
const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function getPermissionStatus(settings: NotificationSettings) {
  return PERMISSION_STATUSES[settings.authorizationStatus];
}

export function createNotifications(
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
): Notifications {
  return {
    async getPermission() {
      const status = getPermissionStatus(
        await notifee.getNotificationSettings(),
      );
      // Android reports a permission that was never requested as denied.
      if (Platform.OS === 'android' && status === 'denied') {
        const entries = await storage.getMany([REQUESTED_KEY]);
        return entries[REQUESTED_KEY] ? 'denied' : 'undetermined';
      }
      return status;
    },
    async requestPermission() {
      const settings = await notifee.requestPermission();
      await storage.setMany({[REQUESTED_KEY]: 'true'});
      return getPermissionStatus(settings);
    },
    async showNotification({title, body, alert}) {
      // `createChannel` is idempotent, and does nothing on iOS.
      const channelId = await notifee.createChannel({
        id: 'alerts',
        name: 'Event alerts',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id: alert.id,
        title: escapeAndroidMarkup(title),
        body: escapeAndroidMarkup(body),
        data: {alert: JSON.stringify(alert)},
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
          timestamp: Date.parse(alert.created_at),
          showTimestamp: true,
          // Android 7 has no channels.
          importance: AndroidImportance.HIGH,
          sound: 'default',
        },
        ios: {sound: 'default', threadId: alert.event_id},
      });
    },
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    onNotificationPress: listenForNotificationPresses(crashReporter),
  };
}

/** On Android, notifee parses a notification's title and body as HTML. */
function escapeAndroidMarkup(text: string) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}
