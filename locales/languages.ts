import type { Language } from '@/models/preferences';

/** Each language in its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  ar: 'العربية',
};

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
