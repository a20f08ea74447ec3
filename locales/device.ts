import './polyfills';

import countryToCurrency from 'country-to-currency';

import { type Language, LANGUAGES, type Preferences } from '@/models/preferences';

/** The device's own language and time settings. */
export interface DeviceLocale {
  /** Most preferred first. */
  languages: { languageCode: string | null; regionCode: string | null }[];
  uses24hourClock: boolean | null;
  timeZone: string | null;
}

const CURRENCY_OF_REGION: Partial<Record<string, string>> = countryToCurrency;

function isBundled(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function activeLanguage(choice: Preferences['language'], device: DeviceLocale): Language {
  if (choice !== 'system') return choice;
  return device.languages.map(({ languageCode }) => languageCode).find(isBundled) ?? 'en';
}

/**
 * The locale that writes dates and amounts: the language, with the device's region where the device
 * has that language. Digits are Latin in every language, like the number written on the item.
 */
export function localeTag(language: Language, device: DeviceLocale): string {
  const region = device.languages.find(({ languageCode }) => languageCode === language)?.regionCode;
  return `${language}${region ? `-${region}` : ''}-u-nu-latn`;
}

/** The currency of the device's region or, with no region, of where its language is most spoken. */
export function homeCurrency({ languages }: DeviceLocale): string {
  const code = languages[0]?.languageCode ?? '';
  const regions = languages.flatMap(({ regionCode }) => regionCode ?? []);
  if (!languages[0]?.regionCode && /^[a-z]{2,3}$/.test(code)) {
    const sameLanguage = languages.find((each) => each.languageCode === code && each.regionCode);
    regions.unshift(sameLanguage?.regionCode ?? new Intl.Locale(code).maximize().region ?? '');
  }
  return regions.map((region) => CURRENCY_OF_REGION[region]).find(Boolean) ?? 'USD';
}
