import {getFailureCode} from '../api/apiError';
import type {FailureCode} from '../api/apiError';
import {fetchChanges} from '../api/sync';
import {ReplicaStore} from '../db/replicaStore';
import type {Schemas} from '../types/entities';
import {createCoalescedTask} from '../utils/coalescedTask';
import {runInSlices} from '../utils/runInSlices';
import type {SyncContext} from './context';
import type {StorageWriter} from './failureMonitor';
import type {Outbox} from './outbox';
import {isEntryConfirmed, Projection} from './projection';
import type {EventState} from './types';

const MAX_PAGE_SIZE = 2_000;
const MIN_PAGE_SIZE = 125;

/** Pulls one event's changes into its replica, and projects the outbox onto it. */
export class EventSync {
  /** The cause of the last pull's failure, or `null` after a success. */
  failureCode: FailureCode | null = null;
  /** Server time of the last page. Unlike `lastSyncedAt`, it advances during a download. */
  lastPageAt: number | null = null;
  private readonly replicas: ReplicaStore;
  private readonly saveReplicas: StorageWriter;
  private readonly loading: Promise<void>;
  private projection: Projection | null = null;
  private isLoaded = false;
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
    if (!this.isLoaded) {
      return;
    }
    const {current} = this.replicas;
    const entries = this.getOutboxEntries();
    if (!current) {
      this.projection = null;
    } else if (this.projection?.replica === current) {
      const changedIds = new Set(guestIds);
      this.projection.updateGuests(
        changedIds,
        entries.filter(entry => changedIds.has(entry.guestId)),
      );
    } else {
      this.projection = new Projection(current, this.context.userId);
      this.projection.updateGuests(
        [
          ...current.guests.getGuestIds(),
          ...entries.map(entry => entry.guestId),
        ],
        entries,
      );
    }
  }

  private getOutboxEntries() {
    return this.outbox.entries.filter(entry => entry.eventId === this.eventId);
  }

  private getAcceptedEntries() {
    return this.getOutboxEntries().filter(
      entry => entry.delivery.status === 'accepted',
    );
  }

  private async loadReplicas() {
    const reportError = (error: unknown) =>
      this.context.monitor.reportFailure('replica_read', error);
    await this.replicas.loadReplicas(reportError).catch(reportError);
    this.lastPageAt = this.lastSyncedAt;
    this.context.clock.recordServerTime(this.lastSyncedAt ?? 0);
    if (this.replicas.current) {
      const projection = new Projection(
        this.replicas.current,
        this.context.userId,
      );
      await new Promise(resolve =>
        runInSlices(projection.loadReplica(), resolve),
      );
      this.projection = projection;
    }
    this.isLoaded = true;
    this.updateProjection(this.getOutboxEntries().map(entry => entry.guestId));
    this.context.publishState();
  }

  /** An entry leaves the outbox only after a replica that includes it is stored. */
  private async writeReplicas() {
    const {current, target} = this.replicas;
    const storedRevision =
      current && current === target ? current.header.confirmedRevision : 0;
    await this.replicas.writeChanges();
    const revision = this.hasLostAccess ? Infinity : storedRevision;
    this.outbox.removeEntries(
      this.getOutboxEntries().filter(entry =>
        isEntryConfirmed(entry, revision),
      ),
    );
  }

  private async pullAllPages() {
    const acceptedEntries = this.getAcceptedEntries();
    let page: Schemas['Changes'];
    do {
      page = await this.fetchNextPage();
      if (this.replicas.target?.isObsolete(page)) {
        page = await this.restartDownload(page.event_details?.membership);
      }
      this.applyPage(page);
    } while (page.has_more);
    if (this.projection) {
      runInSlices(this.projection.prepareSearch());
    }

    // A server that is behind its own earlier reply was restored from a backup.
    const {cursor} = page;
    this.outbox.resetDeliveries(
      acceptedEntries.filter(
        ({delivery}) =>
          delivery.status === 'accepted' && delivery.revision > cursor,
      ),
    );
  }

  /** Returns the first page of a new download. `membership` is set if it may have changed. */
  private async restartDownload(membership: Schemas['Membership'] | undefined) {
    this.replicas.restartDownload();
    // A restored database may lack these operations, and a replay changes nothing.
    this.outbox.resetDeliveries(this.getAcceptedEntries());
    try {
      return await this.fetchNextPage();
    } catch (error) {
      if (membership && this.replicas.exceedsAccess(membership)) {
        this.eraseReplicas();
      }
      throw error;
    }
  }

  private applyPage(page: Schemas['Changes']) {
    if (this.failureCode) {
      this.failureCode = null;
      this.context.onRecovery();
    }
    this.lastPageAt = Date.parse(page.server_time);
    this.replicas.applyPage(page);
    this.updateProjection([
      ...page.guests.map(guest => guest.id),
      ...this.getAcceptedEntries().map(entry => entry.guestId),
    ]);
    this.context.publishState();
    this.saveReplicas();
  }

  private eraseReplicas() {
    this.replicas.discardReplicas();
    this.updateProjection([]);
    this.saveReplicas();
  }

  private async fetchNextPage() {
    const {api, clock, getSignal} = this.context;
    const params = {
      since: this.replicas.target?.header.cursor ?? 0,
      limit: this.pageSize,
    };
    const requestedAt = clock.getDeviceTime();
    const page = await fetchChanges(api, this.eventId, params, getSignal());
    clock.correctOffset(Date.parse(page.server_time), requestedAt);
    this.pageSize = Math.min(this.pageSize * 2, MAX_PAGE_SIZE);
    return page;
  }

  private handlePullFailure(error: unknown) {
    this.failureCode = getFailureCode(error);
    if (this.hasLostAccess) {
      this.eraseReplicas();
    } else {
      // On a slow connection, a full page may never arrive within the timeout.
      this.pageSize = Math.max(this.pageSize / 4, MIN_PAGE_SIZE);
      this.context.monitor.reportFailure('pull', error);
    }
  }
}
