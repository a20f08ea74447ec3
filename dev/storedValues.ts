import range from 'lodash/range';

import { emptyBook } from '@/models/book';
import type { Order } from '@/models/order';
import { pageIndexOf } from '@/models/pages';
import type { Preferences } from '@/models/preferences';
import { type RecentType, withRecentType } from '@/models/recentTypes';
import {
  FORMAT_VERSION,
  pageKey,
  RECENT_TYPES_KEY,
  SETTINGS_KEY,
  type StoredSettings,
  timelineKey,
} from '@/storage/format';

import type { History } from './sampleOrders';

/** The keys and values that storage would hold for these orders, which come lowest number first. */
export function storedValues(
  histories: History[],
  preferences: Partial<Preferences> = {},
): [string, string][] {
  const orders = histories.map(({ order }) => order);
  const highest = orders.at(-1)?.number ?? 0;
  const pages = range(pageIndexOf(highest) + 1).map((): Order[] => []);
  for (const order of orders) pages[pageIndexOf(order.number)]?.push(order);
  const settings: StoredSettings = {
    formatVersion: FORMAT_VERSION,
    ...emptyBook('USD').preferences,
    ...preferences,
    nextOrderNumber: highest + 1,
    unsettled: [],
  };
  const recentTypes = orders
    .slice(-50)
    .reduce<RecentType[]>(
      (recent, order) => withRecentType(recent, order.serviceType, order.createdAt),
      [],
    );
  const stored = (key: string, value: unknown): [string, string] => [key, JSON.stringify(value)];
  return [
    stored(SETTINGS_KEY, settings),
    stored(RECENT_TYPES_KEY, recentTypes),
    ...pages.map((page, index) => stored(pageKey(index), page)),
    ...histories.map(({ order, timeline }) => stored(timelineKey(order.id), timeline)),
  ];
}
