import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { About } from '@/components/settings/About';
import { SettingLink } from '@/components/settings/SettingLink';
import { useScrollingColumn } from '@/components/ui/column';
import { Copy } from '@/components/ui/Copy';
import { Pile } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { BackBar } from '@/components/ui/TopBar';
import { useShop, useShopDispatch } from '@/hooks/useShop';
import { languageLabel } from '@/locales/languages';
import { THEME_CHOICES } from '@/models/preferences';
import { changePreferences } from '@/store/changes';

const THEME_GLYPHS = { system: 'smartphone', light: 'sun', dark: 'moon' } as const;

const Heading = styled(Copy).attrs({
  role: 'heading',
  $style: 'chip',
  $color: 'subtle',
})`
  margin: 2px 4px -4px;
`;

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useShopDispatch();
  const { theme, language, currency } = useShop((state) => state.book.preferences);
  const themes = THEME_CHOICES.map((value) => ({
    value,
    label: t(`settings.${value}`),
    glyph: THEME_GLYPHS[value],
    tint: 'action' as const,
  }));

  return (
    <Screen bar={<BackBar title={t('settings.title')} />}>
      <ScrollView {...useScrollingColumn()}>
        <Pile>
          <Heading aria-level={2}>{t('settings.theme')}</Heading>
          <Segments
            label={t('settings.theme')}
            options={themes}
            value={theme}
            onChoose={(chosen) => dispatch(changePreferences({ theme: chosen }))}
          />
          <SettingLink
            glyph="globe"
            label={t('settings.language')}
            value={languageLabel(language, t)}
            href="/settings/language"
          />
          <SettingLink
            glyph="dollar-sign"
            label={t('settings.currency')}
            value={currency}
            href="/settings/currency"
          />
          <Heading aria-level={2}>{t('settings.about')}</Heading>
          <About />
        </Pile>
      </ScrollView>
    </Screen>
  );
}
