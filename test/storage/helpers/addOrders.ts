import { createOrder } from '@/store/changes';

import { details, openShop } from '../../support/shop';

/** Starts the app on `storage` and saves `count` orders through it. */
export async function addOrders(storage, count, rest = {}) {
  const store = await openShop(storage);
  for (let added = 0; added < count; added += 1) {
    await store.dispatch(createOrder(details('Ana Ruiz', rest)));
  }
  return store;
}
