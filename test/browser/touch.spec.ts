import { history } from '../support/history';
import { expect, test } from './app';

const ORDERS = [1, 2, 3, 4, 5, 6].map((number) => history(number, `Customer ${number}`));

async function middleOf(control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Slow enough for the first tap to change what is under the finger. */
const doubleTap = (page, [x, y]) => page.mouse.dblclick(x, y, { delay: 50 });

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a double tap on a row or its chip changes no status', async ({ app, page }) => {
  await app.open(ORDERS, { path: '/orders/1' });
  const before = await app.stored();
  const [x, y] = await middleOf(app.radio('In process'));
  await app.button('Back').click();
  await doubleTap(page, [x, y - 10]);
  await expect(app.entries()).toHaveCount(1);
  await app.button('Back').click();

  for (const row of ['#6 ·', '#1 ·']) {
    await doubleTap(page, await middleOf(app.row(row).getByRole('button').last()));
    await expect(app.radio('Pending')).toBeChecked();
    await app.button('Close').click();
  }
  expect(await app.stored()).toEqual(before);
});

for (const [path, field, button] of [
  ['/quick-add', 'Customer name', 'Save & add another'],
  ['/orders/1', 'Add note to timeline', 'Add note'],
]) {
  test(`a double tap on "${button}" shows no error`, async ({ app, page }) => {
    await app.open(ORDERS, { path });
    await app.field(field).fill('Lena');
    await doubleTap(page, await middleOf(app.button(button)));
    await expect(app.field(field)).toHaveValue('');
    await expect(app.field(field)).toHaveAttribute('aria-invalid', 'false');
  });
}

test('the space beside a missing cost opens the order', async ({ app, page }) => {
  await app.open([history(1, 'Ana', { estimatedCost: null })]);
  const [x, y] = await middleOf(page.getByText('—'));
  await page.mouse.click(x - 50, y);
  await expect(app.heading('Order #1')).toBeVisible();
});

test('above a keyboard, the toast does not move the form, and a tap puts it away', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 387 });
  await app.open(ORDERS, { path: '/quick-add' });
  await app.field('Customer name').fill('Lena');
  const place = await middleOf(app.field('Customer name'));
  await app.button('Save & add another').click();
  await expect(app.alert('Order #7 saved')).toBeInViewport({ ratio: 1 });
  expect(await middleOf(app.field('Customer name'))).toEqual(place);
  await app.alert('Order #7 saved').click();
  await expect(app.alert('Order #7 saved')).toHaveCount(0, { timeout: 1500 });
});
