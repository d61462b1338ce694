import type {Guest} from '../../types/entities';
import type {GuestSearchResult} from '../../types/eventView';
import {buildSearchKey, parseNameQuery} from './nameQuery';
import type {KeyMatcher} from './nameQuery';
import {getNameIdentity} from './normalizeName';
import {SubstringFinder} from './substringFinder';

const MAX_SIMILAR_MATCHES = 20;
/** With more matches than this, nobody scrolls down to the similar names. */
const MAX_MATCHES_WITH_SIMILAR = 50;
/** Above this many new entries, one sort is faster than single insertions. */
const MAX_SINGLE_INSERTIONS = 100;

interface Entry {
  searchKey: string;
  guest: Guest;
}

/** Keeps the listed guests in name order. It sorts when it is next read. */
export class NameIndex {
  private readonly entriesById = new Map<string, Entry>();
  private sortedEntries: Entry[] = [];
  private addedEntries: Entry[] = [];
  private hasRemovedEntries = false;
  /** Covers `sortedEntries`. It is rebuilt by the first search after a name changes. */
  private finder: SubstringFinder | null = null;

  /** `undefined` removes the guest. */
  setGuest(guestId: string, guest: Guest | undefined) {
    const entry = this.entriesById.get(guestId);
    if (entry && entry.guest.name === guest?.name) {
      entry.guest = guest;
      return;
    }
    this.finder = null;
    if (entry) {
      this.entriesById.delete(guestId);
      this.hasRemovedEntries = true;
    }
    if (guest) {
      const addedEntry = {searchKey: buildSearchKey(guest.name), guest};
      this.entriesById.set(guestId, addedEntry);
      this.addedEntries.push(addedEntry);
    }
  }

  getGuests(): Guest[] {
    return this.getSortedEntries().map(entry => entry.guest);
  }

  searchByName(text: string): GuestSearchResult {
    const query = parseNameQuery(text);
    if (!query) {
      return {matches: [], similarMatches: []};
    }
    const matches = this.findGuests(query.exact);
    const similarMatches =
      matches.length > MAX_MATCHES_WITH_SIMILAR
        ? []
        : this.findGuests(query.similar, MAX_SIMILAR_MATCHES);
    return {
      matches,
      similarMatches: similarMatches.filter(guest => !matches.includes(guest)),
    };
  }

  findSameName(name: string): Guest[] {
    const query = parseNameQuery(name);
    const identity = getNameIdentity(name);
    const candidates = query ? this.findGuests(query.exact) : [];
    return candidates.filter(guest => getNameIdentity(guest.name) === identity);
  }

  private findGuests({substrings, isMatch}: KeyMatcher, limit = Infinity) {
    const entries = this.getSortedEntries();
    this.finder ??= new SubstringFinder(entries.map(entry => entry.searchKey));
    const guests: Guest[] = [];
    for (const index of this.finder.findIndexes(substrings)) {
      if (guests.length === limit) {
        break;
      }
      if (isMatch(entries[index].searchKey)) {
        guests.push(entries[index].guest);
      }
    }
    return guests;
  }

  private getSortedEntries() {
    if (this.addedEntries.length > MAX_SINGLE_INSERTIONS) {
      this.sortedEntries = this.sortedEntries
        .concat(this.addedEntries)
        .sort(compareEntries);
    } else {
      this.addedEntries.forEach(entry =>
        insertSorted(this.sortedEntries, entry),
      );
    }
    if (this.hasRemovedEntries) {
      this.sortedEntries = this.sortedEntries.filter(
        entry => this.entriesById.get(entry.guest.id) === entry,
      );
    }
    this.addedEntries = [];
    this.hasRemovedEntries = false;
    return this.sortedEntries;
  }
}

function compareEntries(first: Entry, second: Entry) {
  if (first.searchKey === second.searchKey) {
    return first.guest.id < second.guest.id ? -1 : 1;
  }
  return first.searchKey < second.searchKey ? -1 : 1;
}

function insertSorted(entries: Entry[], entry: Entry) {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareEntries(entries[middleIndex], entry) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  entries.splice(lowIndex, 0, entry);
}
