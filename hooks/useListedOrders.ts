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
 * The orders to list. In a new view the `rowsInView` at the top change at once; the rows below the
 * screen follow in a render that the next keystroke may interrupt.
 */
export function useListedOrders(rowsInView: number): Listed {
  const orders = useShop(selectListedOrders);
  const view = useShop(({ list, book }) => [book.nextOrderNumber, list.filter, list.query].join());
  const earlierOrders = useDeferredValue(orders);
  const earlierView = useDeferredValue(view);
  if (earlierView === view) return { orders, view };
  const belowScreen = earlierOrders.slice(rowsInView, orders.length);
  return { orders: orders.slice(0, rowsInView).concat(belowScreen), view };
}
