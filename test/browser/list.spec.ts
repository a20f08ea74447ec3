import range from 'lodash/range';

import { ANA, history, TAKEN_IN } from '../support/history';
import { expect, test } from './app';

const MANY = range(1, 301).map((number) =>
  history(number, `Customer ${number % 2 ? 'odd' : 'even'}`),
);

async function scrollTo(app, number, step = 500) {
  await app.page.mouse.move(195, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, step);
    await expect(app.row(`#${number} ·`)).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('the time since the last update stays current', async ({ app, page }) => {
  await page.clock.install({ time: TAKEN_IN });
  await app.open([ANA]);
  await expect(app.rows()).toContainText(['#1 · now']);
  await page.clock.fastForward('02:00');
  await expect(app.rows()).toContainText(['#1 · 2 min. ago']);
  await page.clock.setSystemTime('2027-01-08T12:00:00Z');
  await app.returnToForeground();
  await expect(app.rows()).toContainText(['#1 · yesterday'], { timeout: 3000 });
});

test('the list draws only what is near, in reading order, down to the oldest', async ({ app }) => {
  await app.open(MANY);
  await scrollTo(app, 1, 3000);
  const drawn = await app.rows().count();
  expect(drawn).toBeLessThan(60);
  await expect(app.rows().last()).toContainText('#1 ·');
  const tops = await app
    .rows()
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().y));
  expect(tops).toEqual(tops.toSorted((one, other) => one - other));
});

test('Back returns to the same query, filter and place', async ({ app }) => {
  await app.open(MANY);
  await app.field('Search orders').fill('odd');
  await app.radio('150 Pending').click();
  await scrollTo(app, 171);
  const place = await app.row('#171 ·').boundingBox();
  await app.openOrder('#171 ·');
  await app.addNote('Called');
  await app.button('Back').click();
  await expect(app.field('Search orders')).toHaveValue('odd');
  await expect(app.radio('150 Pending')).toBeChecked();
  await expect.poll(() => app.row('#171 ·').boundingBox()).toEqual(place);
});

test('a new query, filter or order starts at the top', async ({ app }) => {
  await app.open(MANY);
  for (const [first, act] of [
    [299, () => app.field('Search orders').fill('odd')],
    [299, () => app.radio('150 Pending').click()],
    [300, () => app.button('Clear search').click()],
    [301, () => app.addOrder('Lena Fischer')],
  ]) {
    await scrollTo(app, 261);
    await act();
    await expect(app.row(`#${first} ·`)).toBeInViewport({ ratio: 1 });
  }
});

test('a tap on the cost opens a result while the search has the focus', async ({ app, page }) => {
  await app.open([ANA]);
  await app.field('Search orders').fill('ruiz');
  await page.getByText('$45.00').click();
  await expect(app.heading('Order #1')).toBeVisible();
});
