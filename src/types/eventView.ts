import type {EventDetails, Guest, Rsvp} from './entities';

/** Numbers of people, plus-ones included. */
export interface Attendance {
  listedCount: number;
  arrivedCount: number;
}

/**
 * The event totals are the server's for a promoter or an incomplete download.
 * The breakdowns always count this device's rows, and have an entry for every
 * tier and list in the event details.
 */
export interface EventCounts extends Attendance {
  byTier: Record<string, Attendance>;
  byList: Record<string, Attendance>;
  byRsvp: Record<Rsvp, number>;
}

export interface GuestSearchResult {
  matches: readonly Guest[];
  /** Names that are one typing error away from the query. */
  similarMatches: readonly Guest[];
}

/**
 * The replica with the outbox applied. The index is a new object whenever a
 * guest changes; an unchanged guest keeps its identity.
 */
export interface GuestIndex {
  /** Also finds a deleted guest who has a standing check-in. */
  getById(guestId: string): Guest | undefined;
  /** Also finds a deleted guest who has a standing check-in. */
  getByCode(qrCode: string): Guest | undefined;
  /** Guests who are not deleted, in name order. */
  getListedGuests(): readonly Guest[];
  /** Guests with a check-in entry, deleted guests included, in no order. */
  getGuestsWithCheckIns(): readonly Guest[];
  /** Searches the listed guests. */
  searchByName(query: string): GuestSearchResult;
  /** Listed guests with this name, ignoring case, accents and word order. */
  findSameName(name: string): readonly Guest[];
}

export interface DownloadProgress {
  loadedGuestCount: number;
  totalGuestCount: number;
}

/** Everything that a screen knows of one event. Unchanged parts keep their identity. */
export interface EventView {
  details: EventDetails;
  guests: GuestIndex;
  counts: EventCounts;
  /** `null` once the first download is complete. */
  download: DownloadProgress | null;
}
