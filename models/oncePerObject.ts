/**
 * Keeps a result for as long as its argument lives. Orders and pages are replaced, never changed, so
 * a result cannot go stale. lodash's `memoize` would keep every old order alive.
 */
export function oncePerObject<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = compute(key)));
    return result;
  };
}
