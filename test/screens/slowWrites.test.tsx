import { screen } from 'expo-router/testing-library';

import { ANA } from '../support/history';
import { pass, renderApp, tap, type } from './renderApp';

const NAME = 'Customer name';
const finishWrites = () => pass(3000);

async function renderSlowApp(histories, path) {
  const { store, storage } = await renderApp(histories, { path });
  const write = storage.setItem.bind(storage);
  storage.setItem = (...pair) =>
    new Promise((done) => setTimeout(done, 100)).then(() => write(...pair));
  const names = () =>
    store
      .getState()
      .book.pages.flat()
      .map((order) => order.customerName);
  return { storage, names };
}

test.each(['Save', 'Save & add another'])('%s tapped twice makes one order', async (button) => {
  const { names } = await renderSlowApp([], '/quick-add');
  type(NAME, 'Ana');
  tap(button);
  await pass(50);
  tap(button);
  expect(screen.queryByText('Enter the customer’s name.')).toBeNull();
  await finishWrites();
  expect(names()).toEqual(['Ana']);
});

describe('with the next name typed while "Save & add another" writes', () => {
  let app;
  beforeEach(async () => {
    app = await renderSlowApp([], '/quick-add');
    type(NAME, 'Ana');
    type('Estimated cost', '45');
    tap('Save & add another');
    type(NAME, `${screen.getByLabelText(NAME).props.value}Tom`);
  });

  test('each letter ends up in its own order', async () => {
    await finishWrites();
    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Tom');
    tap('Save');
    await finishWrites();
    expect(app.names()).toEqual(['Ana', 'Tom']);
  });

  test('a failed write loses neither order', async () => {
    app.storage.rejectNextWrite = true;
    await finishWrites();
    expect(screen.getByText(/Not saved yet.*Ana/)).toBeOnTheScreen();
    tap('Save');
    await finishWrites();
    expect(screen.getByLabelText('Estimated cost')).toHaveDisplayValue('45');
    tap('Save');
    await finishWrites();
    expect(app.names()).toEqual(['Tom', 'Ana']);
  });
});

test('three quick status taps make three entries, each starting where the last ended', async () => {
  await renderSlowApp([ANA], '/orders/1');
  for (const status of ['In process', 'Problem', 'Pending']) tap(status, 'radio');
  await finishWrites();
  expect(screen.getAllByText(/^Status:/).map((text) => text.props.children)).toEqual([
    'Status: Problem → Pending',
    'Status: In process → Problem',
    'Status: Pending → In process',
  ]);
});

test('a note is added once, and what is typed during its write starts the next', async () => {
  await renderSlowApp([ANA], '/orders/1');
  type('Add note to timeline', 'Called.');
  tap('Add note');
  tap('Add note');
  type('Add note to timeline', 'Called.Part');
  await finishWrites();
  expect(screen.getAllByRole('article')).toHaveLength(2);
  expect(screen.getByLabelText('Add note to timeline')).toHaveDisplayValue('Part');
});

test('a failed delete shows the toast and keeps the order, and works once there is room', async () => {
  const { storage, names } = await renderSlowApp([ANA], '/orders/1');
  async function deleteOrder() {
    for (const button of ['Order menu', 'Delete', 'Delete']) {
      tap(button);
      await pass();
    }
    await finishWrites();
  }

  storage.rejectNextWrite = true;
  await deleteOrder();
  expect(screen.getByText('Could not save. Free up storage and try again.')).toBeVisible();
  expect(names()).toEqual(['Ana Ruiz']);
  await deleteOrder();
  expect(screen.getByText('No orders yet')).toBeVisible();
});
