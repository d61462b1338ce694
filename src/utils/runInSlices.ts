const SLICE_DURATION_MS = 40;

/**
 * Advances `steps` to its end, pausing between slices so that touches and
 * renders are handled. The returned function cancels the remaining steps.
 */
export function runInSlices<Result>(
  steps: Iterator<void, Result>,
  onComplete?: (result: Result) => void,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runSlice() {
    const deadline = Date.now() + SLICE_DURATION_MS;
    let step = steps.next();
    while (!step.done && Date.now() < deadline) {
      step = steps.next();
    }
    if (step.done) {
      onComplete?.(step.value);
    } else {
      timer = setTimeout(runSlice, 0);
    }
  }

  runSlice();
  return () => clearTimeout(timer);
}
