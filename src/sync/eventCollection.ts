import {getFailureCode} from '../api/apiError';
import type {FailureCode} from '../api/apiError';
import {fetchEventSummaries} from '../api/events';
import {getEventListKey} from '../db/keys';
import type {OutboxEntry} from '../db/outboxStore';
import {removeOtherReplicas} from '../db/replicaStore';
import {readCachedValue, writeValue} from '../db/values';
import type {EventSummary} from '../types/entities';
import {createCoalescedTask} from '../utils/coalescedTask';
import type {SyncContext} from './context';
import {EventSync} from './eventSync';
import type {StorageWriter} from './failureMonitor';
import type {Outbox} from './outbox';
import type {EventListState} from './types';

/** An event can run late, so it keeps syncing for this long after its end. */
const OVERRUN_MS = 12 * 60 * 60 * 1_000;

/** The user's list of events, and an `EventSync` for each one that is in use. */
export class EventCollection {
  readonly syncsByEventId = new Map<string, EventSync>();
  private summaries: EventSummary[] | null = null;
  private failureCode: FailureCode | null = null;
  /** Events whose stored replica may hold rows that the member can no longer see. */
  private readonly obsoleteEventIds = new Set<string>();
  private readonly saveSummaries: StorageWriter;

  readonly refreshList = createCoalescedTask(async () => {
    if (this.context.isOnline()) {
      await this.fetchList();
    } else {
      this.failureCode = 'network_error';
    }
    this.context.publishState();
  });

  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
  ) {
    const {storage, userId, monitor} = context;
    this.saveSummaries = monitor.createWriter('event_list_write', async () => {
      await removeOtherReplicas(storage, userId, eventId =>
        this.isReplicaRetained(eventId),
      );
      await writeValue(storage, getEventListKey(userId), this.summaries);
    });
  }

  /** Whether the last request for the list or for an accessible event failed. */
  get hasFailure() {
    return (
      this.failureCode !== null ||
      this.getAccessibleSyncs().some(sync => sync.failureCode !== null)
    );
  }

  async loadList() {
    const {storage, userId} = this.context;
    const summaries = await readCachedValue<EventSummary[]>(
      storage,
      getEventListKey(userId),
    );
    if (
      Array.isArray(summaries) &&
      summaries.every(summary => summary?.event)
    ) {
      this.setSummaries(summaries);
    }
    // An accepted entry leaves the outbox only after a pull, also of a past or unlisted event.
    const acceptedEntries = this.outbox.entries.filter(
      entry => entry.delivery.status === 'accepted',
    );
    new Set(acceptedEntries.map(entry => entry.eventId)).forEach(eventId =>
      this.pullEvent(eventId),
    );
  }

  getListState(): EventListState {
    if (this.summaries) {
      return {status: 'ready', summaries: this.summaries};
    }
    return this.failureCode
      ? {status: 'failed', failureCode: this.failureCode}
      : {status: 'loading'};
  }

  async pullEvent(eventId: string) {
    const sync =
      this.syncsByEventId.get(eventId) ??
      new EventSync(this.context, this.outbox, eventId);
    this.syncsByEventId.set(eventId, sync);
    await sync.pullChanges();
    if (sync.hasLostAccess && this.isListed(eventId)) {
      this.summaries =
        this.summaries?.filter(summary => summary.event.id !== eventId) ?? null;
      this.saveSummaries();
      this.context.publishState();
    }
  }

  /** An event that is not in use needs only its summary. */
  handleEventChange(eventId: string) {
    return this.syncsByEventId.has(eventId)
      ? this.pullEvent(eventId)
      : this.refreshList();
  }

  async refreshAll() {
    await Promise.all([
      this.refreshList(),
      ...this.getAccessibleSyncs().map(sync => sync.pullChanges()),
    ]);
  }

  updateProjections(changedEntries: readonly OutboxEntry[]) {
    this.syncsByEventId.forEach((sync, eventId) => {
      const guestIds = changedEntries
        .filter(entry => entry.eventId === eventId)
        .map(entry => entry.guestId);
      if (guestIds.length > 0) {
        sync.updateProjection(guestIds);
      }
    });
  }

  private getAccessibleSyncs() {
    return [...this.syncsByEventId.values()].filter(
      sync => !sync.hasLostAccess,
    );
  }

  private isListed(eventId: string) {
    return (
      this.summaries?.some(summary => summary.event.id === eventId) ?? false
    );
  }

  /** An event that is in use replaces or erases its replica itself. */
  private isReplicaRetained(eventId: string) {
    return (
      this.syncsByEventId.has(eventId) ||
      (this.isListed(eventId) && !this.obsoleteEventIds.has(eventId))
    );
  }

  private async fetchList() {
    try {
      const summaries = await fetchEventSummaries(
        this.context.api,
        this.context.getSignal(),
      );
      if (this.failureCode) {
        this.failureCode = null;
        this.context.onRecovery();
      }
      if (JSON.stringify(summaries) !== JSON.stringify(this.summaries)) {
        this.setSummaries(summaries);
        this.saveSummaries();
      }
    } catch (error) {
      this.failureCode = getFailureCode(error);
      this.context.monitor.reportFailure('event_list', error);
    }
  }

  /** Starts syncing each current or upcoming event, and each one whose access is back. */
  private setSummaries(summaries: EventSummary[]) {
    const previousEpochs = new Map(
      this.summaries?.map(({event, sync_epoch}) => [event.id, sync_epoch]),
    );
    this.summaries = summaries;
    for (const {event, sync_epoch} of summaries) {
      if ((previousEpochs.get(event.id) ?? sync_epoch) !== sync_epoch) {
        this.obsoleteEventIds.add(event.id);
      }
      const sync = this.syncsByEventId.get(event.id);
      const hasEnded =
        Date.parse(event.ends_at) + OVERRUN_MS <
        this.context.clock.getCurrentTime();
      if (sync ? sync.hasLostAccess : !hasEnded) {
        this.pullEvent(event.id);
      }
    }
  }
}
