import notifee, {EventType} from '@notifee/react-native';
import type {Event, Notification} from '@notifee/react-native';
import type {Alert} from '../../types/entities';
import type {CrashReporter} from '../crashReporter';
import type {AlertHandler, Notifications} from '../push';

/**
 * Call this once, before the first render: notifee needs its background
 * handler by then. A press without a subscriber is kept for the next one.
 */
export function listenForNotificationPresses(
  crashReporter: CrashReporter,
): Notifications['onNotificationPress'] {
  const handlers = new Set<AlertHandler>();
  // One press can arrive both as an event and as the initial notification.
  const pressedAlertIds = new Set<string>();
  let pendingAlert: Alert | null = null;

  function deliverPendingAlert() {
    const alert = pendingAlert;
    if (alert && handlers.size > 0) {
      pendingAlert = null;
      handlers.forEach(handler => handler(alert));
    }
  }

  function handlePress(notification: Notification | undefined) {
    const alertJson = notification?.data?.alert;
    if (typeof alertJson !== 'string') {
      return;
    }
    const alert: Alert = JSON.parse(alertJson);
    if (!pressedAlertIds.has(alert.id)) {
      pressedAlertIds.add(alert.id);
      pendingAlert = alert;
      deliverPendingAlert();
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return handler => {
    handlers.add(handler);
    deliverPendingAlert();
    notifee
      .getInitialNotification()
      .then(initialPress => handlePress(initialPress?.notification))
      .catch(error => crashReporter.reportError(error));
    return () => {
      handlers.delete(handler);
    };
  };
}
