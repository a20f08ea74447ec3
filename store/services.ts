import type { DeviceLocale } from '@/locales/device';
import type { KeyValueStore } from '@/storage/keyValueStore';

/** Why this copy of the app may not touch the data. */
export type ClaimObstacle = 'openElsewhere' | 'insecureAddress';

/** What an entry point hands to the app. */
export interface Services {
  storage: KeyValueStore;
  /** Milliseconds since the epoch. */
  now: () => number;
  newId: () => string;
  readLocale: () => DeviceLocale;
  /** Resolves once no other copy of the app can write, and reports what it waits for. */
  claimData: (report: (obstacle: ClaimObstacle) => void) => Promise<void>;
  /** Lets the operator feel that a change was saved. */
  signalSaved: () => void;
}
