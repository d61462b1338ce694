import type {EventDetails, Rsvp} from '../../types/entities';
import {normalizeName} from '../search/normalizeName';

/** The fields whose cells name one of the event's options. */
export const OPTION_FIELDS = ['tier', 'list', 'rsvp'] as const;

export type OptionField = (typeof OPTION_FIELDS)[number];
export type EventOptions = Pick<EventDetails, 'tiers' | 'lists'>;

export interface OptionCell {
  text: string;
  /** The tier id, list id or RSVP that `text` names, if any. */
  value: string | undefined;
  /** Equal for the cells that one answer from the user applies to. */
  answerKey: string;
}

export type OptionMatcher = (field: OptionField, text: string) => OptionCell;

const RSVP_PATTERNS: Record<Rsvp, RegExp> = {
  yes: /^(yes|y|true|1|going|attending|accepted|confirmed|ja|oui|si)$/,
  no: /^(no|n|false|0|notgoing|notattending|cantgo|declined|nein|non)$/,
  maybe: /^(maybe|tentative|interested|vielleicht)$/,
  pending: /^(pending|invited|noresponse|noreply|awaitingreply)$/,
};
/** Contact apps wrap phone numbers in invisible direction marks. */
const INVISIBLE_CHARACTERS = /[\0\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const PLACEHOLDER = /^([-–—]*|#?n\/?a|none|null)$/i;
const WHOLE_NUMBER = /^\+?\s*(\d+)([.,]0{1,2})?$/;

export function cleanCell(cell = '') {
  return cell.replace(INVISIBLE_CHARACTERS, '').trim();
}

/** False for an empty cell, and for what people type to mean one. */
export function hasValue(cell: string) {
  return !PLACEHOLDER.test(cell);
}

/** `NaN` unless `cell` is a whole number, such as "2", "+2" or "2.0". */
export function parseCount(cell: string) {
  return Number(WHOLE_NUMBER.exec(cell.normalize('NFKC'))?.[1]);
}

export function findRsvp(cell: string) {
  const key = getOptionKey(cell);
  return (Object.keys(RSVP_PATTERNS) as Rsvp[]).find(rsvp =>
    RSVP_PATTERNS[rsvp].test(key),
  );
}

/** The returned function matches each distinct text only once. */
export function createOptionMatcher({
  tiers,
  lists,
}: EventOptions): OptionMatcher {
  const matchers = {
    tier: createNameMatcher(tiers),
    list: createNameMatcher(lists),
    rsvp: findRsvp,
  };
  const cellsByKey = new Map<string, OptionCell>();
  return (field, text) => {
    const answerKey = `${field}:${text.toLowerCase()}`;
    const cell = cellsByKey.get(answerKey) ?? {
      text,
      answerKey,
      value: matchers[field](text),
    };
    cellsByKey.set(answerKey, cell);
    return cell;
  };
}

function createNameMatcher(options: readonly {id: string; name: string}[]) {
  const idsByName = new Map(options.map(({id, name}) => [name, id]));
  const idsByKey = new Map(
    options.map(({id, name}) => [getOptionKey(name), id]),
  );
  return (cell: string) =>
    idsByName.get(cell) ?? idsByKey.get(getOptionKey(cell));
}

/** Equal for "Super VIP" and "super-vip", but not for "VIP" and "VIP+". */
function getOptionKey(text: string) {
  const {joined} = normalizeName(text.replaceAll('+', 'plus'));
  return joined.replaceAll(' ', '') || text;
}
