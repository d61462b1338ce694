import {OutboxStore} from '../db/outboxStore';
import type {DeliveryState, OutboxEntry} from '../db/outboxStore';
import {createCoalescedTask} from '../utils/coalescedTask';
import type {SyncContext} from './context';
import type {StorageWriter} from './failureMonitor';

const UNSENT: DeliveryState = {status: 'pending', attempts: 0};

export type NewOutboxEntry = Omit<OutboxEntry, 'sequence' | 'delivery'>;

/**
 * The user's operations in the order they were made. An entry stays until the
 * stored replica includes it, or the user discards it.
 */
export class Outbox {
  entries: readonly OutboxEntry[] = [];
  hasUnreadableEntries = false;
  private readonly store: OutboxStore;
  private readonly saveChanges: StorageWriter;

  /** Adds the stored entries that are not in memory yet. Never rejects. */
  readonly loadEntries = createCoalescedTask(async () => {
    const errors: unknown[] = [];
    let loadedEntries: OutboxEntry[] = [];
    try {
      loadedEntries = await this.store.loadEntries(error => errors.push(error));
    } catch (error) {
      errors.push(error);
    }
    errors.forEach(error =>
      this.context.monitor.reportFailure('outbox_read', error),
    );
    this.hasUnreadableEntries = errors.length > 0;
    this.entries = loadedEntries
      .concat(this.entries)
      .sort((first, second) => first.sequence - second.sequence);
    this.saveChanges();
    this.onChange(loadedEntries);
  });

  constructor(
    private readonly context: SyncContext,
    private readonly onChange: (changedEntries: readonly OutboxEntry[]) => void,
  ) {
    this.store = new OutboxStore(context.storage, context.userId);
    this.saveChanges = context.monitor.createWriter('outbox_write', () =>
      this.store.writeChanges(),
    );
  }

  discardUnreadableEntries() {
    this.store.discardUnreadableChunks();
    this.hasUnreadableEntries = false;
    this.saveChanges();
    this.onChange([]);
  }

  appendEntries(newEntries: readonly NewOutboxEntry[]) {
    // The time puts these entries after those of a chunk that is not readable yet.
    const firstSequence = Math.max(
      (this.entries.at(-1)?.sequence ?? 0) + 1,
      this.context.clock.getCurrentTime(),
    );
    const entries = newEntries.map((entry, index) => ({
      sequence: firstSequence + index,
      delivery: UNSENT,
      ...entry,
    }));
    entries.forEach(entry => this.store.putEntry(entry));
    this.entries = this.entries.concat(entries);
    this.commitChanges(entries);
  }

  /** Skips entries that were discarded while their request was in flight. */
  updateDeliveries(deliveries: ReadonlyMap<OutboxEntry, DeliveryState>) {
    const changedEntries: OutboxEntry[] = [];
    for (const entry of this.entries) {
      const delivery = deliveries.get(entry);
      if (delivery) {
        entry.delivery = delivery;
        this.store.putEntry(entry);
        changedEntries.push(entry);
      }
    }
    this.commitChanges(changedEntries);
  }

  /** Queues `entries` to be sent again, with all of their retries. */
  resetDeliveries(entries: readonly OutboxEntry[]) {
    this.updateDeliveries(new Map(entries.map(entry => [entry, UNSENT])));
  }

  removeEntries(entries: readonly OutboxEntry[]) {
    const removedEntries = new Set(entries);
    entries.forEach(entry => this.store.removeEntry(entry));
    this.entries = this.entries.filter(entry => !removedEntries.has(entry));
    this.commitChanges(entries);
  }

  private commitChanges(changedEntries: readonly OutboxEntry[]) {
    if (changedEntries.length > 0) {
      this.saveChanges();
      this.onChange(changedEntries);
    }
  }
}
