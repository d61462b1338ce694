import {readFileSync} from 'node:fs';
import type {Route} from '@playwright/test';
import {
  buildCsvFile,
  chooseFile,
  generateGuestLines,
  getSamplePath,
  openImport,
  previewFile,
  previewText,
} from '../support/import';
import type {Phone} from '../support/phone';
import {createEvent, signInSampleUser} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

/** Leaves each matching request unanswered, in the returned array. */
async function interceptRequests(phone: Phone, url: RegExp) {
  const routes: Route[] = [];
  await phone.page.route(url, route => routes.push(route));
  return routes;
}

test('import source', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await openImport(phone);
  await captureScreen(phone, 'import/source');

  const routes = await interceptRequests(phone, /spreadsheets\/parse/);
  await chooseFile(phone, buildCsvFile(Buffer.from('Zoë', 'latin1')));
  await expect.poll(() => routes.length).toBe(1);
  await captureScreen(phone, 'import/reading');

  await routes[0].continue();
  await expect(phone.getText(/old text encoding/)).toBeVisible();
  await captureScreen(phone, 'import/refused-file');

  await phone.setOffline(true);
  await expect(phone.getButton('Choose a file')).toBeDisabled();
  await captureScreen(phone, 'import/offline');
});

test('import preview of pasted text', async ({openPhone}) => {
  const event = await createEvent();
  await event.addGuest({name: 'Bo Li', plus_ones: 4});
  const phone = await openPhone({user: event.owner, event});
  await previewText(phone, readFileSync(getSamplePath('pasted.txt'), 'utf8'));
  await expect(phone.getButton('Import 5 guests')).toBeVisible();
  await captureScreen(phone, 'import/preview');

  await phone.getText('Sam Lee').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'import/preview-rows');

  await phone.tapButton('Import 5 guests');
  await expect(phone.getButton('Done')).toBeVisible();
  await captureScreen(phone, 'import/result');
});

test('import questions and columns', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await previewFile(phone, buildCsvFile(''));
  await expect(phone.getButton('Nobody to import')).toBeVisible();
  await captureScreen(phone, 'import/empty');

  await phone.tapButton(/Choose another file/);
  await chooseFile(phone, getSamplePath('ticket-shop-export.csv'));
  await expect(phone.getButton('Answer 1 question first')).toBeVisible();
  await captureScreen(phone, 'import/question');

  await phone.tapButton(/^Columns/);
  await expect(phone.getButton(/^Order ID/)).toBeInViewport();
  await captureScreen(phone, 'import/columns');
});

test('import past the limits with the longest content', async ({openPhone}) => {
  const event = await createEvent();
  const longName =
    'Maximiliana Featherstonehaugh-Cholmondeley de la Santísima Trinidad y Villanueva';
  await event.addList(longName, 50);
  const phone = await openPhone({user: event.owner, event});
  await previewFile(
    phone,
    buildCsvFile(
      `Name,List\n${longName} +10\n${generateGuestLines(99_999).replaceAll('\n', `,${longName}\n`)}`,
    ),
  );
  await expect(phone.getButton('Import 100,000 guests')).toBeVisible({
    timeout: 90_000,
  });
  await captureScreen(phone, 'import/over-limits');

  await phone.page.getByRole('checkbox').first().scrollIntoViewIfNeeded();
  await captureScreen(phone, 'import/longest-rows');
});

test('import progress', async ({openPhone}) => {
  const event = await createEvent();
  await event.upgradePlan();
  const phone = await openPhone({user: event.owner, event});
  const routes = await interceptRequests(phone, /guest-imports/);
  await previewFile(phone, buildCsvFile(generateGuestLines(1200)));
  await phone.tapButton('Import 1,200 guests');
  await expect.poll(() => routes.length).toBe(1);
  await routes[0].continue();
  await expect.poll(() => routes.length).toBe(2);
  await captureScreen(phone, 'import/progress');

  await routes[1].abort();
  await expect(phone.getText('Import paused')).toBeVisible();
  await captureScreen(phone, 'import/paused');
});

test('export', async ({openPhone}) => {
  const phone = await openPhone({
    user: await signInSampleUser('owner'),
    event: {name: 'Ember Nights'},
  });
  await phone.tapButton('More');
  await phone.tapButton('Export guests');
  await captureScreen(phone, 'export/form');

  const routes = await interceptRequests(phone, /\/export\?/);
  await phone.tapButton('Share file');
  await expect.poll(() => routes.length).toBe(1);
  await captureScreen(phone, 'export/preparing');

  await routes[0].fulfill({
    status: 503,
    json: {error: {code: 'unavailable', message: ''}},
  });
  await expect(phone.getText(/briefly unavailable/)).toBeVisible();
  await captureScreen(phone, 'export/error');

  await phone.setOffline(true);
  await expect(phone.getButton('Share file')).toBeDisabled();
  await captureScreen(phone, 'export/offline');
});

test('export without guests', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('More');
  await phone.tapButton('Export guests');
  await captureScreen(phone, 'export/empty');
});
