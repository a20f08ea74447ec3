import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Provider } from 'react-redux';

import { storedValues } from '@/dev/storedValues';

import { TAKEN_IN } from '../support/history';
import { MemoryStorage } from '../support/memoryStorage';
import { openShop } from '../support/shop';

const consoleError = jest.spyOn(console, 'error');
afterEach(() => expect(consoleError.mock.calls.splice(0)).toEqual([]));

/** Lets promises, animations and slow writes run. */
export async function pass(milliseconds = 500) {
  for (let left = milliseconds; left > 0; left -= 50)
    await act(() => jest.advanceTimersByTimeAsync(50));
}

export const tap = (name, role = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} });
export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Renders the whole app as it is on iOS, two hours after these orders were taken in. */
export async function renderApp(histories, { path = '/', ...preferences } = {}) {
  const storage = new MemoryStorage(storedValues(histories, preferences));
  const store = await openShop(storage, { now: () => Date.parse(TAKEN_IN) + 7_200_000 });
  renderRouter('app', {
    initialUrl: path,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });

  await pass();
  return { store, storage };
}
