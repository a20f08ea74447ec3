import { sampleHistories } from '@/dev/sampleOrders';
import { CATALOGUES } from '@/locales/catalogues';

import { ANA, history } from '../support/history';
import { expect, test } from './app';
import { doubleTextSize, faultyLabels } from './looks';
import { tour } from './tour';

const SMALL = { width: 320, height: 568 };
const isCut = (text) => text.evaluate((label) => label.scrollWidth > label.clientWidth);

for (const [locale, words] of Object.entries(CATALOGUES)) {
  test.describe(() => {
    test.use({ locale, viewport: SMALL });

    test(`nothing is cut or overlaps at 320 × 568 in ${locale}`, async ({ app, page }) => {
      for await (const screen of tour(app, words)) {
        await expect.soft.poll(() => faultyLabels(page), screen).toEqual([]);
      }
    });
  });
}

test.describe(() => {
  test.use({ locale: 'de-DE' });

  test('nothing is cut or overlaps with text at 200% in German', async ({ app, page }) => {
    for await (const screen of tour(app, CATALOGUES.de)) {
      await doubleTextSize(page);
      await expect.soft.poll(() => faultyLabels(page), screen).toEqual([]);
    }
  });
});

test('every field and Save can be reached at 320 × 568 with the keyboard up', async ({
  app,
  page,
}) => {
  const keyboard = 260;
  await page.setViewportSize({ ...SMALL, height: SMALL.height - keyboard });
  await app.open([ANA], { path: '/quick-add' });
  await app.button('More').click();
  for (const name of ['Customer name', 'Service type', 'Estimated cost', 'Note']) {
    await app.field(name).click();
    await page.keyboard.type('12');
    await expect(app.field(name)).toBeInViewport({ ratio: 0.9 });
    await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
  }
  await page.mouse.wheel(0, -600);
  await expect(app.field('Customer name')).toBeInViewport({ ratio: 1 });
  await app.button('Save').click();
  await expect(app.alert('Order #2 saved')).toBeVisible();
});

test('a row cuts the longest name and never the highest cost; the detail shows all', async ({
  app,
  page,
}) => {
  const name = 'W'.repeat(80);
  const shown = (text) => page.getByText(text).filter({ visible: true });
  await page.setViewportSize(SMALL);
  await app.open([history(1, name, { estimatedCost: 9999999999 })]);
  expect(await isCut(shown(name))).toBe(true);
  await expect(shown('$99,999,999.99')).toBeInViewport({ ratio: 1 });
  expect(await faultyLabels(page)).toEqual([]);
  await app.openOrder(name);
  await expect(app.heading('Order #1')).toBeVisible();
  expect(await isCut(shown(name))).toBe(false);
  await expect(shown(name)).toBeInViewport({ ratio: 1 });
  await expect(shown('$99,999,999.99')).toBeInViewport({ ratio: 1 });
});

test('all five filters show at 390 wide, with four-digit counts', async ({ app }) => {
  await app.open(sampleHistories({ count: 1200, seed: 1, until: Date.now() }));
  await expect(app.radio('1200 All')).toBeInViewport({ ratio: 1 });
  await expect(app.radio(/Problem/)).toBeInViewport({ ratio: 1 });
});

test('a tablet shows a centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.open([ANA]);
  await expect.poll(() => app.rows().boundingBox()).toMatchObject({ x: 208, width: 608 });
});
