import {useNavigation} from '@react-navigation/native';
import ListX from 'lucide-react-native/icons/list-x';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {EventGate} from '../../components/EventGate';
import {Screen} from '../../components/Screen';
import {findList} from '../../domain/eventDetails';
import type {ScreenProps} from '../../navigation/routes';
import {GuestListContent} from './GuestListContent';

export function GuestListScreen({route}: ScreenProps<'GuestList'>) {
  const {eventId, listId, tierId, rsvp} = route.params;
  return (
    <EventGate eventId={eventId} title="Guest list">
      {view => {
        const list = listId ? findList(view.details, listId) : undefined;
        return listId && !list ? (
          <MissingList />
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

function MissingList() {
  const navigation = useNavigation();
  return (
    <Screen title="Guest list">
      <EmptyState
        icon={ListX}
        title="This list is no longer here"
        message="It was deleted, or it’s no longer one of yours.">
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
