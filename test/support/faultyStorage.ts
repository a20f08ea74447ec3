import { setImmediate as nextTurn } from 'node:timers/promises';

import { withIosSafeguards } from '@/storage/iosSafeguards';
import type { KeyValueStore } from '@/storage/keyValueStore';

import { FaultyDisk, Killed } from './faultyDisk';
import { NATIVE_STORES, type NativeStore } from './nativeStores';

type Platform = keyof typeof NATIVE_STORES;
export const PLATFORMS = Object.keys(NATIVE_STORES) as Platform[];

/** AsyncStorage as one run of the app sees it. Plan its faults on `disk`. */
export class FaultyStorage implements KeyValueStore {
  /** Answers on a later turn of the event loop, so that other work gets in between. */
  slow = false;
  private dead = false;
  private onKilled = () => {};
  private readonly native: NativeStore;

  constructor(
    readonly platform: Platform,
    readonly disk = new FaultyDisk(),
  ) {
    this.native = NATIVE_STORES[platform](disk);
  }

  getItem = (key: string) => this.call(() => this.native.get(key));
  setItem = (key: string, value: string) => this.multiSet([[key, value]]);
  multiSet = (pairs: [string, string][]) => this.call(() => this.native.set(pairs));
  removeItem = (key: string) => this.call(() => this.native.remove(key));
  getAllKeys = () => this.call(() => this.native.keys());

  /** The same disk, as the next run of the app sees it. */
  restarted() {
    return new FaultyStorage(this.platform, this.disk);
  }

  /** What the app hands to its store on this platform. */
  asInApp(): KeyValueStore {
    return this.platform === 'ios' ? withIosSafeguards(this) : this;
  }

  /** Waits for `work`, which never ends if the app is killed first. */
  unlessKilled<T>(work: Promise<T>): Promise<T | 'killed'> {
    return new Promise((resolve, reject) => {
      this.onKilled = () => resolve(nextTurn('killed' as const));
      work.then(resolve, reject);
    });
  }

  private async call<T>(operation: () => T): Promise<T> {
    await (this.slow ? nextTurn() : null);
    try {
      if (!this.dead) return operation();
    } catch (error) {
      if (!(error instanceof Killed)) throw error;
      this.dead = true;
      this.onKilled();
    }
    return new Promise(() => {});
  }
}
