import type {Guest} from '../../types/entities';
import type {GuestSearchResult} from '../../types/eventView';
import {NameBucket} from './nameBucket';
import type {NameEntry} from './nameBucket';
import {buildSearchKey, parseNameQuery} from './nameQuery';
import type {KeyMatcher} from './nameQuery';
import {getNameIdentity} from './normalizeName';

const MAX_SIMILAR_MATCHES = 20;
/** With more matches than this, nobody scrolls down to the similar names. */
const MAX_MATCHES_WITH_SIMILAR = 50;
/** A search key starts with a space, so this covers the name's first character. */
const BUCKET_PREFIX_LENGTH = 2;

/**
 * Keeps the listed guests in name order, in one bucket per first character, so
 * that a changed name sorts only its own bucket again.
 */
export class NameIndex {
  private readonly entriesById = new Map<string, NameEntry>();
  private readonly bucketsByPrefix = new Map<string, NameBucket>();

  /** `undefined` removes the guest. */
  setGuest(guestId: string, guest: Guest | undefined) {
    const entry = this.entriesById.get(guestId);
    if (entry && entry.guest.name === guest?.name) {
      entry.guest = guest;
      return;
    }
    if (entry) {
      this.entriesById.delete(guestId);
      this.getBucket(entry.searchKey).removeEntry(entry);
    }
    if (guest) {
      const addedEntry = {searchKey: buildSearchKey(guest.name), guest};
      this.entriesById.set(guestId, addedEntry);
      this.getBucket(addedEntry.searchKey).addEntry(addedEntry);
    }
  }

  /** Sorts ahead of the next read, one bucket per step. */
  *sortBuckets() {
    for (const bucket of this.bucketsByPrefix.values()) {
      bucket.sortEntries();
      yield;
    }
  }

  getGuests(): Guest[] {
    // flatMap copies element by element, which is several times slower.
    return ([] as Guest[]).concat(
      ...this.getOrderedBuckets().map(bucket => bucket.getGuests()),
    );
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

  private findGuests(matcher: KeyMatcher, limit = Infinity) {
    const guests: Guest[] = [];
    for (const bucket of this.getOrderedBuckets()) {
      if (guests.length < limit) {
        bucket.appendMatches(matcher, guests, limit);
      }
    }
    return guests;
  }

  private getBucket(searchKey: string) {
    const prefix = searchKey.slice(0, BUCKET_PREFIX_LENGTH);
    let bucket = this.bucketsByPrefix.get(prefix);
    if (!bucket) {
      bucket = new NameBucket();
      this.bucketsByPrefix.set(prefix, bucket);
    }
    return bucket;
  }

  private getOrderedBuckets() {
    const prefixes = [...this.bucketsByPrefix.keys()].sort();
    return prefixes.map(prefix => this.getBucket(prefix));
  }
}
