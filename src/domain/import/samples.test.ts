import {readFileSync} from 'node:fs';
import {previewTable} from '../../../test/support/importPreview';
import {splitPastedText} from './tableSources';

/** The end-to-end tests send the same samples through the server's reader. */
function previewSample(name: string) {
  const text = readFileSync(
    `${__dirname}/../../../testdata/import/${name}`,
    'utf8',
  );
  return previewTable(splitPastedText(text));
}

function buildGuest(name: string, fields = {}) {
  return {
    name,
    contact: '',
    plus_ones: 0,
    note: '',
    tier_id: 'Standard',
    list_id: 'Main list',
    rsvp: 'pending',
    ...fields,
  };
}

test.each(['clean.csv', 'semicolons-and-title.csv'])(
  '%s gives three guests with all their fields',
  name => {
    expect(previewSample(name)).toMatchObject({
      guests: [
        buildGuest('Zoë Müller', {
          contact: 'zoe@example.com',
          plus_ones: 2,
          tier_id: 'VIP',
          rsvp: 'yes',
          note: 'Table 4, by the stage',
        }),
        buildGuest('李明', {contact: 'ming@example.com', rsvp: 'maybe'}),
        buildGuest('Ana de la Cruz', {
          contact: 'ana@example.com',
          plus_ones: 1,
          tier_id: 'Artist',
        }),
      ],
      invalidRows: [],
      unknownValues: [],
    });
  },
);

test('a ticket shop export gives the attendees, and asks about an unknown ticket type', () => {
  expect(previewSample('ticket-shop-export.csv')).toMatchObject({
    guests: [
      buildGuest('Zoë Müller', {contact: 'zoe@example.com', tier_id: 'VIP'}),
      buildGuest('Jan Müller', {contact: 'zoe@example.com'}),
    ],
    unknownValues: [{field: 'tier', text: 'Early bird', rowCount: 1}],
  });
});

test('a contacts export gives addresses and phone numbers, and reports a row without a name', () => {
  expect(previewSample('contacts-export.csv')).toMatchObject({
    guests: [
      buildGuest('Zoë Müller', {contact: 'zoe@example.com'}),
      buildGuest('Sam Lee', {contact: '+1 202 555 0142'}),
    ],
    invalidRows: [{rowNumber: 4, cause: 'The name is missing'}],
  });
});

test('the first row of a list of names is a guest', () => {
  expect(previewSample('names-only.csv').guests).toEqual([
    buildGuest('Zoë Müller', {plus_ones: 2}),
    buildGuest('Bo Li'),
    buildGuest('Ana de la Cruz'),
  ]);
});

test('pasted lines give their plus-ones, contacts and notes', () => {
  expect(previewSample('pasted.txt')).toMatchObject({
    guests: [
      buildGuest('Ana Ruiz', {plus_ones: 2}),
      buildGuest('Bo Li', {plus_ones: 1, note: 'late, with the DJ'}),
      buildGuest('Zoë Müller', {contact: 'zoe@example.com'}),
      buildGuest('Sam Lee', {contact: '+1 202 555 0142'}),
      buildGuest('Kim Park', {plus_ones: 3, note: 'table 4'}),
      buildGuest('2 Tone Tony'),
    ],
    invalidRows: [
      {
        rowNumber: 8,
        text: 'Max Roth +11',
        cause: 'A guest can bring at most 10 plus-ones',
      },
    ],
  });
});
