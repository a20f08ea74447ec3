import './polyfills';

import { createInstance, type i18n } from 'i18next';
import memoize from 'lodash/memoize';

import type { Language } from '@/models/preferences';

import { ar } from './catalogues/ar';
import { de } from './catalogues/de';
import { type Catalogue, en } from './catalogues/en';
import { es } from './catalogues/es';
import { fr } from './catalogues/fr';
import { pt } from './catalogues/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

export const CATALOGUES: Record<Language, Catalogue> = { en, es, pt, fr, de, ar };

/** One ready instance for each language, so that a switch takes a single render. */
export const translatorFor = memoize((language: Language): i18n => {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, [language]: { translation: CATALOGUES[language] } },
    interpolation: { escapeValue: false },
  });
  return translator;
});
