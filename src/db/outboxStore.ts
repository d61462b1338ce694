import * as v from 'valibot';
import type {FailureCode} from '../api/apiError';
import type {KeyValueStorage} from '../services/storage';
import type {NewGuest, Operation} from '../types/entities';
import {getOutboxPrefix} from './keys';
import {listKeys} from './values';

const ENTRIES_PER_CHUNK = 100;

/** Covers what the engine reads without a check. The server validates the rows. */
const CHUNK_SCHEMA = v.array(
  v.object({
    sequence: v.number(),
    eventId: v.string(),
    guestId: v.string(),
    operation: v.object({op_id: v.string(), row: v.object({id: v.string()})}),
    labels: v.object({guestName: v.string(), timeZone: v.string()}),
    delivery: v.object({status: v.string()}),
  }),
);

/** What a sync problem shows, kept here because the event may be gone by then. */
export interface OutboxLabels {
  eventName: string;
  timeZone: string;
  guestName: string;
  listName: string;
}

export type DeliveryState =
  | {status: 'pending'; attempts: number}
  | {status: 'accepted'; revision: number}
  | {status: 'rejected' | 'retries_exhausted'; failureCode: FailureCode};

export interface OutboxEntry {
  sequence: number;
  eventId: string;
  guestId: string;
  /** Shared by the operations of one user action. */
  changeId: string;
  operation: Operation;
  labels: OutboxLabels;
  /** Set on a check-in, so that it still counts if the guest's row is deleted. */
  party?: Pick<NewGuest, 'list_id' | 'tier_id' | 'plus_ones'>;
  delivery: DeliveryState;
}

interface Chunk {
  key: string;
  entries: Set<OutboxEntry>;
}

/** Stores entries in chunks, so that a write's size does not grow with the outbox. */
export class OutboxStore {
  private readonly chunksByEntry = new Map<OutboxEntry, Chunk>();
  private readonly loadedKeys = new Set<string>();
  private readonly unreadableKeys = new Set<string>();
  private changedChunks = new Set<Chunk>();
  private lastChunk: Chunk | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  /**
   * Returns the entries that no earlier call returned. An unreadable chunk stays
   * in storage, and the next call tries it again. Calls must not overlap.
   */
  async loadEntries(
    onUnreadableChunk: (error: unknown) => void,
  ): Promise<OutboxEntry[]> {
    const keys = await listKeys(this.storage, getOutboxPrefix(this.userId));
    const entries: OutboxEntry[] = [];
    for (const key of keys.filter(listed => !this.loadedKeys.has(listed))) {
      try {
        const chunkEntries = await this.readChunk(key);
        this.registerChunk(key, chunkEntries);
        entries.push(...chunkEntries);
      } catch (error) {
        this.unreadableKeys.add(key);
        onUnreadableChunk(error);
      }
    }
    return entries;
  }

  discardUnreadableChunks() {
    this.unreadableKeys.forEach(key => this.registerChunk(key, []));
  }

  putEntry(entry: OutboxEntry) {
    const chunk = this.chunksByEntry.get(entry) ?? this.allocateChunk(entry);
    chunk.entries.add(entry);
    this.chunksByEntry.set(entry, chunk);
    this.changedChunks.add(chunk);
  }

  removeEntry(entry: OutboxEntry) {
    const chunk = this.chunksByEntry.get(entry);
    if (chunk) {
      chunk.entries.delete(entry);
      this.chunksByEntry.delete(entry);
      this.changedChunks.add(chunk);
    }
  }

  /** Calls must not overlap. After a failure, the next call writes the same chunks. */
  async writeChanges() {
    const chunks = [...this.changedChunks];
    if (chunks.length === 0) {
      return;
    }
    this.changedChunks = new Set();
    const emptyKeys = chunks
      .filter(chunk => chunk.entries.size === 0)
      .map(chunk => chunk.key);
    try {
      // Empty chunks are written too, so that the whole change is one transaction.
      await this.storage.setMany(
        Object.fromEntries(
          chunks.map(({key, entries}) => [key, JSON.stringify([...entries])]),
        ),
      );
      if (emptyKeys.length > 0) {
        await this.storage.removeMany(emptyKeys);
      }
    } catch (error) {
      chunks.forEach(chunk => this.changedChunks.add(chunk));
      throw error;
    }
  }

  private async readChunk(key: string): Promise<OutboxEntry[]> {
    const values = await this.storage.getMany([key]);
    const entries: OutboxEntry[] = JSON.parse(values[key] ?? '[]');
    v.assert(CHUNK_SCHEMA, entries);
    return entries;
  }

  /** The next write removes the key of a chunk that is still empty. */
  private registerChunk(key: string, entries: OutboxEntry[]) {
    const chunk: Chunk = {key, entries: new Set(entries)};
    entries.forEach(entry => this.chunksByEntry.set(entry, chunk));
    this.loadedKeys.add(key);
    this.unreadableKeys.delete(key);
    if (entries.length === 0) {
      this.changedChunks.add(chunk);
    }
    return chunk;
  }

  private allocateChunk(entry: OutboxEntry) {
    if (!this.lastChunk || this.lastChunk.entries.size >= ENTRIES_PER_CHUNK) {
      const key = getOutboxPrefix(this.userId) + entry.operation.op_id;
      this.lastChunk = this.registerChunk(key, []);
    }
    return this.lastChunk;
  }
}
