import CirclePause from 'lucide-react-native/icons/circle-pause';
import FileUp from 'lucide-react-native/icons/file-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {getFailureMessage} from '../../constants/failureMessages';
import {formatCount} from '../../utils/formatNumber';
import {IMPORT_TITLE} from './messages';

interface ImportProgressProps {
  sentCount: number;
  totalCount: number;
  /** The failure that interrupted the upload. */
  error: Error | null;
  onResume(): void;
  onReview(): void;
}

export function ImportProgress({
  sentCount,
  totalCount,
  error,
  onResume,
  onReview,
}: ImportProgressProps) {
  return (
    <Screen
      title={IMPORT_TITLE}
      footer={
        error && (
          <>
            <Button
              label="Review"
              variant="secondary"
              flex={1}
              onPress={onReview}
            />
            <Button
              label="Continue"
              icon={RefreshCw}
              flex={2}
              onPress={onResume}
            />
          </>
        )
      }>
      <EmptyState
        icon={error ? CirclePause : FileUp}
        title={error ? 'Import paused' : 'Adding your guests'}
        message={
          error
            ? `${getFailureMessage(error)} Nobody will be added twice.`
            : 'Keep this screen open. Check-in carries on at the door.'
        }>
        <Card>
          <AppText variant="small" color="textSecondary" isTabular>
            <AppText variant="title">{formatCount(sentCount)}</AppText>
            {` of ${formatCount(totalCount)} added`}
          </AppText>
          <ProgressBar
            label="Import progress"
            value={sentCount}
            max={totalCount}
            height={10}
          />
        </Card>
      </EmptyState>
    </Screen>
  );
}
