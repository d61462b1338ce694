// These tests run Sentry's own JavaScript, and read the envelopes that it hands
// to a fake of its native module for sending.
import {NativeModules} from 'react-native';
import {ApiError} from '../../api/apiError';

const DSN = 'https://publickey@sentry.test/1';
const GUEST = {
  name: 'Imani Okafor',
  email: 'imani@example.com',
  phone: '447700900123',
  qr_code: 'V1StGXR8_Z5jdHi6B-myT',
  link_token: 'f3Kq9ZpLw2XcV7bNm4RtY',
};
const SESSION_TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl';
const INVITATION_URL = `https://ropeline.test/invitations/${GUEST.link_token}`;
const SYNC_BODY = {operations: [{kind: 'guests.create', row: GUEST}]};

const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({
    id: 'app.ropeline',
    version: '1.0.0',
    build: '1',
  }),
  fetchNativeDeviceContexts: async () => ({
    contexts: {os: {name: 'iOS'}},
    breadcrumbs: [{type: 'http', data: {url: INVITATION_URL}}],
  }),
};
NativeModules.RNSentry = new Proxy(nativeSentry, {
  get: (target, methodName) => target[methodName] ?? (() => null),
});

let handleGlobalError = () => {};
global.ErrorUtils = {
  getGlobalHandler: () => handleGlobalError,
  setGlobalHandler: handler => (handleGlobalError = handler),
};
// In development, Sentry asks Metro for source lines.
global.__DEV__ = false;

const Sentry = require('@sentry/react-native');
const crashReporter = require('./crashReporter').startCrashReporter(DSN);

async function readSentEnvelope() {
  await Sentry.flush();
  expect(nativeSentry.captureEnvelope).toHaveBeenCalledTimes(1);
  const [base64] = nativeSentry.captureEnvelope.mock.lastCall;
  return Buffer.from(base64, 'base64').toString();
}

async function readSentEvent() {
  const [, , eventJson] = (await readSentEnvelope()).split('\n');
  return JSON.parse(eventJson);
}

async function findLeakedValues() {
  const envelope = await readSentEnvelope();
  return [...Object.values(GUEST), SESSION_TOKEN].filter(value =>
    envelope.includes(value),
  );
}

beforeEach(() => nativeSentry.captureEnvelope.mockClear());

test("a failed sync is reported without the guest's email and phone number", async () => {
  const error = new Error(`Sync failed for ${GUEST.email}, ${GUEST.phone}`, {
    cause: new Error(JSON.stringify(SYNC_BODY)),
  });
  error.config = {data: SYNC_BODY, headers: {Authorization: SESSION_TOKEN}};

  crashReporter.reportError(error);

  expect(await findLeakedValues()).toEqual([]);
});

test.each([
  ['a string', GUEST.name],
  ['a plain object', GUEST],
  ['a multi-line message', new Error(`Share failed\n${INVITATION_URL}`)],
  ['a server message', new ApiError('validation_failed', GUEST.email, 422)],
])('guest details in %s are not sent', async (_description, error) => {
  crashReporter.reportError(error);

  expect(await findLeakedValues()).toEqual([]);
});

test('guest details in tags are not sent', async () => {
  crashReporter.reportError(new Error('Tagged'), GUEST);

  expect(await findLeakedValues()).toEqual([]);
});

test('an unhandled error is reported without guest details', async () => {
  await handleGlobalError(new TypeError(`No tier for ${GUEST.name}`), false);

  expect(await findLeakedValues()).toEqual([]);
});

test('a report keeps its codes, counts, stack and release', async () => {
  crashReporter.reportError(new ApiError('internal_error', 'Failed', 500), {
    operation_kind: 'guests.create',
    attempt_count: 5,
  });

  const event = await readSentEvent();

  expect(event).toMatchObject({
    release: 'app.ropeline@1.0.0+1',
    contexts: {os: {name: 'iOS'}},
    tags: {operation_kind: 'guests.create', attempt_count: '5'},
    exception: {
      values: [{type: 'ApiError', value: 'code internal_error, status 500'}],
    },
  });
  expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
});

test('native crash reports have no breadcrumbs or personal data', () => {
  expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({maxBreadcrumbs: 0, sendDefaultPii: false}),
  );
});

test('a report that cannot be sent is dropped silently', async () => {
  const logError = jest.spyOn(console, 'error');
  nativeSentry.captureEnvelope.mockRejectedValueOnce(new Error('Unreachable'));

  crashReporter.reportError(new Error('Not delivered'));
  await Sentry.flush();

  expect(nativeSentry.captureEnvelope).toHaveBeenCalledTimes(1);
  expect(logError).not.toHaveBeenCalled();
});
