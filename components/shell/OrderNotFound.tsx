import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DeadEnd } from './DeadEnd';

export const backToOrders = (): void => router.dismissTo('/');

export function OrderNotFound(): ReactNode {
  return <DeadEnd reason="orderNotFound" onPress={backToOrders} />;
}
