import findLastIndex from 'lodash/findLastIndex';
import range from 'lodash/range';

import type { Book } from '@/models/book';
import { numbersOfPage, type Page, pageIndexOf } from '@/models/pages';

import {
  decodePage,
  decodeRecentTypes,
  decodeSettings,
  isNewerFormat,
  pageKey,
  RECENT_TYPES_KEY,
  SETTINGS_KEY,
  type StoredSettings,
  timelineKey,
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

/**
 * Whether a page that is not there once was. The counter is written before its order, so it does not
 * yet cover a page's first order. That order's timeline tells: it is written after the empty page.
 */
async function pageIsLost(
  storage: KeyValueStore,
  index: number,
  unsettled: Opening['unsettled'],
): Promise<boolean> {
  const first = unsettled.find(({ number }) => pageIndexOf(number) === index);
  return first !== undefined && (await storage.getItem(timelineKey(first.id))) !== null;
}

/** Any number of a damaged page may be on a customer's ticket, so none of them is free. */
function firstFreeNumber(pages: (Page | null)[]): number {
  const lastPage = pages.at(-1);
  if (!lastPage) return numbersOfPage(pages.length).first;
  const newest = lastPage.at(-1);
  return newest ? newest.number + 1 : numbersOfPage(pages.length - 1).first;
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
  const unsettled = settings?.unsettled ?? [];
  const pages = (await readPageTexts(storage, pageIndexOf(counter - 1) + 1)).map(decodePage);
  if (await pageIsLost(storage, pages.length, unsettled)) pages.push(null);

  const reset: Resettable[] = [];
  if (!settings && (settingsText !== null || pages.length > 0)) reset.push('settings');
  if (!recentTypes && recentText !== null) reset.push('recentTypes');

  const { language, theme, currency } = settings ?? defaults.preferences;
  const book: Book = {
    pages: pages.map((page) => page ?? []),
    damagedPages: range(pages.length).filter((index) => !pages[index]),
    nextOrderNumber: Math.max(counter, firstFreeNumber(pages)),
    recentTypes: recentTypes ?? defaults.recentTypes,
    preferences: { language, theme, currency },
  };
  return { book, reset, unsettled };
}
