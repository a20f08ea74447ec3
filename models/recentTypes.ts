import findLastIndex from 'lodash/findLastIndex';
import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';

import type { Page } from './pages';
import { fold } from './text';

const KEPT = 10;

export interface RecentType {
  value: string;
  lastUsedAt: string;
}

/** Puts `value` first, in place of any earlier spelling of it. An empty value changes nothing. */
export function withRecentType(recent: RecentType[], value: string, at: string): RecentType[] {
  if (!value) return recent;
  return uniqBy([{ value, lastUsedAt: at }, ...recent], (type) => fold(type.value)).slice(0, KEPT);
}

/** Stops suggesting a type that no order has any longer, such as a corrected typo. */
export function withoutUnusedType(
  recent: RecentType[],
  value: string,
  pages: readonly Page[],
): RecentType[] {
  const rest = recent.filter((type) => type.value !== value);
  if (rest.length === recent.length) return recent;
  const folded = fold(value);
  const isSameType = memoize((other: string) => fold(other) === folded);
  const isUsedOn = (page: Page): boolean => page.some((order) => isSameType(order.serviceType));
  // A recent type is most likely on a recent page.
  return findLastIndex(pages, isUsedOn) >= 0 ? recent : rest;
}

export function suggestTypes(recent: RecentType[], typed: string): string[] {
  const needle = fold(typed);
  return recent.map((type) => type.value).filter((value) => fold(value).includes(needle));
}
