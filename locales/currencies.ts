import countryToCurrency from 'country-to-currency';
import memoize from 'lodash/memoize';

import { fold } from '@/models/text';

import { currencyWord } from './money';

interface Currency {
  code: string;
  name: string;
  searchText: string;
}

const currenciesIn = memoize((tag: string): Currency[] =>
  [...new Set(Object.values(countryToCurrency))].sort().map((code) => {
    const word = currencyWord(tag, code, 'name');
    const name = word.charAt(0).toUpperCase() + word.slice(1);
    const searchText = fold(`${code} ${name}`);
    return { code, name, searchText };
  }),
);

/** The currencies whose code or name holds `query`, by code, with `first` ahead of all. */
export function findCurrencies(tag: string, query: string, first: string): Currency[] {
  const needle = fold(query);
  const found = currenciesIn(tag).filter(({ searchText }) => searchText.includes(needle));
  return [
    ...found.filter(({ code }) => code === first),
    ...found.filter(({ code }) => code !== first),
  ];
}
