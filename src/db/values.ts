import type {KeyValueStorage} from '../services/storage';

/** For values that can be fetched again: an unreadable one reads as missing. */
export async function readCachedValue<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getMany([key]))[key] ?? 'null');
  } catch {
    return null;
  }
}

export function writeValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
) {
  return storage.setMany({[key]: JSON.stringify(value)});
}

export async function listKeys(storage: KeyValueStorage, prefix: string) {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** The distinct path segments that follow `prefix` in the stored keys. */
export async function listSegments(storage: KeyValueStorage, prefix: string) {
  const keys = await listKeys(storage, prefix);
  return [...new Set(keys.map(key => key.slice(prefix.length).split('/')[0]))];
}

export async function removeKeys(storage: KeyValueStorage, prefix: string) {
  await storage.removeMany(await listKeys(storage, prefix));
}
