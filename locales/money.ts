import type { CostNotation } from '@/models/cost';
import { visiblePart } from '@/models/text';

import { inLatinFigures } from './latinFigures';

export interface MoneyFormats {
  /** A cost with its currency. */
  price: (cost: number) => string;
  /** A cost without its currency. */
  figure: (cost: number) => string;
  symbol: string;
  notation: CostNotation;
}

/** What a locale writes beside an amount. Hermes on iOS has no `formatToParts` to ask. */
export function currencyWord(tag: string, currency: string, display: 'symbol' | 'name'): string {
  const one = new Intl.NumberFormat(tag, {
    style: 'currency',
    currency,
    currencyDisplay: display,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  return visiblePart(inLatinFigures(one).replace('1', ''));
}

export function moneyFormats(tag: string, currency: string): MoneyFormats {
  const inCurrency = { style: 'currency', currency } as const;
  const { maximumFractionDigits: decimals = 2 } = new Intl.NumberFormat(
    tag,
    inCurrency,
  ).resolvedOptions();

  // A currency without decimals shows none for a whole amount, and never hides a typed fraction.
  function formatter(options: Intl.NumberFormatOptions, usual: number): (cost: number) => string {
    const withDigits = (digits: number): Intl.NumberFormat =>
      new Intl.NumberFormat(tag, {
        ...options,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      });
    const whole = withDigits(usual);
    const fractional = usual < 2 ? withDigits(2) : whole;
    return (cost) => inLatinFigures((cost % 100 === 0 ? whole : fractional).format(cost / 100));
  }

  const figure = formatter({}, Math.min(decimals, 2));
  const [groupMark = ',', decimalMark = '.'] = figure(12_345_50).match(/\D/g) ?? [];
  const symbol = currencyWord(tag, currency, 'symbol');
  // People type a plain "$" where the locale writes "CA$" or "R$".
  const signs = [currency, symbol, ...(symbol.match(/[$£¥]/) ?? [])];
  signs.sort((one, other) => other.length - one.length);
  return {
    price: formatter(inCurrency, decimals),
    figure,
    symbol,
    notation: { groupMark, decimalMark, signs },
  };
}
