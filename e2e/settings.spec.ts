import {signInUser} from '../test/support/testUser';
import {submitPasswordChange} from './support/account';
import {SERVER_URL} from './support/environment';
import type {Phone} from './support/phone';
import {createEvent, createUser} from './support/server';
import {expect, test} from './support/test';

function getSwitch({page}: Phone, name: string) {
  return page.getByRole('switch', {name});
}

test('a new display name reaches the owner’s open Team screen', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: await event.addMember('door')});
  const ownerPhone = await openPhone({user: event.owner, event});
  await ownerPhone.tapButton('Team');

  await phone.tapButton('Settings');
  await phone.tapButton(/^Theo Brandt/);
  await phone.getField('Display name').fill('Theo at Gate 2');
  await phone.tapButton('Save');

  await expect(phone.getText('Theo at Gate 2')).toBeVisible();
  await expect(ownerPhone.getText('Theo at Gate 2')).toBeVisible();
});

test('a notification switch reaches the user’s second phone', async ({
  openPhone,
}) => {
  const user = await createUser();
  const phone = await openPhone({user});
  const secondPhone = await openPhone({user});
  await secondPhone.tapButton('Settings');
  await phone.tapButton('Settings');

  await getSwitch(phone, 'New guests').click();

  await expect(getSwitch(secondPhone, 'New guests')).not.toBeChecked();
  await expect(getSwitch(secondPhone, 'VIP arrivals')).toBeChecked();
});

test('the master switch disables the switch of each kind', async ({
  openPhone,
}) => {
  const phone = await openPhone({user: await createUser()});
  await phone.tapButton('Settings');

  await getSwitch(phone, 'Notify me').click();

  await expect(phone.page.getByRole('switch', {disabled: true})).toHaveCount(4);
});

test('a switch that fails to save returns to its stored value', async ({
  openPhone,
}) => {
  const phone = await openPhone({user: await createUser()});
  await phone.tapButton('Settings');
  await phone.page.route('**/profile', route => route.abort());

  await getSwitch(phone, 'List full').click();

  await expect(phone.getText('Couldn’t save that setting')).toBeVisible();
  await expect(getSwitch(phone, 'List full')).toBeChecked();
});

test('denied notifications show a notice that opens the system settings', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    user: await createUser(),
    deviceState: {notificationPermission: 'denied'},
  });
  await phone.tapButton('Settings');

  await phone.tapButton(/blocking notifications/);

  await expect(phone.getButton(/blocking notifications/)).toBeHidden();
});

test('the theme survives a restart', async ({openPhone}) => {
  const phone = await openPhone({user: await createUser()});
  await phone.tapButton('Settings');
  await phone.selectOption('Dark');
  await phone.tapButton('Back');

  await phone.page.reload();

  await expect(phone.getText('Events')).toHaveCSS(
    'color',
    'rgb(247, 242, 236)',
  );
});

test('a repeated password that differs is refused inline', async ({
  openPhone,
}) => {
  const phone = await openPhone({user: await createUser()});

  await submitPasswordChange(phone, {repeatedPassword: 'something else'});

  await expect(phone.getText('The two passwords don’t match')).toBeVisible();
});

test('a password change signs out the user’s other phones', async ({
  openPhone,
}) => {
  const user = await createUser();
  const otherPhone = await openPhone({
    user: await signInUser(SERVER_URL, user.email),
  });

  await submitPasswordChange(await openPhone({user}));

  await expect(otherPhone.getText(/^You were signed out/)).toBeVisible();
});

test('a password change keeps this phone signed in when a 401 precedes its reply', async ({
  openPhone,
}) => {
  const event = await createEvent();
  const phone = await openPhone({user: event.owner});
  await phone.page.route('**/auth/change-password', async route => {
    const refusal = phone.page.waitForResponse(reply => reply.status() === 401);
    const response = await route.fetch();
    await (await refusal).finished();
    await route.fulfill({response});
  });

  await submitPasswordChange(phone);

  await expect(phone.getText('Password changed')).toBeVisible();
  await phone.tapButton('Back');
  await phone.openEvent(event.name);
});
