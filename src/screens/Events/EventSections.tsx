import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {Chip, ChipRow} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {SectionHeader} from '../../components/SectionHeader';
import type {EventSummary} from '../../types/entities';
import {EventRow, FeaturedEventCard} from './EventCards';
import {useEventSections} from './useEventSections';

const PAGE_SIZE = 25;

type Summaries = readonly EventSummary[];

export function EventSections({summaries}: {summaries: Summaries}) {
  const [isPastShown, setIsPastShown] = useState(false);
  const {featured, later, past} = useEventSections(summaries);
  return (
    <>
      <ChipRow>
        <Chip
          label="Upcoming"
          isSelected={!isPastShown}
          onPress={() => setIsPastShown(false)}
        />
        <Chip
          label="Past"
          isSelected={isPastShown}
          onPress={() => setIsPastShown(true)}
        />
      </ChipRow>
      {isPastShown ? (
        <PastEvents summaries={past} />
      ) : (
        <UpcomingEvents featured={featured} later={later} />
      )}
    </>
  );
}

function UpcomingEvents({
  featured,
  later,
}: {
  featured: Summaries;
  later: Summaries;
}) {
  if (featured.length === 0) {
    return (
      <EmptyState
        icon={CalendarPlus}
        title="Nothing coming up"
        message="Create your next event, and it will appear here."
      />
    );
  }
  return (
    <>
      {featured.map(summary => (
        <FeaturedEventCard key={summary.event.id} summary={summary} />
      ))}
      {later.length > 0 && (
        <>
          <SectionHeader title="Coming up" />
          <EventRows summaries={later} />
        </>
      )}
    </>
  );
}

function PastEvents({summaries}: {summaries: Summaries}) {
  return summaries.length > 0 ? (
    <EventRows summaries={summaries} />
  ) : (
    <EmptyState
      icon={CalendarCheck}
      title="No past events"
      message="Events move here when they end, with their guests and numbers."
    />
  );
}

function EventRows({summaries}: {summaries: Summaries}) {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>
        {summaries.slice(0, rowCount).map(summary => (
          <EventRow key={summary.event.id} summary={summary} />
        ))}
      </RowGroup>
      {summaries.length > rowCount && (
        <Button
          label="Show more"
          variant="text"
          layout="compact"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
