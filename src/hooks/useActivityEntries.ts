import {useEffect, useMemo, useState} from 'react';
import {collectActivity} from '../domain/activity';
import type {EventView} from '../types/eventView';

/** Gives 2 s between updates with 100,000 people inside, and 20 ms with 1,000. */
const THROTTLE_MS_PER_ARRIVAL = 0.02;

/**
 * Every check-in of the event. An update reads all of them, so updates are
 * throttled in proportion to their number.
 */
export function useActivityEntries({guests, counts}: EventView) {
  const [snapshot, setSnapshot] = useState({guests, capturedAt: 0});
  const intervalMs = counts.arrivedCount * THROTTLE_MS_PER_ARRIVAL;

  useEffect(() => {
    if (guests === snapshot.guests) {
      return undefined;
    }
    // The elapsed time is negative after the device clock is set back.
    const elapsedMs = Math.max(Date.now() - snapshot.capturedAt, 0);
    const timer = setTimeout(
      () => setSnapshot({guests, capturedAt: Date.now()}),
      Math.max(intervalMs - elapsedMs, 0),
    );
    return () => clearTimeout(timer);
  }, [guests, intervalMs, snapshot]);

  return useMemo(
    () => collectActivity(snapshot.guests.getGuestsWithCheckIns()),
    [snapshot],
  );
}
