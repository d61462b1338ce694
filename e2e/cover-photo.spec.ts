import {
  chooseCoverFile,
  openMenuItem,
  uploadCoverPhoto,
} from './support/eventSettings';
import {createEvent} from './support/server';
import {expect, test} from './support/test';

test('another member’s phone follows an uploaded, replaced and removed cover', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const door = await openPhone({user: await event.addMember('door')});
  const photo = door.page.locator('img[src*="/covers/"]');
  const owner = await openPhone({user: event.owner, event});
  await openMenuItem(owner, 'Cover photo');

  await uploadCoverPhoto(owner);
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);

  const firstUrl = await photo.getAttribute('src');
  await uploadCoverPhoto(owner);
  await expect(photo).not.toHaveAttribute('src', firstUrl!);

  await owner.tapButton('Remove photo');
  await owner.tapButton('Remove');
  await expect(photo).toHaveCount(0);
});

test('a file that is not a photo is refused with its cause', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner, event});
  await openMenuItem(phone, 'Cover photo');

  await chooseCoverFile(phone, Buffer.from('Name,Tier'));

  await expect(phone.getText(/Choose a JPEG or PNG/)).toBeVisible();
});
