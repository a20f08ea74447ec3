import { useDeferredValue } from 'react';

import type { Order } from '@/models/order';
import { selectListedOrders } from '@/store/selectors';

import { useShop } from './useShop';

interface Listed {
  orders: Order[];
  /** Changes with each new query, filter or order: whenever the list starts again from the top. */
  view: string;
}

/**
 * The orders to list. In a new view the `rowsInView` at the top change at once. All else follows in
 * a render that input may interrupt: rows below the screen, and a row changed from another screen.
 */
export function useListedOrders(rowsInView: number): Listed {
  const orders = useShop(selectListedOrders);
  const view = useShop(({ list, book }) => [book.nextOrderNumber, list.filter, list.query].join());
  const earlierOrders = useDeferredValue(orders);
  const earlierView = useDeferredValue(view);
  if (earlierView === view) return { orders: earlierOrders, view };
  const belowScreen = earlierOrders.slice(rowsInView, orders.length);
  return { orders: orders.slice(0, rowsInView).concat(belowScreen), view };
}
