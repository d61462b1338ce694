import {isEmailAddress, MAX_PLUS_ONES} from '../guestSchema';
import {cleanCell, hasValue, parseCount} from './cellValues';
import type {EventOptions} from './cellValues';
import {inferFields, matchesMost} from './columnContents';
import {getTitleField, hasNameField} from './columnTitles';
import type {ColumnField} from './columnTitles';

const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_TITLE_ROW_COUNT = 3;
const SAMPLE_ROW_COUNT = 100;
const COUNT_TITLE = /guest|g[aä]st|attendee|party|total|count|seats|^\W*$/i;

/** Cell texts. A row's index is its number in the file minus one. */
export type Table = readonly (readonly string[])[];

export interface TableLayout {
  /** -1 for a table without a header. Guests start in the next row. */
  headerIndex: number;
  /** One entry for each column. */
  fields: readonly ColumnField[];
}

/** Maps columns by their titles, or by their contents when there is no header. */
export function detectLayout(
  table: Table,
  options: EventOptions,
  headerIndex = findHeaderIndex(table),
): TableLayout {
  const samples = getColumnSamples(table, headerIndex);
  const fields =
    headerIndex < 0
      ? inferFields(samples, options)
      : mapTitles(table[headerIndex], samples);
  return {headerIndex, fields};
}

/** The rows that could be the header. */
export function getLeadingRows(table: Table) {
  return getFilledRows(table, 0, HEADER_SEARCH_ROW_COUNT);
}

/** For each column, its values in the first rows below the header. */
export function getColumnSamples(table: Table, headerIndex: number) {
  const rows = getFilledRows(table, headerIndex + 1, SAMPLE_ROW_COUNT);
  const columnCount = table.reduce(
    (count, cells) => Math.max(count, cells.length),
    0,
  );
  return Array.from({length: columnCount}, (_, columnIndex) =>
    rows.map(({cells}) => cells[columnIndex] ?? '').filter(hasValue),
  );
}

/**
 * The index of an unmapped column of small numbers, such as "Guests", or -1.
 * Only the user knows whether such a number includes the named guest.
 */
export function findAmbiguousCountColumn(
  table: Table,
  {headerIndex, fields}: TableLayout,
) {
  if (fields.includes('plus_ones') || fields.includes('party_size')) {
    return -1;
  }
  return getColumnSamples(table, headerIndex).findIndex(
    (sample, index) =>
      fields[index] === 'ignored' &&
      // Numbers that precede the name are row numbers or order numbers.
      hasNameField(fields.slice(0, index)) &&
      (headerIndex < 0 || COUNT_TITLE.test(table[headerIndex][index] ?? '')) &&
      matchesMost(sample, cell => parseCount(cell) <= MAX_PLUS_ONES + 1),
  );
}

export function countKnownTitles(cells: readonly string[]) {
  // A lone "+1" is as likely to be a value as a title.
  return cells.filter(
    cell => cell !== '+1' && getTitleField(cell) !== 'ignored',
  ).length;
}

function getFilledRows(table: Table, startIndex: number, maxCount: number) {
  const rows: {index: number; cells: string[]}[] = [];
  for (
    let index = startIndex;
    index < table.length && rows.length < maxCount;
    index++
  ) {
    const cells = table[index].map(cell => cleanCell(cell));
    if (cells.some(Boolean)) {
      rows.push({index, cells});
    }
  }
  return rows;
}

function findHeaderIndex(table: Table) {
  const rows = getLeadingRows(table);
  const header =
    rows.find(
      ({cells}) => countKnownTitles(cells) > 1 && !cells.some(isEmailAddress),
    ) ??
    rows
      .slice(0, MAX_TITLE_ROW_COUNT + 1)
      .find(({cells}) => hasNameTitle(cells));
  return header?.index ?? -1;
}

/** After the first cell, a word such as "Guest" is likelier to be a guest's tier. */
function hasNameTitle(cells: string[]) {
  const titles = cells
    .filter(Boolean)
    .filter((cell, index) => index === 0 || /name/i.test(cell));
  return hasNameField(titles.map(getTitleField));
}

function mapTitles(titles: readonly string[], samples: string[][]) {
  const fields = samples.map((sample, index) => {
    const field = getTitleField(titles[index] ?? '');
    // "Guests" and "Attendee #" can hold numbers instead of names.
    const isNumeric = matchesMost(sample, cell => parseCount(cell) >= 0);
    return field === 'name' && isNumeric ? 'ignored' : field;
  });
  // Beside only "Surname" or only "Vorname", "Name" is the other part.
  const hasFirstName = fields.includes('first_name');
  if (hasFirstName === fields.includes('last_name')) {
    return fields;
  }
  const otherPart = hasFirstName ? 'last_name' : 'first_name';
  return fields.map((field, index) =>
    field === 'name' && !/full|display/i.test(titles[index])
      ? otherPart
      : field,
  );
}
