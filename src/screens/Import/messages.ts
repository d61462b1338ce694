import {ApiError} from '../../api/apiError';
import {
  FAILURE_MESSAGES,
  getFailureMessage,
} from '../../constants/failureMessages';
import type {ColumnField} from '../../domain/import/columnTitles';
import type {Table, TableLayout} from '../../domain/import/layout';
import {formatCount} from '../../utils/formatNumber';

export const IMPORT_TITLE = 'Import guests';
const MAX_LISTED_ROW_COUNT = 8;

export const COLUMN_FIELD_LABELS: Record<ColumnField, string> = {
  name: 'Name',
  first_name: 'First name',
  middle_name: 'Middle name',
  last_name: 'Last name',
  contact: 'Email or phone',
  plus_ones: 'Plus-ones',
  party_size: 'Party size',
  tier: 'Tier',
  list: 'List',
  rsvp: 'RSVP',
  note: 'Note',
  removed_at: 'Removed',
  ignored: 'Don’t import',
};

const COLUMN_FIELD_DETAILS: Partial<Record<ColumnField, string>> = {
  plus_ones: '2 means the guest and two more',
  party_size: '2 means the guest and one more',
  removed_at: 'Rows with a value here are left out',
};

/** The unit of each limit that the server names as `max_columns=256`. */
const LIMIT_UNITS: Record<string, string | undefined> = {
  max_rows: 'rows',
  max_columns: 'columns',
  max_cells: 'cells',
  max_text_mb: 'MB of text',
  max_unpacked_mb: 'MB of data once unpacked',
};

export function buildFieldOption(field: ColumnField) {
  return {
    value: field,
    label: COLUMN_FIELD_LABELS[field],
    detail: COLUMN_FIELD_DETAILS[field],
  };
}

export function describeFileFailure(error: unknown) {
  if (!(error instanceof ApiError)) {
    return FAILURE_MESSAGES.invalid_file;
  }
  const [limitName, limit] = (error.fields.file ?? '').split('=');
  const unit = LIMIT_UNITS[limitName];
  if (unit) {
    return `That file has more than ${formatCount(Number(limit))} ${unit}. Split it, or remove what you don’t need.`;
  }
  return error.code === 'invalid_file'
    ? `${FAILURE_MESSAGES.invalid_file} Save it as CSV UTF-8 or XLSX, without a password.`
    : getFailureMessage(error);
}

export function getColumnTitle(
  table: Table,
  {headerIndex}: TableLayout,
  columnIndex: number,
) {
  return (
    table[headerIndex]?.[columnIndex]?.trim() || `Column ${columnIndex + 1}`
  );
}

/** "Row 4", "Rows 4, 9" or "Rows 4, 9, … and 12 more". */
export function formatRowNumbers(rows: readonly {rowNumber: number}[]) {
  const numbers = rows.slice(0, MAX_LISTED_ROW_COUNT).map(row => row.rowNumber);
  const remainingCount = rows.length - numbers.length;
  const text = `${rows.length === 1 ? 'Row' : 'Rows'} ${numbers.join(', ')}`;
  return remainingCount > 0
    ? `${text} and ${formatCount(remainingCount)} more`
    : text;
}
