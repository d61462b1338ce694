import type {FailureCode} from '../api/apiError';
import type {KeyValueStorage} from '../services/storage';
import type {Operation} from '../types/entities';
import {getOutboxPrefix} from './keys';
import {listKeys} from './values';

const ENTRIES_PER_CHUNK = 100;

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
  delivery: DeliveryState;
}

interface Chunk {
  key: string;
  entries: Set<OutboxEntry>;
}

/** Stores entries in chunks, so that a write's size does not grow with the outbox. */
export class OutboxStore {
  private readonly chunksByEntry = new Map<OutboxEntry, Chunk>();
  private changedChunks = new Set<Chunk>();
  private lastChunk: Chunk | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  /** An unreadable chunk stays in storage: new chunks never reuse its key. */
  async loadEntries(
    onUnreadableChunk: (error: unknown) => void,
  ): Promise<OutboxEntry[]> {
    for (const key of await listKeys(
      this.storage,
      getOutboxPrefix(this.userId),
    )) {
      try {
        const values = await this.storage.getMany([key]);
        const chunk: Chunk = {
          key,
          entries: new Set(JSON.parse(values[key] ?? '[]')),
        };
        chunk.entries.forEach(entry => this.chunksByEntry.set(entry, chunk));
      } catch (error) {
        onUnreadableChunk(error);
      }
    }
    return [...this.chunksByEntry.keys()].sort(
      (first, second) => first.sequence - second.sequence,
    );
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

  private allocateChunk(entry: OutboxEntry) {
    if (!this.lastChunk || this.lastChunk.entries.size >= ENTRIES_PER_CHUNK) {
      this.lastChunk = {
        key: getOutboxPrefix(this.userId) + entry.operation.op_id,
        entries: new Set(),
      };
    }
    return this.lastChunk;
  }
}
