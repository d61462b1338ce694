import type {AlertSource, PushService} from './push';

/** The release `PushService`: alerts arrive over the app's own socket. */
export function createSocketPushService(
  socketAlerts: AlertSource,
): PushService {
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage: handler =>
      socketAlerts(alert => {
        if (isRegistered) {
          handler(alert);
        }
      }),
    async unregister() {
      isRegistered = false;
    },
  };
}
