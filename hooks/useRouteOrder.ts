import { useLocalSearchParams } from 'expo-router';

import type { Order } from '@/models/order';
import { selectOrder } from '@/store/selectors';

import { useShop } from './useShop';

/** The order that the route's address names, if it exists. */
export function useRouteOrder(): Order | undefined {
  const { number } = useLocalSearchParams<{ number: string }>();
  return useShop((state) => selectOrder(state, Number(number)));
}
