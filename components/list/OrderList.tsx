import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, useWindowDimensions } from 'react-native';

import { useListedOrders } from '@/hooks/useListedOrders';
import type { Order } from '@/models/order';

import { useScrollingColumn } from '../ui/column';
import { ADD_BUTTON_ROOM } from './AddButton';
import { DamageNotices } from './DamageNotices';
import { EmptyList } from './EmptyList';
import { OrderRow, ROW_PITCH } from './OrderRow';

/** The least that the top bar and the filters take. */
const ABOVE_LIST = 200;

const renderRow: ListRenderItem<Order> = ({ item }) => <OrderRow order={item} />;

/** Rows hold no state, so a search changes the text of those drawn instead of drawing new ones. */
const keyByPlace = (_: Order, place: number): string => String(place);

export function OrderList(): ReactNode {
  const { t } = useTranslation();
  const column = useScrollingColumn({ top: 0, bottom: ADD_BUTTON_ROOM });
  const rowsInView = Math.max(
    Math.ceil((useWindowDimensions().height - ABOVE_LIST) / ROW_PITCH),
    1,
  );
  const { orders, view } = useListedOrders(rowsInView);
  const list = useRef<FlatList<Order>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  if (orders.length === 0) return <EmptyList />;
  return (
    <FlatList
      ref={list}
      role="list"
      aria-label={t('orders', { count: orders.length })}
      data={orders}
      renderItem={renderRow}
      keyExtractor={keyByPlace}
      initialNumToRender={rowsInView}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={<DamageNotices role="listitem" />}
      {...column}
    />
  );
}
