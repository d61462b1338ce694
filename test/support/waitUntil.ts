import {performance} from 'node:perf_hooks';
import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 2;
/** Generous, for a busy machine. It is not a performance target. */
const TIMEOUT_MS = 30_000;

/**
 * Resolves once `condition` is truthy. Each check follows a timer, so promises
 * that are already queued run first. It uses real time, also under fake timers.
 */
export async function waitUntil(condition: () => unknown) {
  const deadline = performance.now() + TIMEOUT_MS;
  do {
    if (performance.now() > deadline) {
      throw new Error(
        `Timeout after ${TIMEOUT_MS} ms waiting for ${condition}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  } while (!condition());
}
