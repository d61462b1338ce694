import {ApiError} from '../api/apiError';
import type {CrashReporter} from '../services/crashReporter';
import {createCoalescedTask} from '../utils/coalescedTask';

/** Resolves to whether the write succeeded. */
export type StorageWriter = () => Promise<boolean>;

/** Tracks failed storage access, and reports failures that are not plain outages. */
export class FailureMonitor {
  private readonly failedWriters = new Set<StorageWriter>();
  private readonly pendingWrites = new Set<Promise<boolean>>();
  private hasUnreadableOutbox = false;

  constructor(
    private readonly crashReporter: CrashReporter,
    private readonly onChange: () => void,
  ) {}

  get hasStorageFailure() {
    return this.failedWriters.size > 0 || this.hasUnreadableOutbox;
  }

  /** The returned function runs `write`, never concurrently, and never rejects. */
  createWriter(stage: string, write: () => Promise<void>): StorageWriter {
    const requestWrite = createCoalescedTask(async () => {
      try {
        await write();
        this.recordSuccess(writer);
        return true;
      } catch (error) {
        this.recordFailure(writer, stage, error);
        return false;
      }
    });
    const writer: StorageWriter = () => {
      const pendingWrite = requestWrite();
      this.pendingWrites.add(pendingWrite);
      return pendingWrite.finally(() =>
        this.pendingWrites.delete(pendingWrite),
      );
    };
    return writer;
  }

  retryFailedWrites() {
    this.failedWriters.forEach(writer => writer());
  }

  async waitForWrites() {
    while (this.pendingWrites.size > 0) {
      await Promise.all(this.pendingWrites);
    }
  }

  reportUnreadableOutbox(error: unknown) {
    this.hasUnreadableOutbox = true;
    this.reportFailure('outbox_read', error);
  }

  reportFailure(stage: string, error: unknown) {
    const isExpected =
      error instanceof ApiError &&
      (error.status === null || error.code === 'unauthorized');
    if (!isExpected) {
      this.crashReporter.reportError(error, {sync_stage: stage});
    }
  }

  private recordSuccess(writer: StorageWriter) {
    if (this.failedWriters.delete(writer)) {
      this.onChange();
    }
  }

  private recordFailure(writer: StorageWriter, stage: string, error: unknown) {
    if (!this.failedWriters.has(writer)) {
      this.failedWriters.add(writer);
      this.reportFailure(stage, error);
      this.onChange();
    }
  }
}
