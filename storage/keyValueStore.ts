/** What the app asks of the device's storage. AsyncStorage has this shape. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Atomic only on Android, so no change is saved with it. */
  multiSet(pairs: [key: string, value: string][]): Promise<void>;
  removeItem(key: string): Promise<void>;
}
