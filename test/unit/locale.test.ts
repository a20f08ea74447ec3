import { CATALOGUES } from '@/locales/catalogues';
import { activeLanguage, homeCurrency } from '@/locales/device';
import { createFormats } from '@/locales/formats';
import { moneyFormats } from '@/locales/money';
import { timeFormats } from '@/locales/time';
import { translatorFor } from '@/locales/translator';
import { LANGUAGES } from '@/models/preferences';
import { createOrder } from '@/store/changes';

import { deviceIn, formatsFor } from '../support/locale';
import { MemoryStorage } from '../support/memoryStorage';
import { details, openShop } from '../support/shop';

test.each([
  [['ja-JP', 'fr-CA', 'en-US'], 'fr', 'JPY'],
  [['ja-JP'], 'en', 'JPY'],
  [['en-GB'], 'en', 'GBP'],
  [['de'], 'de', 'EUR'],
  [['de', 'en-US'], 'de', 'EUR'],
  [['de', 'de-CH'], 'de', 'CHF'],
  [['es-419', 'es-MX'], 'es', 'MXN'],
  [[], 'en', 'USD'],
])('a device in %j gets %s and %s', (tags, language, currency) => {
  const device = deviceIn(...tags);
  expect([activeLanguage('system', device), homeCurrency(device)]).toEqual([language, currency]);
});

test('the first order fixes the currency, wherever the device goes next', async () => {
  const storage = new MemoryStorage();
  const atHome = await openShop(storage, { readLocale: () => deviceIn('de-DE') });
  await atHome.dispatch(createOrder(details('Ana')));
  const abroad = await openShop(storage, { readLocale: () => deviceIn('en-US') });
  expect(abroad.getState().book.preferences.currency).toBe('EUR');
});

test.each([
  ['en-US', null, 'Jan 7, 2027, 3:04 PM'],
  ['en-US', true, 'Jan 7, 2027, 15:04'],
  ['en-GB', null, '7 Jan 2027, 15:04'],
  ['de-DE', null, 'Jan 7, 2027, 3:04 PM'],
])('English on a device in %s with 24-hour clock %s writes %s', (tag, uses24hourClock, written) => {
  const { dateTime } = createFormats('en', { ...deviceIn(tag), uses24hourClock }, 'USD');
  expect(dateTime('2027-01-07T15:04').replace(/\s/g, ' ')).toBe(written);
});

test.each([
  ['2027-01-09T09:00', 'now'],
  ['2027-01-08T08:59:01', 'now'],
  ['2027-01-08T08:01', '59 min. ago'],
  ['2027-01-07T22:00', '11 hr. ago'],
  ['2027-01-07T00:30', 'yesterday'],
  ['2027-01-06T23:30', '2 days ago'],
  ['2026-11-30T09:00', '1 mo. ago'],
  ['2025-02-01T09:00', '1 yr. ago'],
])('at 9:00 on 8 January 2027, %s is %j', (moment, age) => {
  expect(formatsFor('en').age(moment, Date.parse('2027-01-08T09:00'))).toBe(age);
});

test('two Arabic names in an English entry are kept apart, so the arrow points the right way', () => {
  expect(formatsFor('en').fromTo('منى', 'هدى')).toBe('\u2068منى\u2069 → \u2068هدى\u2069');
});

describe.each(LANGUAGES)('the %s catalogue', (language) => {
  const slots = (catalogue) =>
    JSON.parse(JSON.stringify(catalogue), (key, value) => {
      if (key.startsWith('orders_')) return undefined;
      return typeof value === 'string' ? (value.match(/{{\w+}}/g) ?? []).sort() : value;
    });

  test('has every plural form and fills the same slots as English', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    expect(Object.keys(CATALOGUES[language])).toEqual(
      expect.arrayContaining(pluralCategories.map((form) => `orders_${form}`)),
    );
    expect(slots(CATALOGUES[language])).toEqual(slots(CATALOGUES.en));
  });
});

test('Arabic counts orders in its own plural forms', () => {
  const { t } = translatorFor('ar');
  expect([2, 3, 11].map((count) => t('orders', { count }))).toEqual([
    'طلبان',
    '3 طلبات',
    '11 طلبًا',
  ]);
});

test('figures stay Latin on an engine that answers in Arabic digits', () => {
  const tag = 'ar-EG-u-nu-arab';
  expect(moneyFormats(tag, 'EGP').figure(124050)).toBe('1,240.50');
  expect(timeFormats('ar', tag, true).dateTime('2027-01-07T15:04')).toMatch(/7 يناير 2027.*15:04/);
});
