import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOrderForm } from '@/hooks/useOrderForm';
import { useFormats, useShopDispatch } from '@/hooks/useShop';
import { draftOf } from '@/models/draft';
import type { Order } from '@/models/order';
import { editOrder } from '@/store/changes';

import { Button } from '../ui/Button';
import { useScrollingColumn } from '../ui/column';
import { DiscardDialog } from '../ui/DiscardDialog';
import { Screen } from '../ui/Screen';
import { BackBar } from '../ui/TopBar';
import { OrderFields } from './OrderFields';

export function EditForm({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { orderNumber, notation } = useFormats();
  const dispatch = useShopDispatch();
  const column = useScrollingColumn();
  const scroller = useRef<ScrollView>(null);
  const { form, edited } = useOrderForm(draftOf(order, notation));
  const [stage, setStage] = useState<'typing' | 'writing' | 'done'>('typing');
  const guard = useDiscardGuard(edited && stage !== 'done');

  // Leaves in an effect, so that the guard has been lifted by then.
  useEffect(() => {
    if (stage === 'done') router.back();
  }, [stage]);

  async function save(): Promise<void> {
    const details = stage === 'typing' && form.submit();
    if (!details) return;
    setStage('writing');
    const outcome = await dispatch(editOrder(order.number, details));
    setStage(outcome === 'failed' ? 'typing' : 'done');
  }

  return (
    <Screen
      bar={<BackBar title={t('form.editOrder', { number: orderNumber(order.number) })} />}
      footer={<Button label={t('action.save')} onPress={save} />}
    >
      <ScrollView
        ref={scroller}
        onLayout={() => form.hasFocus('note') && scroller.current?.scrollToEnd()}
        {...column}
      >
        <OrderFields form={form} frozen={stage !== 'typing'} withNote onSubmit={save} />
      </ScrollView>
      {guard.question && <DiscardDialog {...guard.question} />}
    </Screen>
  );
}
