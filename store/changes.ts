import isEqual from 'lodash/isEqual';

import { withOrder, withoutOrder } from '@/models/book';
import type { Order, OrderDetails, Status } from '@/models/order';
import { findOrder } from '@/models/pages';
import type { Preferences } from '@/models/preferences';
import {
  firstRevision,
  type Revision,
  type Stamp,
  withDetails,
  withNote,
  withStatus,
} from '@/models/revision';

import type { Receipt } from './events';
import { type Change, queued } from './queue';
import { fetchTimeline } from './reads';

export function createOrder(details: OrderDetails): Change {
  return queued(async ({ state: { book: before }, archive, stamp }) => {
    const { order, entries } = firstRevision(before.nextOrderNumber, details, stamp);
    const after = withOrder(before, order);
    await archive.add({ before, after, order }, entries);
    const receipt: Receipt = { kind: 'created', number: order.number };
    return { book: after, receipt };
  });
}

function reviseOrder(
  number: number,
  revise: (order: Order, stamp: Stamp) => Revision | null,
  receiptFor?: (previous: Order) => Receipt,
): Change {
  return queued(async ({ state: { book: before, timelines }, archive, stamp }) => {
    const previous = findOrder(before.pages, number);
    const revision = previous && revise(previous, stamp);
    if (!previous || !revision) return null;
    const known = timelines[previous.id];
    const earlier = Array.isArray(known) ? known : await fetchTimeline(archive, previous);
    if (typeof earlier === 'string') return earlier;

    const { order } = revision;
    const entries = [...earlier, ...revision.entries];
    const after = withOrder(before, order);
    await archive.update({ before, after, order }, entries);
    const receipt = receiptFor?.(previous);
    return { book: after, timeline: { orderId: order.id, entries }, receipt };
  });
}

export function changeStatus(number: number, to: Status, { offerUndo = false } = {}): Change {
  return reviseOrder(
    number,
    (order, stamp) => withStatus(order, to, stamp),
    offerUndo ? ({ status }) => ({ kind: 'moved', number, from: status, to }) : undefined,
  );
}

export function editOrder(number: number, details: OrderDetails): Change {
  return reviseOrder(number, (order, stamp) => withDetails(order, details, stamp));
}

export function addNote(number: number, text: string): Change {
  return reviseOrder(number, (order, stamp) => withNote(order, text, stamp));
}

export function deleteOrder(number: number): Change {
  return queued(async ({ state: { book: before }, archive }) => {
    const order = findOrder(before.pages, number);
    if (!order) return null;
    const after = withoutOrder(before, order);
    await archive.remove({ before, after, order });
    const receipt: Receipt = { kind: 'deleted', number };
    return { book: after, timeline: { orderId: order.id, entries: null }, receipt };
  });
}

export function changePreferences(chosen: Partial<Preferences>): Change {
  return queued(async ({ state: { book: before }, archive }) => {
    const after = { ...before, preferences: { ...before.preferences, ...chosen } };
    if (isEqual(after.preferences, before.preferences)) return null;
    await archive.saveSettings(after);
    return { book: after };
  });
}
