import fc from 'fast-check';
import {previewTable} from '../../../test/support/importPreview';

function previewCell(title: string, cell: string) {
  return previewTable([
    ['Name', title],
    ['Bo Li', cell],
  ]);
}

test.each([
  ['Party size', '3', 2],
  ['Plus ones', '3', 3],
  ['Plus ones', '2.0', 2],
  ['Plus ones', '２', 2],
  ['Plus ones', 'n/a', 0],
  ['Plus one', 'Yes', 1],
])('%s %j gives %i plus-ones', (title, cell, expected) => {
  expect(previewCell(title, cell).guests).toMatchObject([
    {plus_ones: expected},
  ]);
});

test.each([
  ['Plus ones', '1.5', 'Plus-ones must be a whole number from 0 to 10'],
  ['Plus ones', '1,000', 'Plus-ones must be a whole number from 0 to 10'],
  ['Party size', '0', 'The party size must be a whole number from 1 to 11'],
  [
    'Phone',
    '4.477E+11',
    'That doesn’t look like an email address or a phone number',
  ],
  ['Removed at', '2027-01-08 21:04:00', 'This guest was removed from the list'],
])('%s %j is reported with its row number and cause', (title, cell, cause) => {
  expect(previewCell(title, cell).invalidRows).toMatchObject([
    {rowNumber: 2, cause},
  ]);
});

test('a repeated header and a total are reported, not imported', () => {
  const header = ['Name', 'Plus ones'];

  const {invalidRows} = previewTable([
    header,
    ['Bo Li', '1'],
    header,
    ['Total', '1'],
  ]);

  expect(invalidRows.map(row => row.rowNumber)).toEqual([3, 4]);
});

test.each(['Ember Nights guest list', 'Artists:', '# Friday', '```', '-----'])(
  'the heading %j is reported, not imported',
  heading => {
    expect(previewTable([[heading], ['Franz List']])).toMatchObject({
      guests: [{name: 'Franz List'}],
      invalidRows: [{rowNumber: 1}],
    });
  },
);

test('a listed guest is a duplicate whatever the case, accents and word order', () => {
  const listedGuests = [
    {name: 'Zoë Müller', contact: 'zoe@example.com', list_id: 'Press'},
  ];

  expect(previewTable([['MULLER, zoe']], {listedGuests})).toMatchObject({
    guests: [],
    duplicateRows: [{original: {listId: 'Press'}}],
  });
});

test('namesakes with different email addresses are different guests', () => {
  const {duplicateRows} = previewTable([
    ['Bo Li bo@example.com'],
    ['Bo Li li@example.com'],
    ['Bo Li BO@example.com'],
  ]);

  expect(duplicateRows).toMatchObject([
    {rowNumber: 3, original: {rowNumber: 1}},
  ]);
});

test('a duplicate that the user keeps counts toward the headcount', () => {
  const overrides = new Map([[2, true]]);

  expect(previewTable([['Bo Li'], ['Bo Li +2']], {overrides}).headcount).toBe(
    4,
  );
});

test('one answer applies to every row with that value, in any letter case', () => {
  const table = [
    ['Name', 'List'],
    ['Bo Li +1', 'Media'],
    ['Ana Ruiz', 'MEDIA'],
    ['Kim Park', ''],
  ];
  const [{answerKey}] = previewTable(table).unknownValues;

  const {headcountsByListId} = previewTable(table, {
    answers: new Map([[answerKey, 'Press']]),
  });

  expect(Object.fromEntries(headcountsByListId)).toEqual({
    Press: 3,
    'Main list': 1,
  });
});

test('every filled row below the header is imported, skipped or reported', () => {
  const cell = fc.oneof(
    fc.constantFrom(
      '',
      'Name',
      'Email',
      'Bo Li',
      '+2',
      'bo@example.com',
      'VIP',
    ),
    fc.string(),
  );
  const property = fc.property(
    fc.array(fc.array(cell, {maxLength: 5})),
    table => {
      const {layout, guests, duplicateRows, invalidRows} = previewTable(table);
      const filledRows = table
        .slice(layout.headerIndex + 1)
        .filter(cells => cells.join('').trim());

      expect(guests.length + duplicateRows.length + invalidRows.length).toBe(
        filledRows.length,
      );
    },
  );
  fc.assert(property, {seed: 1, numRuns: 300});
});
