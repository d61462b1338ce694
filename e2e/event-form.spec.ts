import type {Route} from '@playwright/test';
import {openMenuItem, pickDateTime} from './support/eventSettings';
import {createEvent, createUser} from './support/server';
import {expect, test} from './support/test';

test('an event is saved with the chosen zone, times, currency and amounts', async ({
  openPhone,
}) => {
  const user = await createUser();
  const phone = await openPhone({user});
  await phone.tapButton('New event');
  await phone.getField('Name').fill('Harbour Sessions');
  await phone.getField('Capacity').fill('400');
  await phone.tapButton('Time zone: Berlin');
  await phone.getField('Search for a city').fill('são pa');
  await phone.selectOption(/^Sao Paulo/);
  await pickDateTime(phone, 'Starts', '2031-05-17T19:30');
  await phone.tapButton(/^Currency:/);
  await phone.getField('Search by name or code').fill('brl');
  await phone.selectOption(/^Brazilian Real/);
  await phone.getField('Ticket price').fill('12,50');

  await phone.tapButton('Create event');

  await expect(phone.getText('0/400')).toBeVisible();
  expect((await user.api.get('/events')).data.events[0].event).toMatchObject({
    starts_at: '2031-05-17T22:30:00Z',
    ends_at: '2031-05-18T04:30:00Z',
    time_zone: 'America/Sao_Paulo',
    currency: 'BRL',
    ticket_price: '12.5',
    cost: '0',
  });
});

test('an edit reaches another member’s phone', async ({openPhone}) => {
  const event = await createEvent();
  const door = await openPhone({user: await event.addMember('door')});
  const owner = await openPhone({user: event.owner, event});
  await openMenuItem(owner, 'Edit event');

  await owner.getField('Capacity').fill('150');
  await owner.tapButton('Save');

  await expect(owner.getCapacityBar()).toHaveAttribute('aria-valuemax', '150');
  await expect(door.getText('0/150')).toBeVisible();
});

test('two people who edit different fields keep both edits', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const manager = await openPhone({
    user: await event.addMember('manager'),
    event,
  });
  const owner = await openPhone({user: event.owner, event});
  await openMenuItem(manager, 'Edit event');
  await manager.getField('Venue').fill('Pier 9');
  await openMenuItem(owner, 'Edit event');
  await owner.getField('Capacity').fill('150');

  await owner.tapButton('Save');
  await expect(manager.getField('Capacity')).toHaveValue('150');
  await manager.tapButton('Save');

  await expect(owner.getText(/Pier 9$/)).toBeVisible();
  await expect(owner.getCapacityBar()).toHaveAttribute('aria-valuemax', '150');
});

test('a save that fails offline keeps the form for a retry', async ({
  openPhone,
}) => {
  const phone = await openPhone({user: await createUser()});
  await phone.tapButton('New event');
  await phone.getField('Name').fill('Gallery Preview');
  await phone.getField('Capacity').fill('80');
  await phone.setOffline(true);
  await phone.tapButton('Create event');
  await expect(phone.getText(/^This needs a connection/)).toBeVisible();

  await phone.setOffline(false);
  await phone.tapButton('Create event');

  await expect(phone.getText('0/80')).toBeVisible();
});

test('leaving with edits asks first', async ({openPhone}) => {
  const phone = await openPhone({user: await createUser()});
  await phone.tapButton('New event');
  await phone.getField('Name').fill('Gallery Preview');

  await phone.tapButton('Back');
  await phone.tapButton('Keep editing');

  await expect(phone.getField('Name')).toHaveValue('Gallery Preview');
});

test('a save that completes after the user has left closes no other screen', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  const heldRoute = new Promise<Route>(resolve =>
    phone.page.route(`**${event.path}`, resolve),
  );
  await openMenuItem(phone, 'Edit event');
  await phone.getField('Capacity').fill('150');
  await phone.tapButton('Save');
  await phone.tapButton('Back');
  await phone.tapButton('Discard');

  await (await heldRoute).continue();

  await expect(phone.getCapacityBar()).toHaveAttribute('aria-valuemax', '150');
  await openMenuItem(phone, 'Edit event');
  await expect(phone.getField('Capacity')).toHaveValue('150');
});

test('a deleted event leaves another member’s phone', async ({openPhone}) => {
  const event = await createEvent();
  const door = await openPhone({user: await event.addMember('door'), event});
  const owner = await openPhone({user: event.owner, event});
  await openMenuItem(owner, 'Edit event');

  await owner.tapButton('Delete event');
  await owner.tapButton('Delete for everyone');

  await expect(owner.getText('No events yet – create one')).toBeVisible();
  await door.tapButton('Back to events');
  await expect(door.getText('No events yet – create one')).toBeVisible();
});

test('a manager’s form has no delete button', async ({openPhone}) => {
  const event = await createEvent();
  const phone = await openPhone({
    user: await event.addMember('manager'),
    event,
  });

  await openMenuItem(phone, 'Edit event');

  await expect(phone.getField('Name')).toHaveValue(event.name);
  await expect(phone.getButton('Delete event')).toBeHidden();
});
