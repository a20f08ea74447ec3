import type { FaultyDisk } from './faultyDisk';

/** One platform's half of AsyncStorage 2.2.0, for the life of one process. */
export interface NativeStore {
  get(key: string): string | null;
  set(pairs: [string, string][]): void;
  remove(key: string): void;
  keys(): string[];
}

const ANDROID_READ_LIMIT = 2_000_000;
const IOS_INLINE_LIMIT = 1024;
const MANIFEST = 'manifest.json';

/** src/AsyncStorage.ts: one localStorage call for each key. */
function web(disk: FaultyDisk): NativeStore {
  return {
    get: (key) => disk.read(key),
    set: (pairs) => pairs.forEach((pair) => disk.write([pair])),
    remove: (key) => disk.write([[key, null]], { needsRoom: false }),
    keys: () => [...disk.files.keys()],
  };
}

/** AsyncStorageModule.java: each call is a transaction, and a row must fit a cursor window. */
function android(disk: FaultyDisk): NativeStore {
  return {
    get(key) {
      const value = disk.read(key);
      if (Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT) throw new Error('Row too big');
      return value || null;
    },
    set: (pairs) => disk.write(pairs),
    remove: (key) => disk.write([[key, null]]),
    keys: () => [...disk.files.keys()],
  };
}

/** RNCAsyncStorage.mm: short values in a manifest, long ones in files that it marks with null. */
function ios(disk: FaultyDisk): NativeStore {
  const cache = new Map<string, string>();
  let loaded: Record<string, string | null> | undefined;
  const manifest = () => (loaded ??= JSON.parse(disk.read(MANIFEST) ?? '{}'));
  const saveManifest = () => disk.write([[MANIFEST, JSON.stringify(manifest())]]);

  function dropFile(key: string) {
    if (manifest()[key] !== null) return;
    disk.write([[key, null]], { needsRoom: false });
    cache.delete(key);
  }

  function readFile(key: string) {
    let value = null;
    try {
      value = disk.read(key);
      return value;
    } finally {
      if (value === null) delete manifest()[key];
      else cache.set(key, value);
    }
  }

  function setOne([key, value]: [string, string]) {
    if (value.length <= IOS_INLINE_LIMIT) {
      dropFile(key);
      manifest()[key] = value;
    } else {
      const listed = manifest()[key] === null;
      cache.set(key, value);
      disk.write([[key, value]]);
      if (listed) return;
      manifest()[key] = null;
    }
    saveManifest();
  }

  return {
    get: (key) =>
      (manifest()[key] === null ? (cache.get(key) ?? readFile(key)) : manifest()[key]) || null,
    set: (pairs) => pairs.forEach(setOne),
    remove(key) {
      if (!(key in manifest())) return;
      dropFile(key);
      delete manifest()[key];
      saveManifest();
    },
    keys: () => Object.keys(manifest()),
  };
}

export const NATIVE_STORES = { android, ios, web };
