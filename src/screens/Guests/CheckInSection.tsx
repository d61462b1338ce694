import {ActivityRow} from '../../components/activity/ActivityRow';
import {RowGroup} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {collectActivity, selectNewestEntries} from '../../domain/activity';
import type {EventDetails, Guest} from '../../types/entities';

export function CheckInSection({
  details,
  guest,
}: {
  details: EventDetails;
  guest: Guest;
}) {
  const entries = selectNewestEntries(collectActivity([guest]), Infinity);
  return entries.length === 0 ? null : (
    <>
      <SectionHeader title="Check-ins" />
      <RowGroup>
        {entries.map(entry => (
          <ActivityRow key={entry.checkIn.id} details={details} entry={entry} />
        ))}
      </RowGroup>
    </>
  );
}
