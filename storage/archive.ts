import noop from 'lodash/noop';

import type { Book } from '@/models/book';
import type { Order, TimelineEntry } from '@/models/order';
import { findOrder, pageIndexOf } from '@/models/pages';

import {
  decodeTimeline,
  FORMAT_VERSION,
  pageKey,
  RECENT_TYPES_KEY,
  SETTINGS_KEY,
  type StoredSettings,
  timelineKey,
} from './format';
import type { KeyValueStore } from './keyValueStore';
import { type Opening, readBook } from './readBook';

/** Android writes a value over 2 MB but cannot read it back. A character takes up to 3 bytes. */
const MAX_TIMELINE_CHARACTERS = 650_000;

export class TimelineFullError extends Error {}

/** The book on both sides of one change to one order. */
interface OrderChange {
  before: Book;
  after: Book;
  order: Order;
}

/**
 * Puts each change's writes in the order that keeps the stored data true if any of them is the last.
 * The write of the order's page commits the change: a failure up to there rejects, and one after it
 * does not. Calls must not overlap. docs/storage.md has the reasons.
 */
export class Archive {
  /** The last order to be created or deleted: the only one whose timeline can be a stray. */
  private unsettled: StoredSettings['unsettled'] = [];

  constructor(private readonly storage: KeyValueStore) {}

  async open(defaults: Book): Promise<Opening | 'newerFormat'> {
    const opening = await readBook(this.storage, defaults);
    if (opening === 'newerFormat') return opening;
    this.unsettled = opening.unsettled;
    await this.removeStrayTimelines(opening.book).catch(noop);
    return opening;
  }

  /** Null if the timeline is damaged. */
  async readTimeline(order: Order): Promise<TimelineEntry[] | null> {
    return decodeTimeline(await this.storage.getItem(timelineKey(order.id)), order);
  }

  async add(change: OrderChange, timeline: TimelineEntry[]): Promise<void> {
    await this.markUnsettled(change);
    const index = pageIndexOf(change.order.number);
    // On iOS the first write to a key can be rejected and still appear later, so it holds no order.
    if (!change.before.pages[index]) await this.write(pageKey(index), []);
    await this.update(change, timeline);
  }

  async update(change: OrderChange, timeline: TimelineEntry[]): Promise<void> {
    const text = JSON.stringify(timeline);
    if (text.length > MAX_TIMELINE_CHARACTERS) throw new TimelineFullError();
    await this.storage.setItem(timelineKey(change.order.id), text);
    await this.commit(change);
  }

  async remove(change: OrderChange): Promise<void> {
    await this.markUnsettled(change);
    await this.commit(change);
    await this.removeStrayTimelines(change.after).catch(noop);
  }

  async saveSettings(book: Book, unsettled = this.unsettled): Promise<void> {
    const { preferences, nextOrderNumber } = book;
    const settings: StoredSettings = {
      formatVersion: FORMAT_VERSION,
      ...preferences,
      nextOrderNumber,
      unsettled,
    };
    await this.write(SETTINGS_KEY, settings);
    this.unsettled = unsettled;
  }

  private async markUnsettled({ before, order }: OrderChange): Promise<void> {
    await this.removeStrayTimelines(before);
    await this.saveSettings(before, [{ id: order.id, number: order.number }]);
  }

  private async removeStrayTimelines({ pages, damagedPages }: Book): Promise<void> {
    for (const { id, number } of this.unsettled) {
      const mayExist =
        findOrder(pages, number)?.id === id || damagedPages.includes(pageIndexOf(number));
      if (!mayExist) await this.storage.removeItem(timelineKey(id));
    }
  }

  private async commit({ before, after, order }: OrderChange): Promise<void> {
    const index = pageIndexOf(order.number);
    await this.write(pageKey(index), after.pages[index]);
    if (after.recentTypes !== before.recentTypes) {
      await this.write(RECENT_TYPES_KEY, after.recentTypes).catch(noop);
    }
  }

  private write(key: string, value: unknown): Promise<void> {
    return this.storage.setItem(key, JSON.stringify(value));
  }
}
