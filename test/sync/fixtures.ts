/* eslint-env jest */
import type {Schemas} from '../../src/types/entities';
import {EventPhone} from '../support/eventPhone';
import {TestEvent} from '../support/testEvent';
import {signUpUser} from '../support/testUser';
import {waitUntil} from '../support/waitUntil';

export const SHORT_RETRY_DELAYS_MS = [1, 1, 1, 1, 1];
export const DAY_MS = 24 * 60 * 60 * 1_000;
export const PAST_SCHEDULE = {
  starts_at: new Date(Date.now() - 3 * DAY_MS).toISOString(),
  ends_at: new Date(Date.now() - 2 * DAY_MS).toISOString(),
};

const phones: EventPhone[] = [];

// Generous, for a busy machine. It is not a performance target.
jest.setTimeout(120_000);

afterEach(async () => {
  await killPhones();
  jest.useRealTimers();
});

export function killPhones() {
  return Promise.all(phones.splice(0).map(phone => phone.killApp()));
}

export async function createEvent(input?: Partial<Schemas['EventInput']>) {
  return TestEvent.createEvent(
    await signUpUser(process.env.TEST_SERVER_URL!),
    input,
  );
}

/** Lists 24 people, the most that the free plan allows. */
export async function createEventAtFreeLimit() {
  const event = await createEvent();
  await event.addGuest({name: 'Ana Ruiz', plus_ones: 10});
  await event.addGuest({name: 'Ben Castillo', plus_ones: 10});
  const guest = await event.addGuest({name: 'Cleo Park', plus_ones: 1});
  return {event, guest};
}

/** Signs `user` in on a new phone, and does not wait for the download. */
export async function launchPhone(
  event: TestEvent,
  user = event.owner,
  configurePhone?: (phone: EventPhone) => void,
) {
  const phone = new EventPhone(event);
  phones.push(phone);
  configurePhone?.(phone);
  await phone.launchApp();
  await phone.signIn(user.session);
  return phone;
}

/** Returns an idle phone with the event downloaded and its socket connected. */
export async function openPhone(...parameters: Parameters<typeof launchPhone>) {
  const phone = await launchPhone(...parameters);
  await waitUntil(() => phone.socketMessageCount > 0);
  await phone.synchronizeEvent();
  phone.network.requests = [];
  return phone;
}

export async function openOfflinePhone(
  ...parameters: Parameters<typeof launchPhone>
) {
  const phone = await openPhone(...parameters);
  phone.network.setOnline(false);
  await phone.waitUntilIdle();
  return phone;
}

/** Lets `pageCount` requests for changes succeed, and fails the later ones. */
export function failAfterPages(
  {network}: EventPhone,
  {pageCount, pageSize}: {pageCount: number; pageSize: number},
) {
  let requestCount = 0;
  network.maxPageSize = pageSize;
  network.selectFault = ({route}) =>
    route === 'changes' && ++requestCount > pageCount && 'unreachable';
}

export function setMemberRole(
  event: TestEvent,
  {membershipId}: {membershipId: string},
  role: Schemas['AssignableRole'],
  listIds: string[] = [],
) {
  return event.owner.api.put(`/memberships/${membershipId}`, {
    role,
    list_ids: listIds,
  });
}

export function removeMember(
  event: TestEvent,
  {membershipId}: {membershipId: string},
) {
  return event.owner.api.delete(`/memberships/${membershipId}`);
}

/** Replaces the engine's timers and `Date`. Requests and storage calls stay real. */
export function installFakeTimers() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
}

/** Advances the fake timers one second at a time, and lets the phone finish after each. */
export async function advanceSeconds(phone: EventPhone, secondCount: number) {
  await phone.waitUntilIdle();
  for (let second = 0; second < secondCount; second++) {
    jest.advanceTimersByTime(1_000);
    await phone.waitUntilIdle();
  }
}
