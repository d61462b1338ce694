import MailOpen from 'lucide-react-native/icons/mail-open';
import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {Sheet} from '../../components/sheets/Sheet';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useDeclineTeamInvitation} from '../../queries/teamInvitations';
import type {Role, TeamInvitation} from '../../types/entities';
import {JoinTeamForm} from './JoinTeamForm';

const ROLE_PHRASES: Record<Role, string> = {
  owner: 'the owner',
  manager: 'a manager',
  door: 'door staff',
  promoter: 'a promoter',
};

export function TeamInvitationCard({invitation}: {invitation: TeamInvitation}) {
  const {membership_id, event_name, owner_name, role} = invitation;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const declineInvitation = useDeclineTeamInvitation(membership_id);
  const [confirmDecline, isDeclining] = useConfirmedAction({
    title: 'Decline this invitation?',
    message: `To join later, you’ll need a new one from ${owner_name}.`,
    confirmLabel: 'Decline invitation',
    failureTitle: 'Couldn’t decline the invitation',
    action: declineInvitation.mutateAsync,
  });

  return (
    <Card>
      <Row>
        <IconAvatar icon={MailOpen} tone="primary" />
        <Column flex={1} gap={0}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {event_name}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {`${owner_name} invited you as ${ROLE_PHRASES[role]}`}
          </AppText>
        </Column>
      </Row>
      <Row gap={8}>
        <Button
          label="Decline"
          variant="secondary"
          layout="compact"
          flex={1}
          isBusy={isDeclining}
          onPress={confirmDecline}
        />
        <Button
          label="Accept"
          layout="compact"
          flex={1}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && (
        <Sheet
          title={`Join ${event_name}`}
          onClose={() => setIsSheetOpen(false)}>
          <JoinTeamForm invitation={invitation} />
        </Sheet>
      )}
    </Card>
  );
}
