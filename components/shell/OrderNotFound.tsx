import type { ReactNode } from 'react';

import { DeadEnd } from './DeadEnd';
import { backToOrders } from './navigation';

export function OrderNotFound(): ReactNode {
  return <DeadEnd reason="orderNotFound" onPress={backToOrders} />;
}
