import {splitGuestLine} from '../guestLine';
import {
  isEmailAddress,
  isPhoneNumber,
  MAX_PLUS_ONES,
  validateGuestDetails,
} from '../guestSchema';
import type {GuestDetails} from '../guestSchema';
import {getNameIdentity} from '../search/normalizeName';
import {cleanCell, findRsvp, hasValue, parseCount} from './cellValues';
import type {OptionCell, OptionField, OptionMatcher} from './cellValues';
import type {ColumnField} from './columnTitles';
import type {Table, TableLayout} from './layout';

const HEADING = /^#+\s|^```|^[-=_*]{3,}$|:$|^[^:(]*guest ?list$/i;
const TOTAL_LABEL = /^((grand |sub)?totals?|sum|summe|gesamt):?$/i;
/** In these fields, a placeholder such as "Na" or "None" can be the real value. */
const FREE_TEXT_FIELD = /name|note|tier|list/;
/** Two stray quotation marks make one valid cell of the rows between them. */
const ROW_INSIDE_CELL = /\n.*[,;\t]/;

export interface ValidRow {
  rowNumber: number;
  guest: GuestDetails;
  nameIdentity: string;
  options: Record<OptionField, OptionCell | undefined>;
  /** A cell has several lines that could be rows of their own. */
  mayContainRows: boolean;
}

export interface InvalidRow {
  rowNumber: number;
  text: string;
  cause: string;
}

/** The cells of a row that hold a value, in column order. */
type RowValues = Partial<Record<ColumnField, string[]>>;

/** `undefined` for a blank row, the header and the rows above it. */
export function readRow(
  table: Table,
  {headerIndex, fields}: TableLayout,
  rowIndex: number,
  matchOption: OptionMatcher,
): ValidRow | InvalidRow | undefined {
  const cells = table[rowIndex].map(cell => cleanCell(cell));
  if (rowIndex <= headerIndex || !cells.some(Boolean)) {
    return undefined;
  }
  const rowNumber = rowIndex + 1;
  const rejectRow = (cause: string) => ({
    rowNumber,
    text: joinCells(cells),
    cause,
  });

  const values = groupValues(cells, fields);
  const exclusionCause = findExclusionCause(cells, values, table[headerIndex]);
  if (exclusionCause) {
    return rejectRow(exclusionCause);
  }
  const result = validateGuestDetails(readDetails(values));
  if (!result.isValid) {
    return rejectRow(
      result.field === 'plus_ones' && values.party_size && !values.plus_ones
        ? `The party size must be a whole number from 1 to ${MAX_PLUS_ONES + 1}`
        : result.cause,
    );
  }
  return {
    rowNumber,
    guest: result.guest,
    nameIdentity: getNameIdentity(result.guest.name),
    options: {
      tier: values.tier && matchOption('tier', values.tier[0]),
      list: values.list && matchOption('list', values.list[0]),
      rsvp: values.rsvp && matchOption('rsvp', values.rsvp[0]),
    },
    mayContainRows:
      values.name?.[0].includes('\n') ||
      cells.some(cell => ROW_INSIDE_CELL.test(cell)),
  };
}

export function joinCells(cells: readonly string[]) {
  return cells.filter(Boolean).join(', ');
}

function groupValues(cells: string[], fields: readonly ColumnField[]) {
  const values: RowValues = {};
  cells.forEach((cell, index) => {
    const field = fields[index];
    if (FREE_TEXT_FIELD.test(field) ? cell : hasValue(cell)) {
      (values[field] ??= []).push(cell);
    }
  });
  return values;
}

function findExclusionCause(
  cells: string[],
  values: RowValues,
  header: readonly string[] | undefined,
) {
  if (header?.every((title, index) => cleanCell(title) === cells[index])) {
    return 'This row repeats the column names';
  }
  const filledCells = cells.filter(Boolean);
  if (filledCells.length === 1 && HEADING.test(filledCells[0])) {
    return 'This looks like a heading, not a guest';
  }
  if (TOTAL_LABEL.test(filledCells[0]) && !values.tier) {
    return 'This looks like a total, not a guest';
  }
  return values.removed_at && 'This guest was removed from the list';
}

function readDetails(values: RowValues): GuestDetails {
  // Beside a count, as in an export, a name such as "Ann (DJ)" stays as written.
  const line =
    values.name && !values.plus_ones && !values.party_size
      ? splitGuestLine(values.name[0])
      : undefined;
  const contacts = [...(values.contact ?? []), line?.contact ?? ''];
  return {
    name: line?.name ?? values.name?.[0] ?? joinNameParts(values),
    contact:
      contacts.find(isEmailAddress) ??
      contacts.find(isPhoneNumber) ??
      contacts[0],
    plus_ones: line?.plus_ones ?? readPlusOnes(values),
    note: joinCells([line?.note ?? '', ...(values.note ?? [])]),
  };
}

function joinNameParts({first_name, middle_name, last_name}: RowValues) {
  return [first_name?.[0], middle_name?.[0], last_name?.[0]]
    .filter(Boolean)
    .join(' ');
}

function readPlusOnes({plus_ones, party_size}: RowValues) {
  if (!plus_ones) {
    return party_size ? parseCount(party_size[0]) - 1 : 0;
  }
  const count = parseCount(plus_ones[0]);
  // A "Plus one" column often holds yes or no.
  const answer = Number.isNaN(count) && findRsvp(plus_ones[0]);
  return answer === 'yes' || answer === 'no' ? Number(answer === 'yes') : count;
}
