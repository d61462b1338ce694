import {isReadAccessReduced} from './readAccess';

test.each([
  ['manager', 'door', true],
  ['manager', 'promoter', true],
  ['door', 'promoter', true],
  ['promoter', 'door', true],
  ['door', 'door', false],
  ['door', 'manager', false],
  ['promoter', 'manager', false],
] as const)(
  'a change from %s to %s reduces read access: %s',
  (previousRole, nextRole, expected) => {
    expect(
      isReadAccessReduced(
        {role: previousRole, list_ids: []},
        {role: nextRole, list_ids: []},
      ),
    ).toBe(expected);
  },
);

test.each([
  [['crew'], true],
  [['main', 'crew'], false],
])(
  'a promoter’s change from the main list to %j reduces read access: %s',
  (listIds, expected) => {
    expect(
      isReadAccessReduced(
        {role: 'promoter', list_ids: ['main']},
        {role: 'promoter', list_ids: listIds},
      ),
    ).toBe(expected);
  },
);
