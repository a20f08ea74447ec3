import type { ReactNode } from 'react';

import { EditForm } from '@/components/form/EditForm';
import { OrderNotFound } from '@/components/shell/OrderNotFound';
import { useRouteOrder } from '@/hooks/useRouteOrder';

export default function EditRoute(): ReactNode {
  const order = useRouteOrder();
  return order ? <EditForm key={order.id} order={order} /> : <OrderNotFound />;
}
