import { oncePerObject } from './oncePerObject';
import { type Order, STATUSES } from './order';
import { findOrder, type Page } from './pages';
import { fold } from './text';

export const FILTERS = ['all', ...STATUSES] as const;
export type Filter = (typeof FILTERS)[number];

/** One page's matches under each filter, newest first. */
type PageMatches = Record<Filter, Order[]>;

export interface Matches {
  counts: Record<Filter, number>;
  /** Newest page first. */
  byPage: PageMatches[];
  /** The order whose number is the whole query. */
  exact: Order | undefined;
}

/** Folded text has no line breaks, so no query can match across two fields. */
const textOfOrder = oncePerObject(({ customerName, serviceType, note, number }: Order) =>
  [fold(customerName), fold(serviceType), fold(note), `#${number}`].join('\n'),
);

/** The page's folded text. Calling it ahead of time takes that work off the first keystroke. */
export const indexPage = oncePerObject((page: Page) => page.map(textOfOrder));

/** After a save, only the page that was replaced is searched again. */
const lastSearch = new WeakMap<Page, { needle: string; matches: PageMatches }>();

function searchPage(page: Page, needle: string): PageMatches {
  const last = lastSearch.get(page);
  if (last?.needle === needle) return last.matches;
  const texts = needle ? indexPage(page) : null;
  const matches: PageMatches = { all: [], pending: [], in_process: [], completed: [], problem: [] };
  for (let place = page.length - 1; place >= 0; place--) {
    if (texts && !texts[place]!.includes(needle)) continue;
    const order = page[place]!;
    matches.all.push(order);
    matches[order.status].push(order);
  }
  lastSearch.set(page, { needle, matches });
  return matches;
}

export function search(pages: readonly Page[], query: string): Matches {
  const needle = fold(query);
  const byPage = pages.map((page) => searchPage(page, needle)).reverse();
  const counts = { all: 0, pending: 0, in_process: 0, completed: 0, problem: 0 };
  for (const filter of FILTERS) {
    for (const matches of byPage) counts[filter] += matches[filter].length;
  }
  const number = /^#?([1-9]\d*)$/.exec(needle)?.[1];
  return { counts, byPage, exact: number ? findOrder(pages, Number(number)) : undefined };
}

/** The matches under one filter, newest first, after the order that the query names exactly. */
export function listMatches({ byPage, exact }: Matches, filter: Filter): Order[] {
  const orders = ([] as Order[]).concat(...byPage.map((matches) => matches[filter]));
  const place = exact ? orders.indexOf(exact) : -1;
  if (place > 0) orders.unshift(...orders.splice(place, 1));
  return orders;
}
