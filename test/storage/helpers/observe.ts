import { openTimeline } from '@/store/reads';
import { selectOrder } from '@/store/selectors';

export const ordersOf = (store) => store.getState().book.pages.flat();

export const numbersOf = (store) => ordersOf(store).map(({ number }) => number);

/** Opens an order as its screen does. Gives its entries, or why there are none. */
export async function timelineOf(store, number) {
  await store.dispatch(openTimeline(number));
  const state = store.getState();
  return state.timelines[selectOrder(state, number).id];
}

/** What the store shows, in the reference's shape. It has the timelines opened so far. */
export function shownBy(store) {
  const { book, timelines: opened } = store.getState();
  const orders = {};
  const timelines = {};
  for (const order of ordersOf(store)) {
    const { id, number, customerName, serviceType, estimatedCost, note, status } = order;
    orders[number] = { customerName, serviceType, estimatedCost, note, status };
    if (opened[id] === 'timelineDamaged') timelines[number] = opened[id];
    if (!Array.isArray(opened[id])) continue;
    timelines[number] = opened[id].map(({ type, field, fromValue, toValue, text }) => ({
      type,
      field,
      fromValue,
      toValue,
      text,
    }));
  }
  return { orders, timelines, nextNumber: book.nextOrderNumber, preferences: book.preferences };
}
