import {randomUUID} from 'node:crypto';
import {Replica} from '../../src/db/replica';
import {deriveArrival} from '../../src/domain/arrival';
import {Projection} from '../../src/sync/projection';
import type {
  CheckIn,
  Event,
  Guest,
  Role,
  Schemas,
} from '../../src/types/entities';
import type {EventView} from '../../src/types/eventView';

export const TEST_TIME = '2027-01-08T20:04:00.000Z';

export interface ViewOptions {
  guests?: Guest[];
  event?: Partial<Event>;
  role?: Role;
  /** The capacity of the list with the id `main`. */
  listCapacity?: number | null;
  isDownloadComplete?: boolean;
}

export function buildCheckIn(fields: Partial<CheckIn> = {}): CheckIn {
  return {
    id: randomUUID(),
    checked_in_at: TEST_TIME,
    checked_in_by: 'theo',
    admitted_count: null,
    is_over_capacity: false,
    undone_at: null,
    undone_by: null,
    ...fields,
  };
}

/** The arrival fields are derived from `fields.check_ins`. */
export function buildGuest(fields: Partial<Guest> = {}): Guest {
  return deriveArrival({
    id: randomUUID(),
    list_id: 'main',
    tier_id: 'standard',
    name: 'Sam Lee',
    contact: null,
    plus_ones: 0,
    note: '',
    rsvp: 'pending',
    qr_code: randomUUID().replaceAll('-', '').slice(0, 21),
    link_token: null,
    invitation_status: null,
    checked_in_at: null,
    checked_in_by: null,
    arrived_count: 0,
    check_ins: [],
    added_by: 'maya',
    updated_at: TEST_TIME,
    deleted_at: null,
    ...fields,
  });
}

/** The first page of changes that the user `maya` receives. */
export function buildChangesPage({
  guests = [],
  event,
  role = 'owner',
  listCapacity = null,
  isDownloadComplete = true,
}: ViewOptions = {}) {
  return {
    cursor: 1,
    has_more: !isDownloadComplete,
    sync_epoch: 'epoch',
    server_time: TEST_TIME,
    guest_count: guests.length + (isDownloadComplete ? 0 : 1),
    total_headcount: guests.reduce(
      (total, guest) => total + 1 + guest.plus_ones,
      0,
    ),
    checked_in_headcount: guests.reduce(
      (total, guest) => total + guest.arrived_count,
      0,
    ),
    guests,
    event_details: {
      event: {
        id: 'event',
        name: 'Ember Nights',
        venue: 'The Foundry',
        starts_at: '2027-01-08T20:00:00Z',
        ends_at: '2027-01-09T02:00:00Z',
        time_zone: 'Europe/Berlin',
        currency: 'EUR',
        cover_id: null,
        capacity: 100,
        plan: 'free',
        ...event,
      },
      membership: {
        id: 'membership',
        event_id: 'event',
        role,
        list_ids: ['main'],
      },
      tiers: [
        {id: 'standard', name: 'Standard', color: '#7C8896', icon: 'none'},
      ],
      lists: [{id: 'main', name: 'Main list', capacity: listCapacity}],
      members: [
        {id: 'maya', display_name: 'Maya Lindqvist'},
        {id: 'theo', display_name: 'Theo Brandt'},
      ],
    },
  } as Schemas['Changes'];
}

/** The view of the user `maya`, built by the sync engine's own projection. */
export function buildView(options?: ViewOptions): EventView {
  const page = buildChangesPage(options);
  const projection = new Projection(Replica.createFromPage('', page), 'maya');
  projection.updateGuests(projection.replica.guests.getGuestIds(), []);
  return projection.getView();
}
