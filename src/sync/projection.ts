import {shallow} from 'zustand/vanilla/shallow';
import type {OutboxEntry} from '../db/outboxStore';
import type {Replica} from '../db/replica';
import {GuestCounter} from '../domain/counts';
import {applyOperations, buildGuest} from '../domain/operations';
import {NameIndex} from '../domain/search/nameIndex';
import type {Guest} from '../types/entities';
import type {EventView, GuestIndex} from '../types/eventView';

const GUESTS_PER_STEP = 500;

/** A replica with the outbox applied on top. It starts empty, and updates one guest at a time. */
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
  ) {}

  /** Projects every guest of the replica in short steps, without the outbox. */
  *loadReplica() {
    const guestIds = [...this.replica.guests.getGuestIds()];
    for (let index = 0; index < guestIds.length; index += GUESTS_PER_STEP) {
      this.updateGuests(guestIds.slice(index, index + GUESTS_PER_STEP), []);
      yield;
    }
    yield* this.prepareSearch();
  }

  /** The steps that the next search or guest list would otherwise run at once. */
  prepareSearch() {
    return this.names.sortBuckets();
  }

  /** `entries` must include every outbox entry of these guests. */
  updateGuests(guestIds: Iterable<string>, entries: readonly OutboxEntry[]) {
    const entriesByGuestId = groupEntriesByGuest(entries);
    for (const guestId of guestIds) {
      const guestEntries = entriesByGuestId.get(guestId);
      this.setGuest(
        guestId,
        guestEntries
          ? this.applyEntries(guestId, guestEntries)
          : this.replica.guests.getGuest(guestId),
      );
    }
  }

  /** Returns the previous object unless something in it changed. */
  getView(): EventView {
    const {header} = this.replica;
    const {details, isComplete} = header;
    const guests = (this.guestIndex ??= this.createGuestIndex());
    const counts = this.counter.getCounts(details);
    if (!this.hasAllGuests) {
      counts.listedCount = header.serverListedCount;
      counts.arrivedCount = header.serverArrivedCount;
    }
    const download = isComplete
      ? null
      : {
          loadedGuestCount: this.replica.guests.guestCount,
          totalGuestCount: header.serverGuestCount,
        };

    if (
      this.view?.details !== details ||
      this.view.guests !== guests ||
      !shallow(this.view.download, download) ||
      this.view.counts.listedCount !== counts.listedCount ||
      this.view.counts.arrivedCount !== counts.arrivedCount
    ) {
      this.view = {details, guests, counts, download};
    }
    return this.view;
  }

  private get hasAllGuests() {
    const {details, isComplete} = this.replica.header;
    return isComplete && details.membership.role !== 'promoter';
  }

  /** Leaving out a rejected operation is the whole rollback. */
  private applyEntries(guestId: string, guestEntries: readonly OutboxEntry[]) {
    const {confirmedRevision} = this.replica.header;
    const entries = guestEntries.filter(
      entry => !isEntryConfirmed(entry, confirmedRevision),
    );
    return applyOperations(
      this.replica.guests.getGuest(guestId) ??
        this.rebuildDeletedGuest(entries),
      entries
        .filter(entry => entry.delivery.status !== 'rejected')
        .map(entry => entry.operation),
      this.userId,
    );
  }

  /** A guest's tombstone can arrive before this device's check-in of them is sent. */
  private rebuildDeletedGuest(entries: readonly OutboxEntry[]) {
    const checkInEntry = entries.find(entry => entry.party);
    const isNewGuest = entries[0]?.operation.kind === 'guests.create';
    if (!checkInEntry?.party || isNewGuest || !this.hasAllGuests) {
      return undefined;
    }
    const {guestId, party, labels, operation} = checkInEntry;
    const row = {...party, id: guestId, name: labels.guestName};
    return {
      ...buildGuest(row, operation.created_at, this.userId),
      deleted_at: operation.created_at,
    };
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

function groupEntriesByGuest(entries: readonly OutboxEntry[]) {
  const entriesByGuestId = new Map<string, OutboxEntry[]>();
  for (const entry of entries) {
    const guestEntries = entriesByGuestId.get(entry.guestId) ?? [];
    entriesByGuestId.set(entry.guestId, [...guestEntries, entry]);
  }
  return entriesByGuestId;
}

/** Whether a replica with every change up to `revision` includes the entry's operation. */
export function isEntryConfirmed({delivery}: OutboxEntry, revision: number) {
  return delivery.status === 'accepted' && delivery.revision <= revision;
}
