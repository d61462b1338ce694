import type {Guest} from '../../types/entities';
import {getNameIdentity} from '../search/normalizeName';
import type {ValidRow} from './rows';

/** Where a guest first appears: on one of the event's lists, or in an earlier row. */
export type Original = {listId: string} | {rowNumber: number};

/**
 * Finds likely duplicates in constant time for each row. Two guests are the
 * same when their names are, unless they have different email addresses.
 */
export class DuplicateDetector {
  private readonly originalsByName = new Map<string, Original>();
  private readonly originalsByNameAndEmail = new Map<string, Original>();

  addListedGuest({
    name,
    contact,
    list_id,
  }: Pick<Guest, 'name' | 'contact' | 'list_id'>) {
    this.addOriginal(getNameIdentity(name), getEmail(contact), {
      listId: list_id,
    });
  }

  /** Returns what `row` duplicates. A row that duplicates nothing becomes an original. */
  checkRow({nameIdentity, guest, rowNumber}: ValidRow): Original | undefined {
    const email = getEmail(guest.contact);
    const original = email
      ? (this.originalsByNameAndEmail.get(buildKey(nameIdentity, email)) ??
        this.originalsByNameAndEmail.get(buildKey(nameIdentity, '')))
      : this.originalsByName.get(nameIdentity);
    if (!original) {
      this.addOriginal(nameIdentity, email, {rowNumber});
    }
    return original;
  }

  private addOriginal(nameIdentity: string, email: string, original: Original) {
    this.originalsByName.set(nameIdentity, original);
    this.originalsByNameAndEmail.set(buildKey(nameIdentity, email), original);
  }
}

/** Empty for a phone number, since one number has many spellings. */
function getEmail(contact: string | null) {
  return contact?.includes('@') ? contact.toLowerCase() : '';
}

function buildKey(nameIdentity: string, email: string) {
  return `${nameIdentity}\n${email}`;
}
