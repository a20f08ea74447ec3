import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useScrollingColumn } from '@/components/ui/column';
import { Medallion } from '@/components/ui/Glyph';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { BackBar } from '@/components/ui/TopBar';
import { useFormats, useShop, useShopDispatch } from '@/hooks/useShop';
import { findCurrencies } from '@/locales/currencies';
import { changePreferences } from '@/store/changes';

export default function CurrencyRoute(): ReactNode {
  const { t } = useTranslation();
  const { tag } = useFormats();
  const dispatch = useShopDispatch();
  const current = useShop((state) => state.book.preferences.currency);
  const [first] = useState(current);
  const [query, setQuery] = useState('');

  async function choose(currency: string): Promise<void> {
    const outcome = await dispatch(changePreferences({ currency }));
    if (outcome !== 'failed') router.dismissTo('/settings');
  }

  const bar = (
    <BackBar title={t('settings.currency')}>
      <SearchBox label={t('settings.searchCurrencies')} value={query} onChange={setQuery} />
    </BackBar>
  );
  return (
    <Screen bar={bar}>
      <FlatList
        role="radiogroup"
        aria-label={t('settings.currency')}
        data={findCurrencies(tag, query, first)}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <View style={{ marginTop: 8 }}>
            <OptionRow
              option={{ value: code, label: code, detail: name, tint: 'pending' }}
              chosen={code === current}
              onChoose={choose}
            />
          </View>
        )}
        ListHeaderComponent={<Notice level="hint" body={t('settings.notConverted')} />}
        ListEmptyComponent={
          <Placard
            picture={<Medallion name="search" size={96} />}
            title={t('settings.noCurrencies')}
          />
        }
        windowSize={5}
        {...useScrollingColumn()}
      />
    </Screen>
  );
}
