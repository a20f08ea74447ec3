import {
  DETAIL_FIELDS,
  type Order,
  type OrderDetails,
  type Status,
  type TimelineEntry,
} from './order';
import { tidy } from './text';

/** The moment of a change, and where its ids come from. */
export interface Stamp {
  at: string;
  newId: () => string;
}

/** An order after a change, with the entries that record it. */
export interface Revision {
  order: Order;
  entries: TimelineEntry[];
}

type Event = Pick<TimelineEntry, 'type'> &
  Partial<Pick<TimelineEntry, 'fromValue' | 'toValue' | 'field' | 'text'>>;

function record(order: Order, events: Event[], { at, newId }: Stamp): Revision {
  const blank = { fromValue: null, toValue: null, field: null, text: null };
  return {
    order: { ...order, updatedAt: at, timelineLength: order.timelineLength + events.length },
    entries: events.map((event) => ({ id: newId(), orderId: order.id, ...blank, ...event, at })),
  };
}

export function firstRevision(number: number, details: OrderDetails, stamp: Stamp): Revision {
  const order: Order = {
    id: stamp.newId(),
    number,
    ...details,
    status: 'pending',
    createdAt: stamp.at,
    updatedAt: stamp.at,
    completedAt: null,
    timelineLength: 0,
  };
  return record(order, [{ type: 'created' }], stamp);
}

export function withStatus(order: Order, status: Status, stamp: Stamp): Revision | null {
  if (status === order.status) return null;
  return record(
    { ...order, status, completedAt: status === 'completed' ? stamp.at : null },
    [{ type: 'status_changed', fromValue: order.status, toValue: status }],
    stamp,
  );
}

export function withDetails(order: Order, details: OrderDetails, stamp: Stamp): Revision | null {
  const logged = (value: string | number | null): string | null => String(value ?? '') || null;
  const events = DETAIL_FIELDS.filter((field) => order[field] !== details[field]).map(
    (field): Event => ({
      type: 'field_edited',
      field,
      fromValue: logged(order[field]),
      toValue: logged(details[field]),
    }),
  );
  return events.length > 0 ? record({ ...order, ...details }, events, stamp) : null;
}

export function withNote(order: Order, typed: string, stamp: Stamp): Revision | null {
  const text = tidy(typed);
  return text ? record(order, [{ type: 'note_added', text }], stamp) : null;
}
