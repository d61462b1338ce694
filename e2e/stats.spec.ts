import {seedGuests} from './support/guests';
import type {Phone} from './support/phone';
import {createEvent} from './support/server';
import {expect, test} from './support/test';

/** 8 people listed and 6 inside: a double entry, part of a party, and a removed guest. */
async function createEventWithIrregularEntries() {
  const event = await createEvent({capacity: 5});
  const doorUser = await event.addMember('door');
  const crewList = await event.addList('Crew');
  const amara = await event.addGuest({name: 'Amara Okafor', plus_ones: 2});
  const dev = await event.addGuest({
    name: 'Dev Malhotra',
    plus_ones: 3,
    tierName: 'Artist',
    list_id: crewList.id,
  });
  const elif = await event.addGuest({name: 'Elif Yılmaz'});
  await event.addGuest({name: 'Ben Castillo'});
  await event.owner.api.delete(`${event.path}/guests/${elif.id}`);
  await event.checkInGuest(amara.id);
  await event.checkInGuest(amara.id, {}, doorUser);
  await event.checkInGuest(dev.id, {admitted_count: 2});
  await event.checkInGuest(elif.id);
  return event;
}

function expectLabel({page}: Phone, label: string) {
  return expect(
    page.getByLabel(label, {exact: true}).filter({visible: true}),
  ).toBeVisible();
}

test('Event Home, the lists and Stats agree', async ({openPhone}) => {
  const event = await createEventWithIrregularEntries();
  const phone = await openPhone({user: event.owner, event});
  expect(await event.fetchChanges()).toMatchObject({
    total_headcount: 8,
    checked_in_headcount: 6,
  });

  await expectLabel(phone, '6 of 5 checked in');
  await expectLabel(phone, 'Standard: 4 of 4 in');
  await expectLabel(phone, 'Artist: 2 of 4 in');

  for (const [listName, arrivedCount] of [
    ['Main list', 4],
    ['Crew', 2],
  ]) {
    await phone.tapButton(`${listName} 4 listed · ${arrivedCount} in`);
    await expect(phone.getText('4 on the list')).toBeVisible();
    await expect(phone.getText(`${arrivedCount} in`)).toBeVisible();
    await phone.tapButton('Back');
  }

  await phone.tapButton('Stats');
  await expectLabel(phone, 'Turnout: 75%, 6 of 8 listed');
  await expectLabel(phone, 'Standard: 4 of 4 in');
  await expectLabel(phone, 'Artist: 2 of 4 in');
  await expectLabel(phone, 'Main list: 4 of 4 in');
  await expectLabel(phone, 'Crew: 2 of 4 in');
  await expectLabel(phone, 'Revenue: €40');
});

test('Stats include a check-in made offline', async ({openPhone}) => {
  const event = await createEvent({ticket_price: '12.50', cost: '50'});
  await event.addGuest();
  const phone = await openPhone({user: event.owner, event});
  await phone.setOffline(true);
  await phone.tapButton(/^Main list/);
  await phone.tapButton('Check in Sam Lee');
  await phone.tapButton('Back');
  await phone.tapButton('Stats');

  await expectLabel(phone, 'Profit: −€37.50');
  await expect(phone.getText('3 more tickets to break even')).toBeVisible();
});

test('Activity filters by each flag', async ({openPhone}) => {
  const event = await createEventWithIrregularEntries();
  const phone = await openPhone({user: event.owner, event});
  const rows = phone.getButton(/^\d\d:\d\d/);
  await phone.tapButton('Activity');
  await expect(rows).toHaveCount(4);

  await phone.selectOption('Double entry · 1');
  await expect(rows).toHaveText([/Amara Okafor.*By Theo Brandt/]);

  await phone.selectOption('Over capacity · 1');
  await expect(rows).toHaveText([/Elif Yılmaz.*Over capacity/]);

  await phone.selectOption('After removal · 1');
  await expect(rows).toHaveText([/Elif Yılmaz.*After removal/]);
});

test('undoing a double entry in Activity leaves the guest checked in', async ({
  openPhone,
}) => {
  const event = await createEventWithIrregularEntries();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('Activity');
  await phone.selectOption('Double entry · 1');
  await phone.tapButton('Undo check-in of Amara Okafor');
  await phone.tapButton('Undo check-in');

  await expect(phone.getText('Undone · 1')).toBeVisible();
  await expect(phone.getText(/^Double entry/)).toHaveCount(0);
  await phone.tapButton('Back');
  await expectLabel(phone, '6 of 5 checked in');
});

test('Activity scrolls past its first page to the oldest entry', async ({
  openPhone,
}) => {
  const event = await createEvent({capacity: 300});
  await event.upgradePlan();
  await seedGuests(event, 220, index => ({
    checkInTime: Date.now() - index * 1000,
  }));
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('Activity');
  await phone.getText('Guest 1').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 20_000);
    await expect(phone.getText('Guest 220')).toBeInViewport({timeout: 1000});
  }).toPass();
});
