/**
 * Returns a function that runs `task`, one run at a time. Calls made during a
 * run share one further run, so each caller gets a run that started after its
 * call.
 */
export function createCoalescedTask<Result>(task: () => Promise<Result>) {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  function startRun() {
    queuedRun = null;
    return task();
  }

  return function requestRun(): Promise<Result> {
    queuedRun ??= lastRun.then(startRun, startRun);
    lastRun = queuedRun;
    return queuedRun;
  };
}
