import {NavigationContext} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {ThemeProvider} from 'react-native-paper';
import {createStore} from 'zustand/vanilla';
import {LIGHT_THEME} from '../../constants/theme';
import {SyncEngineProvider} from '../../context/session';
import {INITIAL_STATE} from '../../sync/state';
import {SyncBadge} from './SyncBadge';
import {SyncBanner} from './SyncBanner';

const LAST_SYNCED_AT = Date.parse('2027-01-08T21:37:00Z');
const VIEW = {
  details: {event: {id: 'event', time_zone: 'Europe/Berlin'}},
  download: null,
};

function buildState({isStale = false, pendingChangeCount = 0, ...fields} = {}) {
  return {
    ...INITIAL_STATE,
    pendingChangeCount,
    statuses: {
      event: {lastSyncedAt: LAST_SYNCED_AT, isStale, pendingChangeCount},
    },
    ...fields,
  };
}

function renderWithState(element, stateFields = {}) {
  const store = createStore(() => buildState(stateFields));
  const navigate = jest.fn();
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <NavigationContext value={{navigate}}>
        <SyncEngineProvider
          value={{store, getCurrentTime: () => LAST_SYNCED_AT}}>
          {element}
        </SyncEngineProvider>
      </NavigationContext>
    </ThemeProvider>,
  );
  return {
    navigate,
    setState: fields => act(() => store.setState(buildState(fields))),
  };
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

jest.useFakeTimers();

test('renders nothing when everything is in sync', () => {
  renderWithState(<SyncBanner view={VIEW} />);

  expect(screen.toJSON()).toBeNull();
});

test('offline, shows the waiting changes and the last sync at once', () => {
  renderWithState(<SyncBanner view={VIEW} />, {
    isOnline: false,
    pendingChangeCount: 3,
  });

  expect(
    screen.getByText('Offline · 3 changes waiting to send'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Last synced at 22:37')).toBeOnTheScreen();
});

test('the badge shows the same facts in one line', () => {
  renderWithState(<SyncBadge view={VIEW} />, {
    isOnline: false,
    pendingChangeCount: 3,
  });

  expect(screen.getByText('As of 22:37 · 3 waiting')).toBeOnTheScreen();
});

test.each([
  ['1 change waiting to send', {pendingChangeCount: 1}],
  ['Can’t reach Ropeline', {isStale: true}],
])('online, shows "%s" only after 3 s', (expectedText, stateFields) => {
  const {setState} = renderWithState(<SyncBanner view={VIEW} />);

  setState(stateFields);
  advanceTime(2_999);
  expect(screen.toJSON()).toBeNull();

  advanceTime(1);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the progress of the first download', () => {
  const download = {loadedGuestCount: 50, totalGuestCount: 1200};
  renderWithState(<SyncBanner view={{...VIEW, download}} />);

  expect(
    screen.getByText('Downloading · 50 of 1,200 guests'),
  ).toBeOnTheScreen();
});

test('shows a failed save', () => {
  renderWithState(<SyncBanner view={VIEW} />, {hasStorageFailure: true});

  expect(screen.getByText('Couldn’t save to this phone')).toBeOnTheScreen();
});

test.each([
  ['one event', VIEW, '1 sync problem to review'],
  ['all events', undefined, '2 sync problems to review'],
])('counts the problems of %s, and opens them', (_, view, expectedText) => {
  const problems = [{eventId: 'event'}, {eventId: 'other'}];
  const {navigate} = renderWithState(<SyncBanner view={view} />, {problems});

  fireEvent.press(screen.getByText(expectedText));

  expect(navigate).toHaveBeenCalledWith('SyncProblems');
});
