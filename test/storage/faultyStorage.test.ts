import { FaultyStorage, PLATFORMS } from '../support/faultyStorage';

const INLINE = 'i'.repeat(1024);
const LONG = 'l'.repeat(1025);

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each([
    // On iOS the third write saves the manifest, with the rejected value in it.
    ['reject', platform === 'ios' ? ['a', 'b', 'c'] : ['a', 'c']],
    ['full', ['a']],
    ['die', ['a', 'b']],
  ])('"%s" at the second of three writes leaves %j', async (fault, left) => {
    const storage = new FaultyStorage(platform);
    storage.disk.failWrite(fault, 1);
    const writes = Promise.allSettled([...'abc'].map((key) => storage.setItem(key, '1')));
    expect((await storage.unlessKilled(writes)) === 'killed').toBe(fault === 'die');
    expect(await storage.restarted().getAllKeys()).toEqual(left);
  });

  test('multiSet is atomic only on Android', async () => {
    const storage = new FaultyStorage(platform);
    storage.disk.failWrite('die');
    await storage.unlessKilled(storage.multiSet([...'ab'].map((key) => [key, INLINE])));
    const left = platform === 'android' ? ['a', 'b'] : ['a'];
    expect(await storage.restarted().getAllKeys()).toEqual(left);
  });
});

test('a slow store answers after work that was started later', async () => {
  const [slow, quick] = [new FaultyStorage('web'), new FaultyStorage('web')];
  slow.slow = true;
  const answers = [slow.getItem('a').then(() => 'slow'), quick.getItem('a').then(() => 'quick')];
  expect(await Promise.race(answers)).toBe('quick');
});

test('Android writes a value over 2 MB of UTF-8 and cannot read it', async () => {
  const storage = new FaultyStorage('android');
  await storage.setItem('latin', 'a'.repeat(700_000));
  await storage.setItem('chinese', '王'.repeat(700_000));
  expect(await storage.getItem('latin')).toHaveLength(700_000);
  await expect(storage.getItem('chinese')).rejects.toThrow('Row too big');
});

describe('iOS', () => {
  test.each([
    ['keeps a rejected short value in memory only', INLINE, 'new', INLINE],
    ['keeps a rejected long value in its cache only', LONG, `${LONG}new`, LONG],
    ['loses a value that shrinks on a full disk', LONG, INLINE, null],
  ])('%s', async (_, first, rejected, afterRestart) => {
    const storage = new FaultyStorage('ios');
    await storage.setItem('a', first);
    storage.disk.full = true;
    await expect(storage.setItem('a', rejected)).rejects.toThrow('full');
    expect(await storage.getItem('a')).toBe(rejected);
    expect(await storage.restarted().getItem('a')).toBe(afterRestart);
  });

  test('forgets a file that failed to read, for good once the manifest is saved', async () => {
    const earlier = new FaultyStorage('ios');
    await earlier.setItem('a', LONG);
    const storage = earlier.restarted();
    storage.disk.failRead(1);
    await expect(storage.getItem('a')).rejects.toThrow('read failed');
    expect(await storage.getItem('a')).toBeNull();
    expect(await storage.restarted().getItem('a')).toBe(LONG);
    await storage.setItem('b', INLINE);
    expect(await storage.restarted().getItem('a')).toBeNull();
  });
});
