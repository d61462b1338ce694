import {useState} from 'react';
import {EventGate} from '../../components/EventGate';
import {
  MAX_IMPORT_ROW_COUNT,
  splitPastedText,
} from '../../domain/import/tableSources';
import type {ScreenProps} from '../../navigation/routes';
import {ImportPreview} from './ImportPreview';
import type {ImportSource} from './importSource';
import {IMPORT_TITLE} from './messages';
import {SourceStep} from './SourceStep';

export function ImportScreen({route}: ScreenProps<'Import'>) {
  const {eventId, pastedText = '', ...destination} = route.params;
  const [text, setText] = useState(pastedText);
  const [source, setSource] = useState<ImportSource | null>(() =>
    pastedText ? {table: splitPastedText(pastedText)} : null,
  );
  const isTextTooLong =
    source !== null &&
    !source.file &&
    source.table.length > MAX_IMPORT_ROW_COUNT + 1;

  return (
    <EventGate eventId={eventId} title={IMPORT_TITLE} permission="edit_guests">
      {view =>
        source && !isTextTooLong && view.details.lists.length > 0 ? (
          <ImportPreview
            key={source.sheetName}
            view={view}
            source={source}
            destination={destination}
            onChangeSource={setSource}
          />
        ) : (
          <SourceStep
            details={view.details}
            text={text}
            isTextTooLong={isTextTooLong}
            onChangeText={setText}
            onChangeSource={setSource}
          />
        )
      }
    </EventGate>
  );
}
