import type {TestEvent} from '../test/support/testEvent';
import {
  buildCsvFile,
  chooseFile,
  confirmImport,
  generateGuestLines,
  openImport,
  previewFile,
  previewText,
} from './support/import';
import type {Phone} from './support/phone';
import {createEvent} from './support/server';
import {expect, test} from './support/test';

/** Imports `file` until the server has stored the second batch, whose reply is then lost. */
async function interruptImport(
  phone: Phone,
  file: ReturnType<typeof buildCsvFile>,
) {
  let requestCount = 0;
  await phone.page.route('**/guest-imports', async route => {
    const response = await route.fetch();
    await (++requestCount === 2 ? route.abort() : route.fulfill({response}));
  });
  await previewFile(phone, file);
  await phone.tapButton('Import 1,200 guests');
  await expect(phone.getText('Import paused')).toBeVisible();
}

async function fetchGuestCount(event: TestEvent) {
  return (await event.fetchChanges()).guest_count;
}

test('an interrupted import continues without duplicates', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await event.upgradePlan();
  const phone = await openPhone({user: event.owner, event});
  await interruptImport(phone, buildCsvFile(generateGuestLines(1200)));

  await phone.tapButton('Continue');

  await expect(phone.getText('1,200 guests imported')).toBeVisible();
  expect(await fetchGuestCount(event)).toBe(1200);
});

test('after a restart, the same file adds only the remaining guests', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await event.upgradePlan();
  const file = buildCsvFile(generateGuestLines(1200));
  const phone = await openPhone({user: event.owner, event});
  await interruptImport(phone, file);

  await phone.page.reload();
  await phone.openEvent(event.name);
  await previewFile(phone, file);
  await confirmImport(phone);

  expect(await fetchGuestCount(event)).toBe(1200);
});

test('an import past the free limit is blocked until it fits', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await previewText(phone, 'Ana Ruiz +10\nBo Li +10\nKim Park +1\nMax Roth');
  await expect(
    phone.getText(/^That’s 1 more than the free plan holds/),
  ).toBeVisible();

  await phone.tapButton('Import 4 guests');
  await phone.tapButton('Not now');
  await phone.page.getByRole('checkbox', {name: 'Max Roth'}).click();
  await confirmImport(phone);

  await expect
    .poll(async () => (await event.fetchChanges()).total_headcount)
    .toBe(24);
});

test('an owner confirms an import past a list’s capacity', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await event.addList('Press', 1);
  const phone = await openPhone({user: event.owner, event});
  await previewFile(
    phone,
    buildCsvFile('Name,List\nAna Ruiz,press\nBo Li,Press'),
  );

  await phone.tapButton('Import 2 guests');
  await phone.tapButton('Add anyway');

  await expect(phone.getText('That’s 2 more people on Press.')).toBeVisible();
});

test('a promoter cannot import past their list’s capacity', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const list = await event.addList('Press', 1);
  const phone = await openPhone({
    user: await event.addMember('promoter', {listIds: [list.id]}),
    event,
  });
  await previewText(phone, 'Ana Ruiz\nBo Li');

  await phone.tapButton('Import 2 guests');

  await expect(phone.getText('No room on this list')).toBeVisible();
});

test('a refused file gets a message with its cause', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await openImport(phone);

  for (const [content, expected] of [
    [Buffer.from('Zoë Müller', 'latin1'), /old text encoding.*UTF-8 or XLSX/],
    [generateGuestLines(100_002), /more than 100,000 rows/],
    [Buffer.alloc(22 * 1024 * 1024, 'a'), /20 MB limit/],
    [Buffer.from('PK\x03\x04'), /couldn’t be read/],
  ] as const) {
    await chooseFile(phone, buildCsvFile(content));
    await expect(phone.getText(expected)).toBeVisible();
  }
});

test('choosing a file needs a connection', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await openImport(phone);

  await phone.setOffline(true);

  await expect(
    phone.getText(/Reading a file needs a connection/),
  ).toBeVisible();
  await expect(phone.getButton('Choose a file')).toBeDisabled();
});
