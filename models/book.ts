import type { Order } from './order';
import { findOrder, type Page, pageIndexOf, pageWith } from './pages';
import type { Preferences } from './preferences';
import { type RecentType, withoutUnusedType, withRecentType } from './recentTypes';

/** All that the shop has saved, except the timelines, which are read one order at a time. */
export interface Book {
  pages: readonly Page[];
  /** Pages that could not be read. Each is empty in `pages` and is never written. */
  damagedPages: number[];
  nextOrderNumber: number;
  recentTypes: RecentType[];
  preferences: Preferences;
}

export function emptyBook(currency: string): Book {
  return {
    pages: [],
    damagedPages: [],
    nextOrderNumber: 1,
    recentTypes: [],
    preferences: { language: 'system', theme: 'system', currency },
  };
}

function withSlot(book: Book, number: number, order: Order | null): Book {
  const pages = [...book.pages];
  pages[pageIndexOf(number)] = pageWith(book.pages, number, order);
  const former = findOrder(book.pages, number)?.serviceType;
  if (former === order?.serviceType) return { ...book, pages };
  const kept = former ? withoutUnusedType(book.recentTypes, former, pages) : book.recentTypes;
  const recentTypes = order ? withRecentType(kept, order.serviceType, order.updatedAt) : kept;
  return { ...book, pages, recentTypes };
}

/** The book with a new or changed order in it. */
export function withOrder(book: Book, order: Order): Book {
  const nextOrderNumber = Math.max(book.nextOrderNumber, order.number + 1);
  return { ...withSlot(book, order.number, order), nextOrderNumber };
}

/** The counter stays where it is, so the number is never given out again. */
export function withoutOrder(book: Book, order: Order): Book {
  return withSlot(book, order.number, null);
}
