import { randomUUID } from 'node:crypto';

import type { OrderDetails } from '@/models/order';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { createShopStore, type ShopStore } from '@/store';
import { launch } from '@/store/reads';
import type { Services } from '@/store/services';

import { deviceIn } from './locale';

/** Starts the real store on `storage`, as a launch of the app does. */
export async function openShop(
  storage: KeyValueStore,
  overrides: Partial<Services> = {},
): Promise<ShopStore> {
  const store = createShopStore({
    storage,
    now: Date.now,
    newId: randomUUID,
    readLocale: () => deviceIn('en-US'),
    claimData: async () => {},
    signalSaved: () => {},
    ...overrides,
  });
  await store.dispatch(launch());
  return store;
}

export function details(customerName: string, rest: Partial<OrderDetails> = {}): OrderDetails {
  return { customerName, serviceType: '', estimatedCost: null, note: '', ...rest };
}
