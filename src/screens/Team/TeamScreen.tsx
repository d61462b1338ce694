import UserPlus from 'lucide-react-native/icons/user-plus';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ScreenFrame} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {ScreenProps} from '../../navigation/routes';
import {MemberList} from './MemberList';
import {TeamGate} from './TeamGate';

export function TeamScreen({navigation, route}: ScreenProps<'Team'>) {
  const {eventId} = route.params;
  return (
    <TeamGate eventId={eventId} title="Team">
      {(view, members) => (
        <ScreenFrame>
          <ScreenHeader title="Team" />
          <MemberList view={view} members={members} />
          <BottomBar>
            <Button
              label="Invite a team member"
              icon={UserPlus}
              flex={1}
              onPress={() => navigation.navigate('MemberForm', {eventId})}
            />
          </BottomBar>
        </ScreenFrame>
      )}
    </TeamGate>
  );
}
