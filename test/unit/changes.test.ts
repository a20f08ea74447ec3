import { addNote, changeStatus, createOrder, deleteOrder, editOrder } from '@/store/changes';
import { openTimeline } from '@/store/reads';
import { selectListedOrders, selectOrder } from '@/store/selectors';
import { filterChosen, queryTyped } from '@/store/slices/list';

import { MemoryStorage } from '../support/memoryStorage';
import { details, openShop } from '../support/shop';

const ANA = details('Ana Ruiz', { serviceType: 'Phone screen', estimatedCost: 4500 });
const at = (time) => `2027-01-07T${time}:00.000Z`;

let storage, store, time, signalSaved;
const order = () => selectOrder(store.getState(), 1);
const timeline = () => store.getState().timelines[order().id];

beforeEach(async () => {
  time = '09:00';
  storage = new MemoryStorage();
  signalSaved = jest.fn();
  store = await openShop(storage, { now: () => Date.parse(at(time)), signalSaved });
  await store.dispatch(createOrder(ANA));
  await store.dispatch(openTimeline(1));
  time = '10:00';
});

test('a new order is pending and has one "created" entry', () => {
  expect(order()).toMatchObject({ ...ANA, status: 'pending', completedAt: null });
  expect(timeline()).toMatchObject([{ type: 'created', orderId: order().id, at: at('09:00') }]);
});

test('entering completed sets completedAt, and leaving it clears it', async () => {
  await store.dispatch(changeStatus(1, 'completed'));
  expect(order()).toMatchObject({ completedAt: at('10:00'), updatedAt: at('10:00') });
  time = '11:00';
  await store.dispatch(addNote(1, 'Called'));
  expect(order()).toMatchObject({ completedAt: at('10:00'), updatedAt: at('11:00') });
  await store.dispatch(changeStatus(1, 'problem'));
  expect(order()).toMatchObject({ completedAt: null, createdAt: at('09:00') });
});

test.each([
  ['the same status', changeStatus(1, 'pending')],
  ['an edit that changes nothing', editOrder(1, ANA)],
  ['an empty note', addNote(1, ' \n\u200b ')],
  ['a change to an order that is gone', changeStatus(2, 'problem')],
])('%s writes nothing', async (_, change) => {
  const before = new Map(storage.values);
  expect(await store.dispatch(change)).toBe('unchanged');
  expect(storage.values).toEqual(before);
});

test('an edit logs each changed field as values, with zero apart from no cost', async () => {
  await store.dispatch(editOrder(1, { ...ANA, estimatedCost: 0, note: 'Blue case' }));
  await store.dispatch(editOrder(1, { ...ANA, estimatedCost: null, note: 'Blue case' }));
  expect(timeline().slice(1)).toMatchObject([
    { type: 'field_edited', field: 'estimatedCost', fromValue: '4500', toValue: '0' },
    { type: 'field_edited', field: 'note', fromValue: null, toValue: 'Blue case' },
    { type: 'field_edited', field: 'estimatedCost', fromValue: '0', toValue: null },
  ]);
});

test('entries keep the order in which they happened when the clock goes back', async () => {
  await store.dispatch(addNote(1, 'first'));
  time = '08:00';
  await store.dispatch(addNote(1, 'second'));
  expect(timeline().map((entry) => entry.text)).toEqual([null, 'first', 'second']);
});

test('a failed write changes nothing, raises the toast and gives no haptic', async () => {
  const { book } = store.getState();
  storage.rejectNextWrite = true;
  expect(await store.dispatch(changeStatus(1, 'problem'))).toBe('failed');
  expect(store.getState().book).toBe(book);
  expect(store.getState().toast).toEqual({ kind: 'failed', failure: 'writeFailed' });
  expect(signalSaved).toHaveBeenCalledTimes(1);
});

test('Undo is withdrawn by the next change', async () => {
  await store.dispatch(changeStatus(1, 'completed', { offerUndo: true }));
  expect(store.getState().toast).toMatchObject({ kind: 'moved', from: 'pending', to: 'completed' });
  await store.dispatch(changeStatus(1, 'problem'));
  expect(store.getState().toast).toBeNull();
});

test('a search or filter left on does not hide a new order', async () => {
  store.dispatch(queryTyped('ana'));
  store.dispatch(filterChosen('problem'));
  await store.dispatch(createOrder(details('Lena')));
  expect(selectListedOrders(store.getState()).map(({ number }) => number)).toEqual([2, 1]);
});

test('a delete leaves nothing of the customer in storage or memory', async () => {
  await store.dispatch(addNote(1, 'Ana Ruiz called'));
  await store.dispatch(deleteOrder(1));
  expect(JSON.stringify([[...storage.values], store.getState()])).not.toContain('Ana Ruiz');
});

test('the ten latest service types are kept, newest first, in their latest spelling', async () => {
  const types = [...'ABCDEFGHIJ'].map((letter) => `Job ${letter}`);
  for (const serviceType of [...types, '', 'JOB  c']) {
    await store.dispatch(createOrder(details('Lena', { serviceType })));
  }
  const { recentTypes } = (await openShop(storage)).getState().book;
  const older = [...'JIHGFEDBA'].map((letter) => `Job ${letter}`);
  expect(recentTypes.map(({ value }) => value)).toEqual(['JOB  c', ...older]);
});

test('a service type that no order has any longer is not suggested', async () => {
  const suggested = async () =>
    (await openShop(storage)).getState().book.recentTypes.map(({ value }) => value);
  await store.dispatch(createOrder(details('Lena', { serviceType: 'Phnoe scren' })));
  await store.dispatch(editOrder(2, ANA));
  expect(await suggested()).toEqual(['Phone screen']);
  await store.dispatch(deleteOrder(2));
  expect(await suggested()).toEqual(['Phone screen']);
  await store.dispatch(deleteOrder(1));
  expect(await suggested()).toEqual([]);
});
