import axe from 'axe-core';

import { en } from '@/locales/catalogues/en';

import { ANA } from '../support/history';
import { expect, test } from './app';
import { tour } from './tour';

async function seriousFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`);
}

function smallTargets(page) {
  const controls = page
    .getByRole('button')
    .or(page.getByRole('radio'))
    .or(page.getByRole('textbox'));
  return controls.evaluateAll((all) =>
    all
      .filter((control) => control.isConnected)
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => control.ariaLabel ?? control.textContent),
  );
}

for (const colorScheme of ['light', 'dark']) {
  test(`every ${colorScheme} screen passes axe and has 44-point targets`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    for await (const screen of tour(app, en)) {
      await expect.soft.poll(() => seriousFaults(page), screen).toEqual([]);
      expect.soft(await smallTargets(page), screen).toEqual([]);
    }
  });
}

for (const [opener, path] of [
  ['Add order', '/'],
  ['Pending', '/'],
  ['Order menu', '/orders/1'],
  ['Language System', '/settings'],
]) {
  test(`the focus enters what "${opener}" opens, and returns`, async ({ app, page }) => {
    await app.open([ANA], { path });
    await app.button(opener).press('Enter');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Escape');
    await expect(app.overlays()).toHaveCount(0);
    await expect(app.button(opener)).toBeFocused();
  });
}

test('a screen under a sheet or another screen is hidden from screen readers', async ({ app }) => {
  for (const path of ['/quick-add', '/orders/1/status', '/orders/1']) {
    await app.open([ANA], { path });
    await expect(
      app.page.getByRole('button', { name: 'Settings', includeHidden: true }),
    ).toHaveCount(1);
    await expect(app.button('Settings')).toHaveCount(0);
  }
});

test('the space bar picks a choice', async ({ app }) => {
  await app.open([ANA], { path: '/orders/1' });
  await app.radio('Problem').press('Space');
  await expect(app.radio('Problem')).toBeChecked();
  await expect(app.radio('Pending')).not.toBeChecked();
});
