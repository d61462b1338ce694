// Text outside of a Text component throws here as on a phone, unlike in a browser.
import {screen} from '@testing-library/react-native';
import {
  installAppEnvironment,
  pressButton,
  renderEventHome,
} from '../support/app';
import {buildCheckIn, buildGuest} from '../support/eventView';

installAppEnvironment();

const GUESTS = [
  buildGuest({name: 'Sam Lee', link_token: 'token'}),
  buildGuest({name: 'Grace Liu', check_ins: [buildCheckIn()]}),
];

test.each([
  ['Stats', ['Stats']],
  ['Activity', ['Activity']],
  ['Team', ['Team']],
  ['Plan', ['Plan']],
  ['Alerts', ['Alerts']],
  ['New list', ['New list']],
  ['Edit event', ['More', 'Edit event']],
  ['New tier', ['More', 'Tiers', 'New tier']],
  ['Cover photo', ['More', 'Cover photo']],
  ['Import guests', ['More', 'Import guests']],
  ['Export guests', ['More', 'Export guests']],
  ['Invitation', [/^Main list/, /^Sam Lee/, 'Share invitation']],
  ['Email invitations', [/^Main list/, 'More', 'Email invitations']],
  ['Delete account', ['Back', 'Settings', 'Delete account']],
])('%s renders with React Native’s components', async (title, buttonNames) => {
  const {crashReporter} = await renderEventHome({guests: GUESTS});

  for (const name of buttonNames) {
    await pressButton(name);
  }

  expect(await screen.findByRole('heading', {name: title})).toBeVisible();
  expect(crashReporter.reportError).not.toHaveBeenCalled();
});
