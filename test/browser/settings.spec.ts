import { ar } from '@/locales/catalogues/ar';
import { version } from '@/package.json';

import { ANA, history } from '../support/history';
import { expect, test } from './app';
import { DARK, expectBackground, LIGHT } from './looks';

const leftOf = async (locator) => (await locator.boundingBox()).x;

test('About shows the version', async ({ app, page }) => {
  await app.open([], { path: '/settings' });
  await expect(page.getByText(`Benchtag ${version}`)).toBeVisible();
});

test('a currency is found by name, converts nothing, and survives a restart', async ({
  app,
  page,
}) => {
  await app.open([ANA], { path: '/settings' });
  await app.button('Currency USD').click();
  await expect(page.getByText('Amounts are not converted.')).toBeVisible();
  await app.field('Search currencies').fill('zzz');
  await expect(app.heading('No matching currencies')).toBeVisible();
  await app.field('Search currencies').fill(' BRITISH ');
  await app.radio('GBP British pound').click();
  await expect(app.button('Currency GBP')).toBeVisible();
  await page.goto('/');
  await expect(app.rows()).toContainText(['£45.00']);
});

test('System takes the first bundled language, again on return to the foreground', async ({
  app,
  page,
}) => {
  await app.open([ANA]);
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'languages', { value: ['ja-JP', 'pt-BR', 'en-US'] });
  });
  await app.returnToForeground();
  await expect(app.rows()).toHaveText([/US\$\s45,00.*Pendente/], { timeout: 3000 });
});

test('nothing shows in the wrong theme or language at the start', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.seen = '';
    const record = () => (window.seen += document.body?.outerHTML);
    new MutationObserver(record).observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    });
  });
  await app.open([ANA], { theme: 'dark', language: 'fr' });
  await expect(app.button('En attente')).toBeVisible();
  await expectBackground(page, DARK);
  const wrong = [LIGHT, 'Pending', 'Search orders', 'Pas encore de commande'];
  expect(
    await page.evaluate(
      (all) => all.filter((text) => window.seen.includes(text)),
      [DARK, ...wrong],
    ),
  ).toEqual([DARK]);
});

test('Arabic mirrors screens, sheets and entries with no restart', async ({ app, page }) => {
  await app.open([history(12, 'Ana Ruiz')], { path: '/orders/12' });
  await app.edit('Service type', 'Battery');
  await app.entries().nth(1).waitFor();
  await app.button('Back').click();
  await app.button('Settings').click();
  const arrow = await app.button('Back').textContent();
  await app.pick('Language', 'العربية');
  expect(await leftOf(app.button(ar.action.back))).toBeGreaterThan(300);
  await expect(app.button(ar.action.back)).not.toHaveText(arrow);
  await app.button(ar.action.back).click();

  expect(await leftOf(app.button(ar.list.add))).toBe(16);
  await app.button(ar.status.pending).click();
  expect(await leftOf(app.button(ar.action.close))).toBeLessThan(20);
  await app.button(ar.action.close).click();
  await app.openOrder('Ana Ruiz');

  const fromLeftToRight = (text, parts) =>
    page.getByText(text).evaluate(({ firstChild }, words) => {
      const left = (word) => {
        const range = new Range();
        range.setStart(firstChild, firstChild.data.indexOf(word));
        range.setEnd(firstChild, range.startOffset + word.length);
        return range.getBoundingClientRect().x;
      };
      return words.toSorted((one, other) => left(one) - left(other));
    }, parts);
  expect(
    await fromLeftToRight(ar.timeline.serviceType, ['Phone', 'screen', '←', 'Battery']),
  ).toEqual(['Battery', '←', 'Phone', 'screen']);
  expect(await fromLeftToRight(/^الطلب .#12/, ['الطلب', '12', '#'])).toEqual(['#', '12', 'الطلب']);
});
