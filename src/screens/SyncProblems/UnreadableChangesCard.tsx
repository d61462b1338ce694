import HardDrive from 'lucide-react-native/icons/hard-drive';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Flex';
import {useSyncEngine} from '../../context/session';
import {useDiscardConfirmation} from './useDiscardConfirmation';

export function UnreadableChangesCard() {
  const engine = useSyncEngine();
  const confirmDiscard = useDiscardConfirmation();
  return (
    <Card>
      <Row>
        <IconAvatar icon={HardDrive} tone="error" />
        <AppText variant="bodyBold">Some saved changes can’t be read</AppText>
      </Row>
      <AppText variant="small" color="textSecondary">
        They may not have been sent. If a restart doesn’t bring them back, check
        your latest guests and check-ins.
      </AppText>
      <Button
        label="Discard"
        variant="secondary"
        layout="compact"
        onPress={() =>
          confirmDiscard(
            'The changes that can’t be read',
            engine.discardUnreadableChanges,
          )
        }
      />
    </Card>
  );
}
