import type { KeyValueStore } from '@/storage/keyValueStore';

/** Storage in a map, with a switch that makes the next write reject. */
export class MemoryStorage implements KeyValueStore {
  readonly values: Map<string, string>;
  rejectNextWrite = false;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.admitWrite();
    this.values.set(key, value);
  }

  async multiSet(pairs: [string, string][]): Promise<void> {
    for (const [key, value] of pairs) await this.setItem(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.admitWrite();
    this.values.delete(key);
  }

  private admitWrite(): void {
    if (!this.rejectNextWrite) return;
    this.rejectNextWrite = false;
    throw new Error('The disk is full');
  }
}
