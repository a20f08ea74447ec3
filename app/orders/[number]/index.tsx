import { type ReactNode, useEffect, useState } from 'react';

import { OrderDetail } from '@/components/detail/OrderDetail';
import { backToOrders } from '@/components/shell/navigation';
import { OrderNotFound } from '@/components/shell/OrderNotFound';
import { useRouteOrder } from '@/hooks/useRouteOrder';
import { useShopDispatch } from '@/hooks/useShop';
import { deleteOrder } from '@/store/changes';

export default function OrderRoute(): ReactNode {
  const dispatch = useShopDispatch();
  const order = useRouteOrder();
  const [deleteAsked, setDeleteAsked] = useState(false);
  const deletedHere = deleteAsked && !order;

  useEffect(() => {
    if (deletedHere) backToOrders();
  }, [deletedHere]);

  if (deletedHere) return null;
  if (!order) return <OrderNotFound />;
  return (
    <OrderDetail
      key={order.id}
      order={order}
      onDelete={() => {
        setDeleteAsked(true);
        void dispatch(deleteOrder(order.number));
      }}
    />
  );
}
