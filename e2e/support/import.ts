import path from 'node:path';
import type {Guest} from '../../src/types/entities';
import type {TestEvent} from '../../test/support/testEvent';
import type {Phone} from './phone';
import {expect} from './test';

type FileContent = {name: string; mimeType: string; buffer: Buffer};

export function getSamplePath(name: string) {
  return path.join(__dirname, '../../testdata/import', name);
}

export function buildCsvFile(content: string | Buffer): FileContent {
  return {
    name: 'guests.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  };
}

export function generateGuestLines(count: number) {
  return Array.from({length: count}, (_, index) => `Sam Lee${index}`).join(
    '\n',
  );
}

/** Starts on Event Home. */
export async function openImport(phone: Phone) {
  await phone.tapButton('More');
  await phone.tapButton('Import guests');
}

export async function chooseFile(phone: Phone, file: string | FileContent) {
  await phone.pickFile('Choose a file', file);
}

/** Starts on Event Home. */
export async function previewFile(phone: Phone, file: string | FileContent) {
  await openImport(phone);
  await chooseFile(phone, file);
}

/** Starts on Event Home. */
export async function previewText(phone: Phone, text: string) {
  await openImport(phone);
  await phone.getField('Or paste a list').fill(text);
  await phone.tapButton('Preview guests');
}

/** Starts on the preview, and returns to the screen that opened it. */
export async function confirmImport(phone: Phone) {
  await phone.tapButton(/^Import [\d,]+ guests?$/);
  await phone.tapButton('Done');
}

/** Starts on Event Home. Returns the file that the share sheet received. */
export async function exportGuests(
  phone: Phone,
  format: 'CSV' | 'Excel',
): Promise<FileContent> {
  const getShares = async () => (await phone.getDeviceState()).shares;
  const shareCount = (await getShares()).length;
  await phone.tapButton('More');
  await phone.tapButton('Export guests');
  await phone.selectOption(new RegExp(`^${format}`));
  await phone.tapButton('Share file');
  await expect.poll(getShares).toHaveLength(shareCount + 1);
  const {base64, ...file} = (await getShares())[shareCount].file!;
  return {...file, buffer: Buffer.from(base64, 'base64')};
}

/** The server's guests as sorted `name|plus-ones|contact|tier|RSVP|note` lines. */
export async function fetchGuestSummaries(event: TestEvent) {
  const guests = (await event.fetchChanges()).guests as Guest[];
  return guests
    .map(({name, plus_ones, contact, tier_id, rsvp, note}) => {
      const tier = event.details.tiers.find(({id}) => id === tier_id)!;
      return [name, plus_ones, contact, tier.name, rsvp, note].join('|');
    })
    .sort();
}
