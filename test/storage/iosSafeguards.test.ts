import { RestartNeededError } from '@/storage/iosSafeguards';

import { FaultyStorage } from '../support/faultyStorage';

let bare, guarded;

beforeEach(async () => {
  const earlier = new FaultyStorage('ios');
  await earlier.asInApp().multiSet([
    ['settings', 'light'],
    ['orders', 'o'.repeat(2000)],
  ]);
  bare = earlier.restarted();
  guarded = bare.asInApp();
});

test('a value that shrinks on a full disk keeps its old text', async () => {
  bare.disk.full = true;
  await expect(guarded.setItem('orders', '[]')).rejects.toThrow('full');
  expect(await bare.restarted().getItem('orders')).toBe('o'.repeat(2000));
});

test('rejected settings are not saved by a later write', async () => {
  bare.disk.failWrite('full');
  await expect(guarded.setItem('settings', 'dark')).rejects.toThrow('full');
  bare.disk.full = false;
  await guarded.setItem('recentTypes', '[]');
  expect(await bare.restarted().getItem('settings')).toBe('light');
});

describe('after a file fails to read', () => {
  beforeEach(async () => {
    await guarded.getItem('settings');
    bare.disk.failRead();
    await expect(guarded.getItem('orders')).rejects.toThrow('read failed');
  });

  test('its key is not reported as empty', async () => {
    await expect(guarded.getItem('orders')).rejects.toBeInstanceOf(RestartNeededError);
  });

  test.each([
    ['the settings', () => guarded.setItem('settings', 'dark')],
    ['a new key', () => guarded.setItem('recentTypes', '[]')],
    ['a removal', () => guarded.removeItem('settings')],
  ])('a write of %s is refused, and the file is there after a restart', async (_, write) => {
    const refusal = await write().catch((error) => error);
    expect(await bare.restarted().getItem('orders')).toBe('o'.repeat(2000));
    expect(refusal).toBeInstanceOf(RestartNeededError);
  });
});

test('a manifest that fails to read once needs no restart', async () => {
  bare.disk.failRead();
  await expect(guarded.getItem('settings')).rejects.toThrow('read failed');
  expect(await guarded.getItem('settings')).toBe('light');
  await guarded.setItem('settings', 'dark');
  expect(await bare.restarted().getItem('settings')).toBe('dark');
});
