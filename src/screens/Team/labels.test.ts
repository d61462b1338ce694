import type {Role, TeamMember} from '../../types/entities';
import {describeExpiry, describeMember} from './labels';

const LISTS = ['Press', 'Crew', 'Friends'].map(name => ({
  id: name,
  name,
  capacity: null,
}));

test.each<[Role, string[], number, string]>([
  ['owner', [], 5, 'You'],
  ['manager', [], 5, 'All lists'],
  ['door', [], 0, 'All lists'],
  ['door', [], 1200, '1,200 checked in'],
  ['promoter', [], 0, 'No lists'],
  ['promoter', ['Crew', 'Press'], 0, 'Press and Crew'],
  ['promoter', ['Press', 'Crew', 'Friends'], 0, 'Press, Crew and 1 more'],
])(
  '%s with lists %j and %d arrivals reads "%s"',
  (role, list_ids, arrivalCount, expected) => {
    expect(describeMember({role, list_ids}, LISTS, arrivalCount)).toBe(
      expected,
    );
  },
);

test.each([
  ['2027-01-09T12:00:00Z', 'Expires in 6 days'],
  ['2027-01-15T09:00:00Z', 'Expires in 3 hours'],
  ['2027-01-15T12:00:00Z', 'Code expired'],
])(
  'at %s, a code valid until noon on 15 January reads "%s"',
  (currentTime, expected) => {
    const member = {join_code_expires_at: '2027-01-15T12:00:00Z'} as TeamMember;

    expect(describeExpiry(member, Date.parse(currentTime))).toBe(expected);
  },
);
