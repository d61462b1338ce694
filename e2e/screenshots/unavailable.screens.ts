import {deleteList} from '../../src/api/lists';
import {updateMembership} from '../../src/api/team';
import {openPartlyDownloadedEvent} from '../support/door';
import {openMenuItem} from '../support/eventSettings';
import {seedGuests} from '../support/guests';
import {createEvent} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

test('stats after a demotion', async ({openPhone}) => {
  const event = await createEvent();
  const user = await event.addMember('manager');
  const phone = await openPhone({user, event});
  await phone.tapButton('Stats');
  await updateMembership(event.owner.api, user.membershipId, {role: 'door'});
  await expect(phone.getText('Your role doesn’t include this')).toBeVisible();
  await captureScreen(phone, 'stats/no-access');
});

test('a promoter’s only list is deleted', async ({openPhone}) => {
  const event = await createEvent();
  const list = await event.addList('Noor’s list');
  const user = await event.addMember('promoter', {listIds: [list.id]});
  const phone = await openPhone({user, event});
  await phone.tapButton(/^Noor’s list/);
  await openMenuItem(phone, 'Email invitations');
  await deleteList(event.owner.api, event.id, {
    listId: list.id,
    replacementId: event.mainListId,
  });
  await expect(phone.getText('This list is no longer here')).toBeVisible();
  await captureScreen(phone, 'mail-invitations/deleted-list');

  await phone.tapButton('Go back');
  await captureScreen(phone, 'guest-list/deleted');
  await phone.tapButton('Go back');
  await captureScreen(phone, 'event-home/no-lists');
  await openMenuItem(phone, 'Import guests');
  await captureScreen(phone, 'import/no-lists');
  await phone.tapButton('Back');
  await phone.tapButton('Quick add');
  await captureScreen(phone, 'quick-add/no-lists');
});

test('management screens during the first download', async ({openPhone}) => {
  const event = await createEvent();
  await seedGuests(event, 20);
  const phone = await openPhone();
  await openPartlyDownloadedEvent(phone, event);

  await phone.tapButton('Activity');
  await captureScreen(phone, 'activity/downloading');
  await phone.tapButton('Back');
  await phone.tapButton(/^Main list/);
  await captureScreen(phone, 'guest-list/downloading');
  await openMenuItem(phone, 'Email invitations');
  await expect(phone.getText(/^Downloading/)).toBeVisible();
  await captureScreen(phone, 'mail-invitations/downloading');
});

test('management screens offline', async ({openPhone}) => {
  const event = await createEvent();
  await seedGuests(event, 6, () => ({checkInTime: Date.now()}));
  const phone = await openPhone({user: event.owner, event});
  await phone.setOffline(true);
  await expect(phone.getText(/^Offline/)).toBeVisible();

  const directoriesByButton = {
    Stats: 'stats',
    Activity: 'activity',
    'New list': 'list-form',
  };
  for (const [button, directory] of Object.entries(directoriesByButton)) {
    await phone.tapButton(button);
    await captureScreen(phone, `${directory}/offline`);
    await phone.tapButton('Back');
  }
  await openMenuItem(phone, 'Cover photo');
  await captureScreen(phone, 'cover/offline');
});
