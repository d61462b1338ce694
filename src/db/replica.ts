import type {KeyValueStorage} from '../services/storage';
import type {EventDetails, Schemas} from '../types/entities';
import {GuestShards} from './guestShards';

const SHARDS_PER_READ = 25;
/** The server purges tombstones after 30 days; an older replica may have missed some. */
const MAX_AGE_MS = 29 * 24 * 60 * 60 * 1_000;

export interface ReplicaHeader {
  cursor: number;
  /**
   * The cursor of the last final page. Between pages, a row that changed both
   * before and after `cursor` has not arrived yet.
   */
  confirmedRevision: number;
  syncEpoch: string;
  /** The last page of the first download has arrived. */
  isComplete: boolean;
  /** Server time at which the replica was last current, in epoch milliseconds. */
  syncedAt: number;
  details: EventDetails;
  serverGuestCount: number;
  serverListedCount: number;
  serverArrivedCount: number;
}

/** The rows of one event that the server has confirmed. */
export class Replica {
  readonly guests = new GuestShards();

  private constructor(
    readonly keyPrefix: string,
    public header: ReplicaHeader,
  ) {}

  static createFromPage(keyPrefix: string, firstPage: Schemas['Changes']) {
    const replica = new Replica(keyPrefix, buildHeader(firstPage));
    replica.applyPage(firstPage);
    return replica;
  }

  /** Rejects when the header or any shard is missing or malformed. */
  static async loadFromStorage(storage: KeyValueStorage, keyPrefix: string) {
    const headerKey = `${keyPrefix}header`;
    const {shardCount, ...header} = JSON.parse(
      (await storage.getMany([headerKey]))[headerKey] ?? '{}',
    );
    if (!Number.isInteger(shardCount) || !header.details?.event) {
      throw new Error('Replica header is missing or malformed');
    }
    const replica = new Replica(keyPrefix, header);
    const shardKeys = Array.from(
      {length: shardCount},
      (_, index) => keyPrefix + index,
    );
    while (shardKeys.length > 0) {
      const keys = shardKeys.splice(0, SHARDS_PER_READ);
      const values = await storage.getMany(keys);
      keys.forEach(key =>
        replica.guests.appendShard(JSON.parse(values[key] ?? 'null')),
      );
    }
    return replica;
  }

  /** Whether `page` shows that the event must be downloaded again. */
  isObsolete(page: Schemas['Changes']) {
    const {syncEpoch, cursor, syncedAt} = this.header;
    return (
      page.sync_epoch !== syncEpoch ||
      page.cursor < cursor ||
      Date.parse(page.server_time) - syncedAt > MAX_AGE_MS
    );
  }

  applyPage(page: Schemas['Changes']) {
    this.header = buildHeader(page, this.header);
    for (const change of page.guests) {
      if ('name' in change) {
        this.guests.putGuest(change);
      } else {
        this.guests.removeGuest(change.id);
      }
    }
  }

  /**
   * Writes the changed shards and the cursor in one transaction. Calls must not
   * overlap. After a failure, the next call writes the same shards.
   */
  writeChanges(storage: KeyValueStorage) {
    const header = {...this.header, shardCount: this.guests.shardCount};
    return this.guests.writeChanges(this.keyPrefix, shardValues =>
      storage.setMany({
        [`${this.keyPrefix}header`]: JSON.stringify(header),
        ...shardValues,
      }),
    );
  }
}

function buildHeader(
  page: Schemas['Changes'],
  previous?: ReplicaHeader,
): ReplicaHeader {
  const details = page.event_details ?? previous?.details;
  if (!details) {
    throw new Error('The first page of changes has no event_details');
  }
  return {
    cursor: page.cursor,
    confirmedRevision: page.has_more
      ? (previous?.confirmedRevision ?? 0)
      : page.cursor,
    syncEpoch: page.sync_epoch,
    isComplete: previous?.isComplete || !page.has_more,
    syncedAt:
      previous && page.has_more
        ? previous.syncedAt
        : Date.parse(page.server_time),
    details,
    serverGuestCount: page.guest_count,
    serverListedCount: page.total_headcount,
    serverArrivedCount: page.checked_in_headcount,
  };
}
