import {Badge} from '../../components/Badge';
import {useAppTheme} from '../../constants/theme';
import {getEventPhase} from '../../domain/eventPhase';
import {useCurrentTime, useEventSyncStatus} from '../../sync/hooks';
import type {Event} from '../../types/entities';
import {countDaysUntilStart, formatPastTime} from '../../utils/formatTime';

/** Says how current the count is, or else where the event stands in time. */
export function PhaseBadge({event}: {event: Event}) {
  const {colors} = useAppTheme();
  const currentTime = useCurrentTime();
  const {isStale, lastSyncedAt} = useEventSyncStatus(event.id);

  if (isStale && lastSyncedAt !== null) {
    return (
      <Badge
        label={`As of ${formatPastTime(lastSyncedAt, event.time_zone, currentTime)}`}
      />
    );
  }
  switch (getEventPhase(event, currentTime)) {
    case 'upcoming': {
      const dayCount = countDaysUntilStart(event, currentTime);
      return (
        <Badge
          label={['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`}
          tone="primary"
        />
      );
    }
    case 'in_progress':
      return <Badge label="Live" tone="success" dotColor={colors.success} />;
    case 'past':
      return <Badge label="Ended" />;
  }
}
