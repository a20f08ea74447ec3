import type { Order } from './order';
import { findOrder, type Page, pageIndexOf, pageWith } from './pages';
import type { Preferences } from './preferences';
import { type RecentType, withRecentType } from './recentTypes';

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
  return { ...book, pages };
}

/** The book with a new or changed order in it. */
export function withOrder(book: Book, order: Order): Book {
  const { number, serviceType, updatedAt } = order;
  const sameType = serviceType === findOrder(book.pages, number)?.serviceType;
  return {
    ...withSlot(book, number, order),
    nextOrderNumber: Math.max(book.nextOrderNumber, number + 1),
    recentTypes: sameType
      ? book.recentTypes
      : withRecentType(book.recentTypes, serviceType, updatedAt),
  };
}

/** The counter stays where it is, so the number is never given out again. */
export function withoutOrder(book: Book, order: Order): Book {
  return withSlot(book, order.number, null);
}
