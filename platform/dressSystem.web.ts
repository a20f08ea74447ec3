import type { Look } from './dressSystem';

/** Makes scroll bars, focus rings and a screen reader's voice follow the app. */
export function dressSystem({ theme, language }: Look): void {
  const page = document.documentElement;
  page.lang = language;
  page.dir = theme.direction;
  page.style.colorScheme = theme.scheme;
}
