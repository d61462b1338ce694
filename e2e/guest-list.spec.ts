import type {Phone} from './support/phone';
import {createEvent} from './support/server';
import {expect, test} from './support/test';

const DAY_MS = 86_400_000;

async function createEventWithGuests() {
  const event = await createEvent({
    starts_at: new Date(Date.now() + DAY_MS).toISOString(),
    ends_at: new Date(Date.now() + 2 * DAY_MS).toISOString(),
  });
  const crewList = await event.addList('Crew');
  const amara = await event.addGuest({
    name: 'Amara Okafor',
    tierName: 'VIP',
    rsvp: 'yes',
  });
  await event.addGuest({name: 'Ben Castillo', rsvp: 'maybe'});
  await event.addGuest({name: 'Chloé Martin', tierName: 'VIP'});
  await event.addGuest({name: 'Dev Martin', rsvp: 'yes', list_id: crewList.id});
  await event.checkInGuest(amara.id);
  return {event, crewList};
}

function expectRows(phone: Phone, firstNames: string[]) {
  return expect(phone.getButton(/^(Amara|Ben|Chloé|Dev) /)).toHaveText(
    firstNames.map(name => new RegExp(name)),
  );
}

test('a list filters by arrival, tier and RSVP', async ({openPhone}) => {
  const {event} = await createEventWithGuests();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton(/^Main list/);
  await expectRows(phone, ['Amara', 'Ben', 'Chloé']);

  await phone.selectOption('Checked in');
  await expectRows(phone, ['Amara']);

  await phone.selectOption('Not in yet');
  await phone.tapButton('Tier');
  await phone.selectOption('VIP');
  await expectRows(phone, ['Chloé']);

  await phone.tapButton('Tier: VIP');
  await phone.selectOption('Any tier');
  await phone.tapButton('RSVP');
  await phone.selectOption('Maybe');
  await expectRows(phone, ['Ben']);
});

test('search covers only the open list', async ({openPhone}) => {
  const {event} = await createEventWithGuests();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton(/^Main list/);
  await phone.getField('Search this list').pressSequentially('martin');

  await expectRows(phone, ['Chloé']);
});

test('a search without a match keeps the focus and can be cleared', async ({
  openPhone,
}) => {
  const {event} = await createEventWithGuests();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton(/^Crew/);
  await phone.getField('Search this list').pressSequentially('zzz');
  await expect(phone.getText('No guests match')).toBeVisible();
  await expect(phone.getField('Search this list')).toBeFocused();

  await phone.tapButton('Show everyone');

  await expectRows(phone, ['Dev']);
});

test('an RSVP total on Event Home opens its guests from every list', async ({
  openPhone,
}) => {
  const {event} = await createEventWithGuests();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton('RSVP Yes: 2');

  await expectRows(phone, ['Amara', 'Dev']);
  await expect(phone.getButton('RSVP: Yes')).toBeInViewport();
});

test('door staff get Quick add on the open list, and no editing actions', async ({
  openPhone,
}) => {
  const {event} = await createEventWithGuests();
  const phone = await openPhone({user: await event.addMember('door'), event});
  await phone.tapButton(/^Crew/);
  await expectRows(phone, ['Dev']);
  await expect(phone.getButton(/^(Import|Add guest|More)$/)).toHaveCount(0);

  await phone.tapButton('Quick add');

  await expect(phone.getButton('List: Crew')).toBeVisible();
});

test('an open list says when it is deleted elsewhere', async ({openPhone}) => {
  const {event, crewList} = await createEventWithGuests();
  const phone = await openPhone({user: event.owner, event});
  await phone.tapButton(/^Crew/);

  await event.owner.api.delete(`${event.path}/lists/${crewList.id}`, {
    params: {replacement_id: event.mainListId},
  });

  await expect(phone.getText('This list is no longer here')).toBeVisible();
});
