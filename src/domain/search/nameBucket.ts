import type {Guest} from '../../types/entities';
import type {KeyMatcher} from './nameQuery';
import {SubstringFinder} from './substringFinder';

export interface NameEntry {
  searchKey: string;
  guest: Guest;
}

/** A part of the name index. After a change, it sorts when it is next read. */
export class NameBucket {
  private entries: NameEntry[] = [];
  private readonly removedEntries = new Set<NameEntry>();
  /** Covers `entries`, and is `null` while they are unsorted. */
  private finder: SubstringFinder | null = null;

  addEntry(entry: NameEntry) {
    this.entries.push(entry);
    this.finder = null;
  }

  removeEntry(entry: NameEntry) {
    this.removedEntries.add(entry);
    this.finder = null;
  }

  getGuests() {
    this.sortEntries();
    return this.entries.map(entry => entry.guest);
  }

  /** Appends the matching guests to `guests`, until its length is `limit`. */
  appendMatches(
    {substrings, isMatch}: KeyMatcher,
    guests: Guest[],
    limit: number,
  ) {
    for (const index of this.sortEntries().findIndexes(substrings)) {
      const {searchKey, guest} = this.entries[index];
      if (guests.length < limit && isMatch(searchKey)) {
        guests.push(guest);
      }
    }
  }

  /** Returns the finder of the sorted entries. */
  sortEntries() {
    if (!this.finder) {
      this.entries = this.entries
        .filter(entry => !this.removedEntries.has(entry))
        .sort(compareEntries);
      this.removedEntries.clear();
      this.finder = new SubstringFinder(
        this.entries.map(entry => entry.searchKey),
      );
    }
    return this.finder;
  }
}

function compareEntries(first: NameEntry, second: NameEntry) {
  if (first.searchKey === second.searchKey) {
    return first.guest.id < second.guest.id ? -1 : 1;
  }
  return first.searchKey < second.searchKey ? -1 : 1;
}
