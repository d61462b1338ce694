import {isEmailAddress, isPhoneNumber} from '../guestSchema';
import {createOptionMatcher, OPTION_FIELDS} from './cellValues';
import type {EventOptions} from './cellValues';
import type {ColumnField} from './columnTitles';

const LETTER = /\p{L}/u;
const PLUS_ONES = /^\+\s?\d\d?$/;

export function matchesMost(
  sample: readonly string[],
  predicate: (cell: string) => unknown,
) {
  return sample.filter(predicate).length > sample.length / 2;
}

/** Maps the columns of a table without a header from a sample of each. */
export function inferFields(samples: string[][], options: EventOptions) {
  if (samples.length === 1) {
    return ['name' as const];
  }
  const fields = samples.map(sample => inferField(sample, options));
  const nameIndex = fields.indexOf('note');
  const hasSingleWords = (index: number) =>
    fields[index] === 'note' &&
    matchesMost(samples[index], cell => !cell.includes(' '));

  if (hasSingleWords(nameIndex) && hasSingleWords(nameIndex + 1)) {
    fields.splice(nameIndex, 2, 'first_name', 'last_name');
  } else if (nameIndex >= 0) {
    fields[nameIndex] = 'name';
  }
  return fields;
}

/** Returns `note` for any free text. */
function inferField(sample: string[], options: EventOptions): ColumnField {
  if (
    matchesMost(sample, cell => isEmailAddress(cell) || isPhoneNumber(cell))
  ) {
    return 'contact';
  }
  if (matchesMost(sample, cell => PLUS_ONES.test(cell))) {
    return 'plus_ones';
  }
  if (!matchesMost(sample, cell => LETTER.test(cell))) {
    return 'ignored';
  }
  const matchOption = createOptionMatcher(options);
  return (
    OPTION_FIELDS.find(field =>
      matchesMost(sample, cell => matchOption(field, cell).value),
    ) ?? 'note'
  );
}
