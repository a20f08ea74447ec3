import { Appearance } from 'react-native';

import type { Theme } from '@/constants/theme';
import type { Language, Preferences } from '@/models/preferences';

export interface Look {
  choice: Preferences['theme'];
  theme: Theme;
  language: Language;
}

/** Makes what the system draws, such as the keyboard and navigation bar, follow the app. */
export function dressSystem({ choice }: Look): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
