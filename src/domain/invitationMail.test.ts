import {buildGuest} from '../../test/support/eventView';
import {
  countMailableGuests,
  getMailStatus,
  groupByMailStatus,
} from './invitationMail';

test.each([
  [null, 'no_address'],
  ['+44 7700 900123', 'no_address'],
  ['sam@example.com', 'unsent'],
])(
  'a guest who was never mailed and has the contact %s is %s',
  (contact, expected) => {
    expect(getMailStatus(buildGuest({contact}))).toBe(expected);
  },
);

test.each([
  [null, 1],
  ['failed', 1],
  ['rate_limited', 1],
  ['rejected', 0],
  ['queued', 0],
  ['sent', 0],
])(
  'a guest with invitation_status %s adds %i to a list mailing',
  (invitation_status, expectedCount) => {
    const guest = buildGuest({contact: 'sam@example.com', invitation_status});

    expect(countMailableGuests(groupByMailStatus([guest]))).toBe(expectedCount);
  },
);
