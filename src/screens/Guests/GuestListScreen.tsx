import {EventGate} from '../../components/EventGate';
import {MissingList} from '../../components/MissingList';
import {findList} from '../../domain/eventDetails';
import type {ScreenProps} from '../../navigation/routes';
import {GuestListContent} from './GuestListContent';

const TITLE = 'Guest list';

export function GuestListScreen({route}: ScreenProps<'GuestList'>) {
  const {eventId, listId, tierId, rsvp} = route.params;
  return (
    <EventGate eventId={eventId} title={TITLE}>
      {view => {
        const list = listId ? findList(view.details, listId) : undefined;
        return listId && !list ? (
          <MissingList title={TITLE} />
        ) : (
          <GuestListContent
            // An alert can navigate to this route again with other params.
            key={[eventId, listId, tierId, rsvp].join()}
            view={view}
            list={list}
            initialFilter={{arrival: 'all', listId, tierId, rsvp}}
          />
        );
      }}
    </EventGate>
  );
}
