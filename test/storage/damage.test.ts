import range from 'lodash/range';

import {
  addNote,
  changePreferences,
  changeStatus,
  createOrder,
  deleteOrder,
  editOrder,
} from '@/store/changes';
import { openBook } from '@/store/reads';

import { FaultyDisk } from '../support/faultyDisk';
import { FaultyStorage } from '../support/faultyStorage';
import { details, openShop } from '../support/shop';
import { addOrders } from './helpers/addOrders';
import { numbersOf, ordersOf, timelineOf } from './helpers/observe';

const edited = (change) => (text) => JSON.stringify(change(JSON.parse(text)));
const withFirst = (fields) => edited(([first, ...rest]) => [{ ...first, ...fields }, ...rest]);
const withFields = (fields) => edited((value) => ({ ...value, ...fields }));

const cutShort = (text) => text.slice(0, -10);
const missing = () => undefined;
const UNREADABLE = [
  ['is cut short', cutShort],
  ['is null', () => 'null'],
  ['is another kind of value', () => '{"a":1}'],
  ['holds other things', () => '[1,null]'],
];
const LOST = [...UNREADABLE, ['is missing', missing]];

let sound, timelineKeys, storage, files;

// Three pages. The last change was the creation of #501, the only order of the third.
beforeAll(async () => {
  const first = new FaultyStorage('web');
  const store = await addOrders(first, 500, { serviceType: 'Hem' });
  await store.dispatch(changeStatus(1, 'completed'));
  await store.dispatch(changePreferences({ theme: 'dark', currency: 'EUR' }));
  await store.dispatch(createOrder(details('Lena')));
  sound = first.disk.files;
  timelineKeys = new Map(ordersOf(store).map(({ id, number }) => [number, `timeline:${id}`]));
});

beforeEach(() => {
  storage = new FaultyStorage('web', new FaultyDisk(sound));
  files = storage.disk.files;
});

function spoil(key, damage) {
  const text = damage(files.get(key));
  if (text === undefined) files.delete(key);
  else files.set(key, text);
  return text;
}

describe('a read that rejects', () => {
  test.each(range(5))('at place %i of the start blocks changes until a retry', async (skip) => {
    storage.disk.failRead(skip);
    const store = await addOrders(storage, 1);
    expect(store.getState().startup.phase).toBe('readFailed');
    expect(files).toEqual(sound);
    await store.dispatch(openBook());
    expect(numbersOf(store)).toEqual(range(1, 502));
  });

  test('on a timeline fails the change, and is tried again by the next', async () => {
    const store = await openShop(storage);
    storage.disk.failRead();
    expect(await store.dispatch(addNote(1, 'Called'))).toBe('failed');
    expect(store.getState().toast.failure).toBe('timelineUnreadable');
    expect(files).toEqual(sound);
    await store.dispatch(addNote(1, 'Called'));
    expect(await timelineOf(store, 1)).toHaveLength(3);
  });
});

describe('a page', () => {
  test.each([
    ...LOST,
    ['has an unknown status', withFirst({ status: 'lost' })],
    ['has a cost as text', withFirst({ estimatedCost: '45' })],
    ['has a date that is none', withFirst({ createdAt: 'soon' })],
    ['has a number of another page', withFirst({ number: 1 })],
    ['has a number twice', withFirst({ number: 252 })],
  ])('that %s is named and left alone, and the rest works', async (_, damage) => {
    const bytes = spoil('orders:1', damage);
    const store = await addOrders(storage, 1);
    await store.dispatch(deleteOrder(1));
    expect(store.getState().book.damagedPages).toEqual([1]);
    expect(numbersOf(await openShop(storage))).toEqual([...range(2, 251), 501, 502]);
    expect(files.get('orders:1')).toBe(bytes);
  });

  describe.each([
    ['is cut short', cutShort],
    ['is missing', missing],
  ])('that holds the newest order and %s', (_, damage) => {
    test('has new orders numbered after it', async () => {
      const bytes = spoil('orders:2', damage);
      await addOrders(storage, 1);
      const store = await openShop(storage);
      expect(numbersOf(store).slice(-2)).toEqual([500, 751]);
      expect(store.getState().book.damagedPages).toEqual([2]);
      expect(files.get('orders:2')).toBe(bytes);
    });

    test('keeps its timelines from the sweep for strays, so a repair brings all back', async () => {
      spoil('orders:2', damage);
      await addOrders(storage, 1);
      files.set('orders:2', sound.get('orders:2'));
      expect(await timelineOf(await openShop(storage), 501)).toMatchObject([{ type: 'created' }]);
    });
  });
});

