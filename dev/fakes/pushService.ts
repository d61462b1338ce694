import uuid from 'react-native-uuid';
import type {
  AlertHandler,
  AlertSource,
  PushService,
} from '../../src/services/push';
import {createSocketPushService} from '../../src/services/socketPushService';
import type {Alert} from '../../src/types/entities';

interface ScriptedPush {
  createPushService(socketAlerts: AlertSource): PushService;
  emitScriptedAlert(kind: Alert['kind']): void;
}

const SCRIPTED_PAYLOADS: Record<Alert['kind'], Alert['payload']> = {
  new_guest: {guest_count: 3, added_by_names: ['Noor Haddad']},
  vip_arrival: {
    guest_name: 'Imani Okafor',
    tier_name: 'Super VIP',
    tier_color: '#9B51E0',
    tier_icon: 'crown',
  },
  event_full: {headcount: 300, capacity: 300},
  list_full: {list_name: 'Press', headcount: 20, capacity: 20},
};

export const ALERT_KINDS = Object.keys(SCRIPTED_PAYLOADS) as Alert['kind'][];

/** The server has neither this alert nor its event. */
function createScriptedAlert(kind: Alert['kind']): Alert {
  return {
    id: uuid.v4(),
    event_id: uuid.v4(),
    event_name: 'Scripted event',
    time_zone: 'UTC',
    kind,
    payload: SCRIPTED_PAYLOADS[kind],
    created_at: new Date().toISOString(),
    is_read: false,
  };
}

/** Adds scripted alerts to the server's alerts in the release `PushService`. */
export function createScriptedPush(): ScriptedPush {
  const handlers = new Set<AlertHandler>();

  return {
    createPushService: socketAlerts =>
      createSocketPushService(handler => {
        handlers.add(handler);
        const unsubscribeFromSocket = socketAlerts(handler);
        return () => {
          handlers.delete(handler);
          unsubscribeFromSocket();
        };
      }),
    emitScriptedAlert(kind) {
      const alert = createScriptedAlert(kind);
      handlers.forEach(handler => handler(alert));
    },
  };
}
