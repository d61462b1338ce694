import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import axios, {AxiosError} from 'axios';
import App from '../../App';
import {
  getEventListKey,
  getReplicasPrefix,
  PROFILE_KEY,
} from '../../src/db/keys';
import {Replica} from '../../src/db/replica';
import {writeValue} from '../../src/db/values';
import {createSocketPushService} from '../../src/services/socketPushService';
import {buildChangesPage, TEST_TIME} from './eventView';
import type {ViewOptions} from './eventView';
import {MemoryStorage} from './memoryStorage';

const EVENT_ID = '5e0c7d1a-6f0b-4c57-9d35-0b8f3a2c41e7';
const PROFILE = {
  id: 'maya',
  email: 'maya@example.com',
  display_name: 'Maya Lindqvist',
  push_enabled: true,
};

/** Fixes the time during the event, and fails every request before it is sent. */
export function installAppEnvironment() {
  configure({asyncUtilTimeout: 5_000});
  jest.setTimeout(120_000);
  jest.useFakeTimers({now: Date.parse(TEST_TIME)});
  axios.defaults.adapter = config =>
    Promise.reject(new AxiosError('Offline', AxiosError.ERR_NETWORK, config));
}

/** The services of a phone in airplane mode. */
export function createFakeServices() {
  const disk = new MemoryStorage();
  return {
    disk,
    serverUrl: 'https://ropeline.test',
    storage: disk.openHandle(new AbortController().signal),
    tokenStorage: {getToken: async () => 'token'},
    connectivity: {
      subscribe(listener) {
        listener(false);
        return () => {};
      },
    },
    camera: {getPermission: () => 'granted', CameraView: jest.fn(() => null)},
    haptics: {playFeedback: jest.fn()},
    keepAwake: {acquireWakeLock: jest.fn(), releaseWakeLock: jest.fn()},
    notifications: {
      getPermission: async () => 'granted',
      onNotificationPress: () => () => {},
    },
    createPushService: createSocketPushService,
    crashReporter: {reportError: jest.fn()},
  };
}

/** Renders the whole app for a signed-in user with one cached event, and opens that event. */
export async function renderEventHome(options: ViewOptions = {}) {
  const services = createFakeServices();
  const {storage} = services;
  const page = buildChangesPage({...options, event: {id: EVENT_ID}});
  const {event, membership} = page.event_details!;
  await writeValue(storage, PROFILE_KEY, PROFILE);
  await writeValue(storage, getEventListKey(PROFILE.id), [
    {event, role: membership.role, total_headcount: 0, checked_in_headcount: 0},
  ]);
  await Replica.createFromPage(
    `${getReplicasPrefix(PROFILE.id)}${EVENT_ID}/1/`,
    page,
  ).writeChanges(storage);

  render(<App services={services as never} />);
  await pressButton(/Ember Nights/);
  await screen.findByRole('progressbar', {name: 'Capacity'});
  return services;
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', {name, disabled: false});
  // The handler's promise is not awaited, because it can wait for a dialog.
  await act(async () => {
    fireEvent.press(button);
  });
}
