import { ANA, history } from '../support/history';
import { App, expect, test } from './app';
import { DARK, expectBackground, LIGHT } from './looks';

const THREE = [ANA, history(2, 'Diana Cole', { status: 'problem' }), history(3, 'Tom Berg')];

test('1. First launch', async ({ app }) => {
  await app.open();
  await expect(app.heading('No orders yet')).toBeVisible();
  await app.expectCounts([0, 0, 0, 0, 0]);
  await app.button('Add first order').click();
  await expect(app.field('Customer name')).toBeFocused();
});

test('2. Quick add', async ({ app }) => {
  await app.open();
  await app.addOrder('Ana Ruiz', 'Phone screen', '45');
  await expect(app.alert('Order #1 saved')).toBeVisible();
  await expect(app.rows()).toHaveText([/Ana Ruiz.*Phone screen.*#1 · now.*\$45\.00.*Pending/]);
  await app.openOrder('Ana Ruiz');
  await expect(app.entries()).toHaveText([/Order created/]);
});

test('3. Required name', async ({ app }) => {
  await app.open([], { path: '/quick-add' });
  for (const name of ['', '   ']) {
    await app.fillForm(name, 'Phone screen', '45');
    await app.button('Save').click();
    await expect(app.field('Customer name')).toHaveAccessibleDescription(
      'Enter the customer’s name.',
    );
    await expect(app.field('Customer name')).toBeFocused();
    await expect(app.field('Service type')).toHaveValue('Phone screen');
  }
  expect(await app.stored()).toEqual({});
});

test('4. Save & add another', async ({ app }) => {
  await app.open([ANA], { path: '/quick-add' });
  for (const number of [2, 3]) {
    await app.fillForm(`Customer ${number}`, 'Battery', '39');
    await app.button('Save & add another').click();
    await expect(app.alert(`Order #${number} saved`)).toBeVisible();
    await expect(app.field('Customer name')).toBeFocused();
    for (const name of ['Customer name', 'Service type', 'Estimated cost']) {
      await expect(app.field(name)).toHaveValue('');
    }
  }
  await app.button('Close').click();
  await app.expectListed([3, 2, 1]);
});

test('5. One-tap status', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-01-08T15:04:00Z');
  await app.open([ANA]);
  await app.openOrder('Ana Ruiz');
  await app.radio('In process').click();
  await expect(app.chip()).toContainText('In process');
  await expect(app.entries().first()).toHaveText(/Pending → In process.*Jan 8, 2027, 3:04\sPM/);
});

test('6. Same status', async ({ app }) => {
  await app.open([history(1, 'Ana Ruiz', { status: 'in_process' })], { path: '/orders/1' });
  const before = await app.stored();
  await app.radio('In process').click();
  await expect(app.entries()).toHaveCount(2);
  expect(await app.stored()).toEqual(before);
});

test('7. Search and filter', async ({ app }) => {
  await app.open(THREE);
  await app.field('Search orders').pressSequentially('ana');
  await app.expectListed([2, 1]);
  await app.expectCounts([2, 1, 0, 0, 1]);
  await app.radio('1 Problem').click();
  await app.expectListed([2]);
  await app.radio('0 Completed').click();
  await expect(app.heading('No matching orders')).toBeVisible();
  await app.button('Clear filters').click();
  await app.expectListed([3, 2, 1]);
  await expect(app.field('Search orders')).toHaveValue('');
});

test('8. Edit logging', async ({ app }) => {
  await app.open([ANA], { path: '/orders/1' });
  await app.edit('Estimated cost', '55');
  await expect(app.entries()).toHaveText([/Cost changed 45\.00 → 55\.00/, /Order created/]);
  await app.button('Back').click();
  await expect(app.row('Ana Ruiz')).toContainText('$55.00');
});

test('9. Delete', async ({ app, page }) => {
  await app.open(THREE);
  await app.openOrder('Tom Berg');
  await app.deleteOrder(3);
  await app.expectListed([2, 1]);
  expect(await app.stored()).not.toHaveProperty([`timeline:${THREE[2].order.id}`]);
  await page.reload();
  await app.addOrder('Lena Fischer');
  await app.expectListed([4, 2, 1]);
});

test('10. Offline persistence', async ({ app, page, context }) => {
  await app.open(THREE);
  await context.setOffline(true);
  await app.openOrder('Ana Ruiz');
  await app.radio('Completed').click();
  await expect(app.chip()).toContainText('Completed');
  await page.close();

  // A phone has the app installed; a browser needs its server back to load the app again.
  await context.setOffline(false);
  const reopened = new App(await context.newPage());
  await reopened.page.goto('/');
  await expect(reopened.rows()).toHaveText([/Tom.*Pending/, /Diana.*Problem/, /Ana.*Completed/]);
});

test.describe(() => {
  test.use({ locale: 'de-DE' });

  test('11. Language', async ({ app }) => {
    await app.open();
    await app.button('Ersten Auftrag anlegen').click();
    await app.field('Kundenname').fill('Ana Ruiz');
    await app.field('Geschätzter Preis').fill('45');
    await app.button('Speichern').click();
    await expect(app.rows()).toHaveText([/jetzt.*45,00\s€.*Offen/]);
    await app.openOrder('Ana Ruiz');
    await expect(app.entries()).toHaveText([/Auftrag angelegt\d+\. \S+ \d{4}, \d+:\d\d$/]);
    await app.button('Zurück').click();

    await app.button('Einstellungen').click();
    await app.pick('Sprache', 'English');
    await app.button('Back').click();
    await expect(app.rows()).toHaveText([/€45\.00.*Pending/]);
    await app.openOrder('Ana Ruiz');
    await expect(app.entries()).toHaveText([/Order created\w{3} \d+, \d{4}/]);
  });
});

test('12. Theme', async ({ app, page }) => {
  await app.open([ANA], { path: '/settings' });
  await expectBackground(page, LIGHT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectBackground(page, DARK);
  await app.radio('Light').click();
  await expectBackground(page, LIGHT);
  await page.reload();
  await expect(app.radio('Light')).toBeChecked();
  await expectBackground(page, LIGHT);
});
