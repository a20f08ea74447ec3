import findLastIndex from 'lodash/findLastIndex';
import range from 'lodash/range';

import type { Book } from '@/models/book';
import { numbersOfPage, pageIndexOf } from '@/models/pages';

import {
  decodePage,
  decodeRecentTypes,
  decodeSettings,
  isNewerFormat,
  pageKey,
  RECENT_TYPES_KEY,
  SETTINGS_KEY,
  type StoredSettings,
} from './format';
import type { KeyValueStore } from './keyValueStore';

/** A value that falls back to its default when it is damaged. */
export type Resettable = 'settings' | 'recentTypes';

export interface Opening {
  book: Book;
  reset: Resettable[];
  unsettled: StoredSettings['unsettled'];
}

const PAGES_PER_READ = 8;

/** Reads the `expected` pages and any after them, so that none hides behind a lost counter. */
async function readPageTexts(storage: KeyValueStore, expected: number): Promise<(string | null)[]> {
  const texts: (string | null)[] = [];
  let total = expected;
  while (texts.length < total + PAGES_PER_READ / 2) {
    const indexes = range(texts.length, texts.length + PAGES_PER_READ);
    texts.push(...(await Promise.all(indexes.map((index) => storage.getItem(pageKey(index))))));
    total = Math.max(total, findLastIndex(texts, (text) => text !== null) + 1);
  }
  return texts.slice(0, total);
}

/** Reads what is stored, with `defaults` for what is not. Writes nothing. Rejects if a read does. */
export async function readBook(
  storage: KeyValueStore,
  defaults: Book,
): Promise<Opening | 'newerFormat'> {
  const settingsText = await storage.getItem(SETTINGS_KEY);
  if (isNewerFormat(settingsText)) return 'newerFormat';
  const settings = decodeSettings(settingsText);
  const recentText = await storage.getItem(RECENT_TYPES_KEY);
  const recentTypes = decodeRecentTypes(recentText);

  const counter = (settings ?? defaults).nextOrderNumber;
  const pages = (await readPageTexts(storage, pageIndexOf(counter - 1) + 1)).map(decodePage);
  // Any number of a damaged page may be on a customer's ticket.
  const highest = pages.reduce(
    (soFar, page, index) => (page ? (page.at(-1)?.number ?? soFar) : numbersOfPage(index).last),
    0,
  );

  const reset: Resettable[] = [];
  if (!settings && (settingsText !== null || pages.length > 0)) reset.push('settings');
  if (!recentTypes && recentText !== null) reset.push('recentTypes');

  const { language, theme, currency } = settings ?? defaults.preferences;
  const book: Book = {
    pages: pages.map((page) => page ?? []),
    damagedPages: range(pages.length).filter((index) => !pages[index]),
    nextOrderNumber: Math.max(counter, highest + 1),
    recentTypes: recentTypes ?? defaults.recentTypes,
    preferences: { language, theme, currency },
  };
  return { book, reset, unsettled: settings?.unsettled ?? [] };
}
