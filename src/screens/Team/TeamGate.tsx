import type {ReactNode} from 'react';
import {getFailureCode} from '../../api/apiError';
import {ErrorState} from '../../components/ErrorState';
import {EventGate} from '../../components/EventGate';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useTeamMembers} from '../../queries/team';
import type {TeamMember} from '../../types/entities';
import type {EventView} from '../../types/eventView';

interface GateProps {
  title: string;
  children(view: EventView, members: TeamMember[]): ReactNode;
}

/** An `EventGate` for the owner that also loads the team. */
export function TeamGate({eventId, ...props}: GateProps & {eventId: string}) {
  return (
    <EventGate eventId={eventId} title={props.title} permission="manage_team">
      {view => <MembersGate view={view} {...props} />}
    </EventGate>
  );
}

function MembersGate({view, title, children}: GateProps & {view: EventView}) {
  const {data: members, error, refetch} = useTeamMembers(view.details);
  if (members) {
    return children(view, members);
  }
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState failureCode={getFailureCode(error)} onRetry={refetch} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
