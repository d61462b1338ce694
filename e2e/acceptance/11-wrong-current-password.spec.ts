import {signInUser} from '../../test/support/testUser';
import {NEW_PASSWORD, submitPasswordChange} from '../support/account';
import {SERVER_URL} from '../support/environment';
import {createUser} from '../support/server';
import {expect, test} from '../support/test';

test('acceptance check 11: a wrong current password shows an error and changes nothing', async ({
  openPhone,
}) => {
  const user = await createUser();
  const phone = await openPhone({user});

  await submitPasswordChange(phone, {currentPassword: 'not the password'});

  await expect(phone.getText('That isn’t your current password')).toBeVisible();
  await expect(signInUser(SERVER_URL, user.email)).resolves.toMatchObject({
    id: user.id,
  });
  await expect(
    signInUser(SERVER_URL, user.email, NEW_PASSWORD),
  ).rejects.toMatchObject({code: 'invalid_credentials'});
});
