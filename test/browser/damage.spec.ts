import { ANA, history } from '../support/history';
import { expect, test } from './app';

const LENA = history(251, 'Lena Fischer', { status: 'problem' });
const cutShort = (value) => JSON.stringify(value).slice(0, -20);

test('a read that rejects shows an error screen, and Try again opens the orders', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.mend = () => (Storage.prototype.getItem = getItem);
    Storage.prototype.getItem = () => {
      throw new Error('The disk is not ready');
    };
  });
  await app.open([ANA]);
  await app.button('Try again').click();
  await expect(app.heading('Could not open your orders')).toBeVisible();
  await page.evaluate(() => void window.mend());
  await app.button('Try again').click();
  await app.expectListed([1]);
});

test('a damaged page is named and left alone, and new numbers come after it', async ({ app }) => {
  const raw = { 'orders:1': cutShort([LENA.order]) };
  await app.open([ANA, LENA], { raw });
  await expect(app.alert('Orders #251 to #500 are damaged')).toBeVisible();
  await app.addOrder('Tom Berg');
  await app.expectListed([501, 1]);
  expect(await app.stored()).toMatchObject(raw);
});

test('"No orders yet" never shows over a damaged page', async ({ app }) => {
  await app.open([ANA], { raw: { orders: cutShort([ANA.order]) } });
  await expect(app.alert('Orders #1 to #250 are damaged')).toBeVisible();
  await expect(app.heading('No orders yet')).toHaveCount(0);
});

for (const [damage, text] of [
  ['does not parse', cutShort(LENA.timeline)],
  ['is too short', JSON.stringify(LENA.timeline.slice(0, 1))],
]) {
  test(`an order whose timeline ${damage} says so, refuses changes and can be deleted`, async ({
    app,
  }) => {
    await app.open([ANA, LENA], { raw: { [`timeline:${LENA.order.id}`]: text } });
    const before = await app.stored();
    await app.openOrder('Lena Fischer');
    await expect(app.alert('timeline is damaged')).toBeVisible();
    await expect(app.radio('Completed').or(app.button('Add note'))).toHaveCount(0);
    await app.button('Back').click();
    await app.button('Problem').click();
    await app.radio('Completed').click();
    await expect(app.alert('timeline is damaged')).toBeVisible();
    expect(await app.stored()).toEqual(before);
    await app.button('Close').click();
    await app.openOrder('Lena Fischer');
    await app.deleteOrder(251);
    await app.expectListed([1]);
  });
}

for (const [key, title] of [
  ['settings', 'Settings could not be read'],
  ['recentTypes', 'Suggestions could not be read'],
]) {
  test(`damaged ${key} give defaults, every page and the right next number`, async ({ app }) => {
    await app.open([ANA, LENA], { raw: { [key]: '{"cut' } });
    await app.alert(title).getByRole('button', { name: 'Got it' }).click();
    await expect(app.alert(title)).toHaveCount(0);
    expect(await app.stored()).toMatchObject({ [key]: '{"cut' });
    await app.addOrder('Tom Berg');
    await app.expectListed([252, 251, 1]);
  });
}

test('a newer format asks for a newer app and writes nothing', async ({ app }) => {
  const raw = { settings: '{"formatVersion":2}', orders: '{"of":"another shape"}' };
  await app.open([], { raw, path: '/quick-add' });
  await expect(app.heading('Update Benchtag to continue')).toBeVisible();
  expect(await app.stored()).toEqual(raw);
});

for (const start of ['/', '/orders/1']) {
  test(`a rendering error has a screen with a way back, starting at ${start}`, async ({
    app,
    page,
    complaints,
  }) => {
    await page.addInitScript(() => {
      Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
        value: () => {
          throw new Error('A planted fault');
        },
      });
    });
    await app.open([ANA], { path: start });
    if (start === '/') await app.openOrder('Ana Ruiz');
    await expect(app.heading('Something went wrong')).toBeVisible();
    await app.button('Back to orders').click();
    await app.expectListed([1]);
    expect(complaints.splice(0).join()).toContain('A planted fault');
  });
}
