import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {RSVP_LABELS} from '../constants/labels';
import {useSyncEngine} from '../context/session';
import {isListFull} from '../domain/capacity';
import {findList, getTier} from '../domain/eventDetails';
import {hasPermission} from '../domain/permissions';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import type {Guest} from '../types/entities';
import type {EventView} from '../types/eventView';
import {joinDetails} from '../utils/formatText';
import type {CheckInFlow} from './checkIn/useCheckInFlow';
import {GuestRow} from './GuestRow';
import {SectionedList} from './SectionedList';

/** Lets the last row scroll clear of the undo bar. */
const BOTTOM_PADDING = 96;

export interface GuestSection {
  title?: string;
  guests: readonly Guest[];
}

interface GuestRowListProps {
  view: EventView;
  flow: Pick<CheckInFlow, 'openGuest' | 'requestCheckIn'>;
  /** Sections without guests are omitted. Memoize the array. */
  sections: readonly GuestSection[];
  /** What each row shows beside the tier. */
  detail: 'rsvp' | 'list';
  /** The list scrolls to its start when this value changes. */
  filterKey?: string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState?: ReactElement | null;
}

/** A virtualized list of guests with pull to refresh. It fills its parent. */
export function GuestRowList({
  view,
  flow,
  sections,
  detail,
  ...listProps
}: GuestRowListProps) {
  const {event, membership} = view.details;
  const engine = useSyncEngine();
  const listSections = useMemo(
    () => sections.map(({title, guests}) => ({title, items: guests})),
    [sections],
  );
  const [isNarrow, handleLayout] = useIsNarrowLayout();
  const canCheckIn = hasPermission(membership.role, 'check_in');

  return (
    <SectionedList
      {...listProps}
      sections={listSections}
      hasSmallTitles
      bottomPadding={BOTTOM_PADDING}
      onLayout={handleLayout}
      onRefresh={() => engine.refreshEvent(event.id)}
      renderRow={guest => (
        <GuestRow
          guest={guest}
          tier={getTier(view.details, guest.tier_id)}
          detail={
            detail === 'rsvp'
              ? RSVP_LABELS[guest.rsvp]
              : describeList(view, guest.list_id)
          }
          timeZone={event.time_zone}
          hasAvatar={!isNarrow}
          onPress={flow.openGuest}
          onCheckIn={canCheckIn ? flow.requestCheckIn : undefined}
        />
      )}
    />
  );
}

function describeList(view: EventView, listId: string) {
  return joinDetails(
    findList(view.details, listId)?.name,
    isListFull(view, listId) && 'Full',
  );
}
