import type {OutboxEntry} from '../db/outboxStore';
import type {Replica} from '../db/replica';
import {GuestCounter} from '../domain/counts';
import {applyOperations} from '../domain/operations';
import {NameIndex} from '../domain/search/nameIndex';
import type {Guest, Operation} from '../types/entities';
import type {EventView, GuestIndex} from '../types/eventView';

/** A replica with the outbox applied on top, updated one guest at a time. */
export class Projection {
  private readonly guestsById = new Map<string, Guest>();
  private readonly idsByCode = new Map<string, string>();
  private readonly counter = new GuestCounter();
  private readonly names = new NameIndex();
  private guestIndex: GuestIndex | null = null;
  private view: EventView | null = null;

  constructor(
    readonly replica: Replica,
    private readonly userId: string,
    entries: readonly OutboxEntry[],
  ) {
    this.updateGuests(replica.getGuestIds(), entries);
    this.updateGuests(
      entries.map(entry => entry.guestId),
      entries,
    );
  }

  /** `entries` are all of the event's outbox entries. */
  updateGuests(guestIds: Iterable<string>, entries: readonly OutboxEntry[]) {
    const operationsByGuestId = groupOverlayOperations(
      entries,
      this.replica.header.cursor,
    );
    for (const guestId of guestIds) {
      const confirmedGuest = this.replica.getGuest(guestId);
      const operations = operationsByGuestId.get(guestId);
      this.setGuest(
        guestId,
        operations
          ? applyOperations(confirmedGuest, operations, this.userId)
          : confirmedGuest,
      );
    }
  }

  /** Returns the previous object unless something in it changed. */
  getView(): EventView {
    const {header} = this.replica;
    const {details, isComplete} = header;
    const guests = (this.guestIndex ??= this.createGuestIndex());
    const counts = this.counter.getCounts(details);
    // This device lacks some rows, so its own totals would be too low.
    if (!isComplete || details.membership.role === 'promoter') {
      counts.listedCount = header.serverListedCount;
      counts.arrivedCount = header.serverArrivedCount;
    }
    const download = isComplete
      ? null
      : {
          loadedGuestCount: this.replica.guestCount,
          totalGuestCount: header.serverGuestCount,
        };

    if (
      this.view?.details !== details ||
      this.view.guests !== guests ||
      this.view.download !== download ||
      this.view.counts.listedCount !== counts.listedCount ||
      this.view.counts.arrivedCount !== counts.arrivedCount
    ) {
      this.view = {details, guests, counts, download};
    }
    return this.view;
  }

  private setGuest(guestId: string, guest: Guest | undefined) {
    const previous = this.guestsById.get(guestId);
    if (guest === previous) {
      return;
    }
    if (guest) {
      this.guestsById.set(guestId, guest);
    } else {
      this.guestsById.delete(guestId);
    }
    if (guest?.qr_code) {
      this.idsByCode.set(guest.qr_code, guestId);
    }
    this.counter.replaceGuest(previous, guest);
    this.names.setGuest(guestId, guest?.deleted_at ? undefined : guest);
    this.guestIndex = null;
  }

  private createGuestIndex(): GuestIndex {
    let listedGuests: Guest[] | undefined;
    return {
      getById: guestId => this.guestsById.get(guestId),
      getByCode: qrCode =>
        this.guestsById.get(this.idsByCode.get(qrCode) ?? ''),
      getListedGuests: () => (listedGuests ??= this.names.getGuests()),
      getGuestsWithCheckIns: () =>
        [...this.guestsById.values()].filter(
          guest => guest.check_ins.length > 0,
        ),
      searchByName: query => this.names.searchByName(query),
      findSameName: name => this.names.findSameName(name),
    };
  }
}

/** Leaving out a rejected operation is the whole rollback. */
function groupOverlayOperations(
  entries: readonly OutboxEntry[],
  cursor: number,
) {
  const operationsByGuestId = new Map<string, Operation[]>();
  for (const entry of entries) {
    if (
      entry.delivery.status !== 'rejected' &&
      !isConfirmedByCursor(entry, cursor)
    ) {
      const operations = operationsByGuestId.get(entry.guestId) ?? [];
      operationsByGuestId.set(entry.guestId, [...operations, entry.operation]);
    }
  }
  return operationsByGuestId;
}

/** Whether a replica at `cursor` includes the entry's operation. */
export function isConfirmedByCursor({delivery}: OutboxEntry, cursor: number) {
  return delivery.status === 'accepted' && delivery.revision <= cursor;
}
