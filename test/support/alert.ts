import {randomUUID} from 'node:crypto';
import type {Alert} from '../../src/types/entities';

/** By default, an unread arrival at 21:04 in the event's zone. */
export function buildAlert(fields: Partial<Alert> = {}): Alert {
  return {
    id: randomUUID(),
    event_id: 'event',
    event_name: 'Ember Nights',
    time_zone: 'Europe/Berlin',
    kind: 'vip_arrival',
    payload: {guest_id: 'kofi', guest_name: 'Kofi Mensah', tier_name: 'Artist'},
    created_at: '2027-01-08T20:04:00Z',
    is_read: false,
    ...fields,
  };
}
