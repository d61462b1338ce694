import type {Guest} from '../types/entities';

/** A typical shard has 100 to 150 kB; Android limits a value to about 2 MB. */
const GUESTS_PER_SHARD = 200;

type Shard = Map<string, Guest>;

/** A replica's guests, in shards that are each stored as one value. */
export class GuestShards {
  private readonly shards: Shard[] = [];
  private readonly shardIndexesById = new Map<string, number>();
  /** Stored copies that a later shard supersedes. A guest has at most one. */
  private readonly staleShardIndexesById = new Map<string, number>();
  private changedShardIndexes = new Set<number>();

  get shardCount() {
    return this.shards.length;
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

  putGuest(guest: Guest) {
    this.eraseStaleCopy(guest.id);
    if (guest.check_ins.length > 0) {
      this.detachOnFirstCheckIn(guest.id);
    }
    const shardIndex =
      this.shardIndexesById.get(guest.id) ?? this.allocateShardIndex();
    this.shards[shardIndex].set(guest.id, guest);
    this.shardIndexesById.set(guest.id, shardIndex);
    this.changedShardIndexes.add(shardIndex);
  }

  removeGuest(guestId: string) {
    this.eraseStaleCopy(guestId);
    const shardIndex = this.shardIndexesById.get(guestId);
    if (shardIndex !== undefined) {
      this.shards[shardIndex].delete(guestId);
      this.shardIndexesById.delete(guestId);
      this.changedShardIndexes.add(shardIndex);
    }
  }

  /** Adds a stored shard. Call it in index order. */
  appendShard(guests: Guest[] | null) {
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
      const earlierShardIndex = this.shardIndexesById.get(guest.id);
      if (earlierShardIndex !== undefined) {
        this.detachGuest(guest.id, earlierShardIndex);
      }
      shard.set(guest.id, guest);
      this.shardIndexesById.set(guest.id, this.shards.length);
    }
    this.shards.push(shard);
  }

  /** Passes the changed shards to `writeValues`. If it rejects, they stay changed. */
  async writeChanges(
    keyPrefix: string,
    writeValues: (valuesByKey: Record<string, string>) => Promise<void>,
  ) {
    const shardIndexes = this.changedShardIndexes;
    this.changedShardIndexes = new Set();
    const values: Record<string, string> = {};
    for (const index of shardIndexes) {
      values[keyPrefix + index] = JSON.stringify([
        ...this.shards[index].values(),
      ]);
    }
    try {
      await writeValues(values);
    } catch (error) {
      shardIndexes.forEach(index => this.changedShardIndexes.add(index));
      throw error;
    }
  }

  /**
   * Guests arrive in random order, so each check-in would rewrite another shard.
   * Moved to the last shard, consecutive check-ins share one write.
   */
  private detachOnFirstCheckIn(guestId: string) {
    const shardIndex = this.shardIndexesById.get(guestId);
    if (
      shardIndex !== undefined &&
      !this.changedShardIndexes.has(shardIndex) &&
      this.getGuest(guestId)?.check_ins.length === 0
    ) {
      this.detachGuest(guestId, shardIndex);
    }
  }

  /** Takes the guest out of a shard in memory only. Its stored value keeps a stale copy. */
  private detachGuest(guestId: string, shardIndex: number) {
    this.shards[shardIndex].delete(guestId);
    this.shardIndexesById.delete(guestId);
    this.staleShardIndexesById.set(guestId, shardIndex);
  }

  private eraseStaleCopy(guestId: string) {
    const shardIndex = this.staleShardIndexesById.get(guestId);
    if (shardIndex !== undefined) {
      this.staleShardIndexesById.delete(guestId);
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
}
