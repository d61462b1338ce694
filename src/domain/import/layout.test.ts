import {previewTable} from '../../../test/support/importPreview';
import {getTitleField} from './columnTitles';
import {findAmbiguousCountColumn} from './layout';
import {restoreTextLines, splitPastedText} from './tableSources';

test.each([
  ['GUEST_NAME', 'name'],
  ['firstName', 'first_name'],
  ['Prénom', 'first_name'],
  ['Email address (optional)', 'contact'],
  ['Phone 2 - Value', 'contact'],
  ['+1’s', 'plus_ones'],
  ['Party size', 'party_size'],
  ['Guest list', 'list'],
  ['Guest 1', 'ignored'],
  ['Event name', 'ignored'],
  ['Buyer email', 'ignored'],
])('the title %j maps to %s', (title, expected) => {
  expect(getTitleField(title)).toBe(expected);
});

test.each([
  [
    ['Name', 'Vorname'],
    ['Lee', 'Sam'],
  ],
  [
    ['Name', 'Surname'],
    ['Sam', 'Lee'],
  ],
  [
    ['Full name', 'First name'],
    ['Sam Lee', 'Sam'],
  ],
  [
    ['Name', 'First name', 'Last name'],
    ['', 'Sam', 'Lee'],
  ],
])('the columns %j give one whole name', (header, cells) => {
  expect(previewTable([header, cells]).guests).toMatchObject([
    {name: 'Sam Lee'},
  ]);
});

test('a single column can have a title above its header', () => {
  expect(
    previewTable([['Ember Nights'], [], ['Name'], ['Bo Li']]).layout
      .headerIndex,
  ).toBe(2);
});

test('a tier called Guest does not make its row a header', () => {
  expect(
    previewTable([
      ['Ana Ruiz', 'Guest'],
      ['Bo Li', 'VIP'],
    ]).guests,
  ).toHaveLength(2);
});

test('columns without a header are mapped by their contents', () => {
  const {layout} = previewTable([
    [
      '1',
      'Ana',
      'Ruiz',
      'ana@example.com',
      '+2',
      'vip',
      'Press',
      'Going',
      'by the stage',
    ],
  ]);

  expect(layout.fields).toEqual([
    'ignored',
    'first_name',
    'last_name',
    'contact',
    'plus_ones',
    'tier',
    'list',
    'rsvp',
    'note',
  ]);
});

test.each([
  ['Guests', 1],
  ['Number of guests', 1],
  ['Table', -1],
])(
  'for numbers under %j, the ambiguous column index is %i',
  (title, expected) => {
    const table = [
      ['Name', title],
      ['Bo Li', '2'],
    ];

    expect(findAmbiguousCountColumn(table, previewTable(table).layout)).toBe(
      expected,
    );
  },
);

test('cells copied from a spreadsheet keep their columns and line breaks', () => {
  expect(splitPastedText('"DJ" Sam\t"two\r\nlines"\r\nBo Li\t')).toEqual([
    ['"DJ" Sam', 'two\nlines'],
    ['Bo Li', ''],
  ]);
});

test('a comma in a file with a guest a line is punctuation', () => {
  const table = [['Ana Ruiz'], ['Bo Li: late', ' with the DJ'], ['Kim Park']];

  expect(restoreTextLines(table)[1]).toEqual(['Bo Li: late, with the DJ']);
});
