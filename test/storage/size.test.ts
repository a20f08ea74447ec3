import range from 'lodash/range';

import { MAX_LENGTH } from '@/models/order';
import { addNote, deleteOrder } from '@/store/changes';

import { FaultyStorage } from '../support/faultyStorage';
import { openShop } from '../support/shop';
import { addOrders } from './helpers/addOrders';
import { numbersOf, ordersOf, timelineOf } from './helpers/observe';

/** Three bytes a character, the most that typed text takes for each UTF-16 unit. */
const LONGEST_NOTE = '王'.repeat(MAX_LENGTH.note);

describe("under Android's limit on the size of a value", () => {
  test.each([
    ['5,000 orders with the longest notes', 5000, LONGEST_NOTE],
    ['50,000 orders', 50_000, ''],
  ])('%s save and reopen', async (_, count, note) => {
    const storage = new FaultyStorage('android');
    await addOrders(storage, count, { note });
    const store = await openShop(storage.restarted());
    expect(numbersOf(store)).toEqual(range(1, count + 1));
    expect(ordersOf(store).every((order) => order.note === note)).toBe(true);
    expect(await timelineOf(store, count)).toMatchObject([{ type: 'created' }]);
  });

  test('a timeline refuses entries before it grows too long to read', async () => {
    const storage = new FaultyStorage('android');
    const store = await addOrders(storage, 1);
    await timelineOf(store, 1);
    const note = LONGEST_NOTE.repeat(20);
    const outcomes = await Promise.all(range(70).map(() => store.dispatch(addNote(1, note))));
    expect(outcomes.lastIndexOf('saved') + 1).toBe(63);
    expect(store.getState().toast).toEqual({ kind: 'failed', failure: 'timelineFull' });

    const reopened = await openShop(storage.restarted());
    expect(await timelineOf(reopened, 1)).toHaveLength(64);
    expect(await reopened.dispatch(deleteOrder(1))).toBe('saved');
  });
});
