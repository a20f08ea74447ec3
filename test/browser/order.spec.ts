import range from 'lodash/range';

import { ANA, history } from '../support/history';
import { expect, test } from './app';

const DETAIL = { path: '/orders/1' };

test('the status sheet changes a status, and Undo is one more change', async ({ app }) => {
  await app.open([ANA]);
  await app.button('Pending').click();
  await expect(app.radio('Pending')).toBeChecked();
  await app.radio('Completed').click();
  await expect(app.button('Completed')).toBeVisible();
  await app.alert('Order #1: Completed').getByRole('button', { name: 'Undo' }).click();
  await expect(app.button('Pending')).toBeVisible();
  await app.openOrder('Ana Ruiz');
  await expect(app.entries()).toHaveText([/Completed → Pending/, /Pending → Completed/, /created/]);
});

test('a note joins the timeline, and an empty one is refused', async ({ app }) => {
  await app.open([ANA], DETAIL);
  await app.addNote('   ');
  await expect(app.alert('Type a note first.')).toBeVisible();
  await app.addNote('Frame is bent too.');
  await expect(app.entries()).toHaveText([/Frame is bent too\./, /Order created/]);
  await expect(app.field('Add note to timeline')).toHaveValue('');
});

test('an edit logs each changed field, and nothing for the same values retyped', async ({
  app,
}) => {
  await app.open([ANA], DETAIL);
  await app.edit('Estimated cost', '45,00');
  await expect(app.entries()).toHaveCount(1);
  await app.chooseFromMenu('Edit');
  await app.fillForm('Ana Ruíz', ' Phone screen ', '');
  await app.button('Save').click();
  await expect(app.entries()).toHaveText([
    /Cost changed 45\.00 → \(none\)/,
    /Customer name changed Ana Ruiz → Ana Ruíz/,
    /created/,
  ]);
});

test('the operator’s text stays text, in the timeline too', async ({ app, page }) => {
  await app.open([ANA], DETAIL);
  let previous = 'Phone screen';
  for (const text of ["Men's wash & fold", '<b>x</b>', '{{count}}', '$t(save)', '$&']) {
    await app.edit('Service type', text);
    await expect(app.entries().first()).toContainText(`Service type changed ${previous} → ${text}`);
    await expect(page.getByRole('main').getByText(text, { exact: true })).toBeVisible();
    previous = text;
  }
});

for (const [what, path, field, behind] of [
  ['an edit', '/orders/1/edit', 'Note', 'Order #1'],
  ['a note', '/orders/1', 'Add note to timeline', 'Benchtag'],
]) {
  test(`Back asks before discarding ${what}`, async ({ app, page }) => {
    await app.open([ANA]);
    const before = await app.stored();
    await app.openOrder('Ana Ruiz');
    if (what === 'an edit') await app.chooseFromMenu('Edit');
    await app.field(field).fill('Half a thought');
    await app.pressBrowserBack();
    await app.button('Keep editing').click();
    await expect(app.field(field)).toHaveValue('Half a thought');
    await expect(page).toHaveURL(path);
    await app.button('Back').click();
    await app.button('Discard').click();
    await expect(app.heading(behind)).toBeVisible();
    expect(await app.stored()).toEqual(before);
  });
}

test('Cancel keeps the order; a deleted order’s address is a dead end with a way back', async ({
  app,
  page,
}) => {
  await app.open([ANA], DETAIL);
  await app.chooseFromMenu('Delete');
  await app.button('Cancel').click();
  await app.field('Add note to timeline').fill('No longer needed');
  await app.deleteOrder(1);
  await expect(app.heading('No orders yet')).toBeVisible();
  for (const path of ['/orders/1', '/orders/1/edit', '/orders/1/status', '/orders/x', '/nowhere']) {
    await page.goto(path);
    await expect(
      app.heading(path === '/nowhere' ? 'Page not found' : 'Order not found'),
    ).toBeVisible();
    await app.button('Back to orders').click();
    await expect(app.heading('No orders yet')).toBeVisible();
  }
});

test('a timeline of 500 entries draws only what is near, and scrolls to its start', async ({
  app,
  page,
}) => {
  await app.open(
    [history(1, 'Ana', { notes: range(499).map((count) => `Note ${count}.`) })],
    DETAIL,
  );
  await expect(app.entries().first()).toContainText('Note 498.');
  await app.entries().first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Order created')).toBeInViewport({ timeout: 50 });
  }).toPass({ intervals: [0] });
  expect(await app.entries().count()).toBeLessThan(150);
});
