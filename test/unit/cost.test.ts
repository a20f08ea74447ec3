import * as fc from 'fast-check';

import { costAsTyped, MAX_COST, parseCost } from '@/models/cost';
import { LANGUAGES } from '@/models/preferences';

import { formatsFor } from '../support/locale';

const LOCALES = [
  ...LANGUAGES,
  ...'en-GB en-IN en-ZA es-MX es-419 pt-BR pt-PT fr-CA fr-CH de-AT de-CH ar-EG ar-MA'.split(' '),
];
const parse = (typed, locale = 'en', currency = 'USD') =>
  parseCost(typed, formatsFor(locale, currency).notation);
const spaced = (text) => text.replace(/\s/g, ' ');

test.each([
  ['', null],
  ['  ', null],
  ['0', 0],
  ['19.99', 1999],
  ['80.60', 8060],
  ['.5', 50],
  ['45.', 4500],
  [' 45 ', 4500],
  ['007', 700],
  ['12,50', 1250],
  ['12.50', 1250],
  ['12, 50', 1250],
  ['1,250.00', 125000],
  ['1.250,00', 125000],
  ['1 250,00', 125000],
  ['1\u202f250', 125000],
  ['1’250.00', 125000],
  ['1.250.000', 125000000],
  ['1,25,000', 12500000],
  ['99999999.99', MAX_COST],
  ['١٢٫٥٠', 1250],
  ['١٬٢٥٠', 125000],
  ['۱۲،۵', 1250],
  ['४५.५', 4550],
  ['４５．５', 4550],
  ['\u200f45', 4500],
  ['-1', 'negative'],
  ['−1', 'negative'],
  ['1e3', 'notANumber'],
  ['abc', 'notANumber'],
  ['.', 'notANumber'],
  ['40-50', 'notANumber'],
  ['4²', 'notANumber'],
  ['€45', 'notANumber'],
  ['1.2.3', 'badGroups'],
  ['12 50', 'badGroups'],
  ['1,25.00', 'badGroups'],
  ['1.250.00', 'badGroups'],
  ['0,500', 'tooManyDecimals'],
  ['1.2345', 'tooManyDecimals'],
  ['1,250.000', 'tooManyDecimals'],
  ['٧٫٢٥٥', 'tooManyDecimals'],
  ['100000000', 'tooLarge'],
  ['9'.repeat(40), 'tooLarge'],
])('%j reads as %j in every locale', (typed, expected) => {
  expect(new Set(LOCALES.map((locale) => parse(typed, locale)))).toEqual(new Set([expected]));
});

test.each([
  ['en', '1,250', 125000],
  ['en', '7.255', 'tooManyDecimals'],
  ['de', '1.250', 125000],
  ['de', '1,250', 'tooManyDecimals'],
  ['es', '1.250', 125000],
  ['es-MX', '1,250', 125000],
  ['fr', '1.250', 'tooManyDecimals'],
])('in %s, a lone mark before three digits makes %j %j', (locale, typed, expected) => {
  expect(parse(typed, locale)).toBe(expected);
});

test.each([
  ['en-US', 'USD', '$45'],
  ['en-US', 'USD', '45 usd'],
  ['de-DE', 'EUR', '45,00 €'],
  ['pt-BR', 'BRL', 'R$ 45'],
  ['en', 'CAD', '$45'],
  ['ar-EG', 'EGP', '45 ج.م.'],
])('in %s, %s may be typed with its sign: %s', (locale, currency, typed) => {
  expect(parse(typed, locale, currency)).toBe(4500);
});

test.each([
  ['en', 'USD', 0, '$0.00'],
  ['en', 'USD', MAX_COST, '$99,999,999.99'],
  ['en', 'JPY', 150000, '¥1,500'],
  ['en', 'JPY', 150050, '¥1,500.50'],
  ['de-DE', 'EUR', 4500, '45,00 €'],
  ['en', 'EUR', 4500, '€45.00'],
  ['pt-BR', 'BRL', 125000, 'R$ 1.250,00'],
])('in %s, %s %d shows as %s', (locale, currency, cost, shown) => {
  expect(spaced(formatsFor(locale, currency).price(cost))).toBe(shown);
});

test('yen are stored in hundredths too', () => {
  expect([parse('1500', 'en', 'JPY'), parse('1500.50', 'en', 'JPY')]).toEqual([150000, 150050]);
});

test('Edit opens dinars with two decimals, not three', () => {
  expect(costAsTyped(725, formatsFor('en', 'JOD').notation)).toBe('7.25');
});

test('any cost shown in Edit or in a timeline, in any bundled locale, parses back to itself', () => {
  const costs = fc.oneof(fc.nat(200_000), fc.integer({ min: 0, max: MAX_COST }));
  const currencies = fc.constantFrom('USD', 'EUR', 'JPY', 'JOD');
  const property = fc.property(
    costs,
    fc.constantFrom(...LOCALES),
    currencies,
    (cost, locale, currency) => {
      const { notation, figure } = formatsFor(locale, currency);
      expect(parseCost(costAsTyped(cost, notation), notation)).toBe(cost);
      expect(parseCost(figure(cost), notation)).toBe(cost);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
