import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Column, Row} from '../../components/Flex';
import {TextField} from '../../components/forms/TextField';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {useServices} from '../../context/services';
import {
  MAX_IMPORT_ROW_COUNT,
  splitPastedText,
} from '../../domain/import/tableSources';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useIsOnline} from '../../sync/hooks';
import type {EventDetails} from '../../types/entities';
import {formatCount} from '../../utils/formatNumber';
import {useFileReader} from './importSource';
import type {ImportSource} from './importSource';
import {describeFileFailure, IMPORT_TITLE} from './messages';

const EXAMPLE_LINES = 'Ana Ruiz +2\nBo Li bo@example.com\nKim Park +1: table 4';
const TOO_MANY_LINES_MESSAGE = `Paste at most ${formatCount(MAX_IMPORT_ROW_COUNT)} lines at a time`;

interface SourceStepProps {
  details: EventDetails;
  text: string;
  isTextTooLong: boolean;
  onChangeText(text: string): void;
  onChangeSource(source: ImportSource): void;
}

export function SourceStep({
  details,
  text,
  isTextTooLong,
  onChangeText,
  onChangeSource,
}: SourceStepProps) {
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  if (details.lists.length === 0) {
    return (
      <Screen title={IMPORT_TITLE}>
        <EmptyState
          icon={ListChecks}
          title="You don’t have a list yet"
          message="Ask the event’s owner to give you one, then import your guests."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={IMPORT_TITLE}
      footer={
        <Button
          label="Preview guests"
          icon={ListChecks}
          flex={1}
          isDisabled={!hasText}
          onPress={() => onChangeSource({table: splitPastedText(text)})}
        />
      }>
      <Column gap={20}>
        <FileCard eventId={details.event.id} onChangeSource={onChangeSource} />
        <TextField
          label="Or paste a list"
          hint="One guest a line, or cells copied from a spreadsheet. This works offline too."
          placeholder={EXAMPLE_LINES}
          error={isTextTooLong ? TOO_MANY_LINES_MESSAGE : undefined}
          value={text}
          onChangeText={onChangeText}
          multiline
          height={200}
          autoCorrect={false}
          autoCapitalize="words"
        />
      </Column>
    </Screen>
  );
}

function FileCard({
  eventId,
  onChangeSource,
}: {eventId: string} & Pick<SourceStepProps, 'onChangeSource'>) {
  const {filePicker} = useServices();
  const isOnline = useIsOnline();
  const readFile = useFileReader(eventId);
  const [failureMessage, setFailureMessage] = useState<string>();

  const [chooseFile, isReading] = useAsyncAction(async () => {
    setFailureMessage(undefined);
    try {
      const file = await filePicker.pickSpreadsheet();
      if (file) {
        onChangeSource(await readFile(file));
      }
    } catch (error) {
      setFailureMessage(describeFileFailure(error));
    }
  });

  return (
    <Card>
      <Row>
        <IconAvatar icon={FileSpreadsheet} tone="primary" />
        <Column flex={1} gap={0}>
          <AppText variant="bodyBold">From a spreadsheet</AppText>
          <AppText variant="small" color="textSecondary">
            {`CSV or Excel, up to ${formatCount(MAX_IMPORT_ROW_COUNT)} rows`}
          </AppText>
        </Column>
      </Row>
      <AppText variant="small" color="textSecondary">
        Use your own list, or an export from a ticket shop or your contacts. You
        see every guest before anyone is added.
      </AppText>
      <OfflineNotice action="Reading a file" />
      {isOnline && failureMessage && (
        <Notice tone="error" message={failureMessage} />
      )}
      <Button
        label={isReading ? 'Reading the file' : 'Choose a file'}
        icon={FileUp}
        variant="tonal"
        isBusy={isReading}
        isDisabled={!isOnline}
        onPress={chooseFile}
      />
    </Card>
  );
}
