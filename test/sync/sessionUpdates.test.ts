import {createApiClient} from '../../src/api/client';
import {createSessionStore} from '../../src/sync/sessionStore';
import {
  createSessionRenewal,
  replacePassword,
  storeProfile,
} from '../../src/sync/sessionUpdates';
import {MemoryStorage} from '../support/memoryStorage';
import {SimulatedNetwork} from '../support/simulatedNetwork';
import {signUpUser, TEST_PASSWORD} from '../support/testUser';
import {DAY_MS} from './fixtures';

/** A signed-in session store whose client runs on a simulated network. */
async function startSession() {
  const user = await signUpUser(process.env.TEST_SERVER_URL!);
  const network = new SimulatedNetwork();
  const clock = {time: 0};
  const store = createSessionStore({
    storage: new MemoryStorage().openHandle(new AbortController().signal),
    tokenStorage: {
      getToken: jest.fn(),
      setToken: jest.fn(),
      removeToken: jest.fn(),
    },
    crashReporter: {reportError: jest.fn()},
  });
  const api = createApiClient({
    serverUrl: user.serverUrl,
    getToken: () => store.getState().session?.token ?? null,
    onUnauthorized: store.getState().expireSession,
  });
  api.defaults.adapter = network.sendRequest;
  await store.getState().setSession(user.session);

  return {
    user,
    network,
    clock,
    store,
    api,
    renewSession: createSessionRenewal(store, api, () => clock.time),
    changePassword: (currentPassword = TEST_PASSWORD) =>
      replacePassword(store, api, user.email, {
        current_password: currentPassword,
        new_password: 'a different passphrase',
      }),
    /** Runs `work` after the server has answered `path`, and before the caller gets that reply. */
    delayReply(path: string, work: () => Promise<unknown>) {
      api.interceptors.response.use(async response => {
        if (response.config.url === path) {
          await work();
        }
        return response;
      });
    },
  };
}

test('a session renews at once, and then once in 24 hours', async () => {
  const {network, clock, renewSession} = await startSession();
  const requestCounts = [];

  for (clock.time of [0, DAY_MS - 1, DAY_MS]) {
    await renewSession();
    requestCounts.push(network.getRequests('refresh').length);
  }

  expect(requestCounts).toEqual([1, 1, 2]);
});

test('a failed renewal is retried by the next call', async () => {
  const {user, network, store, renewSession} = await startSession();
  network.injectFault('unreachable');
  await renewSession();

  network.clearFaults();
  await renewSession();

  expect(store.getState().session).not.toBe(user.session);
  expect(store.getState().session?.profile).toEqual(user.session.profile);
});

test('a renewal that arrives after a sign-out is ignored', async () => {
  const {store, renewSession, delayReply} = await startSession();
  delayReply('/auth/refresh', store.getState().clearSession);

  await renewSession();

  expect(store.getState().session).toBeNull();
});

test('a renewal that arrives after a password change keeps the new token', async () => {
  const {api, renewSession, changePassword, delayReply} = await startSession();
  delayReply('/auth/refresh', changePassword);

  await renewSession();

  await expect(api.get('/profile')).resolves.toMatchObject({status: 200});
});

test('a 401 during a password change does not end the session', async () => {
  const {api, changePassword, delayReply} = await startSession();
  delayReply('/auth/change-password', () =>
    expect(api.get('/events')).rejects.toMatchObject({status: 401}),
  );

  await changePassword();

  await expect(api.get('/profile')).resolves.toMatchObject({status: 200});
});

test('a password change whose reply is lost continues with a valid session', async () => {
  const {api, network, changePassword} = await startSession();
  network.injectFault('lost_reply', 'change-password');

  await changePassword();

  await expect(api.get('/profile')).resolves.toMatchObject({status: 200});
});

test('a password change that never arrives reports a network error and keeps the session', async () => {
  const {user, store, network, changePassword} = await startSession();
  network.injectFault('unreachable', 'change-password');

  await expect(changePassword()).rejects.toMatchObject({code: 'network_error'});

  expect(store.getState().session).toBe(user.session);
});

test('a session can expire again after a refused password change', async () => {
  const {store, changePassword} = await startSession();
  await expect(changePassword('not the password')).rejects.toMatchObject({
    code: 'wrong_password',
  });

  await store.getState().expireSession();

  expect(store.getState().session).toBeNull();
});

test('a profile that arrives for another user is ignored', async () => {
  const {user, store} = await startSession();

  await storeProfile(store, {...user.session.profile, id: 'previous-user'});

  expect(store.getState().session).toBe(user.session);
});
