import type { ReactNode } from 'react';

import { DeadEnd } from '@/components/shell/DeadEnd';
import { backToOrders } from '@/components/shell/navigation';

export default function NotFoundRoute(): ReactNode {
  return <DeadEnd reason="pageNotFound" onPress={backToOrders} />;
}
