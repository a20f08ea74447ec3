export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export interface Preferences {
  language: (typeof LANGUAGE_CHOICES)[number];
  theme: (typeof THEME_CHOICES)[number];
  /** An ISO 4217 code. It labels the stored amounts; changing it converts nothing. */
  currency: string;
}
