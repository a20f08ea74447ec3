import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, useWindowDimensions } from 'react-native';

import { useShop } from '@/hooks/useShop';
import type { Order } from '@/models/order';
import { selectListedOrders } from '@/store/selectors';

import { useScrollingColumn } from '../ui/column';
import { ADD_BUTTON_ROOM } from './AddButton';
import { DamageNotices } from './DamageNotices';
import { EmptyList } from './EmptyList';
import { OrderRow } from './OrderRow';

const renderRow: ListRenderItem<Order> = ({ item }) => <OrderRow order={item} />;

export function OrderList(): ReactNode {
  const { t } = useTranslation();
  const column = useScrollingColumn({ top: 0, bottom: ADD_BUTTON_ROOM });
  const orders = useShop(selectListedOrders);
  const rowsInView = Math.ceil((useWindowDimensions().height - 206) / 94);
  // A new query, filter or order starts the list again from the top.
  const view = useShop(({ list, book }) => [book.nextOrderNumber, list.filter, list.query].join());

  if (orders.length === 0) return <EmptyList />;
  return (
    <FlatList
      key={view}
      role="list"
      aria-label={t('orders', { count: orders.length })}
      data={orders}
      renderItem={renderRow}
      initialNumToRender={rowsInView}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={<DamageNotices role="listitem" />}
      {...column}
    />
  );
}
