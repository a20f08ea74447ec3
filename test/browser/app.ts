import { test as base, expect, type Page } from '@playwright/test';

import type { History } from '@/dev/sampleOrders';
import { storedValues } from '@/dev/storedValues';

type Text = string | RegExp;

/** Drives the exported app by the names that a screen reader says. */
export class App {
  constructor(readonly page: Page) {}

  button = (name: Text) => this.page.getByRole('button', { name, exact: true });
  radio = (name: Text) => this.page.getByRole('radio', { name, exact: true });
  field = (name: Text) => this.page.getByRole('textbox', { name, exact: true });
  heading = (name: Text) => this.page.getByRole('heading', { name, exact: true });
  alert = (text: Text) => this.page.getByRole('alert').filter({ hasText: text });
  rows = () => this.page.getByRole('listitem').filter({ hasText: '·' });
  row = (text: Text) => this.rows().filter({ hasText: text });
  entries = () => this.page.getByRole('article');
  chip = () => this.page.getByRole('status');
  overlays = () => this.page.locator('[aria-modal]');
  stored = () => this.page.evaluate(() => ({ ...localStorage }));

  /** Opens the app at `path` with these orders stored. `raw` replaces stored values. */
  async open(histories: History[] = [], { path = '/', raw = {}, ...preferences } = {}) {
    const values = histories.length > 0 ? storedValues(histories, preferences) : [];
    await this.page.goto('/metadata.json');
    await this.page.evaluate((all) => void Object.assign(localStorage, all), {
      ...Object.fromEntries(values),
      ...raw,
    });
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  async fillForm(name: string, service = '', cost = '') {
    await this.field('Customer name').fill(name);
    await this.field('Service type').fill(service);
    await this.field('Estimated cost').fill(cost);
  }

  async addOrder(...fields: Parameters<App['fillForm']>) {
    await this.button('Add order').click();
    await this.fillForm(...fields);
    await this.button('Save').click();
    await expect(this.overlays()).toHaveCount(0);
  }

  async openOrder(text: Text) {
    await this.row(text).getByRole('button').first().click();
  }

  async chooseFromMenu(item: string) {
    await this.button('Order menu').click();
    await this.button(item).click();
  }

  async edit(field: string, text: string) {
    await this.chooseFromMenu('Edit');
    await this.field(field).fill(text);
    await this.button('Save').click();
  }

  async deleteOrder(number: number) {
    await this.chooseFromMenu('Delete');
    const name = `Delete order #${number}? This cannot be undone.`;
    await this.page.getByRole('dialog', { name }).getByRole('button', { name: 'Delete' }).click();
  }

  async addNote(text: string) {
    await this.field('Add note to timeline').fill(text);
    await this.button('Add note').click();
  }

  /** From the settings screen. */
  async pick(setting: string, choice: Text) {
    await this.button(new RegExp(`^${setting}`)).click();
    await this.radio(choice).click();
  }

  /** The listed order numbers, from top to bottom. */
  async expectListed(numbers: number[]) {
    await expect(this.rows()).toHaveText(numbers.map((number) => new RegExp(`#${number} `)));
  }

  async expectCounts(counts: number[]) {
    await expect(this.page.getByRole('radio')).toHaveText(
      counts.map((count) => new RegExp(`^${count}\\D`)),
    );
  }

  /** `page.goBack` would wait for a navigation that the app may hold. */
  async pressBrowserBack() {
    const browser = await this.page.context().newCDPSession(this.page);
    const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
    await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
  }

  async returnToForeground() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
}

/** Each test also fails on a console error or a request to another origin. */
export const test = base.extend<{ app: App; complaints: string[] }>({
  complaints: async ({ context, baseURL }, run) => {
    const complaints: string[] = [];
    context.on('console', (line) => line.type() === 'error' && complaints.push(line.text()));
    context.on('weberror', (error) => complaints.push(String(error.error())));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) complaints.push(request.url());
    });
    await run(complaints);
    expect(complaints).toEqual([]);
  },
  app: async ({ page, complaints: _watched }, run) => run(new App(page)),
});

export { expect };
