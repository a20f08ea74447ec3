import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useShop, useShopDispatch } from '@/hooks/useShop';
import { selectHasOrders } from '@/store/selectors';
import { filtersCleared } from '@/store/slices/list';

import { openQuickAdd } from '../shell/navigation';
import { Button } from '../ui/Button';
import { useScrollingColumn } from '../ui/column';
import { Medallion } from '../ui/Glyph';
import { Placard } from '../ui/Placard';
import { ADD_BUTTON_ROOM } from './AddButton';
import { DamageNotices } from './DamageNotices';
import { TagsPicture } from './TagsPicture';

export function EmptyList(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useShopDispatch();
  const hasOrders = useShop(selectHasOrders);
  const hasUnreadOrders = useShop((state) => state.book.damagedPages.length > 0);
  return (
    <ScrollView {...useScrollingColumn({ top: 0, bottom: ADD_BUTTON_ROOM })}>
      <DamageNotices />
      {hasOrders && (
        <Placard picture={<Medallion name="search" size={96} />} title={t('list.noMatches')}>
          <Button
            kind="plain"
            label={t('list.clearFilters')}
            onPress={() => dispatch(filtersCleared())}
          />
        </Placard>
      )}
      {!hasOrders && !hasUnreadOrders && (
        <Placard picture={<TagsPicture />} title={t('list.empty')} body={t('list.emptyBody')}>
          <Button glyph="plus" label={t('list.addFirst')} onPress={openQuickAdd} />
        </Placard>
      )}
    </ScrollView>
  );
}
