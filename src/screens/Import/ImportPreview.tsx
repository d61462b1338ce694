import {useState} from 'react';
import {IMPORT_BATCH_SIZE} from '../../api/spreadsheets';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {useHeadcountGuard} from '../../components/headcount/useHeadcountGuard';
import {ScreenFrame} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useSyncEngine} from '../../context/session';
import {buildNewGuest} from '../../domain/import/selection';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useIsTapGuardActive} from '../../hooks/useIsTapGuardActive';
import {useGuestUpload} from '../../queries/guestImport';
import {useIsOnline} from '../../sync/hooks';
import type {EventView} from '../../types/eventView';
import {formatQuantity} from '../../utils/formatNumber';
import {ImportProgress} from './ImportProgress';
import {ImportResult} from './ImportResult';
import type {ImportSource} from './importSource';
import {IMPORT_TITLE} from './messages';
import {PreviewNotices} from './PreviewNotices';
import {PreviewRowList} from './PreviewRowList';
import {PreviewSummary} from './PreviewSummary';
import {Questions} from './Questions';
import {SourceSettings} from './SourceSettings';
import {useImportPreview} from './useImportPreview';
import type {Destination, PreviewState} from './useImportPreview';

const DISCARD_PROMPT = {
  title: 'Leave without importing?',
  message: 'None of these guests have been added yet.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};
const STOP_PROMPT = {
  title: 'Stop importing?',
  message:
    'The guests added so far stay. Import the same list later to add the rest.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep importing',
};

interface ImportPreviewProps {
  view: EventView;
  source: ImportSource;
  destination: Destination;
  onChangeSource(source: ImportSource | null): void;
}

/** Previews one source, then shows the progress and the result of its import. */
export function ImportPreview({
  view,
  source,
  destination,
  onChangeSource,
}: ImportPreviewProps) {
  const eventId = view.details.event.id;
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const isTapGuardActive = useIsTapGuardActive();
  const confirmIncrease = useHeadcountGuard(view);
  const upload = useGuestUpload(eventId);
  const [submitted, setSubmitted] = useState<PreviewState | null>(null);
  const preview = useImportPreview(
    view,
    source.table,
    destination,
    submitted !== null,
  );
  const {selection, openQuestionCount} = preview;
  const isUploading = upload.isPending || upload.isError;
  const needsConnection = source.file !== undefined && !isOnline;
  useDiscardGuard(
    submitted ? isUploading : selection.rows.length > 0,
    isUploading ? STOP_PROMPT : DISCARD_PROMPT,
  );

  function uploadRows(state: PreviewState, startIndex: number) {
    upload.mutate({
      rows: state.selection.rows,
      choices: state.choices,
      startIndex,
    });
  }

  const [startImport] = useAsyncAction(async () => {
    const {rows, headcount: eventDelta, headcountsByListId} = selection;
    for (const [listId, listDelta] of headcountsByListId) {
      if (!(await confirmIncrease({listId, listDelta, eventDelta}))) {
        return;
      }
    }
    // In the outbox, a long pasted list would delay this device's check-ins.
    if (
      source.file ||
      isUploading ||
      (isOnline && rows.length > IMPORT_BATCH_SIZE)
    ) {
      uploadRows(preview, 0);
    } else {
      engine.addGuests(
        eventId,
        rows.map(row => buildNewGuest(row, preview.choices)),
      );
    }
    setSubmitted(preview);
  });

  if (submitted) {
    return isUploading ? (
      <ImportProgress
        sentCount={upload.sentCount}
        totalCount={submitted.selection.rows.length}
        error={upload.error}
        onResume={() => uploadRows(submitted, upload.sentCount)}
        onReview={() => setSubmitted(null)}
      />
    ) : (
      <ImportResult view={view} preview={submitted} />
    );
  }
  return (
    <ScreenFrame>
      <ScreenHeader title={IMPORT_TITLE} />
      <PreviewRowList details={view.details} preview={preview}>
        <PreviewSummary view={view} preview={preview} />
        <PreviewNotices
          view={view}
          preview={preview}
          isFile={source.file !== undefined}
        />
        <Questions details={view.details} preview={preview} />
        <SourceSettings {...{view, source, preview, onChangeSource}} />
      </PreviewRowList>
      <BottomBar>
        <Button
          label={getSubmitLabel(preview)}
          flex={1}
          isBusy={preview.isReviewing}
          isLocked={isTapGuardActive}
          isDisabled={
            selection.rows.length === 0 ||
            openQuestionCount > 0 ||
            needsConnection
          }
          onPress={startImport}
        />
      </BottomBar>
    </ScreenFrame>
  );
}

function getSubmitLabel({
  isReviewing,
  openQuestionCount,
  selection,
}: PreviewState) {
  if (isReviewing) {
    return 'Checking the rows';
  }
  if (selection.rows.length === 0) {
    return 'Nobody to import';
  }
  return openQuestionCount > 0
    ? `Answer ${formatQuantity(openQuestionCount, 'question')} first`
    : `Import ${formatQuantity(selection.rows.length, 'guest')}`;
}
