import {readFileSync} from 'node:fs';
import {
  buildCsvFile,
  confirmImport,
  exportGuests,
  fetchGuestSummaries,
  getSamplePath,
  previewFile,
  previewText,
} from './support/import';
import {createEvent} from './support/server';
import {expect, test} from './support/test';

const CLEAN_GUESTS = [
  'Ana de la Cruz|1|ana@example.com|Artist|pending|',
  'Zoë Müller|2|zoe@example.com|VIP|yes|Table 4, by the stage',
  '李明|0|ming@example.com|Standard|maybe|',
];
const GUESTS_BY_SAMPLE = {
  'clean.csv': CLEAN_GUESTS,
  'semicolons-and-title.csv': CLEAN_GUESTS,
  'two-sheets.xlsx': CLEAN_GUESTS,
  'contacts-export.csv': [
    'Sam Lee|0|+1 202 555 0142|Standard|pending|',
    'Zoë Müller|0|zoe@example.com|Standard|pending|',
  ],
  'names-only.csv': [
    'Ana de la Cruz|0||Standard|pending|',
    'Bo Li|0||Standard|pending|',
    'Zoë Müller|2||Standard|pending|',
  ],
};

for (const [sample, expected] of Object.entries(GUESTS_BY_SAMPLE)) {
  test(`${sample} imports its guests`, async ({openPhone}) => {
    const event = await createEvent();
    const phone = await openPhone({user: event.owner, event});

    await previewFile(phone, getSamplePath(sample));
    await confirmImport(phone);

    expect(await fetchGuestSummaries(event)).toEqual(expected);
  });
}

test('an unknown ticket type must be given a tier before the import', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await previewFile(phone, getSamplePath('ticket-shop-export.csv'));
  await expect(phone.getButton('Answer 1 question first')).toBeDisabled();

  await phone.tapButton('Which tier is “Early bird”?: Choose');
  await phone.page
    .getByRole('dialog')
    .getByRole('radio', {name: 'Artist'})
    .click();
  await confirmImport(phone);

  expect(await fetchGuestSummaries(event)).toEqual([
    'Jan Müller|0|zoe@example.com|Artist|pending|',
    'Zoë Müller|0|zoe@example.com|VIP|pending|',
  ]);
});

test('lines pasted into Quick add while offline reach the server on reconnect', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.setOffline(true);

  await phone.tapButton('Quick add');
  await phone
    .getField('Guest name')
    .fill(readFileSync(getSamplePath('pasted.txt'), 'utf8'));
  await expect(phone.getText('Row 8: Max Roth +11')).toBeVisible();
  await expect(
    phone.getText('A guest can bring at most 10 plus-ones'),
  ).toBeVisible();
  await confirmImport(phone);
  await phone.setOffline(false);

  await expect.poll(() => fetchGuestSummaries(event)).toHaveLength(6);
});

test('a second import skips every guest except a namesake that the user keeps', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await previewFile(phone, getSamplePath('clean.csv'));
  await confirmImport(phone);

  await previewFile(phone, getSamplePath('clean.csv'));
  await expect(phone.getButton('Nobody to import')).toBeDisabled();
  await phone.page
    .getByRole('checkbox', {name: /李明.*Already on Main list/})
    .click();
  await confirmImport(phone);

  expect(await fetchGuestSummaries(event)).toEqual([
    ...CLEAN_GUESTS,
    CLEAN_GUESTS[2],
  ]);
});

test('a guest added by a teammate during the preview becomes a duplicate', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await previewText(phone, 'Ana Ruiz\nBo Li');
  await expect(phone.getButton('Import 2 guests')).toBeVisible();

  await event.addGuest({name: 'Bo Li'});

  await expect(phone.getButton('Import 1 guest')).toBeVisible();
});

test('the user can change what a column holds', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await previewFile(phone, buildCsvFile('Name,Crew\nAna Ruiz,3'));

  await phone.tapButton(/^Columns/);
  await phone.tapButton(/^Crew/);
  await phone.selectOption(/^Party size/);
  await phone.tapButton('Done');
  await confirmImport(phone);

  expect(await fetchGuestSummaries(event)).toEqual([
    'Ana Ruiz|2||Standard|pending|',
  ]);
});

test('the user can import another sheet of a workbook', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await previewFile(phone, getSamplePath('two-sheets.xlsx'));

  await phone.tapButton('Sheet: Friday');
  await phone.selectOption('Saturday');
  await expect(phone.getButton('Import 1 guest')).toBeVisible();
  await confirmImport(phone);

  expect(await fetchGuestSummaries(event)).toEqual([
    'Sam Lee|0|447700900123|Standard|pending|',
  ]);
});

for (const format of ['CSV', 'Excel'] as const) {
  test(`an export as ${format} imports into another event unchanged`, async ({
    openPhone,
  }) => {
    const [source, target] = [await createEvent(), await createEvent()];
    await source.addGuest({
      name: '=1+1',
      contact: '+44 7700 900123',
      note: '- late',
      rsvp: 'no',
    });
    await source.addGuest({
      name: '1. FC "Zoë" +2 (DJ)',
      contact: '07700900123',
      tierName: 'Super VIP',
    });
    const guest = await source.addGuest({
      name: '<b>Ann</b>\n李明',
      plus_ones: 10,
      note: "'=a;b",
    });
    await source.checkInGuest(guest.id);
    const file = await exportGuests(
      await openPhone({user: source.owner, event: source}),
      format,
    );

    const phone = await openPhone({user: target.owner, event: target});
    await previewFile(phone, file);
    await confirmImport(phone);

    expect(await fetchGuestSummaries(target)).toEqual(
      await fetchGuestSummaries(source),
    );
  });
}
