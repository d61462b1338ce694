import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, StyleSheet, View} from 'react-native';
import {renderCheckInFlow} from '../../../test/support/checkInFlow';
import {buildCheckIn, buildGuest} from '../../../test/support/eventView';
import {UndoBar} from './UndoBar';

const GUEST = buildGuest({name: 'Sam Lee', qr_code: 'code'});
const PARTY = {...GUEST, plus_ones: 3};
const ARRIVED_GUEST = buildGuest({
  name: 'Grace Liu',
  check_ins: [buildCheckIn()],
});

jest.useFakeTimers();

function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function expectTapGuard(buttonName: string) {
  advanceTime(499);
  expect(getButton(buttonName)).toBeDisabled();
  advanceTime(1);
  expect(getButton(buttonName)).toBeEnabled();
}

test('a check-in does not re-render the rows of other guests', () => {
  renderCheckInFlow({guests: [GUEST, ARRIVED_GUEST]});
  const changedRowProps = getButton(/^Sam Lee/).props;
  const otherRowProps = getButton(/^Grace Liu/).props;

  fireEvent.press(getButton('Check in Sam Lee'));

  expect(getButton(/^Sam Lee/).props === changedRowProps).toBe(false);
  expect(getButton(/^Grace Liu/).props === otherRowProps).toBe(true);
});

test('two requests before a render check the guest in once', () => {
  const {engine, flow} = renderCheckInFlow({guests: [GUEST]});

  act(() => {
    flow.requestCheckIn(GUEST.id);
    flow.requestCheckIn(GUEST.id);
  });

  expect(engine.checkInGuest).toHaveBeenCalledTimes(1);
});

test('two presses before a render admit part of a party once', () => {
  const {engine, flow} = renderCheckInFlow({guests: [PARTY]});
  act(() => flow.openPopup(PARTY.id));
  advanceTime(500);
  fireEvent.press(getButton('Arriving now: one fewer'));

  act(() => {
    fireEvent.press(getButton('Check in'));
    fireEvent.press(getButton('Check in'));
  });

  expect(engine.checkInGuest.mock.calls).toEqual([
    ['event', PARTY.id, {admittedCount: 3}],
  ]);
});

test('a valid result refuses a second code from the same frame', () => {
  const {flow} = renderCheckInFlow({guests: [GUEST]});

  act(() => {
    expect(['code', 'other', 'code'].map(flow.submitCode)).toEqual([
      true,
      false,
      true,
    ]);
  });

  expect(screen.getByText('On the list')).toBeOnTheScreen();
});

test.each([
  ['a known', 'code', 0],
  ['an unknown', 'other', 1],
])('%s code (%p) starts %i pulls', async (_, code, expectedPullCount) => {
  const {engine, flow} = renderCheckInFlow({guests: [GUEST]});

  await act(async () => flow.submitCode(code));

  expect(engine.refreshEvent).toHaveBeenCalledTimes(expectedPullCount);
});

describe('the tap guard', () => {
  test('does not delay the first result of a scan', async () => {
    const {flow} = renderCheckInFlow({guests: [GUEST], isOverCamera: true});
    await act(async () => flow.submitCode('code'));
    expect(getButton('Check in')).toBeEnabled();
  });

  test('covers a pop-up that a row opens', () => {
    renderCheckInFlow({guests: [PARTY]});
    fireEvent.press(getButton('Check in Sam Lee'));
    expectTapGuard('Check in');
  });

  test('covers a result that replaces another', async () => {
    const {flow} = renderCheckInFlow({guests: [GUEST], isOverCamera: true});
    await act(async () => flow.submitCode('other'));
    advanceTime(500);
    await act(async () => flow.submitCode('code'));
    expectTapGuard('Check in');
  });

  test.each([
    [null, 'Scan next'],
    [1, 'Check in 3 more'],
  ])(
    'covers the result after another door admits %p',
    async (admitted_count, buttonName) => {
      const {engine, flow} = renderCheckInFlow({
        guests: [PARTY],
        isOverCamera: true,
      });
      await act(async () => flow.submitCode('code'));
      advanceTime(500);

      act(() =>
        engine.replaceFields(PARTY.id, {
          check_ins: [buildCheckIn({admitted_count})],
        }),
      );

      expect(screen.getByText('Already checked in at 21:04')).toBeOnTheScreen();
      expectTapGuard(buttonName);
    },
  );

  test('covers "Check in anyway"', async () => {
    const {flow} = renderCheckInFlow({
      guests: [GUEST, ARRIVED_GUEST],
      event: {capacity: 1},
      isOverCamera: true,
    });
    await act(async () => flow.submitCode('code'));
    advanceTime(500);
    fireEvent.press(getButton('Check in'));
    expectTapGuard('Check in anyway');
  });

  test('covers "Undo"', () => {
    renderCheckInFlow({guests: [GUEST]});
    fireEvent.press(getButton('Check in Sam Lee'));
    expectTapGuard('Undo');
  });
});

describe('the undo bar', () => {
  test('closes when its check-in is rolled back', () => {
    const {engine} = renderCheckInFlow({guests: [GUEST]});
    fireEvent.press(getButton('Check in Sam Lee'));
    expect(screen.getByText('Sam Lee is in')).toBeOnTheScreen();

    act(() => engine.replaceFields(GUEST.id, {check_ins: []}));

    expect(screen.queryByText('Sam Lee is in')).toBeNull();
  });

  test('appears above a keyboard that is already open', () => {
    renderCheckInFlow({guests: [GUEST]});
    act(() =>
      DeviceEventEmitter.emit('keyboardDidShow', {
        endCoordinates: {height: 300},
      }),
    );

    fireEvent.press(getButton('Check in Sam Lee'));

    const spacer = screen.UNSAFE_getByType(UndoBar).findAllByType(View).at(-1)!;
    expect(StyleSheet.flatten(spacer.props.style).height).toBeGreaterThan(300);
  });
});
