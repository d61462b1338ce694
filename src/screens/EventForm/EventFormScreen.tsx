import moment from 'moment-timezone';
import {useState} from 'react';
import {EventGate} from '../../components/EventGate';
import {showToast} from '../../components/Toast';
import {useSyncEngine} from '../../context/session';
import {getLocaleCurrency} from '../../domain/currency';
import {buildEventValues, buildNewEventValues} from '../../domain/eventForm';
import {getEventPhase} from '../../domain/eventPhase';
import type {ScreenProps} from '../../navigation/routes';
import {useCreateEvent, useUpdateEvent} from '../../queries/events';
import {useSyncState} from '../../sync/hooks';
import type {EventListState} from '../../sync/types';
import type {EventDetails, Schemas} from '../../types/entities';
import {EventForm} from './EventForm';

export function EventFormScreen({route}: ScreenProps<'EventForm'>) {
  const {eventId} = route.params;
  return eventId ? (
    <EventGate eventId={eventId} title="Edit event" permission="edit_event">
      {view => <ExistingEventForm details={view.details} />}
    </EventGate>
  ) : (
    <NewEventForm />
  );
}

function NewEventForm() {
  const engine = useSyncEngine();
  const createEvent = useCreateEvent();
  const eventList = useSyncState(state => state.eventList);
  const [initialValues] = useState(() =>
    buildNewEventValues(
      engine.getCurrentTime(),
      moment.tz.guess(true),
      getDefaultCurrency(eventList),
    ),
  );

  async function saveEvent(input: Schemas['EventInput']) {
    await createEvent.mutateAsync(input);
    const isPast = getEventPhase(input, engine.getCurrentTime()) === 'past';
    showToast({
      tone: 'success',
      title: 'Event created',
      detail: isPast
        ? 'It has already ended, so it’s under Past.'
        : 'Open it to add your guests.',
    });
  }

  return <EventForm initialValues={initialValues} saveEvent={saveEvent} />;
}

function ExistingEventForm({details}: {details: EventDetails}) {
  const updateEvent = useUpdateEvent(details.event.id);
  return (
    <EventForm
      details={details}
      initialValues={buildEventValues(details.event)}
      saveEvent={updateEvent.mutateAsync}
    />
  );
}

/** The currency of the user's latest event, or else that of the device's region. */
function getDefaultCurrency(eventList: EventListState) {
  const summaries = eventList.status === 'ready' ? eventList.summaries : [];
  return (
    summaries.at(-1)?.event.currency ??
    getLocaleCurrency(new Intl.NumberFormat().resolvedOptions().locale)
  );
}
