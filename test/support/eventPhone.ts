import type {CheckInOptions} from '../../src/sync/types';
import type {GuestFields, NewGuest} from '../../src/types/entities';
import {SimulatedPhone} from './simulatedPhone';
import type {TestEvent} from './testEvent';
import {waitUntil} from './waitUntil';

/** A simulated phone whose user works on one event. */
export class EventPhone extends SimulatedPhone {
  constructor(readonly event: TestEvent) {
    super(event.owner.serverUrl);
  }

  get view() {
    return this.findView(this.event.id)!;
  }

  get eventStatus() {
    return this.state.events[this.event.id]?.status;
  }

  get syncStatus() {
    return this.state.statuses[this.event.id]!;
  }

  getGuest(guestId: string) {
    return this.view.guests.getById(guestId);
  }

  getGuestNames() {
    return this.view.guests.getListedGuests().map(guest => guest.name);
  }

  addGuest(fields?: Partial<NewGuest>) {
    return this.engine.addGuests(this.event.id, [this.buildGuest(fields)])[0];
  }

  /** Adds "Guest 1" to "Guest <guestCount>", and returns their ids. */
  addNumberedGuests(guestCount: number) {
    const guests = Array.from({length: guestCount}, (_, index) =>
      this.buildGuest({name: `Guest ${index + 1}`}),
    );
    return this.engine.addGuests(this.event.id, guests);
  }

  addAndCheckInGuest(fields?: Partial<NewGuest>) {
    return this.engine.addAndCheckInGuest(
      this.event.id,
      this.buildGuest(fields),
    );
  }

  updateGuest(guestId: string, fields: GuestFields) {
    this.engine.updateGuest(this.event.id, guestId, fields);
  }

  deleteGuest(guestId: string) {
    this.engine.deleteGuest(this.event.id, guestId);
  }

  checkInGuest(guestId: string, options?: CheckInOptions) {
    return this.engine.checkInGuest(this.event.id, guestId, options);
  }

  waitForView() {
    return waitUntil(() => this.view);
  }

  override async restartApp() {
    await super.restartApp();
    await waitUntil(() => this.eventStatus && this.eventStatus !== 'loading');
  }

  override synchronizeEvent() {
    return super.synchronizeEvent(this.event.id);
  }

  /** Restores a fault-free connection, and synchronizes the event. */
  async restoreConnection() {
    this.network.setOnline(false);
    this.network.clearFaults();
    this.network.setOnline(true);
    await this.waitUntilIdle();
    await this.synchronizeEvent();
  }

  private buildGuest(fields?: Partial<NewGuest>): NewGuest {
    return {
      name: 'Sam Lee',
      list_id: this.event.mainListId,
      tier_id: this.event.getTierId('Standard'),
      ...fields,
    };
  }
}
