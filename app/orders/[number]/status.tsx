import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStatusOptions } from '@/components/orders/status';
import { OrderNotFound } from '@/components/shell/OrderNotFound';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { useExit } from '@/hooks/useExit';
import { useRouteOrder } from '@/hooks/useRouteOrder';
import { useFormats, useShopDispatch } from '@/hooks/useShop';
import type { Status } from '@/models/order';
import { changeStatus } from '@/store/changes';

export default function StatusRoute(): ReactNode {
  const { t } = useTranslation();
  const { lineStart, orderNumber, isolate } = useFormats();
  const dispatch = useShopDispatch();
  const statuses = useStatusOptions();
  const order = useRouteOrder();
  const exit = useExit();
  if (!order) return <OrderNotFound />;

  const close = (): void => exit.close(router.back);
  const choose = async (status: Status): Promise<void> => {
    const outcome = await dispatch(changeStatus(order.number, status, { offerUndo: true }));
    if (outcome !== 'failed') close();
  };

  return (
    <Sheet
      title={t('status.change')}
      subtitle={`${lineStart}${orderNumber(order.number)} · ${isolate(order.customerName)}`}
      exit={exit}
      onDismiss={close}
    >
      <OptionList
        label={t('status.change')}
        options={statuses}
        value={order.status}
        onChoose={choose}
      />
    </Sheet>
  );
}
