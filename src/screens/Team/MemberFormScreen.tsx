import UserX from 'lucide-react-native/icons/user-x';
import {UnavailableScreen} from '../../components/UnavailableScreen';
import type {ScreenProps} from '../../navigation/routes';
import {EditMemberForm} from './EditMemberForm';
import {InviteMemberForm} from './InviteMemberForm';
import {TeamGate} from './TeamGate';

export function MemberFormScreen({
  navigation,
  route,
}: ScreenProps<'MemberForm'>) {
  const {eventId, membershipId} = route.params;
  return (
    <TeamGate eventId={eventId} title="Team member">
      {({details}, members) => {
        if (!membershipId) {
          return (
            <InviteMemberForm
              details={details}
              onInvited={({id}) => navigation.setParams({membershipId: id})}
            />
          );
        }
        const member = members.find(({id}) => id === membershipId);
        return member ? (
          <EditMemberForm details={details} member={member} />
        ) : (
          <UnavailableScreen
            screenTitle="Team member"
            icon={UserX}
            title="No longer on the team"
            message="They left, declined the invitation or were removed."
            backLabel="Back to the team"
          />
        );
      }}
    </TeamGate>
  );
}
