import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useMemo, useState} from 'react';
import {IconAvatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {ListField} from '../../components/forms/ListField';
import {SelectField} from '../../components/forms/PickerField';
import {TierField} from '../../components/forms/TierField';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/Toast';
import type {EventView} from '../../types/eventView';
import {joinDetails} from '../../utils/formatText';
import {ColumnSheet} from './ColumnSheet';
import {useFileReader} from './importSource';
import type {ImportSource} from './importSource';
import {COLUMN_FIELD_LABELS, describeFileFailure} from './messages';
import type {PreviewState} from './useImportPreview';

interface SourceSettingsProps {
  view: EventView;
  source: ImportSource;
  preview: PreviewState;
  onChangeSource(source: ImportSource | null): void;
}

/** Where the guests come from, how the columns are read, and where the guests go. */
export function SourceSettings(props: SourceSettingsProps) {
  const {source, preview, onChangeSource} = props;
  const {fields, headerIndex} = preview.layout;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {fields.length > 0 && !preview.hasNameColumn && (
        <Notice
          tone="error"
          message="Choose the column that holds the guests’ names."
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <RowGroup>
        <ListRow
          title={source.file?.name ?? 'Pasted list'}
          detail={source.file ? 'Choose another file' : 'Edit the text'}
          leading={
            <IconAvatar
              icon={source.file ? FileSpreadsheet : ClipboardList}
              tone="primary"
            />
          }
          onPress={() => onChangeSource(null)}
        />
        {(fields.length > 1 || headerIndex >= 0) && (
          <ListRow
            title="Columns"
            detail={describeLayout(preview)}
            leading={<IconAvatar icon={Columns3} />}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      <WorksheetField {...props} />
      <DestinationFields {...props} />
      {isSheetOpen && (
        <ColumnSheet preview={preview} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function WorksheetField({view, source, onChangeSource}: SourceSettingsProps) {
  const {file, sheetName, sheetNames = []} = source;
  const readFile = useFileReader(view.details.event.id);
  const [isReading, setIsReading] = useState(false);
  if (!file || sheetNames.length < 2) {
    return null;
  }
  return (
    <SelectField
      label="Sheet"
      hint={`This file has ${sheetNames.length} sheets. They are imported one at a time.`}
      options={sheetNames.map(name => ({value: name, label: name}))}
      value={sheetName}
      isDisabled={isReading}
      onChange={name => {
        setIsReading(true);
        readFile(file, name)
          .then(onChangeSource, showSheetFailure)
          .finally(() => setIsReading(false));
      }}
    />
  );
}

function showSheetFailure(error: unknown) {
  showToast({
    tone: 'error',
    title: 'Couldn’t read that sheet',
    detail: describeFileFailure(error),
  });
}

/** A picker is hidden when every row names its own list or tier. */
function DestinationFields({view, preview}: SourceSettingsProps) {
  const {choices, layout, selection, updateDestination} = preview;
  const [needsList, needsTier] = useMemo(
    () =>
      (['list', 'tier'] as const).map(field =>
        selection.rows.some(row => !row.options[field]?.value),
      ),
    [selection],
  );
  return (
    <>
      {needsList && (
        <ListField
          view={view}
          label={layout.fields.includes('list') ? 'Default list' : 'List'}
          value={choices.defaults.list}
          onChange={listId => updateDestination({listId})}
        />
      )}
      {needsTier && (
        <TierField
          view={view}
          label={layout.fields.includes('tier') ? 'Default tier' : 'Tier'}
          value={choices.defaults.tier}
          onChange={tierId => updateDestination({tierId})}
        />
      )}
    </>
  );
}

function describeLayout({layout: {fields, headerIndex}}: PreviewState) {
  const labels = fields
    .filter(field => field !== 'ignored')
    .map(field => COLUMN_FIELD_LABELS[field]);
  const ignoredCount = fields.length - labels.length;
  return joinDetails(
    [...new Set(labels)].join(', '),
    ignoredCount > 0 && `${ignoredCount} not imported`,
    headerIndex > 0 && `Guests start after row ${headerIndex + 1}`,
  );
}