describe.each([
  ...LOST,
  ['is too short', edited((entries) => entries.slice(0, 1))],
  ['has an unknown entry', withFirst({ type: 'paid' })],
  ['has a status change without statuses', withFirst({ type: 'status_changed' })],
  ['has an entry of another order', withFirst({ orderId: 'other' })],
])('a timeline that %s', (_, damage) => {
  test('says so, refuses changes to its order and allows Delete', async () => {
    spoil(timelineKeys.get(1), damage);
    const before = new Map(files);
    const store = await openShop(storage);
    for (const change of [
      changeStatus(1, 'problem'),
      editOrder(1, details('A')),
      addNote(1, 'A'),
    ]) {
      expect(await store.dispatch(change)).toBe('failed');
      expect(store.getState().toast.failure).toBe('timelineDamaged');
      expect(await timelineOf(store, 1)).toBe('timelineDamaged');
    }
    expect(files).toEqual(before);
    expect(await store.dispatch(changeStatus(2, 'problem'))).toBe('saved');
    expect(await store.dispatch(deleteOrder(1))).toBe('saved');
    expect(files.has(timelineKeys.get(1))).toBe(false);
  });
});

describe('the settings value', () => {
  test.each([
    ...LOST,
    ['has an unknown theme', withFields({ theme: 'sepia' })],
    ['has an absurd counter', withFields({ nextOrderNumber: 10_000_001 })],
  ])('that %s gives way to defaults, and the pages give the counter', async (_, damage) => {
    spoil('settings', damage);
    const store = await addOrders(storage, 1);
    expect(store.getState().startup.reset).toEqual(['settings']);
    expect(store.getState().book.preferences).toMatchObject({ theme: 'system', currency: 'USD' });
    expect(numbersOf(store)).toEqual(range(1, 503));
    expect((await openShop(storage)).getState().startup.reset).toEqual([]);
  });

  test('that is lost with the first two pages does not hide the third', async () => {
    for (const key of ['settings', 'orders', 'orders:1']) spoil(key, missing);
    const store = await addOrders(storage, 1);
    expect(numbersOf(store)).toEqual([501, 502]);
    expect(store.getState().book.damagedPages).toEqual([0, 1]);
  });

  test('that is lost leaves the counter no lower than the start of the last page', async () => {
    const store = await openShop(storage);
    for (const number of [501, 500, 499]) await store.dispatch(deleteOrder(number));
    spoil('settings', cutShort);
    expect((await openShop(storage)).getState().book.nextOrderNumber).toBe(501);
  });

  test('of a newer format blocks the app, which writes nothing', async () => {
    spoil('settings', withFields({ formatVersion: 2 }));
    storage.disk.failWrite('reject');
    const store = await addOrders(storage, 1);
    expect(await store.dispatch(changePreferences({ theme: 'light' }))).toBe('failed');
    expect(store.getState().startup.phase).toBe('newerFormat');
    expect(storage.disk.failedWrites).toBe(0);
  });
});

test.each(UNREADABLE)('a list of recent types that %s starts afresh', async (_, damage) => {
  spoil('recentTypes', damage);
  const store = await addOrders(storage, 1, { serviceType: 'Zip' });
  expect(store.getState().startup.reset).toEqual(['recentTypes']);
  expect(numbersOf(store)).toEqual(range(1, 503));
  expect((await openShop(storage)).getState().book.recentTypes).toMatchObject([{ value: 'Zip' }]);
});
