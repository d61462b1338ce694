import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {KeyValueStorage} from '../../src/services/storage';

/** A phone's disk. It outlives the app process, which reaches it through `openHandle`. */
export class MemoryStorage {
  values = new Map<string, string>();
  isFull = false;
  /** A read of a matching key rejects. */
  unreadableKeyPattern: RegExp | null = null;
  /** A removal passes no values. */
  onWrite?: (writtenValues: string[]) => void;
  pendingCallCount = 0;

  findKeys(pattern: RegExp) {
    return [...this.values.keys()].filter(key => pattern.test(key));
  }

  containsText(text: string) {
    return [...this.values.values()].some(value => value.includes(text));
  }

  overwriteValues(keyPattern: RegExp, value: string) {
    this.findKeys(keyPattern).forEach(key => this.values.set(key, value));
  }

  /** Calls take effect asynchronously and in order, and not at all once `killSignal` aborts. */
  openHandle(killSignal: AbortSignal): KeyValueStorage {
    const runCall = async <Result>(call: () => Result) => {
      this.pendingCallCount++;
      await yieldToEventLoop();
      this.pendingCallCount--;
      killSignal.throwIfAborted();
      return call();
    };
    return {
      getAllKeys: () => runCall(() => [...this.values.keys()]),
      getMany: keys => runCall(() => this.readValues(keys)),
      setMany: entries => runCall(() => this.writeValues(entries)),
      removeMany: keys => runCall(() => this.removeValues(keys)),
    };
  }

  private readValues(keys: string[]) {
    if (keys.some(key => this.unreadableKeyPattern?.test(key))) {
      throw new Error('Simulated storage failure: read error');
    }
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  private writeValues(entries: Record<string, string>) {
    if (this.isFull) {
      throw new Error('Simulated storage failure: disk is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
    this.onWrite?.(Object.values(entries));
  }

  private removeValues(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
    this.onWrite?.([]);
  }
}
