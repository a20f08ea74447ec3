import memoize from 'lodash/memoize';

import { activeLanguage, type DeviceLocale } from '@/locales/device';
import { createFormats } from '@/locales/formats';

/** A device set to these language tags, most preferred first. */
export function deviceIn(...tags: string[]): DeviceLocale {
  const languages = tags
    .map((tag) => tag.split('-'))
    .map(([languageCode = null, regionCode = null]) => ({ languageCode, regionCode }));
  return { languages, uses24hourClock: null, timeZone: null };
}

export const formatsFor = memoize(
  (tag: string, currency = 'USD') =>
    createFormats(activeLanguage('system', deviceIn(tag)), deviceIn(tag), currency),
  (...key) => key.join(),
);
