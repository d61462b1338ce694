import {getFailureCode} from '../api/apiError';
import type {FailureCode} from '../api/apiError';
import {fetchChanges} from '../api/sync';
import {ReplicaStore} from '../db/replicaStore';
import type {Schemas} from '../types/entities';
import {createCoalescedTask} from '../utils/coalescedTask';
import type {SyncContext} from './context';
import type {StorageWriter} from './failureMonitor';
import type {Outbox} from './outbox';
import {isConfirmedByCursor, Projection} from './projection';
import type {EventState} from './types';

const MAX_PAGE_SIZE = 2_000;
const MIN_PAGE_SIZE = 125;
/** The server purges tombstones after 30 days; an older replica may have missed some. */
const MAX_REPLICA_AGE_MS = 29 * 24 * 60 * 60 * 1_000;

/** Pulls one event's changes into its replica, and projects the outbox onto it. */
export class EventSync {
  /** The cause of the last pull's failure, or `null` after a success. */
  failureCode: FailureCode | null = null;
  private readonly replicas: ReplicaStore;
  private readonly saveReplicas: StorageWriter;
  private readonly loading: Promise<void>;
  private projection: Projection | null = null;
  private pageSize = MAX_PAGE_SIZE;

  readonly pullChanges = createCoalescedTask(async () => {
    await this.loading;
    if (this.context.isOnline()) {
      await this.pullAllPages().catch(error => this.handlePullFailure(error));
    } else {
      this.failureCode ??= 'network_error';
    }
    this.context.publishState();
  });

  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
    private readonly eventId: string,
  ) {
    this.replicas = new ReplicaStore(context.storage, context.userId, eventId);
    this.saveReplicas = context.monitor.createWriter('replica_write', () =>
      this.writeReplicas(),
    );
    this.loading = this.loadReplicas();
  }

  get hasLostAccess() {
    return this.failureCode === 'forbidden' || this.failureCode === 'not_found';
  }

  get lastSyncedAt() {
    return this.replicas.current?.header.syncedAt ?? null;
  }

  getState(): EventState {
    if (this.projection) {
      return {status: 'ready', view: this.projection.getView()};
    }
    if (this.hasLostAccess) {
      return {status: 'no_access'};
    }
    return this.failureCode
      ? {status: 'failed', failureCode: this.failureCode}
      : {status: 'loading'};
  }

  /** Recomputes the given guests, or all of them after the replica was replaced. */
  updateProjection(guestIds: readonly string[]) {
    const {current} = this.replicas;
    if (this.projection?.replica === current) {
      this.projection.updateGuests(guestIds, this.getOutboxEntries());
    } else {
      this.projection =
        current &&
        new Projection(current, this.context.userId, this.getOutboxEntries());
    }
  }

  private getOutboxEntries() {
    return this.outbox.entries.filter(entry => entry.eventId === this.eventId);
  }

  private async loadReplicas() {
    const reportError = (error: unknown) =>
      this.context.monitor.reportFailure('replica_read', error);
    await this.replicas.loadReplicas(reportError).catch(reportError);
    this.updateProjection([]);
    this.context.publishState();
  }

  /** An entry leaves the outbox only after a replica that includes it is stored. */
  private async writeReplicas() {
    const {current, target} = this.replicas;
    const storedCursor =
      current && current === target ? current.header.cursor : 0;
    await this.replicas.writeChanges();
    const cursor = this.hasLostAccess ? Infinity : storedCursor;
    this.outbox.removeEntries(
      this.getOutboxEntries().filter(entry =>
        isConfirmedByCursor(entry, cursor),
      ),
    );
  }

  private async pullAllPages() {
    const acceptedEntries = this.getOutboxEntries().filter(
      entry => entry.delivery.status === 'accepted',
    );
    let page: Schemas['Changes'];
    do {
      page = await this.fetchNextPage();
      if (this.isReplicaObsolete(page)) {
        this.replicas.restartDownload();
        page = await this.fetchNextPage();
      }
      this.failureCode = null;
      this.replicas.applyPage(page);
      this.updateProjection(page.guests.map(guest => guest.id));
      this.context.publishState();
      this.saveReplicas();
    } while (page.has_more);

    // A server that is behind its own earlier reply was restored from a backup.
    const {cursor} = page;
    this.outbox.resetDeliveries(
      acceptedEntries.filter(entry => !isConfirmedByCursor(entry, cursor)),
    );
  }

  private async fetchNextPage() {
    const {api, clock, signal} = this.context;
    const params = {
      since: this.replicas.target?.header.cursor ?? 0,
      limit: this.pageSize,
    };
    const requestedAt = clock.getDeviceTime();
    const page = await fetchChanges(api, this.eventId, params, signal);
    clock.correctOffset(Date.parse(page.server_time), requestedAt);
    this.pageSize = Math.min(this.pageSize * 2, MAX_PAGE_SIZE);
    return page;
  }

  private isReplicaObsolete(page: Schemas['Changes']) {
    const header = this.replicas.target?.header;
    return (
      header !== undefined &&
      (page.sync_epoch !== header.syncEpoch ||
        Date.parse(page.server_time) - header.syncedAt > MAX_REPLICA_AGE_MS)
    );
  }

  private handlePullFailure(error: unknown) {
    this.failureCode = getFailureCode(error);
    if (this.hasLostAccess) {
      this.replicas.discardReplicas();
      this.updateProjection([]);
      this.saveReplicas();
    } else {
      // On a slow connection, a full page may never arrive within the timeout.
      this.pageSize = Math.max(this.pageSize / 4, MIN_PAGE_SIZE);
      this.context.monitor.reportFailure('pull', error);
    }
  }
}
