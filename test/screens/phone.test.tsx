import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, StyleSheet } from 'react-native';

import { RestartNeededError } from '@/storage/iosSafeguards';
import { changeStatus } from '@/store/changes';
import { selectFormats } from '@/store/selectors';

import { ANA, history } from '../support/history';
import { pass, renderApp, tap, type } from './renderApp';

const styles = () =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').map(
    ({ props }) => StyleSheet.flatten(props.style) ?? {},
  );

test.each([
  '/',
  '/quick-add',
  '/orders/1',
  '/orders/1/edit',
  '/orders/1/status',
  '/settings',
  '/nowhere',
])('%s is mirrored in Arabic and has no style that only a browser would read', async (path) => {
  await renderApp([ANA], { path, language: 'ar' });
  const all = styles().flatMap(Object.entries);
  expect(all).toContainEqual(['direction', 'rtl']);
  expect(all.filter(([name, value]) => name !== 'boxShadow' && /\dpx/.test(value))).toEqual([]);
});

test('the Android back button asks before discarding a new order', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp([]);
  tap('Add order');
  await pass();
  type('Customer name', 'Ana');
  const [, pressBack] = listen.mock.lastCall;
  act(() => void pressBack());
  await pass();
  tap('Discard');
  await pass(1000);
  expect(screen).toHavePathname('/');
});

test('a status change renders one row, not the list', async () => {
  const { store } = await renderApp(
    [1, 2, 3].map((number) => history(number, 'Ana', { estimatedCost: number })),
  );
  const price = jest.spyOn(selectFormats(store.getState()), 'price');
  await act(() => store.dispatch(changeStatus(2, 'problem')));
  expect(price.mock.calls).toEqual([[2]]);
});

test('the second touch of a double tap changes no status, and a later one does', async () => {
  await renderApp([ANA]);
  const touch = (role, name) =>
    fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: { pageX: 150, pageY: 300 } });
  touch('button', /Ana Ruiz/);
  await pass(150);
  for (const entries of [1, 2]) {
    touch('radio', 'Problem');
    await pass();
    expect(screen.getAllByRole('article')).toHaveLength(entries);
  }
});

test('a timeline that fails to read says so, and Try again shows it', async () => {
  const { storage } = await renderApp([ANA]);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('The disk is not ready'));
  tap(/Ana Ruiz/);
  await pass();
  expect(screen.getByText(/Could not read this order’s timeline/)).toBeVisible();
  tap('Try again');
  await pass();
  expect(screen.getByText('Order created')).toBeVisible();
});

test('a write that iOS must refuse asks for a restart, not for free space', async () => {
  const { storage } = await renderApp([ANA], { path: '/orders/1' });
  jest.spyOn(storage, 'setItem').mockRejectedValue(new RestartNeededError());
  tap('Problem', 'radio');
  await pass();
  expect(screen.getByText(/Close Benchtag completely/)).toBeVisible();
});
