import { useEffect } from 'react';

import type { Order } from '@/models/order';
import { openTimeline } from '@/store/reads';
import type { Timeline } from '@/store/slices/timelines';

import { useShop, useShopDispatch } from './useShop';

/** The order's timeline; undefined until it has been read. */
export function useTimeline({ id, number }: Order): Timeline | undefined {
  const dispatch = useShopDispatch();
  useEffect(() => {
    void dispatch(openTimeline(number));
  }, [dispatch, number]);
  return useShop((state) => state.timelines[id]);
}
