import {isReadAccessReduced} from '../domain/readAccess';
import type {KeyValueStorage} from '../services/storage';
import type {Schemas} from '../types/entities';
import {generateId} from '../utils/generateId';
import {getReplicasPrefix} from './keys';
import {Replica} from './replica';
import {listKeys, listSegments, removeKeys} from './values';

/**
 * Holds one event's replica. While the event is downloaded again, the old
 * replica stays in use, and the new one replaces it after its last page. If the
 * member may no longer read all of it, the first page replaces it.
 */
export class ReplicaStore {
  /** The replica that screens show. */
  current: Replica | null = null;
  /** The replica that the next page extends. `null` starts from the first page. */
  target: Replica | null = null;
  private hasObsoleteKeys = false;
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    eventId: string,
  ) {
    this.keyPrefix = `${getReplicasPrefix(userId)}${eventId}/`;
  }

  async loadReplicas(onUnreadableReplica: (error: unknown) => void) {
    const generations = await listSegments(this.storage, this.keyPrefix);
    const replicas: Replica[] = [];
    for (const generation of generations) {
      try {
        replicas.push(
          await Replica.loadFromStorage(
            this.storage,
            `${this.keyPrefix}${generation}/`,
          ),
        );
      } catch (error) {
        onUnreadableReplica(error);
      }
    }
    replicas.sort(
      (first, second) => second.header.syncedAt - first.header.syncedAt,
    );
    this.target = replicas[0] ?? null;
    this.current =
      replicas.find(replica => replica.header.isComplete) ?? this.target;
    this.replaceCurrentIfDue();
    this.hasObsoleteKeys = generations.length > (this.current ? 1 : 0);
  }

  applyPage(page: Schemas['Changes']) {
    if (this.target) {
      this.target.applyPage(page);
    } else {
      this.target = Replica.createFromPage(
        `${this.keyPrefix}${generateId()}/`,
        page,
      );
    }
    this.replaceCurrentIfDue();
  }

  /** Whether the current replica holds something that `membership` may not read. */
  exceedsAccess(membership: Schemas['Membership']) {
    return (
      this.current !== null &&
      isReadAccessReduced(this.current.header.details.membership, membership)
    );
  }

  restartDownload() {
    this.target = null;
    this.hasObsoleteKeys = true;
  }

  discardReplicas() {
    this.current = null;
    this.restartDownload();
  }

  /** Calls must not overlap. */
  async writeChanges() {
    const retainedReplicas = [this.current, this.target];
    try {
      await this.target?.writeChanges(this.storage);
    } finally {
      // Also after a failure: on a full disk, the old replica occupies the space that the new one needs.
      if (this.hasObsoleteKeys) {
        await this.removeObsoleteKeys(retainedReplicas);
      }
    }
  }

  private replaceCurrentIfDue() {
    const {current, target} = this;
    if (!target || target === current) {
      return;
    }
    if (
      target.header.isComplete ||
      !current?.header.isComplete ||
      this.exceedsAccess(target.header.details.membership)
    ) {
      this.hasObsoleteKeys ||= current !== null;
      this.current = target;
    }
  }

  private async removeObsoleteKeys(retainedReplicas: (Replica | null)[]) {
    const isRetained = (key: string) =>
      retainedReplicas.some(
        replica => replica && key.startsWith(replica.keyPrefix),
      );
    const keys = await listKeys(this.storage, this.keyPrefix);
    await this.storage.removeMany(keys.filter(key => !isRetained(key)));
    // A replica that was replaced or discarded during this write still has keys.
    this.hasObsoleteKeys = retainedReplicas.some(
      replica => replica !== this.current,
    );
  }
}

/** Erases the stored replicas of the events for which `isRetained` is false. */
export async function removeOtherReplicas(
  storage: KeyValueStorage,
  userId: string,
  isRetained: (eventId: string) => boolean,
) {
  const prefix = getReplicasPrefix(userId);
  for (const eventId of await listSegments(storage, prefix)) {
    if (!isRetained(eventId)) {
      await removeKeys(storage, `${prefix}${eventId}/`);
    }
  }
}
