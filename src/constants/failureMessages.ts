import {getFailureCode} from '../api/apiError';
import type {FailureCode} from '../api/apiError';
import {FREE_HEADCOUNT_LIMIT} from '../domain/capacity';

const UNEXPECTED_FAILURE = 'Something went wrong. Please try again.';

export const FAILURE_MESSAGES: Record<FailureCode, string> = {
  network_error: 'This needs a connection. Check yours and try again.',
  invalid_response:
    'Ropeline can’t be reached. This Wi-Fi may need you to sign in first.',
  internal_error: UNEXPECTED_FAILURE,
  malformed_request: UNEXPECTED_FAILURE,
  unsupported_media_type: UNEXPECTED_FAILURE,
  unavailable: 'Ropeline is briefly unavailable. Try again in a moment.',
  validation_failed: 'Some of these details weren’t accepted.',
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: 'Your role doesn’t allow this.',
  not_found: 'This was deleted, or you no longer have access to it.',
  conflict: 'Someone else has already done this.',
  request_too_large: 'That’s too much to send at once.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  invalid_credentials: 'Wrong email or password',
  email_taken: 'Email already registered',
  wrong_password: 'That isn’t your current password',
  invalid_reset_code: 'That code is wrong or has expired',
  free_limit_reached: `The free plan holds ${FREE_HEADCOUNT_LIMIT} guests.`,
  list_full: 'The list is full.',
  guest_checked_in:
    'This guest is already inside, so only a manager can change that.',
  already_checked_in: 'This guest is already checked in.',
  over_capacity: 'The event is full.',
  list_capacity_exceeds_event: 'A list can’t hold more people than the event',
  name_taken: 'That name is already in use',
  limit_reached: 'This event can’t have any more of these.',
  already_member: 'This person is already on the team or invited',
  invalid_join_code: 'That code isn’t right',
  join_code_expired: 'That code has expired. Ask the owner to send a new one.',
  invalid_receipt: 'The purchase couldn’t be verified.',
  receipt_used: 'That purchase has already upgraded an event.',
  file_too_large: 'That file is larger than the 20 MB limit.',
  invalid_file: 'That file couldn’t be read.',
  legacy_encoding:
    'That file uses an old text encoding. Save it as CSV UTF-8 or XLSX.',
  too_many_rows: 'That file has more than 100,000 rows.',
  no_email_address: 'This guest has no email address.',
};

export function getFailureMessage(error: unknown): string {
  return describeFailureCode(getFailureCode(error));
}

export function describeFailureCode(code: FailureCode): string {
  // A newer server can send a code that this build does not know.
  return FAILURE_MESSAGES[code] ?? UNEXPECTED_FAILURE;
}
