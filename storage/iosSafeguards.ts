import noop from 'lodash/noop';

import { SETTINGS_KEY } from './format';
import type { KeyValueStore } from './keyValueStore';

/** AsyncStorage on iOS keeps shorter values together in one manifest file. */
const OWN_FILE_LENGTH = 1025;

/** Closes the three ways in which AsyncStorage on iOS loses a value or keeps a rejected one. */
export function withIosSafeguards(storage: KeyValueStore): KeyValueStore {
  const failedReads = new Map<string, unknown>();

  // After a failed read the module forgets the key until the next launch, and answers null for data
  // that is still on disk.
  async function getItem(key: string): Promise<string | null> {
    try {
      const value = await storage.getItem(key);
      if (value === null && failedReads.has(key)) throw failedReads.get(key);
      failedReads.delete(key);
      return value;
    } catch (error) {
      failedReads.set(key, error);
      throw error;
    }
  }

  // A rejected value stays in the module's copy of the manifest, which a later write would save.
  async function setInManifest(key: string, value: string): Promise<void> {
    const previous = await storage.getItem(key);
    try {
      await storage.setItem(key, value);
    } catch (error) {
      const undo = previous === null ? storage.removeItem(key) : storage.setItem(key, previous);
      await undo.catch(noop);
      throw error;
    }
  }

  // A value that shrinks into the manifest loses its file before the manifest is written. Padding
  // keeps each value in a file of its own, replaced atomically. The settings never grow that long.
  function setItem(key: string, value: string): Promise<void> {
    return key === SETTINGS_KEY
      ? setInManifest(key, value)
      : storage.setItem(key, value.padEnd(OWN_FILE_LENGTH));
  }

  return {
    getItem,
    setItem,
    multiSet: async (pairs) => {
      for (const [key, value] of pairs) await setItem(key, value);
    },
    removeItem: (key) => storage.removeItem(key),
  };
}
