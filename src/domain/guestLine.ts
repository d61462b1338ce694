import {isPhoneNumber, validateGuestDetails} from './guestSchema';
import type {GuestDetails, GuestDetailsResult} from './guestSchema';

/** Above the sum of all field limits. It bounds the cost of the patterns. */
const MAX_LINE_LENGTH = 1000;
const LIST_MARKER = /^(?:(?:\d{1,6}[.)]|[-–—*])(?:\s+|(?=\p{L}))|[•◦▪·]\s*)/u;
/** A colon that is not part of a time such as 21:30, or a spaced dash. */
const NOTE_SEPARATOR = /(?<!\d):|:(?!\d)|\s[-–—]\s/;
const EMAIL_ADDRESS = /<?([^\s@,;<>()]+@[^\s@,;<>()]+\.\p{L}{2,})>?/u;
const PHONE_NUMBER = /(?:\(\+?\d+\)|\+?\d)[\d\s().\-/]{4,}\d/g;
/** No country code starts a number this way: 1 and 7 take ten more digits. */
const PLUS_ONES_BEFORE_PHONE_NUMBER =
  /^\+(?:[02-689]|10|[17](?!\D*[1-9](?:\D*\d){9}$))\s+/;
const PLUS_ONES = /(?:(?<![\d+=])\+|\bplus\s)\s*(\d+|one)(?=$|[\s,;)]|\.$)/i;
const TRAILING_PARENTHESES = /\s\(([^()]*)\)$/;
const SEGMENT_PADDING = /^[\s,;)]+|[\s,;(]+$|^\.$/g;
/** Replaces each recognised detail, and so separates the name from the note. */
const DELIMITER = '\t';

/**
 * Reads a typed or pasted line such as `1. Sam Lee +2 sam@example.com: late`.
 * Everything but the name is optional.
 */
export function parseGuestLine(line: string): GuestDetailsResult {
  return validateGuestDetails(splitGuestLine(line));
}

/** The fields of `line` before validation. */
export function splitGuestLine(line: string): GuestDetails {
  const text = line.trim().replace(LIST_MARKER, '');
  if (text.length > MAX_LINE_LENGTH) {
    return {name: text, contact: '', plus_ones: 0, note: ''};
  }
  const [head, note] = splitNote(text);
  const {segments, ...details} = extractDetails(head);
  const [firstSegment = '', ...remarks] = segments;
  const parentheses = TRAILING_PARENTHESES.exec(firstSegment);
  return {
    ...details,
    name: firstSegment.slice(0, parentheses?.index).replace(/\s+/g, ' '),
    note: [parentheses?.[1], ...remarks.map(removeParentheses), note]
      .filter(Boolean)
      .join(', '),
  };
}

function splitNote(text: string): [head: string, note: string] {
  const separator = NOTE_SEPARATOR.exec(text);
  if (!separator) {
    return [text, ''];
  }
  const head = text.slice(0, separator.index);
  if (head.lastIndexOf('(') > head.lastIndexOf(')')) {
    return [text, ''];
  }
  const tail = text.slice(separator.index + separator[0].length).trim();
  // In "Sam Lee: +2" the text after the separator is a detail, not a note.
  return extractDetails(tail).segments.length === 0
    ? [head + DELIMITER + tail, '']
    : [head, tail];
}

function extractDetails(text: string) {
  const email = EMAIL_ADDRESS.exec(text);
  const withoutEmail = replaceWithDelimiter(text, email?.[0]);
  const phoneNumber = findPhoneNumber(withoutEmail);
  const withoutContacts = replaceWithDelimiter(withoutEmail, phoneNumber);
  const plusOnes = PLUS_ONES.exec(withoutContacts)?.[1].toLowerCase();
  const segments = withoutContacts
    .replace(PLUS_ONES, DELIMITER)
    .split(DELIMITER)
    .map(segment => segment.replace(SEGMENT_PADDING, ''))
    .filter(Boolean);
  return {
    contact: email?.[1] ?? phoneNumber ?? '',
    plus_ones: plusOnes === 'one' ? 1 : Number(plusOnes ?? 0),
    segments,
  };
}

function findPhoneNumber(text: string) {
  return text
    .match(PHONE_NUMBER)
    ?.map(match => match.replace(PLUS_ONES_BEFORE_PHONE_NUMBER, ''))
    .find(isPhoneNumber);
}

function replaceWithDelimiter(text: string, part: string | undefined) {
  return part ? text.replace(part, DELIMITER) : text;
}

function removeParentheses(remark: string) {
  return /^\(?([^()]*)\)?$/.exec(remark)?.[1] ?? remark;
}
