import { ANA, history } from '../support/history';
import { App, expect, test } from './app';

const COULD_NOT_SAVE = 'Could not save. Free up storage and try again.';

/** Fills localStorage to the last character. */
function fillStorage(page) {
  return page.evaluate(() => {
    let length = 0;
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem('filler', 'x'.repeat(length + step));
        length += step;
      } catch {}
    }
  });
}

const CHANGES = {
  'a create': {
    path: '/quick-add',
    typed: 'Customer name',
    send: (app) => app.button('Save'),
    result: /Lena.*#2/,
  },
  'Save & add another': {
    path: '/quick-add',
    typed: 'Customer name',
    send: (app) => app.button('Save & add another'),
    result: /Order #2 saved/,
  },
  'a status tap': {
    path: '/orders/1',
    send: (app) => app.radio('Problem'),
    result: /Pending → Problem/,
  },
  'the status sheet': {
    path: '/orders/1/status',
    send: (app) => app.radio('Problem'),
    result: /Order #1: Problem/,
  },
  'an edit': {
    path: '/orders/1/edit',
    typed: 'Customer name',
    send: (app) => app.button('Save'),
    result: /Lena.*#1/,
  },
  'a note': {
    path: '/orders/1',
    typed: 'Add note to timeline',
    send: (app) => app.button('Add note'),
    result: /Timeline.*Lena/,
  },
};

for (const [change, { path, typed, send, result }] of Object.entries(CHANGES)) {
  test(`with storage full, ${change} fails cleanly and works once there is room`, async ({
    app,
    page,
  }) => {
    const everything = page.locator('body');
    async function tryAndFail() {
      await page.goto(path);
      if (typed) await app.field(typed).fill('Lena');
      await send(app).click();
      // Hovering proves that nothing covers the toast.
      await app.alert(COULD_NOT_SAVE).hover();
      await expect(everything).not.toHaveText(result);
      if (typed) await expect(app.field(typed)).toHaveValue('Lena');
      else await expect(app.radio('Pending')).toBeChecked();
    }

    await app.open();
    await app.addOrder('Ana Ruiz');
    await fillStorage(page);
    await tryAndFail();
    await page.goto('/');
    await expect(app.rows()).toHaveText([/Ana Ruiz.*Pending/]);
    await app.openOrder('Ana Ruiz');
    await expect(app.entries()).toHaveText([/Order created/]);

    await tryAndFail();
    await page.evaluate(() => localStorage.removeItem('filler'));
    await send(app).click();
    await expect(everything).toHaveText(result);
    await expect(app.alert(COULD_NOT_SAVE)).toHaveCount(0, { timeout: 1000 });
  });
}

test('with storage full, a delete works and makes room', async ({ app, page }) => {
  await app.open();
  await app.addOrder('Ana Ruiz');
  await fillStorage(page);
  await app.openOrder('Ana Ruiz');
  await app.deleteOrder(1);
  await app.addOrder('Lena');
  await app.expectListed([2]);
});

test('the whole job works with the network off, and makes no request', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));

  await app.addOrder('منى عبد الله', 'Phone screen', '45');
  await app.button('Pending').click();
  await app.radio('In process').click();
  await app.field('Search orders').fill('phone');
  await app.openOrder('#1');
  await app.radio('Completed').click();
  await app.addNote('Ready');
  await app.edit('Estimated cost', '55');
  await expect(app.entries()).toHaveCount(5);
  await app.deleteOrder(1);
  await app.button('Settings').click();
  await app.radio('Dark').click();
  await app.pick('Currency', /^AED/);
  await app.pick('Language', 'العربية');
  await expect(app.heading('الإعدادات')).toBeVisible();
  expect(requests).toEqual([]);
});

test('a second tab waits, then takes over with all that the first saved', async ({
  app,
  page,
  context,
}) => {
  await app.open([ANA]);
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.heading('Benchtag is open elsewhere')).toBeVisible();
  await expect(second.button('Add order')).toHaveCount(0);
  await app.addOrder('Lena Fischer');
  await page.close();
  await second.addOrder('Tom Berg');
  await expect(second.rows()).toHaveText([/Tom Berg.*#3/, /Lena Fischer.*#2/, /Ana Ruiz.*#1/]);
});

test('an insecure address says so and opens no data', async ({ app, page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await app.open([history(1, 'Lena')]);
  await expect(app.heading('This address is not secure')).toBeVisible();
  await expect(app.rows()).toHaveCount(0);
});
