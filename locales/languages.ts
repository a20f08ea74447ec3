import type { TFunction } from 'i18next';

import type { Language, Preferences } from '@/models/preferences';

/** Each language in its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  ar: 'العربية',
};

export function languageLabel(choice: Preferences['language'], t: TFunction): string {
  return choice === 'system' ? t('settings.system') : LANGUAGE_NAMES[choice];
}

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
