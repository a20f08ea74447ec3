import isEqual from 'lodash/isEqual';

import { homeCurrency } from '@/locales/device';
import { emptyBook } from '@/models/book';
import type { Order } from '@/models/order';
import { findOrder } from '@/models/pages';
import type { Archive } from '@/storage/archive';

import type { Thunk } from '.';
import { bookOpened } from './events';
import { clockRead, localeChanged } from './slices/device';
import { startupBlocked } from './slices/startup';
import { type Timeline, timelineRead } from './slices/timelines';

export const readDevice = (): Thunk<void> => (dispatch, getState, tools) => {
  const locale = tools.readLocale();
  if (!isEqual(locale, getState().device.locale)) dispatch(localeChanged(locale));
  dispatch(clockRead(tools.now()));
};

/** Reads the stored orders. After a failed read it can be tried again. */
export const openBook = (): Thunk<Promise<void>> => (dispatch, getState, tools) =>
  tools.queue.runExclusive(async () => {
    const { startup, device } = getState();
    if (startup.phase === 'ready') return;
    const defaults = emptyBook(homeCurrency(device.locale));
    const opening = await tools.archive.open(defaults).catch(() => 'readFailed' as const);
    dispatch(typeof opening === 'string' ? startupBlocked(opening) : bookOpened(opening));
  });

/** Runs once, when the app starts. */
export const launch = (): Thunk<Promise<void>> => async (dispatch, _, tools) => {
  dispatch(readDevice());
  await tools.claimData((obstacle) => dispatch(startupBlocked(obstacle)));
  await dispatch(openBook());
};

export function fetchTimeline(archive: Archive, order: Order): Promise<Timeline> {
  return archive.readTimeline(order).then(
    (entries) => entries ?? 'timelineDamaged',
    () => 'timelineUnreadable',
  );
}

export const openTimeline =
  (number: number): Thunk<Promise<void>> =>
  (dispatch, getState, { queue, archive }) =>
    queue.runExclusive(async () => {
      const { book, timelines } = getState();
      const order = findOrder(book.pages, number);
      if (!order || Array.isArray(timelines[order.id])) return;
      dispatch(timelineRead({ orderId: order.id, timeline: await fetchTimeline(archive, order) }));
    });
