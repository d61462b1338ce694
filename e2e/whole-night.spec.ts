import {generateEmail, TEST_PASSWORD} from '../test/support/testUser';
import {waitForMailedCode} from './support/account';
import {waitForNotification} from './support/alerts';
import {getPopup} from './support/door';
import {startUpgrade} from './support/eventSettings';
import {confirmImport, exportGuests, previewText} from './support/import';
import {decodeQrOnBlack, openMailing, sendMailing} from './support/invitations';
import type {Phone} from './support/phone';
import {waitForMail} from './support/server';
import {addAndCheckInGuest, searchGuests} from './support/sync';
import {expect, test} from './support/test';

const PROMOTER_LIST = 'Noor’s list';

/** Returns the new account's email address. */
async function signUpUser(phone: Phone, displayName: string) {
  const email = generateEmail();
  await phone.tapButton('Create an account');
  await phone.getField('Display name').fill(displayName);
  await phone.getField('Email').fill(email);
  await phone.getField('Password').fill(TEST_PASSWORD);
  await phone.tapButton('Sign up');
  return email;
}

async function expectCheckedInCount(phones: Phone[], expectedCount: number) {
  for (const phone of phones) {
    await expect(phone.getCapacityBar()).toHaveAttribute(
      'aria-valuenow',
      String(expectedCount),
    );
  }
}

test('four roles and a guest run an event from sign-up to export', async ({
  openPhone,
  page: guestPage,
}) => {
  test.slow();
  const owner = await openPhone();
  const manager = await openPhone();
  const door = await openPhone();
  const promoter = await openPhone();
  const guestEmail = generateEmail();

  await test.step('the owner signs up and creates an event', async () => {
    await signUpUser(owner, 'Maya Lindqvist');
    await owner.tapButton('New event');
    await owner.getField('Name').fill('Ember Nights');
    await owner.getField('Venue').fill('The Foundry');
    await owner.getField('Capacity').fill('8');
    await owner.getField('Ticket price').fill('20');
    await owner.getField('Cost').fill('50');
    await owner.tapButton('Create event');
    await owner.openEvent('Ember Nights');
  });

  await test.step('the owner adds a Super VIP and a list, and upgrades', async () => {
    await owner.tapButton(/^Add your first guest/);
    await owner.getField('Name').fill('Amara Okafor');
    await owner.getField('Email or phone').fill(guestEmail);
    await owner.selectOption('Super VIP');
    await owner.getField('Note').fill('Table 4');
    await owner.tapButton('Save');

    await owner.tapButton('New list');
    await owner.getField('Name').fill(PROMOTER_LIST);
    await owner.getField('Capacity').fill('5');
    await owner.tapButton('Add list');

    await owner.tapButton('Plan');
    await startUpgrade(owner, 'confirm');
    await expect(owner.getText(/^Paid\./)).toBeVisible();
    await owner.tapButton('Back');
  });

  const members = [
    {phone: manager, name: 'Omar Haddad', role: /^Manager/},
    {phone: door, name: 'Theo Brandt', role: /^Door/},
    {phone: promoter, name: 'Noor Rahman', role: /^Promoter/},
  ];
  for (const {phone, name, role} of members) {
    await test.step(`${name} signs up and joins the team`, async () => {
      const email = await signUpUser(phone, name);
      await owner.tapButton('Team');
      await owner.tapButton('Invite a team member');
      await owner.getField('Email').fill(email);
      await owner.selectOption(role);
      if (phone === promoter) {
        await owner.page.getByRole('checkbox', {name: PROMOTER_LIST}).click();
      }
      await owner.tapButton('Send invitation');
      await owner.tapButton('Done');
      await owner.tapButton('Back');

      await phone.tapButton('Accept');
      await phone.getField('Join code').fill(await waitForMailedCode(email));
      await phone.tapButton('Join the team');
      await expectCheckedInCount([phone], 0);
    });
  }

  await test.step('the promoter and the manager paste their guests', async () => {
    await expect(promoter.getButton(/^Main list/)).toBeHidden();
    await previewText(promoter, 'Dev Malhotra +3');
    await confirmImport(promoter);
    await previewText(manager, 'José Álvarez\nPriya Nair');
    await confirmImport(manager);
    await expect(door.getButton('Standard: 0 of 6 in')).toBeVisible();
  });

  await test.step('the manager emails the invitations', async () => {
    await openMailing(manager);
    await sendMailing(manager);
    await expect(manager.getText('1 of 1 sent')).toBeVisible();
    await manager.tapButton('Back');
  });

  const inviteCode = await test.step('the guest answers yes', async () => {
    const mail = await waitForMail(guestEmail);
    await guestPage.goto(mail.text.match(/http\S+/)[0]);
    await guestPage.getByRole('button', {name: 'Yes'}).click();
    await expect(manager.getButton(/^Amara Okafor.*Yes$/)).toBeVisible();
    await manager.tapButton('Back');
    return decodeQrOnBlack(mail.images['qr.png']);
  });

  await test.step('the door scans the guest, and the manager is alerted', async () => {
    await door.tapButton('Scan');
    await door.scanCode(inviteCode);
    await expect(getPopup(door)).toContainText(/Super VIP.*Table 4/);
    await door.tapButton('Check in');
    await waitForNotification(manager, 'Amara Okafor arrived');
    await door.tapButton('Close scanner');
  });

  await test.step('a second scan of that code is a duplicate', async () => {
    await manager.tapButton('Scan');
    await manager.scanCode(inviteCode);
    await expect(getPopup(manager)).toContainText(/Already checked in.*Theo/);
    await manager.tapButton('Close scanner');
  });

  await test.step('offline, the door admits listed guests and a walk-in', async () => {
    await door.setOffline(true);
    await searchGuests(door, 'jose');
    await door.tapButton('Check in José Álvarez');
    await door.getField('Name or invite code').fill('malhotra');
    await door.tapButton('Check in Dev Malhotra');
    await door.tapButton('Check in');
    await door.tapButton('Back');
    await addAndCheckInGuest(door, 'Sam Lee +1');
    await expect(door.getText(/3 changes waiting/)).toBeVisible();
    await expectCheckedInCount([owner], 1);
  });

  await test.step('after reconnecting, every phone shows a full event', async () => {
    await door.setOffline(false);
    await expectCheckedInCount([owner, manager, door, promoter], 8);
    await waitForNotification(owner, 'Ember Nights is full');
  });

  await test.step('the last guest needs the over-capacity confirmation', async () => {
    await searchGuests(door, 'priya');
    await door.tapButton('Check in Priya Nair');
    await door.tapButton('Check in');
    await door.tapButton('Check in anyway');
    await manager.tapButton('Activity');
    await expect(manager.getText('Over capacity · 1')).toBeVisible();
  });

  await test.step('the owner reads the profit and exports the check-ins', async () => {
    await owner.tapButton('Stats');
    await expect(owner.page.getByLabel(/^Profit/)).toHaveText('$110');
    await owner.tapButton('Back');
    const csvText = (await exportGuests(owner, 'CSV')).buffer.toString();
    expect(csvText.match(/"Theo Brandt"/g)).toHaveLength(5);
  });
});
