import {generateEmail, TEST_PASSWORD} from '../../test/support/testUser';
import {expect, test} from '../support/test';

test('acceptance check 1: a new user’s event with capacity 100 shows 0/100 on Events', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tapButton(/Create an account/);
  await phone.getField('Display name').fill('Maya Lindqvist');
  await phone.getField('Email').fill(generateEmail());
  await phone.getField('Password').fill(TEST_PASSWORD);
  await phone.tapButton('Sign up');
  await expect(phone.getText('No events yet – create one')).toBeVisible();

  await phone.tapButton('New event');
  await phone.getField('Name').fill('Gallery Preview');
  await phone.getField('Capacity').fill('100');
  await phone.tapButton('Create event');

  await expect(phone.getButton(/Gallery Preview/)).toBeVisible();
  await expect(phone.getText('0/100')).toBeVisible();
});
