import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { styled } from 'styled-components/native';

import { size, type TintName } from '@/constants/theme';
import { useShop, useShopDispatch } from '@/hooks/useShop';
import { type Filter, FILTERS } from '@/models/search';
import { selectCounts } from '@/store/selectors';
import { filterChosen } from '@/store/slices/list';

import { radio } from '../ui/choice';
import { centeredColumn } from '../ui/column';
import { Copy } from '../ui/Copy';
import { centered, outlined } from '../ui/layout';
import { Tappable } from '../ui/Tappable';

const Tile = styled(Tappable)<{ $tint?: TintName }>`
  ${centered}
  ${outlined}
  flex-grow: 1;
  min-width: 46px;
  min-height: 54px;
  padding: 4px 5px;
`;

/** Apart from its tile, so that a keystroke renders five numbers and nothing around them. */
function Count({ filter }: { filter: Filter }): ReactNode {
  return useShop((state) => selectCounts(state)[filter]);
}

function FilterTile({ filter }: { filter: Filter }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useShopDispatch();

  const chosen = useShop((state) => state.list.filter === filter);
  const tint = chosen ? 'action' : undefined;
  const statusTint = filter === 'all' ? undefined : filter;
  return (
    <Tile $tint={tint} {...radio(chosen, () => dispatch(filterChosen(filter)))}>
      <Copy $style="title" $tint={tint ?? statusTint} $tabular>
        <Count filter={filter} />
      </Copy>
      <Copy $style="tab" $color="subtle" $tint={tint}>
        {t(`status.${filter}`)}
      </Copy>
    </Tile>
  );
}

export function FilterBar(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('list.filter')} style={centeredColumn}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          flexGrow: 1,
          gap: 5,
          paddingHorizontal: size.gutter,
          paddingVertical: 12,
        }}
      >
        {FILTERS.map((filter) => (
          <FilterTile key={filter} filter={filter} />
        ))}
      </ScrollView>
    </View>
  );
}
