import type {NewGuest, Rsvp} from '../../types/entities';
import {getHeadcount} from '../arrival';
import {OPTION_FIELDS} from './cellValues';
import type {OptionField} from './cellValues';
import type {ReviewedRow, TableReview} from './review';

/** What the user has decided in the preview. */
export interface ImportChoices {
  /** The tier id, list id and RSVP of a row that names none. */
  defaults: Record<OptionField, string>;
  /** The option for each text that matches none, by its `answerKey`. */
  answers: ReadonlyMap<string, string>;
  /** Whether a row is selected, by row number. By default only duplicates are not. */
  overrides: ReadonlyMap<number, boolean>;
}

/** A text, such as the ticket type "Early bird", that names none of the event's options. */
interface UnknownValue {
  answerKey: string;
  field: OptionField;
  text: string;
  rowCount: number;
}

export interface ImportSelection {
  rows: ReviewedRow[];
  headcount: number;
  headcountsByListId: Map<string, number>;
  skippedDuplicateCount: number;
  unknownValues: UnknownValue[];
}

export function isRowSelected(row: ReviewedRow, choices: ImportChoices) {
  return choices.overrides.get(row.rowNumber) ?? !row.original;
}

function resolveOption(
  row: ReviewedRow,
  field: OptionField,
  {answers, defaults}: ImportChoices,
) {
  const cell = row.options[field];
  return (
    (cell && (cell.value ?? answers.get(cell.answerKey))) ?? defaults[field]
  );
}

export function buildNewGuest(
  row: ReviewedRow,
  choices: ImportChoices,
): NewGuest {
  return {
    ...row.guest,
    tier_id: resolveOption(row, 'tier', choices),
    list_id: resolveOption(row, 'list', choices),
    rsvp: resolveOption(row, 'rsvp', choices) as Rsvp,
  };
}

/** The rows that will be imported, and their effect on the event. */
export function selectRows(
  {newRows, duplicateRows}: TableReview,
  choices: ImportChoices,
): ImportSelection {
  const isSelected = (row: ReviewedRow) => isRowSelected(row, choices);
  const keptDuplicates = duplicateRows.filter(isSelected);
  const rows = newRows.filter(isSelected).concat(keptDuplicates);

  let headcount = 0;
  const headcountsByListId = new Map<string, number>();
  for (const row of rows) {
    const listId = resolveOption(row, 'list', choices);
    const partySize = getHeadcount(row.guest);
    headcount += partySize;
    headcountsByListId.set(
      listId,
      (headcountsByListId.get(listId) ?? 0) + partySize,
    );
  }
  return {
    rows,
    headcount,
    headcountsByListId,
    skippedDuplicateCount: duplicateRows.length - keptDuplicates.length,
    unknownValues: collectUnknownValues(rows),
  };
}

function collectUnknownValues(rows: readonly ReviewedRow[]) {
  const valuesByKey = new Map<string, UnknownValue>();
  for (const field of OPTION_FIELDS) {
    for (const {options} of rows) {
      const cell = options[field];
      if (cell && !cell.value) {
        const {answerKey, text} = cell;
        const unknownValue = valuesByKey.get(answerKey) ?? {
          answerKey,
          field,
          text,
          rowCount: 0,
        };
        unknownValue.rowCount++;
        valuesByKey.set(answerKey, unknownValue);
      }
    }
  }
  return [...valuesByKey.values()];
}
