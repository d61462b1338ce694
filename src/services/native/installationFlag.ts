import type {KeyValueStorage} from '../storage';

/** A boolean that stays set until the app is uninstalled. */
export interface InstallationFlag {
  isSet(): Promise<boolean>;
  setFlag(): Promise<void>;
}

export function createInstallationFlag(
  storage: KeyValueStorage,
  key: string,
): InstallationFlag {
  return {
    async isSet() {
      const entries = await storage.getMany([key]);
      return entries[key] === 'true';
    },
    setFlag: () => storage.setMany({[key]: 'true'}),
  };
}
