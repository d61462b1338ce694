import type {Guest} from '../../types/entities';
import {createOptionMatcher} from './cellValues';
import type {EventOptions} from './cellValues';
import {DuplicateDetector} from './duplicates';
import type {Original} from './duplicates';
import type {Table, TableLayout} from './layout';
import {readRow} from './rows';
import type {InvalidRow, ValidRow} from './rows';

export interface ReviewedRow extends ValidRow {
  /** Set for a likely duplicate. */
  original?: Original;
}

/** Every filled row below the header is in exactly one of the three arrays. */
export interface TableReview {
  newRows: ReviewedRow[];
  duplicateRows: ReviewedRow[];
  invalidRows: InvalidRow[];
}

/** Yields after each guest and row, so that the caller can keep the screen responsive. */
export function* reviewTable(
  table: Table,
  layout: TableLayout,
  options: EventOptions,
  listedGuests: readonly Guest[],
): Generator<void, TableReview> {
  const detector = new DuplicateDetector();
  for (const guest of listedGuests) {
    detector.addListedGuest(guest);
    yield;
  }

  const matchOption = createOptionMatcher(options);
  const review: TableReview = {newRows: [], duplicateRows: [], invalidRows: []};
  for (let rowIndex = 0; rowIndex < table.length; rowIndex++) {
    const row = readRow(table, layout, rowIndex, matchOption);
    if (row && 'cause' in row) {
      review.invalidRows.push(row);
    } else if (row) {
      addValidRow(review, row, detector.checkRow(row));
    }
    yield;
  }
  return review;
}

function addValidRow(review: TableReview, row: ValidRow, original?: Original) {
  if (original) {
    review.duplicateRows.push({...row, original});
  } else {
    review.newRows.push(row);
  }
}
