import DateTimePicker from '@react-native-community/datetimepicker';
import {NavigationContext} from '@react-navigation/native';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {PaperProvider} from 'react-native-paper';
import {DARK_THEME} from '../../constants/theme';
import {IosDateTimePicker} from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const PICKED_VALUE = new Date('2027-03-27T22:30:00Z');
const focusedNavigation = {isFocused: () => true, addListener: () => () => {}};
const props = {
  title: 'Starts',
  value: new Date('2027-01-08T20:00:00Z'),
  timeZone: 'Europe/Berlin',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

beforeEach(async () => {
  jest.clearAllMocks();
  await renderAsync(
    <PaperProvider theme={DARK_THEME}>
      <NavigationContext value={focusedNavigation}>
        <IosDateTimePicker {...props} />
      </NavigationContext>
    </PaperProvider>,
  );
});

test("the picker shows the value in the given zone and the app's theme", () => {
  expect(getPickerProps()).toMatchObject({
    value: props.value,
    timeZoneName: 'Europe/Berlin',
    themeVariant: 'dark',
  });
});

test('Done confirms the picked value', () => {
  act(() => getPickerProps().onValueChange({}, PICKED_VALUE));

  fireEvent.press(screen.getByText('Done'));

  expect(props.onConfirm.mock.calls).toEqual([[PICKED_VALUE]]);
});

test('Cancel discards the picked value', () => {
  act(() => getPickerProps().onValueChange({}, PICKED_VALUE));

  fireEvent.press(screen.getByText('Cancel'));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});
