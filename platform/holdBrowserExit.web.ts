/**
 * Holds the browser's own Back, reload and close, which go around the navigator's guard. Returns the
 * function that lets them through again.
 */
export function holdBrowserExit(onBack: () => void): () => void {
  const hold = new AbortController();
  const { signal } = hold;

  function onNavigate(event: Event & { navigationType?: string; userInitiated?: boolean }): void {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  (window as { navigation?: EventTarget }).navigation?.addEventListener('navigate', onNavigate, {
    signal,
  });
  return () => hold.abort();
}
