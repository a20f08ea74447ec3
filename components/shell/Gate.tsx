import type { PropsWithChildren, ReactNode } from 'react';

import { useShop, useShopDispatch } from '@/hooks/useShop';
import { useToastLifetime } from '@/hooks/useToast';
import { openBook } from '@/store/reads';

import { DeadEnd } from './DeadEnd';

/** Shows the app only once its data is open, so that no screen takes unread data for none. */
export function Gate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useShopDispatch();
  const phase = useShop((state) => state.startup.phase);
  useToastLifetime();
  if (phase === 'opening') return null;
  if (phase === 'ready') return children;
  const retry = phase === 'readFailed' ? () => dispatch(openBook()) : undefined;
  return <DeadEnd reason={phase} onPress={retry} />;
}
