import range from 'lodash/range';

import { ANA, history } from '../support/history';
import { expect, test } from './app';

const QUESTION = 'Discard what you typed? It has not been saved.';
const storedOrders = async (app) => JSON.parse((await app.stored()).orders);

async function swipeDown(app, from, distance = 180) {
  await from.hover();
  const { x, y } = await from.boundingBox();
  const touch = await app.page.context().newCDPSession(app.page);
  const send = (type, ...touchPoints) =>
    touch.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', { x: x + 20, y: y + 8 });
  for (const step of range(10, distance, 10))
    await send('touchMove', { x: x + 20, y: y + 8 + step });
  await expect.poll(async () => (await from.boundingBox()).y).toBeGreaterThan(y + distance / 2);
  await send('touchEnd');
}

test.use({ hasTouch: true });

test('ten orders in a row from the keyboard alone, with Save & add another', async ({
  app,
  page,
}) => {
  await app.open();
  for (const key of ['Tab', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(app.field('Customer name')).toBeFocused();
  for (const number of range(1, 11)) {
    await page.keyboard.type(`Customer ${number}\nJob ${number}\n${number}`);
    for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  }
  await expect(app.alert('Order #10 saved')).toBeVisible();
  expect(await storedOrders(app)).toMatchObject(
    range(1, 11).map((number) => ({
      customerName: `Customer ${number}`,
      serviceType: `Job ${number}`,
      estimatedCost: number * 100,
    })),
  );
});

test('ten orders in a row with Return alone', async ({ app, page }) => {
  await app.open();
  await app.button('Add order').focus();
  for (const number of range(1, 11)) {
    await page.keyboard.press('Enter');
    await expect(app.field('Customer name')).toBeFocused();
    await page.keyboard.type(`Customer ${number}\nHem\n12\n`);
    await expect(app.button('Add order')).toBeFocused();
  }
  await app.expectCounts([10, 10, 0, 0, 0]);
});

test('"More" shows the note, which becomes the last field; text stops at each limit', async ({
  app,
  page,
}) => {
  await app.open([], { path: '/quick-add' });
  await expect(app.field('Note')).toHaveCount(0);
  await app.button('More').click();
  await expect(app.field('Note')).toBeFocused();
  await app.field('Customer name').focus();
  for (const text of ['n'.repeat(90), 's'.repeat(70), '0', 'x'.repeat(510)]) {
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }
  await expect(app.rows()).toContainText(['$0.00']);
  expect(await storedOrders(app)).toMatchObject([
    { customerName: 'n'.repeat(80), serviceType: 's'.repeat(60), note: 'x'.repeat(500) },
  ]);
});

test('chips offer recent types, narrow while typing, and fill the field', async ({ app, page }) => {
  const types = ['Wash', 'Dry cleaning', 'WASH', 'Wash & iron'];
  await app.open(types.map((serviceType, index) => history(index + 1, 'Ana', { serviceType })));
  await app.button('Add order').click();
  const chips = page.getByRole('group', { name: 'Recently used' }).getByRole('button');
  await expect(chips).toHaveText(['Wash & iron', 'WASH', 'Dry cleaning']);
  await app.field('Service type').fill('wa');
  await expect(chips).toHaveText(['Wash & iron', 'WASH']);
  await app.button('Wash & iron').tap();
  await expect(app.field('Service type')).toHaveValue('Wash & iron');
  await expect(app.field('Estimated cost')).toBeFocused();
});

test('a bad cost names its cause, takes the focus and stays as typed', async ({ app }) => {
  await app.open([], { path: '/quick-add' });
  const cost = app.field('Estimated cost');
  for (const [typed, cause] of [
    ['7.255', /at most two decimals/],
    ['-1', /cannot be negative/],
    ['1e3', /as a number/],
    ['1.2.3', /one decimal mark/],
    ['100000000', /at most 99,999,999\.99/],
  ]) {
    await app.fillForm('Ana', '', typed);
    await app.button('Save').click();
    await expect(cost).toHaveAccessibleDescription(cause);
    await expect(cost).toBeFocused();
    await expect(cost).toHaveValue(typed);
  }
  expect(await app.stored()).toEqual({});
});

test('a double tap on "+" opens one sheet, and on Save makes one order', async ({ app }) => {
  await app.open();
  await app.button('Add order').dblclick();
  await app.fillForm('Ana Ruiz');
  await app.button('Save').dblclick();
  await app.expectListed([1]);
});

const WAYS_TO_CLOSE = {
  'a swipe on the title': (app) => swipeDown(app, app.heading('New order')),
  'a swipe on the form': (app) => swipeDown(app, app.page.getByText('Customer name')),
  'the backdrop': async (app) => {
    await app.heading('New order').hover();
    await app.page.touchscreen.tap(195, 60);
  },
  Close: (app) => app.button('Close').click(),
  Escape: (app) => app.page.keyboard.press('Escape'),
  'the system’s Back': (app) => app.pressBrowserBack(),
};

for (const [way, close] of Object.entries(WAYS_TO_CLOSE)) {
  test(`${way} closes an empty sheet, and asks before discarding input`, async ({ app, page }) => {
    await app.open([ANA]);
    await app.button('Add order').click();
    await expect(app.field('Customer name')).toBeFocused();
    await close(app);
    await expect(app.overlays()).toHaveCount(0);

    await app.button('Add order').click();
    await app.field('Customer name').fill('Lena');
    await close(app);
    await expect(app.heading(QUESTION)).toBeVisible();
    await app.button('Keep editing').click();
    await expect(app.overlays()).toHaveCount(1);
    await expect(app.field('Customer name')).toHaveValue('Lena');
    await close(app);
    await app.button('Discard').click();
    await app.expectListed([1]);
    await expect(page).toHaveURL('/');
  });
}
