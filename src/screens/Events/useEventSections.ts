import {getEventPhase} from '../../domain/eventPhase';
import {useCurrentTime, useSyncState} from '../../sync/hooks';
import type {EventState} from '../../sync/types';
import type {EventSummary} from '../../types/entities';

/** Groups the events by phase, with this device's live data where it has any. */
export function useEventSections(summaries: readonly EventSummary[]) {
  const currentTime = useCurrentTime();
  const eventStates = useSyncState(state => state.events);
  const liveSummaries = summaries
    .map(summary => applyLiveData(summary, eventStates[summary.event.id]))
    .sort(
      (first, second) =>
        Date.parse(first.event.starts_at) - Date.parse(second.event.starts_at),
    );
  const [inProgress, upcoming, past] = (
    ['in_progress', 'upcoming', 'past'] as const
  ).map(phase =>
    liveSummaries.filter(
      ({event}) => getEventPhase(event, currentTime) === phase,
    ),
  );

  // With no event in progress, the next one is featured.
  const featuredCount = Math.max(inProgress.length, 1);
  const current = [...inProgress, ...upcoming];
  return {
    featured: current.slice(0, featuredCount),
    later: current.slice(featuredCount),
    past: past.reverse(),
  };
}

function applyLiveData(
  summary: EventSummary,
  state: EventState | undefined,
): EventSummary {
  if (state?.status !== 'ready') {
    return summary;
  }
  const {details, counts} = state.view;
  return {
    ...summary,
    event: details.event,
    role: details.membership.role,
    total_headcount: counts.listedCount,
    checked_in_headcount: counts.arrivedCount,
  };
}
