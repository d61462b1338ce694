import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import {ThemeProvider} from 'react-native-paper';
import {createStore} from 'zustand/vanilla';
import {UndoProvider} from '../../src/components/checkIn/UndoProvider';
import {useCheckInFlow} from '../../src/components/checkIn/useCheckInFlow';
import type {CheckInFlow} from '../../src/components/checkIn/useCheckInFlow';
import {GuestRowList} from '../../src/components/GuestRowList';
import {LIGHT_THEME} from '../../src/constants/theme';
import {ServicesProvider} from '../../src/context/services';
import {ProfileProvider, SyncEngineProvider} from '../../src/context/session';
import {Stack} from '../../src/navigation/stack';
import {useLoadedEventView} from '../../src/sync/hooks';
import {INITIAL_STATE} from '../../src/sync/state';
import type {CheckInOptions, SyncState} from '../../src/sync/types';
import type {Guest} from '../../src/types/entities';
import {buildCheckIn, buildGuest, buildView, TEST_TIME} from './eventView';
import type {ViewOptions} from './eventView';

/** A sync engine that applies check-ins to its store and sends nothing. */
function createFakeEngine(options: ViewOptions) {
  const {details} = buildView(options);
  let guests = options.guests ?? [];
  const buildState = (): SyncState => ({
    ...INITIAL_STATE,
    events: {
      event: {
        status: 'ready',
        view: {...buildView({...options, guests}), details},
      },
    },
  });
  const store = createStore(buildState);

  function replaceFields(guestId: string, fields: Partial<Guest>) {
    guests = guests.map(guest =>
      guest.id === guestId ? buildGuest({...guest, ...fields}) : guest,
    );
    store.setState(buildState());
  }

  return {
    store,
    replaceFields,
    getCurrentTime: () => Date.parse(TEST_TIME),
    refreshEvent: jest.fn(),
    undoCheckIn: jest.fn(),
    checkInGuest: jest.fn(
      (
        eventId: string,
        guestId: string,
        {admittedCount}: CheckInOptions = {},
      ) => {
        const checkIn = buildCheckIn({admitted_count: admittedCount ?? null});
        replaceFields(guestId, {check_ins: [checkIn]});
        return {eventId, guestId, checkInId: checkIn.id};
      },
    ),
  };
}

/** Renders the pop-up, the undo bar and, unless `isOverCamera`, the guests' rows. */
export function renderCheckInFlow({
  isOverCamera,
  ...options
}: ViewOptions & {isOverCamera?: boolean}) {
  const engine = createFakeEngine(options);
  let flow!: CheckInFlow;

  function FlowScreen() {
    const view = useLoadedEventView('event')!;
    flow = useCheckInFlow(view, {isOverCamera});
    return (
      <>
        {!isOverCamera && (
          <GuestRowList
            view={view}
            flow={flow}
            sections={[{guests: view.guests.getListedGuests()}]}
            detail="list"
          />
        )}
        {flow.popup}
      </>
    );
  }

  render(
    <ServicesProvider value={{haptics: {playFeedback: jest.fn()}} as never}>
      <SyncEngineProvider value={engine as never}>
        <ProfileProvider value={{id: 'maya'} as never}>
          <ThemeProvider theme={LIGHT_THEME}>
            <NavigationContainer>
              <UndoProvider>
                <Stack.Navigator>
                  <Stack.Screen name="Search" component={FlowScreen} />
                </Stack.Navigator>
              </UndoProvider>
            </NavigationContainer>
          </ThemeProvider>
        </ProfileProvider>
      </SyncEngineProvider>
    </ServicesProvider>,
  );
  return {engine, flow};
}
