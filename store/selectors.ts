import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import { activeLanguage } from '@/locales/device';
import { createFormats } from '@/locales/formats';
import type { Order } from '@/models/order';
import { findOrder } from '@/models/pages';
import type { Language } from '@/models/preferences';
import { listMatches, type Matches, search } from '@/models/search';

import type { State } from '.';

// The default cache would keep the results of every query typed since the last save.
const latestOnly = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<State>();

const selectMatches = latestOnly(
  [(state) => state.book.pages, (state) => state.list.query],
  search,
);

export const selectListedOrders = latestOnly(
  [selectMatches, (state) => state.list.filter],
  listMatches,
);

export const selectCounts = (state: State): Matches['counts'] => selectMatches(state).counts;

export const selectHasOrders = (state: State): boolean =>
  state.book.pages.some((page) => page.length > 0);

export const selectOrder = (state: State, number: number): Order | undefined =>
  findOrder(state.book.pages, number);

export const selectLanguage = (state: State): Language =>
  activeLanguage(state.book.preferences.language, state.device.locale);

export const selectFormats = latestOnly(
  [selectLanguage, (state) => state.device.locale, (state) => state.book.preferences.currency],
  createFormats,
);
