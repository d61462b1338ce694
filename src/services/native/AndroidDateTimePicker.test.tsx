import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, render, screen} from '@testing-library/react-native';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const PICKED_DATE = new Date('2027-03-27T20:00:00Z');
const PICKED_DATE_TIME = new Date('2027-03-27T22:30:00Z');
const props = {
  title: 'Starts',
  value: new Date('2027-01-08T20:00:00Z'),
  timeZone: 'Europe/Berlin',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getOpenedDialogs() {
  return DateTimePickerAndroid.open.mock.calls.map(([options]) => options);
}

function emitDialogEvent(handlerName, value) {
  return act(async () => getOpenedDialogs().at(-1)[handlerName]({}, value));
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDateTimePicker {...props} />);
});

test('the date and then the time are requested in the given zone', async () => {
  await emitDialogEvent('onValueChange', PICKED_DATE);

  expect(getOpenedDialogs()).toMatchObject([
    {mode: 'date', value: props.value, timeZoneName: 'Europe/Berlin'},
    {mode: 'time', value: PICKED_DATE, timeZoneName: 'Europe/Berlin'},
  ]);
});

test('the value of the time dialog is confirmed', async () => {
  await emitDialogEvent('onValueChange', PICKED_DATE);
  await emitDialogEvent('onValueChange', PICKED_DATE_TIME);

  expect(props.onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME]]);
});

test.each(['onDismiss', 'onError'])(
  '%s of the date dialog cancels without a time dialog',
  async handlerName => {
    await emitDialogEvent(handlerName);

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(getOpenedDialogs()).toHaveLength(1);
  },
);

test('dismissing the time dialog discards the date', async () => {
  await emitDialogEvent('onValueChange', PICKED_DATE);
  await emitDialogEvent('onDismiss');

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('new props do not reopen the dialog', () => {
  screen.rerender(<AndroidDateTimePicker {...props} value={PICKED_DATE} />);

  expect(getOpenedDialogs()).toHaveLength(1);
});

test('unmounting closes the dialog without a callback', async () => {
  screen.unmount();
  await emitDialogEvent('onDismiss');

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(props.onCancel).not.toHaveBeenCalled();
});
