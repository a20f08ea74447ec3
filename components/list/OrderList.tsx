import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShop } from '@/hooks/useShop';
import type { Order } from '@/models/order';
import { selectListedOrders } from '@/store/selectors';

import { useScrollingColumn } from '../ui/column';
import { Fill } from '../ui/layout';
import { ADD_BUTTON_ROOM } from './AddButton';
import { DamageNotices } from './DamageNotices';
import { EmptyList } from './EmptyList';
import { OrderRow } from './OrderRow';

/** The list keeps a layout for every item that it is given, so it gets them as scrolling needs. */
const BATCH = 50;

const renderRow: ListRenderItem<Order> = ({ item }) => <OrderRow order={item} />;

export function OrderList(): ReactNode {
  const { t } = useTranslation();
  const column = useScrollingColumn({ top: 0, bottom: ADD_BUTTON_ROOM });
  const orders = useShop(selectListedOrders);

  // A new query, filter or order starts the list again from the top.
  const view = useShop(({ list, book }) => [book.nextOrderNumber, list.filter, list.query].join());
  const [reach, setReach] = useState({ view, length: BATCH });
  const length = reach.view === view ? reach.length : BATCH;
  const list = useRef<FlashListRef<Order>>(null);
  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [view]);

  if (orders.length === 0) return <EmptyList />;
  return (
    <Fill role="list" aria-label={t('orders', { count: orders.length })}>
      <FlashList
        ref={list}
        data={orders.slice(0, length)}
        renderItem={renderRow}
        onEndReached={() => length < orders.length && setReach({ view, length: length * 2 })}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={DamageNotices}
        {...column}
      />
    </Fill>
  );
}
