import { useEffect } from 'react';
import { AppState } from 'react-native';

import { readDevice } from '@/store/reads';

import { useShopDispatch } from './useShop';

const TICK_MS = 15_000;

/** Reads the clock and locale again as time passes and on each return to the foreground. */
export function useDeviceWatch(): void {
  const dispatch = useShopDispatch();
  useEffect(() => {
    const timer = setInterval(() => dispatch(readDevice()), TICK_MS);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(readDevice());
    });
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [dispatch]);
}
