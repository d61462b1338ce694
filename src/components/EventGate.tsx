import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {useSyncEngine} from '../context/session';
import {hasPermission} from '../domain/permissions';
import type {Permission} from '../domain/permissions';
import {useEventState} from '../sync/hooks';
import type {EventView} from '../types/eventView';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';
import {Screen} from './Screen';
import {Skeleton} from './Skeleton';

interface EventGateProps {
  eventId: string;
  /** The header of the loading, error and no-access states. */
  title: string;
  permission?: Permission;
  children(view: EventView): ReactNode;
}

/** Renders an event's screen with live data, or its loading, error or no-access state. */
export function EventGate({
  eventId,
  title,
  permission = 'view_event',
  children,
}: EventGateProps) {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const state = useEventState(eventId);

  if (
    state.status === 'ready' &&
    hasPermission(state.view.details.membership.role, permission)
  ) {
    return children(state.view);
  }
  return (
    <Screen title={title}>
      {state.status === 'loading' && <Skeleton cardHeights={[160]} />}
      {state.status === 'failed' && (
        <ErrorState
          failureCode={state.failureCode}
          onRetry={() => engine.refreshEvent(eventId)}
        />
      )}
      {state.status === 'no_access' && (
        <EmptyState
          icon={Lock}
          title="You no longer have access"
          message="This event was deleted, or you’re no longer on its team.">
          <Button
            label="Back to events"
            onPress={() =>
              navigation.navigate('Events', undefined, {pop: true})
            }
          />
        </EmptyState>
      )}
      {state.status === 'ready' && (
        <EmptyState
          icon={Lock}
          title="Your role doesn’t include this"
          message="Ask the event’s owner if you need it.">
          <Button
            label="Back to the event"
            onPress={() =>
              navigation.navigate('EventHome', {eventId}, {pop: true})
            }
          />
        </EmptyState>
      )}
    </Screen>
  );
}
