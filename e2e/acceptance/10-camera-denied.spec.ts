import {getSearchField} from '../support/door';
import {createEvent} from '../support/server';
import {expect, test} from '../support/test';

test('acceptance check 10: with the camera permission denied, Scanner shows an explanation and manual search', async ({
  openPhone,
}) => {
  const event = await createEvent();
  await event.addGuest({name: 'Sam Lee'});
  const phone = await openPhone({
    user: await event.addMember('door'),
    event,
    deviceState: {permissionAnswer: 'denied'},
  });

  await phone.tapButton('Scan');

  await expect(phone.getText('Camera access is off')).toBeVisible();
  await expect(
    phone.getText(/uses the camera to read invitation codes/),
  ).toBeVisible();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await phone.tapButton('Search guests');
  await getSearchField(phone).fill('sam');
  await phone.tapButton('Check in Sam Lee');
  await expect(phone.getText('Sam Lee is in')).toBeVisible();
});
