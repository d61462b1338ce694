import {SimulatedPhone} from '../support/simulatedPhone';
import storedValues from './storedFormatV1.json';

// The fixture is what version 1 of the format left on a phone. Phones update
// with unsent changes on them, so never regenerate it: add one per new format.
describe('a phone with version 1 of the stored format', () => {
  const phone = new SimulatedPhone(process.env.TEST_SERVER_URL!);
  const getView = () => phone.findView(Object.keys(phone.state.events)[0])!;

  beforeAll(async () => {
    for (const [key, value] of Object.entries(storedValues)) {
      phone.storage.values.set(key, JSON.stringify(value));
    }
    const profile = storedValues['v1/profile'];
    phone.clockSkewMs = Date.parse(profile.created_at) - Date.now();
    phone.network.setOnline(false);
    await phone.launchApp();
    await phone.signIn({token: 'unused-while-offline', profile});
    await phone.waitUntilIdle();
  });

  afterAll(() => phone.killApp());

  test('reads every value', () => {
    expect(phone.crashReports).toEqual([]);
    expect(phone.state.eventList).toMatchObject({
      summaries: [{event: {name: 'Ember Nights'}}],
    });
  });

  test('shows the replica with the outbox applied', () => {
    expect(getView().guests.getListedGuests()).toMatchObject([
      {name: 'Ana Ruiz', arrived_count: 2, contact: 'ana@example.com'},
      {name: 'Ben Castillo', note: 'Table 4'},
      {name: 'Sam Lee', arrived_count: 1, qr_code: null},
    ]);
    expect(getView().counts).toMatchObject({listedCount: 16, arrivedCount: 3});
  });

  test('keeps the waiting changes and the problems', () => {
    expect(phone.state.pendingChangeCount).toBe(2);
    expect(phone.state.problems).toMatchObject([
      {
        guestName: 'Dev Malhotra',
        cause: 'rejected',
        failureCode: 'free_limit_reached',
      },
      {guestName: 'Ben Castillo', cause: 'retries_exhausted'},
    ]);
  });
});
