import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  installAppEnvironment,
  pressButton,
  renderEventHome,
} from '../support/app';
import {buildGuest} from '../support/eventView';

installAppEnvironment();

beforeEach(() =>
  renderEventHome({guests: [buildGuest({name: 'Sam Lee', plus_ones: 1})]}),
);

/** TalkBack ignores `accessibilityViewIsModal`, which the default queries respect. */
function isHiddenFromTalkBack(label: string) {
  let node = screen.getByLabelText(label, {includeHiddenElements: true});
  while (
    node &&
    node.props.importantForAccessibility !== 'no-hide-descendants'
  ) {
    node = node.parent;
  }
  return node !== null;
}

test.each(['Search guests', /^Main list/])(
  'the check-in pop-up hides the rows of %s',
  async buttonName => {
    await pressButton(buttonName);
    await pressButton('Check in Sam Lee');

    expect(isHiddenFromTalkBack('Check in Sam Lee')).toBe(true);
    expect(isHiddenFromTalkBack('Check in')).toBe(false);
  },
);

test('a sheet hides its screen', async () => {
  await pressButton('Quick add');

  expect(isHiddenFromTalkBack('Scan')).toBe(true);
  expect(isHiddenFromTalkBack('Add')).toBe(false);
});

test('a second sheet hides the first until it closes', async () => {
  await pressButton('Quick add');
  await pressButton('List: Main list');
  expect(isHiddenFromTalkBack('Add')).toBe(true);

  fireEvent.press(screen.getByRole('radio', {name: 'Main list'}));
  expect(isHiddenFromTalkBack('Add')).toBe(false);
});

test('a confirmation hides its screen', async () => {
  await pressButton(/^Main list/);
  await pressButton(/^Sam Lee/);
  await pressButton('Delete guest');

  expect(isHiddenFromTalkBack('Save')).toBe(true);
  expect(isHiddenFromTalkBack('Delete')).toBe(false);
});

test('on iOS, the error of a field is announced', async () => {
  await pressButton('Quick add');
  await pressButton('Add');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Enter a name', {queue: true});
});
