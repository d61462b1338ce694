import {parseGuestLine} from './guestLine';

function expectGuest(line: string, expected: object) {
  expect(parseGuestLine(line)).toEqual({
    isValid: true,
    guest: {name: 'Sam Lee', contact: '', plus_ones: 0, note: '', ...expected},
  });
}

test.each(['1. Sam Lee', '12) Sam Lee', '- Sam Lee', '•\tSam Lee', '*Sam Lee'])(
  'the list marker of %j is not part of the name',
  line => expectGuest(line, {}),
);

test.each([
  '2 Tone Tony',
  '=1+1',
  '<b>Ann</b>',
  'Anne-Marie O’Brien',
  'Robert (Bob) Smith',
  'Lee, Sam',
  'Sammy Davis Jr.',
  'Blink 182',
  '@samlee',
  '李明',
])('the name %j stays as typed', name => expectGuest(name, {name}));

test.each([
  ['Sam Lee +2', 2],
  ['Sam Lee+2', 2],
  ['Sam Lee + 3', 3],
  ['Sam Lee (+2)', 2],
  ['Sam Lee, +10', 10],
  ['Sam Lee: +2', 2],
  ['Sam Lee plus one', 1],
])('%j has %i plus-ones', (line, plusOnes) =>
  expectGuest(line, {plus_ones: plusOnes}),
);

test.each([
  ['Sam Lee sam@example.com', 'sam@example.com'],
  ['Sam Lee <SAM+1@Example.com>', 'sam+1@example.com'],
  ['sam@example.com, Sam Lee', 'sam@example.com'],
  ['Sam Lee - sam@example.com', 'sam@example.com'],
  ['Sam Lee +1 202 555 0142', '+1 202 555 0142'],
  ['Sam Lee (202) 555-0142', '(202) 555-0142'],
  ['Sam Lee (+44 7700 900123)', '+44 7700 900123'],
])('%j has a contact and no plus-one', (line, contact) =>
  expectGuest(line, {contact}),
);

test.each([
  ['Sam Lee +2 202 555 0142', 2, '202 555 0142'],
  ['Sam Lee +1 07700 900123', 1, '07700 900123'],
  ['Sam Lee +1 +1 202 555 0142', 1, '+1 202 555 0142'],
  ['Sam Lee +1 202 555 0142 +3', 3, '+1 202 555 0142'],
])('%j has both plus-ones and a phone number', (line, plusOnes, contact) =>
  expectGuest(line, {plus_ones: plusOnes, contact}),
);

test.each([
  ['Sam Lee +1 : late, with the DJ', 'late, with the DJ'],
  ['Sam Lee + 1 (table 4)', 'table 4'],
  ['Sam Lee (table: 4) +1', 'table: 4'],
  ['Sam Lee (+1, table 4)', 'table 4'],
  ['Sam Lee +1 - call 202 555 0142', 'call 202 555 0142'],
  ['Sam Lee +1 after 21:30', 'after 21:30'],
])('%j has the note %j', (line, note) =>
  expectGuest(line, {plus_ones: 1, note}),
);

test('a second contact stays out of the note, which door staff can read', () => {
  expectGuest('Sam Lee sam@example.com +1 202 555 0142', {
    contact: 'sam@example.com',
  });
});

test.each([
  ['Max Roth +11', 'A guest can bring at most 10 plus-ones'],
  ['sam@example.com', 'The name is missing'],
  ['  ', 'The name is missing'],
  ['a'.repeat(81), 'The name is too long. Use at most 80 characters'],
  ['a@'.repeat(50_000), 'The name is too long. Use at most 80 characters'],
  [
    `Bo: ${'a'.repeat(501)}`,
    'The note is too long. Use at most 500 characters',
  ],
])('invalid line %# is refused with its cause', (line, cause) => {
  expect(parseGuestLine(line)).toMatchObject({isValid: false, cause});
});
