import './polyfills';

import { createInstance, type i18n } from 'i18next';
import memoize from 'lodash/memoize';

import type { Language } from '@/models/preferences';

import { CATALOGUES } from './catalogues';
import type { Catalogue } from './catalogues/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

/** One ready instance for each language, so that a switch takes a single render. */
export const translatorFor = memoize((language: Language): i18n => {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: CATALOGUES.en },
      [language]: { translation: CATALOGUES[language] },
    },
    interpolation: { escapeValue: false },
  });
  return translator;
});
