import {generateEmail, TEST_PASSWORD} from '../test/support/testUser';
import {decodeQrCode} from './support/decodeQrCode';
import {getPopup} from './support/door';
import {expect, test} from './support/test';

test('a new user checks in a Super VIP, and the capacity bar moves on a second phone', async ({
  openPhone,
}) => {
  const email = generateEmail();
  const doorPhone = await openPhone();
  const secondPhone = await openPhone();

  await test.step('sign up', async () => {
    await doorPhone.tapButton(/Create an account/);
    await doorPhone.getField('Display name').fill('Maya Lindqvist');
    await doorPhone.getField('Email').fill(email);
    await doorPhone.getField('Password').fill(TEST_PASSWORD);
    await doorPhone.tapButton('Sign up');
  });

  await test.step('create an event', async () => {
    await doorPhone.tapButton('New event');
    await doorPhone.getField('Name').fill('Gallery Preview');
    await doorPhone.getField('Capacity').fill('100');
    await doorPhone.tapButton('Create event');
    await doorPhone.openEvent('Gallery Preview');
  });

  await test.step('open it on the second phone', async () => {
    await secondPhone.getField('Email').fill(email);
    await secondPhone.getField('Password').fill(TEST_PASSWORD);
    await secondPhone.tapButton('Sign in');
    await secondPhone.openEvent('Gallery Preview');
    await expect(secondPhone.getCapacityBar()).toHaveAttribute(
      'aria-valuenow',
      '0',
    );
  });

  const inviteCode = await test.step('add a Super VIP', async () => {
    await doorPhone.tapButton(/^Main list/);
    await doorPhone.tapButton('Add guest');
    await doorPhone.getField('Name').fill('Amara Okafor');
    await doorPhone.selectOption('Super VIP');
    await doorPhone.tapButton('Save');
    await doorPhone.tapButton(/^Amara Okafor/);
    const qrImage = doorPhone.page.getByRole('img', {name: 'QR code'});
    return decodeQrCode(await qrImage.screenshot());
  });

  await test.step('scan the code and check in', async () => {
    await doorPhone.tapButton('Back');
    await doorPhone.tapButton('Back');
    await doorPhone.tapButton('Scan');
    await doorPhone.scanCode(inviteCode);
    await expect(getPopup(doorPhone)).toContainText(/Amara Okafor.*Super VIP/);
    await doorPhone.tapButton('Check in');
  });

  await expect(doorPhone.getText('1 / 100')).toBeVisible();
  await expect(secondPhone.getCapacityBar()).toHaveAttribute(
    'aria-valuenow',
    '1',
  );
});
