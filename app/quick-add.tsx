import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderFields } from '@/components/form/OrderFields';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useExit } from '@/hooks/useExit';
import { useQuickAdd } from '@/hooks/useQuickAdd';
import { useFormats } from '@/hooks/useShop';

export default function QuickAddRoute(): ReactNode {
  const { t } = useTranslation();
  const { isolate } = useFormats();
  const exit = useExit();
  const close = (): void => exit.close(router.back);
  const { form, heldBack, unsaved, frozen, save, saveAndAddAnother } = useQuickAdd(close);
  const guard = useDiscardGuard(unsaved && exit.open);
  const waiting = heldBack.map((draft) => isolate(draft.customerName)).join(', ');

  return (
    <Sheet
      title={t('form.newOrder')}
      exit={exit}
      onDismiss={() => guard.attempt(close)}
      onReady={() => form.focus('customerName')}
      isTypingAtEnd={() => form.hasFocus('note')}
      dialog={guard.question && <DiscardDialog {...guard.question} />}
      buttons={
        <>
          <Button grow kind="plain" label={t('form.saveAndAdd')} onPress={saveAndAddAnother} />
          <Button grow label={t('action.save')} onPress={save} />
        </>
      }
    >
      {waiting !== '' && <Notice level="fault" body={`${t('form.heldBack')} ${waiting}`} />}
      <OrderFields form={form} frozen={frozen} onSubmit={save} />
    </Sheet>
  );
}
