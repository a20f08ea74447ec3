import uniqBy from 'lodash/uniqBy';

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

export function suggestTypes(recent: RecentType[], typed: string): string[] {
  const needle = fold(typed);
  return recent.map((type) => type.value).filter((value) => fold(value).includes(needle));
}
