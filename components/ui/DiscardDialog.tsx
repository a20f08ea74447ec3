import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { Dialog } from './Dialog';

export function DiscardDialog({ guard: { question } }: { guard: DiscardGuard }): ReactNode {
  const { t } = useTranslation();
  if (!question) return null;
  return (
    <Dialog
      glyph="alert-circle"
      title={t('discard.question')}
      cancelLabel={t('discard.keep')}
      confirmLabel={t('discard.confirm')}
      {...question}
    />
  );
}
