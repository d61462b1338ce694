import {matchesMost} from './columnContents';
import {countKnownTitles, getLeadingRows} from './layout';
import type {Table} from './layout';

export const MAX_IMPORT_ROW_COUNT = 100_000;

const SAMPLE_LINE_COUNT = 30;

/** Cells copied from a spreadsheet keep their columns. Other text is a cell a line. */
export function splitPastedText(pastedText: string): Table {
  const text = pastedText.replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const lines = text.split('\n');
  const delimiter = findDelimiter(
    lines.filter(line => line.trim()).slice(0, SAMPLE_LINE_COUNT),
  );
  return delimiter ? splitCells(text, delimiter) : lines.map(line => [line]);
}

/**
 * The server splits every text file at commas. In a file with a guest a line
 * they are punctuation, so its cells are joined again.
 */
export function restoreTextLines(table: Table): Table {
  const rows = getLeadingRows(table);
  const splitRows = rows.filter(({cells}) => cells.length > 1);
  const isTabular =
    splitRows.length > rows.length / 2 ||
    splitRows.some(({cells}) => countKnownTitles(cells) > 0);
  return isTabular ? table : table.map(cells => [cells.join(',')]);
}

function findDelimiter(lines: string[]) {
  if (matchesMost(lines, line => line.includes('\t'))) {
    return '\t';
  }
  return ['\t', ';', ','].find(delimiter =>
    lines.some(line => countKnownTitles(line.split(delimiter)) > 1),
  );
}

function splitCells(text: string, delimiter: string) {
  const cellPattern = new RegExp(
    `(?:"([^"]*(?:""[^"]*)*)"|([^${delimiter}\n]*))([${delimiter}\n])`,
    'g',
  );
  const rows: string[][] = [];
  let cells: string[] = [];
  for (const [, quoted, unquoted, terminator] of `${text}\n`.matchAll(
    cellPattern,
  )) {
    cells.push(quoted?.replaceAll('""', '"') ?? unquoted);
    if (terminator === '\n') {
      rows.push(cells);
      cells = [];
    }
  }
  return rows;
}
