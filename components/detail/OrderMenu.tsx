import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useShop';

import { Dialog } from '../ui/Dialog';
import { Menu, type MenuItem } from '../ui/Menu';
import { BarButton } from '../ui/TopBar';

interface OrderMenuProps {
  number: number;
  editable: boolean;
  onDelete: () => void;
}

export function OrderMenu({ number, editable, onDelete }: OrderMenuProps): ReactNode {
  const { t } = useTranslation();
  const { orderNumber } = useFormats();
  const [open, setOpen] = useState<'menu' | 'confirmation'>();
  const close = (): void => setOpen(undefined);
  const edit: MenuItem = {
    label: t('action.edit'),
    glyph: 'edit-2',
    onPress: () => router.navigate(`/orders/${number}/edit`),
  };
  const remove: MenuItem = {
    label: t('action.delete'),
    glyph: 'trash-2',
    color: 'error',
    onPress: () => setOpen('confirmation'),
  };

  return (
    <>
      <BarButton
        glyph="more-vertical"
        label={t('order.menu')}
        aria-expanded={open === 'menu'}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Menu
          label={t('order.menu')}
          items={editable ? [edit, remove] : [remove]}
          onClosed={close}
        />
      )}
      {open === 'confirmation' && (
        <Dialog
          glyph="trash-2"
          title={t('order.confirmDelete', { number: orderNumber(number) })}
          cancelLabel={t('action.cancel')}
          confirmLabel={t('action.delete')}
          onCancel={close}
          onConfirm={() => {
            close();
            onDelete();
          }}
        />
      )}
    </>
  );
}
