import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {Notice} from '../../components/Notice';
import {useSyncEngine} from '../../context/session';
import {useEventState} from '../../sync/hooks';
import type {SyncProblem} from '../../sync/types';
import {describeCause, describeChanges} from './problemText';
import {useDiscardConfirmation} from './useDiscardConfirmation';

const ICONS_BY_TONE = {
  error: CircleAlert,
  warning: CloudOff,
  success: CircleCheck,
};

export function ProblemCard({problem}: {problem: SyncProblem}) {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const confirmDiscard = useDiscardConfirmation();
  const {id, eventId} = problem;
  const guestName = problem.guestName || 'Removed guest';
  const {message, tone, needsUpgrade} = describeCause(
    problem,
    useEventState(eventId),
  );
  const mainAction = needsUpgrade
    ? {label: 'See plan', onPress: () => navigation.navigate('Plan', {eventId})}
    : {label: 'Try again', onPress: () => engine.retryProblem(id)};

  return (
    <Card role="group" aria-label={guestName}>
      <Row>
        <Avatar name={guestName} />
        <Column flex={1} gap={0}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {guestName}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {describeChanges(problem, engine.getCurrentTime())}
          </AppText>
        </Column>
      </Row>
      <Notice tone={tone} icon={ICONS_BY_TONE[tone]} message={message} />
      <Row gap={8}>
        <Column flex={1}>
          <Button
            label="Discard"
            variant="secondary"
            layout="compact"
            onPress={() =>
              confirmDiscard(`Your changes to ${guestName}`, () =>
                engine.discardProblem(id),
              )
            }
          />
        </Column>
        <Column flex={1}>
          <Button {...mainAction} variant="tonal" layout="compact" />
        </Column>
      </Row>
    </Card>
  );
}
