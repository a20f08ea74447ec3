import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { useShop, useShopDispatch } from '@/hooks/useShop';
import { languageLabel } from '@/locales/languages';
import { LANGUAGE_CHOICES } from '@/models/preferences';
import { changePreferences } from '@/store/changes';

export default function LanguageRoute(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useShopDispatch();
  const current = useShop((state) => state.book.preferences.language);
  const options = LANGUAGE_CHOICES.map((value) => ({
    value,
    label: languageLabel(value, t),
    tint: 'pending' as const,
  }));

  return (
    <ChoiceSheet
      label={t('settings.language')}
      options={options}
      value={current}
      onChoose={(language) => dispatch(changePreferences({ language }))}
    />
  );
}
