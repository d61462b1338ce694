import type {KeyValueStorage} from '../services/storage';
import type {EventDetails, Guest, Schemas} from '../types/entities';

/** A typical shard has 100 to 150 kB; Android limits a value to about 2 MB. */
const GUESTS_PER_SHARD = 200;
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

type Shard = Map<string, Guest>;

/** The rows of one event that the server has confirmed. */
export class Replica {
  private readonly shards: Shard[] = [];
  private readonly shardIndexesById = new Map<string, number>();
  private changedShardIndexes = new Set<number>();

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
        replica.appendShard(JSON.parse(values[key] ?? 'null')),
      );
    }
    return replica;
  }

  get guestCount() {
    return this.shardIndexesById.size;
  }

  getGuest(guestId: string): Guest | undefined {
    const shardIndex = this.shardIndexesById.get(guestId);
    return shardIndex === undefined
      ? undefined
      : this.shards[shardIndex].get(guestId);
  }

  getGuestIds(): Iterable<string> {
    return this.shardIndexesById.keys();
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
        this.putGuest(change);
      } else {
        this.removeGuest(change.id);
      }
    }
  }

  /**
   * Writes the changed shards and the cursor in one transaction. Calls must not
   * overlap. After a failure, the next call writes the same shards.
   */
  async writeChanges(storage: KeyValueStorage) {
    const shardIndexes = this.changedShardIndexes;
    this.changedShardIndexes = new Set();
    const values = {
      [`${this.keyPrefix}header`]: JSON.stringify({
        ...this.header,
        shardCount: this.shards.length,
      }),
    };
    for (const index of shardIndexes) {
      values[this.keyPrefix + index] = JSON.stringify([
        ...this.shards[index].values(),
      ]);
    }
    try {
      await storage.setMany(values);
    } catch (error) {
      shardIndexes.forEach(index => this.changedShardIndexes.add(index));
      throw error;
    }
  }

  private putGuest(guest: Guest) {
    const shardIndex =
      this.shardIndexesById.get(guest.id) ?? this.allocateShardIndex();
    this.shards[shardIndex].set(guest.id, guest);
    this.shardIndexesById.set(guest.id, shardIndex);
    this.changedShardIndexes.add(shardIndex);
  }

  private removeGuest(guestId: string) {
    const shardIndex = this.shardIndexesById.get(guestId);
    if (shardIndex !== undefined) {
      this.shards[shardIndex].delete(guestId);
      this.shardIndexesById.delete(guestId);
      this.changedShardIndexes.add(shardIndex);
    }
  }

  private allocateShardIndex() {
    const lastShard = this.shards.at(-1);
    if (!lastShard || lastShard.size >= GUESTS_PER_SHARD) {
      this.shards.push(new Map());
    }
    return this.shards.length - 1;
  }

  private appendShard(guests: Guest[] | null) {
    if (
      !Array.isArray(guests) ||
      !guests.every(guest => guest?.name && guest.check_ins)
    ) {
      throw new Error(
        `Replica shard ${this.shards.length} is missing or malformed`,
      );
    }
    const shard: Shard = new Map();
    for (const guest of guests) {
      shard.set(guest.id, guest);
      this.shardIndexesById.set(guest.id, this.shards.length);
    }
    this.shards.push(shard);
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
