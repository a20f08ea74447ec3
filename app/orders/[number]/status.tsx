import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStatusOptions } from '@/components/orders/status';
import { OrderNotFound } from '@/components/shell/OrderNotFound';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { useRouteOrder } from '@/hooks/useRouteOrder';
import { useFormats, useShopDispatch } from '@/hooks/useShop';
import { changeStatus } from '@/store/changes';

export default function StatusRoute(): ReactNode {
  const { t } = useTranslation();
  const { lineStart, orderNumber, isolate } = useFormats();
  const dispatch = useShopDispatch();
  const statuses = useStatusOptions();
  const order = useRouteOrder();
  if (!order) return <OrderNotFound />;

  return (
    <ChoiceSheet
      label={t('status.change')}
      subtitle={`${lineStart}${orderNumber(order.number)} · ${isolate(order.customerName)}`}
      options={statuses}
      value={order.status}
      onChoose={(status) => dispatch(changeStatus(order.number, status, { offerUndo: true }))}
    />
  );
}
