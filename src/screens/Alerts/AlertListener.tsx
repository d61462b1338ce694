import {useEffect, useState} from 'react';
import {showToast} from '../../components/Toast';
import {useServices} from '../../context/services';
import {useProfile, useSyncEngine} from '../../context/session';
import {useNewestAlertPage} from '../../queries/alerts';
import type {AlertNotification} from '../../services/push';
import {useSyncState} from '../../sync/hooks';
import type {SyncState} from '../../sync/types';
import {AlertNotifier} from './alertNotifier';
import {useOpenAlertSubject} from './useOpenAlertSubject';

/**
 * Turns alerts into notifications, and their taps into navigation. Render it after
 * the navigator, which must be mounted when a notification launches the app.
 */
export function AlertListener() {
  const {notifications} = useServices();
  const profile = useProfile();
  const openSubject = useOpenAlertSubject();
  const notifier = useAlertNotifier();
  const page = useNewestAlertPage();
  usePushService(notifier);
  usePermissionRequest();

  useEffect(() => {
    if (page) {
      notifier.handlePage(page.alerts, profile);
    }
  }, [notifier, page, profile]);
  useEffect(
    () => notifications.onNotificationPress(openSubject),
    [notifications, openSubject],
  );
  return null;
}

function useAlertNotifier() {
  const {storage, crashReporter, notifications} = useServices();
  const {getCurrentTime} = useSyncEngine();
  const userId = useProfile().id;
  const openSubject = useOpenAlertSubject();

  async function showNotification(notification: AlertNotification) {
    if ((await notifications.getPermission()) === 'granted') {
      return notifications.showNotification(notification);
    }
    showToast({
      tone: 'primary',
      title: notification.title,
      detail: notification.body,
      action: {label: 'View', onPress: () => openSubject(notification.alert)},
    });
  }

  const [notifier] = useState(
    () =>
      new AlertNotifier({
        storage,
        crashReporter,
        userId,
        getCurrentTime,
        showNotification,
      }),
  );
  return notifier;
}

function usePushService(notifier: AlertNotifier) {
  const {createPushService, crashReporter} = useServices();
  const engine = useSyncEngine();
  useEffect(() => {
    const pushService = createPushService(handleAlert =>
      engine.onServerMessage(message => {
        if (message.type !== 'alert') {
          return;
        }
        if (message.should_notify) {
          handleAlert(message.alert);
        } else {
          notifier.skipAlert(message.alert);
        }
      }),
    );
    const unsubscribe = pushService.onMessage(alert =>
      notifier.handlePush(alert),
    );
    pushService.register().catch(crashReporter.reportError);
    return () => {
      unsubscribe();
      pushService.unregister().catch(crashReporter.reportError);
    };
  }, [crashReporter, createPushService, engine, notifier]);
}

/** Only a teammate can cause an alert, so the permission first matters when there is one. */
function usePermissionRequest() {
  const {notifications, crashReporter} = useServices();
  const isPushEnabled = useProfile().push_enabled;
  const isNeeded = useSyncState(hasTeammate) && isPushEnabled;
  useEffect(() => {
    async function requestPermissionOnce() {
      if ((await notifications.getPermission()) === 'undetermined') {
        await notifications.requestPermission();
      }
    }
    if (isNeeded) {
      requestPermissionOnce().catch(crashReporter.reportError);
    }
  }, [crashReporter, isNeeded, notifications]);
}

function hasTeammate({events}: SyncState) {
  return Object.values(events).some(
    state => state?.status === 'ready' && state.view.details.members.length > 1,
  );
}
