import {randomUUID} from 'node:crypto';
import type {NewGuest} from '../../src/types/entities';
import type {TestEvent} from '../../test/support/testEvent';
import {buildOperation} from '../../test/support/testEvent';
import type {Phone} from './phone';
import {createEvent} from './server';
import {expect} from './test';

const SYNC_BATCH_SIZE = 25;

export const LONGEST_NAME =
  'Alexandrina Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh de la Fontaine';

type GuestInput = Partial<NewGuest> & {
  /** Epoch milliseconds. Checks the whole party in. */
  checkInTime?: number;
};

/** Adds `guestCount` guests through `/sync`. They are named "Guest 1" onwards by default. */
export async function seedGuests(
  event: TestEvent,
  guestCount: number,
  buildInput: (index: number) => GuestInput = () => ({}),
) {
  const operations = [];
  for (let index = 0; index < guestCount; index++) {
    const {checkInTime, ...fields} = buildInput(index);
    const id = randomUUID();
    operations.push(
      buildOperation('guests.create', {
        id,
        name: `Guest ${index + 1}`,
        list_id: event.mainListId,
        tier_id: event.getTierId('Standard'),
        ...fields,
      }),
    );
    if (checkInTime) {
      operations.push(
        buildOperation('check_ins.create', {
          id: randomUUID(),
          guest_id: id,
          checked_in_at: new Date(checkInTime).toISOString(),
        }),
      );
    }
  }
  while (operations.length > 0) {
    await event.syncOperations(operations.splice(0, SYNC_BATCH_SIZE));
  }
}

/** Ten tiers, 80-character names, and 9,500 parties of 11 for six-digit counts. */
export async function createLargestEvent() {
  const event = await createEvent({
    name: 'The International Midwinter Festival of Electronic Music and Light, 25th Edition',
    venue: 'Tempelhofer Feld, Hangars 4 to 7, Berlin',
    capacity: 100_000,
    ticket_price: '1249.99',
    cost: '2500000',
    currency: 'CHF',
  });
  await event.upgradePlan();
  const tierIds = event.details.tiers.map(tier => tier.id);
  const tiers = [
    {name: 'Press', icon: 'camera', color: '#12A594'},
    {name: 'Crew', icon: 'wrench', color: '#C77700'},
    {name: 'Sponsor', icon: 'briefcase', color: '#3E63DD'},
    {name: 'Friends and family', icon: 'heart', color: '#E5484D'},
    {name: 'Early bird', icon: 'ticket', color: '#46A758'},
    {name: LONGEST_NAME, icon: 'gem', color: '#AB4ABA'},
  ];
  for (const tier of tiers) {
    tierIds.push(
      (await event.owner.api.post(`${event.path}/tiers`, tier)).data.id,
    );
  }
  const list = await event.addList(LONGEST_NAME, 100_000);
  await seedGuests(event, 9500, index => ({
    name: index === 0 ? LONGEST_NAME : `Guest ${index}`,
    list_id: list.id,
    tier_id: index < 200 ? tierIds[9 - (index % 10)] : tierIds[0],
    plus_ones: 10,
    checkInTime:
      index < 9400 ? Date.now() - Math.sqrt(index) * 36_000 : undefined,
  }));
  return event;
}

/** Lets the phone receive only the first guest of a download, and no further page. */
export async function stallDownload({page}: Phone) {
  await page.route('**/changes?*', async route => {
    if (new URL(route.request().url()).searchParams.get('since') === '0') {
      const response = await route.fetch();
      const changes = await response.json();
      await route.fulfill({
        response,
        json: {...changes, guests: changes.guests.slice(0, 1), has_more: true},
      });
    }
  });
}

/** Opens a guest of the main list from Event Home. */
export async function openGuest(phone: Phone, guestName: string) {
  await phone.tapButton(/^Main list/);
  await phone.tapButton(new RegExp(`^${guestName}`));
}

export async function openQuickAdd(phone: Phone, text: string) {
  await phone.tapButton('Quick add');
  await phone.getField('Guest name').fill(text);
}

/** Starts and ends on Event Home. */
export async function submitQuickAdd(
  phone: Phone,
  text: string,
  buttonName: 'Add' | 'Add & check in',
) {
  await openQuickAdd(phone, text);
  await phone.tapButton(buttonName);
  await expect(phone.getField('Guest name')).toHaveValue('');
  await phone.closeSheet();
  await expect(phone.getField('Guest name')).toBeHidden();
}
