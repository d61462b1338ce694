import {randomUUID} from 'node:crypto';
import {createEvent} from '../../src/api/events';
import type {EventDetails, NewGuest, Schemas} from '../../src/types/entities';
import {signUpUser} from './testUser';
import type {TestUser} from './testUser';

const HOUR_MS = 3_600_000;
const MEMBER_NAMES = {
  manager: 'Omar Haddad',
  door: 'Theo Brandt',
  promoter: 'Noor Rahman',
};

export function buildOperation(
  kind: Schemas['Operation']['kind'],
  row: object,
) {
  return {op_id: randomUUID(), kind, row, created_at: new Date().toISOString()};
}

/** Sets up and inspects an event through the API, as its owner. */
export class TestEvent {
  readonly id: string;
  readonly name: string;
  readonly path: string;
  readonly mainListId: string;

  private constructor(
    readonly owner: TestUser,
    readonly details: EventDetails,
  ) {
    this.id = details.event.id;
    this.name = details.event.name;
    this.path = `/events/${this.id}`;
    this.mainListId = details.lists[0].id;
  }

  /** By default the event is in progress, on the free plan. */
  static async createEvent(
    owner: TestUser,
    input: Partial<Schemas['EventInput']> = {},
  ) {
    const {id} = await createEvent(owner.api, {
      name: 'Ember Nights',
      starts_at: new Date(Date.now() - HOUR_MS).toISOString(),
      ends_at: new Date(Date.now() + 5 * HOUR_MS).toISOString(),
      time_zone: 'Europe/Berlin',
      venue: 'The Foundry',
      capacity: 100,
      ticket_price: '10',
      cost: '50',
      currency: 'EUR',
      ...input,
    });
    const {data} = await owner.api.get(`/events/${id}/changes`);
    return new TestEvent(owner, data.event_details);
  }

  getTierId(tierName: string) {
    return this.details.tiers.find(tier => tier.name === tierName)!.id;
  }

  async addGuest({
    tierName = 'Standard',
    ...fields
  }: Partial<NewGuest> & {tierName?: string} = {}) {
    const row = {
      id: randomUUID(),
      list_id: this.mainListId,
      tier_id: this.getTierId(tierName),
      name: 'Sam Lee',
      ...fields,
    };
    return (
      await this.owner.api.post<Schemas['Guest']>(`${this.path}/guests`, row)
    ).data;
  }

  async fetchGuest(guestId: string) {
    return (
      await this.owner.api.get<Schemas['Guest']>(
        `${this.path}/guests/${guestId}`,
      )
    ).data;
  }

  async fetchChanges() {
    return (
      await this.owner.api.get<Schemas['Changes']>(`${this.path}/changes`)
    ).data;
  }

  /** Syncs a check-in, as a phone does. Returns the entry's id. */
  async checkInGuest(
    guestId: string,
    fields: Partial<Schemas['CheckInCreateRow']> = {},
    user = this.owner,
  ) {
    const row = {
      id: randomUUID(),
      guest_id: guestId,
      checked_in_at: new Date().toISOString(),
      ...fields,
    };
    await this.syncOperations([buildOperation('check_ins.create', row)], user);
    return row.id;
  }

  /** Sends one batch, and rejects unless the server accepts all of it. */
  async syncOperations(operations: object[], user = this.owner) {
    const {data} = await user.api.post<Schemas['SyncReply']>('/sync', {
      event_id: this.id,
      operations,
    });
    const error = data.results.find(result => result.error)?.error;
    if (error) {
      throw new Error(`Operation was rejected: ${error.message}`);
    }
  }

  async addList(name: string, capacity?: number) {
    return (
      await this.owner.api.post<Schemas['GuestList']>(`${this.path}/lists`, {
        name,
        capacity,
      })
    ).data;
  }

  /** Signs up a user, invites them and accepts. A promoter gets the main list by default. */
  async addMember(
    role: Schemas['AssignableRole'],
    {
      displayName = MEMBER_NAMES[role],
      listIds = role === 'promoter' ? [this.mainListId] : [],
    } = {},
  ) {
    const user = await signUpUser(this.owner.serverUrl, displayName);
    const {data} = await this.owner.api.post(`${this.path}/members`, {
      email: user.email,
      role,
      list_ids: listIds,
    });
    await user.api.post(`/memberships/${data.id}/accept`, {
      join_code: data.join_code,
    });
    return {...user, membershipId: data.id as string};
  }

  /** Only the development server accepts this receipt. */
  async upgradePlan() {
    await this.owner.api.post(`${this.path}/plan/upgrade-request`);
    await this.owner.api.post(`${this.path}/plan/receipts`, {
      receipt: `fake-receipt:${this.id}:${randomUUID()}`,
    });
  }
}
