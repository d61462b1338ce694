import type {Guest} from '../../src/types/entities';
import {openInvitation, openMailing, sendMailing} from '../support/invitations';
import {LONGEST_NAME} from '../support/guests';
import {createEvent} from '../support/server';
import {expect, test} from '../support/test';
import {captureScreen} from './captureScreen';

test('a pass', async ({openPhone}) => {
  const event = await createEvent();
  const guest = await event.addGuest({
    name: 'Amara Okafor',
    tierName: 'Super VIP',
    plus_ones: 2,
    contact: 'amara@example.com',
  });
  const phone = await openPhone({user: event.owner, event});
  await openInvitation(phone, guest.name);
  await captureScreen(phone, 'invitation/pass');

  await phone.tapButton('Email');
  await captureScreen(phone, 'invitation/confirm-mail');
  await phone.tapButton('Send');
  await expect(phone.getText(/^Emailed to/)).toBeVisible();
  await captureScreen(phone, 'invitation/sent');

  await event.owner.api.delete(`${event.path}/guests/${guest.id}`);
  await expect(phone.getText('This guest was removed')).toBeVisible();
  await captureScreen(phone, 'invitation/removed');
});

test('a pass with the longest content', async ({openPhone}) => {
  const event = await createEvent({
    name: 'The Midwinter Benefit Gala for the Restoration of the Old Harbour Lighthouse',
  });
  await event.addGuest({
    name: LONGEST_NAME,
    plus_ones: 10,
    contact: 'maximiliana.wolfeschlegelsteinhausen@example.invalid',
  });
  const phone = await openPhone({user: event.owner, event});
  await openInvitation(phone, LONGEST_NAME);
  await phone.tapButton('Email');
  await phone.tapButton('Send');
  await expect(phone.getText(/^Couldn’t email/)).toBeVisible();
  await phone.setOffline(true);
  await captureScreen(phone, 'invitation/longest-failed-offline');
});

test('a list mailing', async ({openPhone}) => {
  const event = await createEvent();
  await event.addGuest({name: 'Sam Lee', contact: '+44 7700 900123'});
  const phone = await openPhone({user: event.owner, event});
  await openMailing(phone);
  await expect(phone.getText('No email addresses yet')).toBeVisible();
  await captureScreen(phone, 'mail-invitations/empty');

  await event.addGuest({
    name: 'Dev Malhotra',
    tierName: 'Artist',
    contact: 'dev@example.invalid',
  });
  await event.addGuest({
    name: 'Grace Liu',
    tierName: 'VIP',
    contact: 'grace@example.com',
  });
  await event.addGuest({name: 'Kofi Mensah', contact: 'kofi@example.com'});
  await event.addGuest({
    name: LONGEST_NAME,
    contact: 'maximiliana.wolfeschlegelsteinhausen@example.com',
  });
  await expect(phone.getButton('Send 4 invitations')).toBeVisible();
  await captureScreen(phone, 'mail-invitations/ready');

  // The local mail server answers at once, so one guest is kept in the queued state.
  await phone.page.route('**/changes?*', async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.guests = json.guests.map((guest: Guest) =>
      guest.name === 'Kofi Mensah'
        ? {...guest, invitation_status: 'queued'}
        : guest,
    );
    await route.fulfill({response, json});
  });
  await sendMailing(phone);
  await expect(phone.getText('2 of 4 sent')).toBeVisible();
  await expect(phone.getText('1 failed')).toBeVisible();
  await captureScreen(phone, 'mail-invitations/sending');
  await phone.page.unrouteAll({behavior: 'ignoreErrors'});

  await event.addGuest({name: 'Noor Rahman', contact: 'noor@example.com'});
  await expect(phone.getButton('Send 1 invitation')).toBeVisible();
  await phone.setOffline(true);
  await captureScreen(phone, 'mail-invitations/offline');
});
