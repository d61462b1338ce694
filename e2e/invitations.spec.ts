import {generateEmail} from '../test/support/testUser';
import {
  buildCsvFile,
  confirmImport,
  exportGuests,
  previewFile,
} from './support/import';
import {
  decodeQrOnBlack,
  getInvitationUrl,
  openInvitation,
  openMailing,
  sendMailing,
} from './support/invitations';
import type {Phone} from './support/phone';
import {createEvent, waitForMail} from './support/server';
import {expect, test} from './support/test';

/** Starts on Event Home. */
async function checkInByImage(door: Phone, pngBase64: string) {
  await door.tapButton('Scan');
  await door.scanCode(decodeQrOnBlack(pngBase64));
  await door.tapButton('Check in');
}

async function shareInvitation(phone: Phone) {
  await phone.tapButton('Share invitation');
  const getShares = async () => (await phone.getDeviceState()).shares;
  await expect.poll(getShares).toHaveLength(1);
  return (await getShares())[0];
}

test('an imported guest is mailed, answers yes, enters with the mail’s QR and is in the export', async ({
  openPhone,
  browser,
}) => {
  const event = await createEvent();
  const address = generateEmail();
  const manager = await openPhone({
    user: await event.addMember('manager'),
    event,
  });
  await previewFile(
    manager,
    buildCsvFile(
      `Name,Email\nAmara Okafor,${address}\nKofi Mensah,${generateEmail()}\n`,
    ),
  );
  await confirmImport(manager);

  await openMailing(manager);
  await sendMailing(manager);
  await expect(manager.getText('2 of 2 sent')).toBeVisible();
  await manager.tapButton('Back');

  const mail = await waitForMail(address);
  const guestPage = await browser.newPage({javaScriptEnabled: false});
  await guestPage.goto(mail.text.match(/http\S+/)[0]);
  await guestPage.getByRole('button', {name: 'Yes'}).click();
  await expect(
    guestPage.getByRole('button', {name: 'Yes', pressed: true}),
  ).toBeVisible();
  await guestPage.close();
  await expect(
    manager.getButton('Amara Okafor · Standard · Yes'),
  ).toBeVisible();
  await manager.tapButton('Back');

  const door = await openPhone({user: await event.addMember('door'), event});
  await checkInByImage(door, mail.images['qr.png']);
  await expect(manager.getCapacityBar()).toHaveAttribute('aria-valuenow', '1');

  const exportedText = (await exportGuests(manager, 'CSV')).buffer.toString();
  expect(exportedText).toMatch(
    /^"Amara Okafor".*"yes".*\d\d:\d\d.*"Theo Brandt"/m,
  );
  expect(exportedText).not.toMatch(/^"Kofi Mensah".*"Theo Brandt"/m);
});

test('the image that is shared from the dark theme admits its guest', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await event.addGuest({name: 'Amara Okafor'});
  const owner = await openPhone({user: event.owner, event});
  await owner.page.emulateMedia({colorScheme: 'dark'});
  await openInvitation(owner, 'Amara Okafor');

  const {file} = await shareInvitation(owner);

  const door = await openPhone({user: await event.addMember('door'), event});
  await checkInByImage(door, file!.base64);
  await expect(door.getText('Amara Okafor is in')).toBeVisible();
});

test('the shared message has the code and the link, offline too', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest();
  const phone = await openPhone({
    user: await event.addMember('promoter'),
    event,
  });
  await phone.setOffline(true);
  await openInvitation(phone, guest.name);

  const {message} = await shareInvitation(phone);

  expect(message).toContain(`Invite code: ${guest.qr_code}`);
  expect(message).toContain(getInvitationUrl(guest));
});

test('the pass shows when its mail was sent', async ({openPhone}) => {
  const event = await createEvent();
  const guest = await event.addGuest({contact: generateEmail()});
  const phone = await openPhone({user: event.owner, event});
  await openInvitation(phone, guest.name);

  await phone.tapButton('Email');
  await phone.tapButton('Send');

  await expect(phone.getText(`Emailed to ${guest.contact}`)).toBeVisible();
  expect((await waitForMail(guest.contact!)).text).toContain(guest.qr_code);
});

test('Email leads to the guest’s form when there is no address', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const guest = await event.addGuest({contact: '+44 7700 900123'});
  const phone = await openPhone({user: event.owner, event});
  await openInvitation(phone, guest.name);

  await phone.tapButton('Email');
  await phone.tapButton('Add address');

  await expect(phone.getField(/^Email or phone/)).toHaveValue(guest.contact!);
});

test('a refused address shows its cause, and is mailed after a correction', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await event.addGuest({contact: `${generateEmail()}.invalid`});
  const phone = await openPhone({user: event.owner, event});
  await openMailing(phone);
  await sendMailing(phone);
  await expect(phone.getText(/^This address was refused/)).toBeVisible();
  await expect(phone.getButton('Retry Sam Lee')).toBeVisible();

  await phone.tapButton(/^Sam Lee/);
  await phone.getField(/^Email or phone/).fill(generateEmail());
  await phone.tapButton('Save');
  await sendMailing(phone);

  await expect(phone.getText('1 of 1 sent')).toBeVisible();
});
