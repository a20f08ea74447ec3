import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardAnswers } from '@/hooks/useDiscardGuard';

import { Dialog } from './Dialog';

export function DiscardDialog(answers: DiscardAnswers): ReactNode {
  const { t } = useTranslation();

  return (
    <Dialog
      glyph="alert-circle"
      title={t('discard.question')}
      cancelLabel={t('discard.keep')}
      confirmLabel={t('discard.confirm')}
      {...answers}
    />
  );
}
