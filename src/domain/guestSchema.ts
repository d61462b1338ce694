import * as v from 'valibot';
import {createTextSchema, emailSchema, nameSchema} from './fieldSchemas';

export const MAX_PLUS_ONES = 10;
const MAX_NOTE_LENGTH = 500;
const MAX_CONTACT_LENGTH = 254;
/** 6 to 17 digits with the usual separators, and an optional extension. */
const PHONE_NUMBER =
  /^\(?\+?(?:[\s().\-/\u2010-\u2013]*\d){6,17}(?:\s*(?:x|ext\.?)\s*\d{1,6})?$/i;

export function isEmailAddress(text: string) {
  return v.is(emailSchema, text);
}

export function isPhoneNumber(text: string) {
  return PHONE_NUMBER.test(text);
}

/** Empty, an email address in lowercase, or a phone number as typed. */
const contactSchema = v.pipe(
  createTextSchema(MAX_CONTACT_LENGTH),
  v.check(
    text => text === '' || isEmailAddress(text) || isPhoneNumber(text),
    'That doesn’t look like an email address or a phone number',
  ),
  v.transform(text => (text.includes('@') ? text.toLowerCase() : text)),
);

const WHOLE_NUMBER_MESSAGE = `Plus-ones must be a whole number from 0 to ${MAX_PLUS_ONES}`;

const plusOnesSchema = v.pipe(
  v.number(WHOLE_NUMBER_MESSAGE),
  v.integer(WHOLE_NUMBER_MESSAGE),
  v.minValue(0, WHOLE_NUMBER_MESSAGE),
  v.maxValue(
    MAX_PLUS_ONES,
    `A guest can bring at most ${MAX_PLUS_ONES} plus-ones`,
  ),
);

/** A form adds its own fields to `guestDetailsSchema.entries`. */
export const guestDetailsSchema = v.object({
  name: nameSchema,
  contact: contactSchema,
  plus_ones: plusOnesSchema,
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export type GuestDetails = v.InferOutput<typeof guestDetailsSchema>;

export type GuestDetailsResult =
  | {isValid: true; guest: GuestDetails}
  | {isValid: false; field: keyof GuestDetails; cause: string};

/** `cause` is a sentence for users that names the field, so it needs no label. */
export function validateGuestDetails(input: GuestDetails): GuestDetailsResult {
  const result = v.safeParse(guestDetailsSchema, input, {abortEarly: true});
  if (result.success) {
    return {isValid: true, guest: result.output};
  }
  const [issue] = result.issues;
  const field = issue.path?.[0].key as keyof GuestDetails;
  return {isValid: false, field, cause: describeIssue(field, issue)};
}

function describeIssue(field: keyof GuestDetails, issue: v.BaseIssue<unknown>) {
  if (issue.type === 'non_empty') {
    return 'The name is missing';
  }
  return field === 'name' || field === 'note'
    ? `The ${field} is too long. ${issue.message}`
    : issue.message;
}
