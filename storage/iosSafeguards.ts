import noop from 'lodash/noop';

import { SETTINGS_KEY } from './format';
import type { KeyValueStore } from './keyValueStore';

/** AsyncStorage on iOS keeps shorter values together in one manifest file. */
const OWN_FILE_LENGTH = 1025;

/** The module has lost sight of a stored value, and finds it again only at the next launch. */
export class RestartNeededError extends Error {}

/** Closes the three ways in which AsyncStorage on iOS loses a value or keeps a rejected one. */
export function withIosSafeguards(storage: KeyValueStore): KeyValueStore {
  const failedReads = new Set<string>();

  // After a failed read the module drops the key from its copy of the manifest, and answers null for
  // data that is still on disk.
  async function getItem(key: string): Promise<string | null> {
    try {
      const value = await storage.getItem(key);
      if (value === null && failedReads.has(key)) throw new RestartNeededError();
      failedReads.delete(key);
      return value;
    } catch (error) {
      failedReads.add(key);
      throw error;
    }
  }

  // A write could then save that copy, and the key would be gone for good.
  async function unlessKeyDropped(write: () => Promise<void>): Promise<void> {
    if (failedReads.size > 0) throw new RestartNeededError();
    await write();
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
    return unlessKeyDropped(() =>
      key === SETTINGS_KEY
        ? setInManifest(key, value)
        : storage.setItem(key, value.padEnd(OWN_FILE_LENGTH)),
    );
  }

  return {
    getItem,
    setItem,
    multiSet: async (pairs) => {
      for (const [key, value] of pairs) await setItem(key, value);
    },
    removeItem: (key) => unlessKeyDropped(() => storage.removeItem(key)),
  };
}
