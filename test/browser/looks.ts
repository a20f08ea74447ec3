import { expect, type Page } from '@playwright/test';

export const LIGHT = 'rgb(238, 243, 250)';
export const DARK = 'rgb(9, 19, 31)';

/** Checks the colour that shows in the screen's margin, and the page's own behind it. */
export async function expectBackground(page: Page, color: string) {
  const inMargin = () =>
    page.evaluate(() =>
      document
        .elementsFromPoint(4, 400)
        .map((element) => getComputedStyle(element).backgroundColor)
        .find((fill) => fill !== 'rgba(0, 0, 0, 0)'),
    );
  await expect.poll(inMargin).toBe(color);
  await expect(page.locator('body')).toHaveCSS('background-color', color);
}

/** Doubles all text, now and as it appears, as a phone's largest text setting does. */
export async function doubleTextSize(page: Page) {
  await page.evaluate(() => {
    const rule = (property, pixels) =>
      `[style*="${property}: ${pixels}px"]:not([style*="feather"]) { ${property}: ${2 * pixels}px !important }`;
    const sheet = document.head.appendChild(document.createElement('style')).sheet;
    for (let pixels = 10; pixels < 40; pixels += 0.5) {
      for (const property of ['font-size', 'line-height']) sheet.insertRule(rule(property, pixels));
    }
  });
}

/** Labels of the top screen that are cut, broken inside a word, or drawn over another. */
export function faultyLabels(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const ancestor = (element, test) =>
      !element || test(getComputedStyle(element)) ? element : ancestor(element.parentElement, test);
    const labels = [...top.querySelectorAll('div[dir=auto]:not([style*=feather])')]
      .filter((label) => label.checkVisibility({ visibilityProperty: true }))
      .map((label) => ({
        label,
        box: label.getBoundingClientRect(),
        layer: ancestor(
          label,
          ({ overflowY, position }) => overflowY === 'auto' || position === 'absolute',
        ),
      }));

    function breaksAWord(text) {
      return [...(text?.nodeValue ?? '').matchAll(/\p{L}+/gu)].some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        return word.length < 20 && range.getClientRects().length > 1;
      });
    }

    function isFaulty({ label, box, layer }) {
      const mayBeCut = getComputedStyle(label).textOverflow === 'ellipsis';
      const scrollsSideways = ancestor(label, ({ overflowX }) => overflowX === 'auto');
      const overlaps = (other) =>
        other.label !== label &&
        other.layer === layer &&
        Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left) > 1 &&
        Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top) > 1;
      return (
        (!mayBeCut &&
          (label.scrollWidth > label.clientWidth + 1 || breaksAWord(label.firstChild))) ||
        (!scrollsSideways && (box.left < 0 || box.right > innerWidth)) ||
        labels.some(overlaps)
      );
    }

    return labels.filter(isFaulty).map(({ label }) => label.textContent);
  });
}
