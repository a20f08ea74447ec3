import stored from '../fixtures/format1.json';
import { MemoryStorage } from '../support/memoryStorage';
import { openShop } from '../support/shop';
import { addOrders } from './helpers/addOrders';
import { numbersOf, ordersOf, timelineOf } from './helpers/observe';

// Shops hold data in this format, so every release must pass this test. Never rewrite the fixture.

const at = (dayAndTime) => `2027-01-${dayAndTime}:00.000Z`;
const columns = (rows, names) => rows.map((row) => names.map((name) => row[name]));

let storage, store;

beforeEach(async () => {
  storage = new MemoryStorage(Object.entries(stored));
  store = await openShop(storage);
});

test('every order opens with every field', () => {
  const orders = ordersOf(store);
  expect(
    columns(orders, ['number', 'customerName', 'serviceType', 'estimatedCost', 'note']),
  ).toEqual([
    [1, 'Ana Ruíz', 'Screen & "battery"', 8060, 'Blue case\nNo charger'],
    [2, 'محمد عبد الله', 'غسيل وكي', 0, 'قميصان'],
    [250, '王芳', '改裤脚', 9999999999, ''],
    [251, 'Łucja', '', null, ''],
  ]);
  expect(columns(orders, ['status', 'createdAt', 'updatedAt', 'completedAt'])).toEqual([
    ['completed', at('04T09:00'), at('04T13:00'), at('04T13:00')],
    ['problem', at('04T09:10'), at('04T14:00'), null],
    ['in_process', at('06T09:00'), at('06T10:00'), null],
    ['pending', at('06T11:00'), at('06T11:00'), null],
  ]);
});

test('every timeline opens with every entry', async () => {
  const timelines = await Promise.all([1, 2, 250, 251].map((number) => timelineOf(store, number)));
  const names = ['at', 'type', 'field', 'fromValue', 'toValue', 'text'];
  expect(timelines.map((entries) => columns(entries, names))).toEqual([
    [
      [at('04T09:00'), 'created', null, null, null, null],
      [at('04T10:00'), 'status_changed', null, 'pending', 'in_process', null],
      [at('04T11:00'), 'field_edited', 'customerName', 'Ana Ruiz', 'Ana Ruíz', null],
      [at('04T11:00'), 'field_edited', 'serviceType', 'Phone screen', 'Screen & "battery"', null],
      [at('04T11:00'), 'field_edited', 'estimatedCost', '4500', '8060', null],
      [at('04T11:00'), 'field_edited', 'note', null, 'Blue case\nNo charger', null],
      [at('04T12:00'), 'note_added', null, null, null, 'Called 📞'],
      [at('04T13:00'), 'status_changed', null, 'in_process', 'completed', null],
    ],
    [
      [at('04T09:10'), 'created', null, null, null, null],
      [at('04T14:00'), 'status_changed', null, 'pending', 'problem', null],
    ],
    [
      [at('06T09:00'), 'created', null, null, null, null],
      [at('06T10:00'), 'status_changed', null, 'pending', 'in_process', null],
    ],
    [[at('06T11:00'), 'created', null, null, null, null]],
  ]);
});

test('the settings and recent service types open, and nothing counts as damaged', () => {
  expect(store.getState()).toMatchObject({
    startup: { phase: 'ready', reset: [] },
    book: {
      damagedPages: [],
      preferences: { language: 'de', theme: 'dark', currency: 'EUR' },
      recentTypes: [
        { value: '改裤脚', lastUsedAt: at('06T09:00') },
        { value: 'Screen & "battery"', lastUsedAt: at('04T11:00') },
        { value: 'غسيل وكي', lastUsedAt: at('04T09:10') },
        { value: 'Phone screen', lastUsedAt: at('04T09:00') },
      ],
    },
  });
});

test('the deleted #252 is not given out again', async () => {
  expect(numbersOf(await addOrders(storage, 1))).toEqual([1, 2, 250, 251, 253]);
});
