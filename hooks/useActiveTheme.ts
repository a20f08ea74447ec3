import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { schemes, type Theme } from '@/constants/theme';
import { isRightToLeft } from '@/locales/languages';
import { dressSystem } from '@/platform/dressSystem';
import { selectLanguage } from '@/store/selectors';

import { useShop } from './useShop';

/** The theme that the settings and the device call for, applied around the app as well. */
export function useActiveTheme(): Theme {
  const choice = useShop((state) => state.book.preferences.theme);
  const language = useShop(selectLanguage);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? deviceScheme : choice;
  const direction = isRightToLeft(language) ? 'rtl' : 'ltr';
  const theme = useMemo(
    (): Theme => ({ ...schemes[scheme], scheme, direction }),
    [scheme, direction],
  );

  useLayoutEffect(() => {
    dressSystem({ choice, theme, language });
    void setBackgroundColorAsync(theme.colors.background);
  }, [choice, theme, language]);

  return theme;
}
