import { changeStatus, deleteOrder } from '@/store/changes';

import { FaultyStorage, PLATFORMS } from '../support/faultyStorage';
import { openShop } from '../support/shop';
import { addOrders } from './helpers/addOrders';
import { numbersOf, timelineOf } from './helpers/observe';

describe.each(PLATFORMS)('on %s', (platform) => {
  let storage, store;
  const restart = () => openShop(storage.restarted().asInApp());

  beforeEach(async () => {
    storage = new FaultyStorage(platform);
    store = await addOrders(storage.asInApp(), 3);
  });

  test('three quick statuses make three entries, each starting where the last ended', async () => {
    storage.slow = true;
    const statuses = ['in_process', 'problem', 'completed'];
    await Promise.all(statuses.map((status) => store.dispatch(changeStatus(1, status))));
    expect(await timelineOf(await restart(), 1)).toMatchObject([
      { type: 'created' },
      { fromValue: 'pending', toValue: 'in_process' },
      { fromValue: 'in_process', toValue: 'problem' },
      { fromValue: 'problem', toValue: 'completed' },
    ]);
  });

  test('after #3 of three is deleted and the app restarts, the next order is #4', async () => {
    await store.dispatch(deleteOrder(3));
    expect(numbersOf(await addOrders(storage.restarted().asInApp(), 1))).toEqual([1, 2, 4]);
  });

  test('a delete that meets a full disk changes nothing, and works once there is room', async () => {
    storage.disk.full = true;
    expect(await store.dispatch(deleteOrder(2))).toBe('failed');
    expect(store.getState().toast).toEqual({ kind: 'failed', failure: 'writeFailed' });
    expect(numbersOf(store)).toEqual([1, 2, 3]);
    expect(await timelineOf(await restart(), 2)).toMatchObject([{ type: 'created' }]);

    storage.disk.full = false;
    expect(await store.dispatch(deleteOrder(2))).toBe('saved');
    expect(numbersOf(await restart())).toEqual([1, 3]);
  });
});
