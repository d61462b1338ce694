import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../storage';

/** SQLite's limit on the parameters of one statement before Android 12. */
const MAX_KEY_COUNT = 999;

function splitIntoBatches(keys: string[]) {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += MAX_KEY_COUNT) {
    batches.push(keys.slice(index, index + MAX_KEY_COUNT));
  }
  return batches;
}

export function createStorage(databaseName: string): KeyValueStorage {
  const database = createAsyncStorage(databaseName);
  let queueTail: Promise<unknown> = Promise.resolve();

  // The native module runs calls concurrently, so without this queue an
  // earlier write could overwrite a later one.
  function enqueueCall<Result>(call: () => Promise<Result>) {
    const result = queueTail.then(call);
    queueTail = result.catch(() => {});
    return result;
  }

  return {
    getMany: keys =>
      enqueueCall(async () => {
        const entries: Record<string, string | null> = {};
        for (const batch of splitIntoBatches(keys)) {
          Object.assign(entries, await database.getMany(batch));
        }
        return entries;
      }),
    async setMany(entries) {
      const keyCount = Object.keys(entries).length;
      if (keyCount > MAX_KEY_COUNT) {
        throw new RangeError(
          `entries has ${keyCount} keys; one transaction takes at most ${MAX_KEY_COUNT}`,
        );
      }
      await enqueueCall(() => database.setMany(entries));
    },
    removeMany: keys =>
      enqueueCall(async () => {
        for (const batch of splitIntoBatches(keys)) {
          await database.removeMany(batch);
        }
      }),
    getAllKeys: () => enqueueCall(() => database.getAllKeys()),
  };
}
