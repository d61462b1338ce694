import {useMemo, useState} from 'react';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {SelectField} from '../../components/forms/PickerField';
import {ListRow} from '../../components/ListRow';
import {OptionSheet} from '../../components/sheets/OptionSheet';
import {Sheet} from '../../components/sheets/Sheet';
import type {ColumnField} from '../../domain/import/columnTitles';
import {getColumnSamples, getLeadingRows} from '../../domain/import/layout';
import type {Table} from '../../domain/import/layout';
import {joinCells} from '../../domain/import/rows';
import {
  buildFieldOption,
  COLUMN_FIELD_LABELS,
  getColumnTitle,
} from './messages';
import type {PreviewState} from './useImportPreview';

const MAX_SAMPLE_LENGTH = 40;
const FIELD_OPTIONS = (Object.keys(COLUMN_FIELD_LABELS) as ColumnField[]).map(
  buildFieldOption,
);

/** Shows how each column is read, and lets the user change it. */
export function ColumnSheet({
  preview,
  onClose,
}: {
  preview: PreviewState;
  onClose(): void;
}) {
  const {table, layout} = preview;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const samples = useMemo(
    () => getColumnSamples(table, layout.headerIndex),
    [table, layout.headerIndex],
  );
  return (
    <Sheet title="Columns" onClose={onClose}>
      <SelectField
        label="Column names are in"
        options={getHeaderOptions(table)}
        value={layout.headerIndex}
        onChange={preview.setHeaderIndex}
      />
      <RowGroup>
        {layout.fields.map((field, index) => (
          <ListRow
            key={index}
            title={getColumnTitle(table, layout, index)}
            detail={truncateText(samples[index][0] ?? 'Empty')}
            trailing={
              <Badge
                label={COLUMN_FIELD_LABELS[field]}
                tone={field === 'ignored' ? 'neutral' : 'primary'}
              />
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      <Button label="Done" onPress={onClose} />
      {editedIndex !== null && (
        <OptionSheet
          title={`Import “${getColumnTitle(table, layout, editedIndex)}” as`}
          options={FIELD_OPTIONS}
          value={layout.fields[editedIndex]}
          onChange={field => preview.mapColumn(editedIndex, field)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Sheet>
  );
}

function getHeaderOptions(table: Table) {
  return [
    {value: -1, label: 'No row'},
    ...getLeadingRows(table).map(({index, cells}) => ({
      value: index,
      label: `Row ${index + 1}: ${truncateText(joinCells(cells))}`,
    })),
  ];
}

function truncateText(text: string) {
  return text.length > MAX_SAMPLE_LENGTH
    ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…`
    : text;
}
