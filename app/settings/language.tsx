import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { useExit } from '@/hooks/useExit';
import { useShop, useShopDispatch } from '@/hooks/useShop';
import { LANGUAGE_NAMES } from '@/locales/languages';
import { LANGUAGE_CHOICES, type Preferences } from '@/models/preferences';
import { changePreferences } from '@/store/changes';

export default function LanguageRoute(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useShopDispatch();
  const current = useShop((state) => state.book.preferences.language);
  const exit = useExit();
  const close = (): void => exit.close(router.back);
  const options = LANGUAGE_CHOICES.map((value) => ({
    value,
    label: value === 'system' ? t('settings.system') : LANGUAGE_NAMES[value],
    tint: 'pending' as const,
  }));

  async function choose(language: Preferences['language']): Promise<void> {
    if ((await dispatch(changePreferences({ language }))) !== 'failed') close();
  }

  return (
    <Sheet title={t('settings.language')} exit={exit} onDismiss={close}>
      <OptionList
        label={t('settings.language')}
        options={options}
        value={current}
        onChoose={choose}
      />
    </Sheet>
  );
}
