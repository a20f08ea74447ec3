import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ADD_BUTTON_ROOM, AddButton } from '@/components/list/AddButton';
import { FilterBar } from '@/components/list/FilterBar';
import { OrderList } from '@/components/list/OrderList';
import { OrderSearch } from '@/components/list/OrderSearch';
import { Screen } from '@/components/ui/Screen';
import { BarButton, BrandBar } from '@/components/ui/TopBar';

export default function OrderListRoute(): ReactNode {
  const { t } = useTranslation();
  const gear = (
    <BarButton
      glyph="settings"
      label={t('settings.title')}
      onPress={() => router.navigate('/settings')}
    />
  );
  const bar = (
    <BrandBar action={gear}>
      <OrderSearch />
    </BrandBar>
  );
  return (
    <Screen bar={bar} toastLift={ADD_BUTTON_ROOM}>
      {/* First, so that a keyboard or screen reader reaches it without passing every order. */}
      <AddButton />
      <FilterBar />
      <OrderList />
    </Screen>
  );
}
