import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchIndex } from '@/hooks/useSearchIndex';
import { useShop, useShopDispatch } from '@/hooks/useShop';
import { queryTyped } from '@/store/slices/list';

import { SearchBox } from '../ui/SearchBox';

export function OrderSearch(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useShopDispatch();
  const query = useShop((state) => state.list.query);
  useSearchIndex();
  return (
    <SearchBox
      label={t('list.search')}
      placeholder={t('list.searchHint')}
      value={query}
      onChange={(typed) => dispatch(queryTyped(typed))}
    />
  );
}
