import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share-2';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {Notice} from '../../components/Notice';
import {showFailureToast, showToast} from '../../components/Toast';
import {useServices} from '../../context/services';
import {formatTypedCode} from '../../domain/typedCode';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCopyText} from '../../hooks/useCopyText';
import {useResendJoinCode} from '../../queries/team';
import {useCurrentTime} from '../../sync/hooks';
import type {TeamMember} from '../../types/entities';
import {joinDetails} from '../../utils/formatText';
import {describeExpiry, describeMailFailure, isJoinCodeExpired} from './labels';

interface JoinCodeCardProps {
  member: TeamMember;
  joinCode: string;
  eventName: string;
}

export function JoinCodeCard(props: JoinCodeCardProps) {
  const isExpired = isJoinCodeExpired(props.member, useCurrentTime());
  const resendJoinCode = useResendJoinCode(props.member);
  const [resendCode, isResending] = useAsyncAction(() =>
    resendJoinCode.mutateAsync().then(
      () =>
        showToast({
          tone: 'success',
          title: 'New code ready',
          detail: 'The old one no longer works.',
        }),
      error => showFailureToast('Couldn’t send a new code', error),
    ),
  );
  return (
    <Card>
      {isExpired ? (
        <Notice tone="warning" message="Their join code has expired." />
      ) : (
        <ValidJoinCode {...props} />
      )}
      <Button
        label="Send a new code"
        icon={RefreshCw}
        variant={isExpired ? 'tonal' : 'text'}
        layout="compact"
        isBusy={isResending}
        onPress={resendCode}
      />
    </Card>
  );
}

function ValidJoinCode({member, joinCode, eventName}: JoinCodeCardProps) {
  const {sharing} = useServices();
  const currentTime = useCurrentTime();
  const formattedCode = formatTypedCode(joinCode);
  const mailFailure = describeMailFailure(member);
  const copyCode = useCopyText(formattedCode, 'Code copied');

  const [shareCode] = useAsyncAction(() =>
    sharing
      .openShareSheet({
        title: `Join the team for ${eventName}`,
        message: `Join the team for ${eventName} on Ropeline. Sign in or sign up with ${member.invited_email}, then enter this code: ${formattedCode}`,
      })
      .catch(error => showFailureToast('Couldn’t share the code', error)),
  );

  return (
    <>
      <Column gap={4}>
        <AppText variant="smallBold" isCentered>
          Join code
        </AppText>
        <AppText
          variant="headline"
          color="primaryText"
          isCentered
          selectable
          style={styles.code}>
          {formattedCode}
        </AppText>
        <AppText variant="small" color="textSecondary" isCentered>
          {joinDetails(
            member.mail_status === 'queued' && 'Sending the email',
            member.mail_status === 'sent' && 'Emailed',
            describeExpiry(member, currentTime),
          )}
        </AppText>
      </Column>
      {mailFailure && <Notice tone="warning" message={mailFailure} />}
      <Row gap={8}>
        <Button
          label="Copy"
          icon={Copy}
          variant="secondary"
          layout="compact"
          flex={1}
          onPress={copyCode}
        />
        <Button
          label="Share"
          icon={Share}
          variant="tonal"
          layout="compact"
          flex={1}
          onPress={shareCode}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: {letterSpacing: 2},
});
