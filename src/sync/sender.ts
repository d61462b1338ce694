import {ApiError, getFailureCode} from '../api/apiError';
import {sendOperations} from '../api/sync';
import type {DeliveryState, OutboxEntry} from '../db/outboxStore';
import type {Schemas} from '../types/entities';
import {createCoalescedTask} from '../utils/coalescedTask';
import type {SyncContext} from './context';
import type {Outbox} from './outbox';

const MAX_BATCH_SIZE = 25;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
/** The backoff key after a failed request. A failed operation uses its guest's id. */
const ALL_GUESTS = '*';

export interface SenderCallbacks {
  getSendableEntries(): readonly OutboxEntry[];
  onReply(eventId: string): void;
}

/** Sends the outbox in order, one batch at a time. */
export class Sender {
  private readonly backoffTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  private hasLastRequestFailed = false;

  readonly sendPending = createCoalescedTask(async () => {
    for (
      let batch = this.getNextBatch();
      batch.length > 0;
      batch = this.getNextBatch()
    ) {
      await this.sendBatch(batch);
    }
  });

  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
    private readonly callbacks: SenderCallbacks,
  ) {}

  /** Sends everything at once that was not rejected, with all of its retries. */
  resumeSending() {
    this.cancelBackoff();
    this.outbox.resetDeliveries(
      this.outbox.entries.filter(
        ({delivery}) =>
          delivery.status === 'retries_exhausted' ||
          (delivery.status === 'pending' && delivery.attempts > 0),
      ),
    );
    this.sendPending();
  }

  cancelBackoff() {
    this.backoffTimers.forEach(timer => clearTimeout(timer));
    this.backoffTimers.clear();
  }

  private canSend(signal = this.context.getSignal()) {
    return !signal.aborted && this.context.getToken() !== null;
  }

  private getNextBatch() {
    if (!this.canSend() || this.backoffTimers.has(ALL_GUESTS)) {
      return [];
    }
    const batch: OutboxEntry[] = [];
    for (const entry of this.callbacks.getSendableEntries()) {
      const isSameEvent = entry.eventId === (batch[0] ?? entry).eventId;
      if (isSameEvent && !this.backoffTimers.has(entry.guestId)) {
        batch.push(entry);
      }
      if (batch.length === MAX_BATCH_SIZE) {
        break;
      }
    }
    return batch;
  }

  private async sendBatch(batch: OutboxEntry[]) {
    const signal = this.context.getSignal();
    const {eventId} = batch[0];
    let reply: Schemas['SyncReply'];
    try {
      reply = await sendOperations(
        this.context.api,
        eventId,
        batch.map(entry => entry.operation),
        signal,
      );
    } catch (error) {
      // Going offline, an ended session and stopping use up no retry.
      if (this.canSend(signal)) {
        this.handleRequestFailure(batch, error);
      }
      return;
    }
    this.handleReply(batch, reply);
    // A pull after each batch of a backlog would delay the next batch.
    if (this.getNextBatch()[0]?.eventId !== eventId) {
      this.callbacks.onReply(eventId);
    }
    if (this.hasLastRequestFailed) {
      this.hasLastRequestFailed = false;
      this.resumeSending();
    }
  }

  private handleRequestFailure(batch: OutboxEntry[], error: unknown) {
    this.hasLastRequestFailed = true;
    this.context.monitor.reportFailure('send', error);
    this.outbox.updateDeliveries(
      new Map(
        batch.map(entry => [
          entry,
          this.recordFailedAttempt(entry, error, ALL_GUESTS),
        ]),
      ),
    );
  }

  private handleReply(
    batch: OutboxEntry[],
    {revision, results}: Schemas['SyncReply'],
  ) {
    const deliveries = new Map<OutboxEntry, DeliveryState>();
    const failedGuestIds = new Set<string>();
    batch.forEach((entry, index) => {
      const {status, error: detail} = results[index];
      if (!detail) {
        deliveries.set(entry, {status: 'accepted', revision});
      } else if (!failedGuestIds.has(entry.guestId)) {
        // A guest's later failures can follow from the first, so those entries stay pending.
        failedGuestIds.add(entry.guestId);
        const error = new ApiError(detail.code, detail.message, status);
        this.context.monitor.reportFailure(entry.operation.kind, error);
        deliveries.set(
          entry,
          this.recordFailedAttempt(entry, error, entry.guestId),
        );
      }
    });
    this.outbox.updateDeliveries(deliveries);
  }

  /** Returns the entry's next state, and schedules its retry if it has one left. */
  private recordFailedAttempt(
    {delivery}: OutboxEntry,
    error: unknown,
    backoffKey: string,
  ): DeliveryState {
    const {retryDelaysMs} = this.context.timing;
    const attempts = delivery.status === 'pending' ? delivery.attempts : 0;
    if (isRejection(error)) {
      return {status: 'rejected', failureCode: getFailureCode(error)};
    }
    if (attempts >= retryDelaysMs.length) {
      return {status: 'retries_exhausted', failureCode: getFailureCode(error)};
    }
    this.scheduleRetry(backoffKey, retryDelaysMs[attempts]);
    return {status: 'pending', attempts: attempts + 1};
  }

  private scheduleRetry(backoffKey: string, delayMs: number) {
    if (this.canSend() && !this.backoffTimers.has(backoffKey)) {
      const endBackoff = () => {
        this.backoffTimers.delete(backoffKey);
        this.sendPending();
      };
      this.backoffTimers.set(backoffKey, setTimeout(endBackoff, delayMs));
    }
  }
}

function isRejection(error: unknown) {
  const status = (error instanceof ApiError && error.status) || 0;
  return (
    status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}
