import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { changeStatus } from '@/store/changes';
import { toastEnded } from '@/store/slices/toast';

import { useFormats, useShop, useShopDispatch } from './useShop';

/** Long enough to copy a number onto a tag, or to reach Undo. */
const SHOWN_MS = 6000;

interface ToastView {
  message: string;
  failed: boolean;
  action?: { label: string; run: () => void };
}

export function useToast(): ToastView | null {
  const { t } = useTranslation();
  const { orderNumber } = useFormats();
  const dispatch = useShopDispatch();
  const toast = useShop((state) => state.toast);
  if (!toast) return null;
  if (toast.kind === 'failed') return { message: t(`failure.${toast.failure}`), failed: true };
  const number = orderNumber(toast.number);
  if (toast.kind !== 'moved')
    return { message: t(`toast.${toast.kind}`, { number }), failed: false };
  return {
    message: t('toast.moved', { number, status: t(`status.${toast.to}`) }),
    failed: false,
    action: {
      label: t('action.undo'),
      run: () => dispatch(changeStatus(toast.number, toast.from)),
    },
  };
}

/** Announces each toast and ends it, once, whichever screen shows it. */
export function useToastLifetime(): void {
  const dispatch = useShopDispatch();
  const toast = useShop((state) => state.toast);
  const message = useToast()?.message;
  useEffect(() => {
    if (!toast || !message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dispatch(toastEnded()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast, message]);
}
