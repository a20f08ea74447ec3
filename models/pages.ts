import sortedIndexBy from 'lodash/sortedIndexBy';

import type { Order } from './order';

/**
 * Orders are held in pages, in memory as in storage, so that a change copies, writes and searches
 * again one page however many orders the shop has. Part of the stored format.
 */
const PAGE_SIZE = 250;

/** The orders of one run of `PAGE_SIZE` numbers, lowest first. Never changed in place. */
export type Page = readonly Order[];

export function pageIndexOf(number: number): number {
  return Math.floor((number - 1) / PAGE_SIZE);
}

export function numbersOfPage(index: number): { first: number; last: number } {
  return { first: index * PAGE_SIZE + 1, last: (index + 1) * PAGE_SIZE };
}

function placeOf(page: Page, number: number): number {
  return sortedIndexBy<{ number: number }>(page, { number }, (order) => order.number);
}

export function findOrder(pages: readonly Page[], number: number): Order | undefined {
  const page = pages[pageIndexOf(number)] ?? [];
  const order = page[placeOf(page, number)];
  return order?.number === number ? order : undefined;
}

/** A copy of the page of `number`, with `order` under that number, or with none for null. */
export function pageWith(pages: readonly Page[], number: number, order: Order | null): Page {
  const page = [...(pages[pageIndexOf(number)] ?? [])];
  const place = placeOf(page, number);
  page.splice(place, page[place]?.number === number ? 1 : 0, ...(order ? [order] : []));
  return page;
}
