import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import {
  installAppEnvironment,
  pressButton,
  renderEventHome,
} from '../support/app';

installAppEnvironment();

const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvent(name: 'keyboardDidShow' | 'keyboardDidHide') {
  return act(async () =>
    DeviceEventEmitter.emit(name, {endCoordinates: {height: KEYBOARD_HEIGHT}}),
  );
}

function getScreenMargin() {
  const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
  return StyleSheet.flatten(frame.props.children.at(-1).props.style)
    .marginBottom;
}

beforeEach(() => renderEventHome());

afterEach(async () => {
  await emitKeyboardEvent('keyboardDidHide');
  jest.restoreAllMocks();
});

describe('on Android, with the keyboard already open', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await emitKeyboardEvent('keyboardDidShow');
  });

  test('a new screen ends above the keyboard', async () => {
    await pressButton('New list');

    expect(getScreenMargin()).toBe(KEYBOARD_HEIGHT);
  });

  test('the next keyboard event leaves the avoidance to KeyboardAvoidingView', async () => {
    await pressButton('New list');
    await emitKeyboardEvent('keyboardDidShow');

    expect(getScreenMargin()).toBe(0);
  });

  test('Quick add reopens the keyboard, so that its sheet gets an event', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await pressButton('Quick add');
    const {focus} = screen.UNSAFE_getByType(TextInput).instance;
    expect(dismissKeyboard).toHaveBeenCalled();
    expect(focus).not.toHaveBeenCalled();

    await emitKeyboardEvent('keyboardDidHide');

    expect(focus).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['scrolls to a covered field', 500, [[{y: 216}]]],
  ['does not scroll to a visible field', 100, []],
])('when the keyboard opens, a form %s', async (_, top, expectedCalls) => {
  await pressButton('New list');
  const scrollViews = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter(({props}) => props.innerViewRef);
  const form = scrollViews.at(-1);
  form.instance.scrollTo = jest.fn();
  fireEvent(form, 'layout', {nativeEvent: {layout: {height: 400}}});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, top, 350, 84),
  });

  await emitKeyboardEvent('keyboardDidShow');

  expect(form.instance.scrollTo.mock.calls).toEqual(expectedCalls);
});
