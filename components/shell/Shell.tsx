import { useFonts } from 'expo-font';
import { LocaleProvider } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'styled-components/native';

import { fontFiles } from '@/constants/fonts';
import { useActiveTheme } from '@/hooks/useActiveTheme';
import { useDeviceWatch } from '@/hooks/useDeviceWatch';
import { useShop } from '@/hooks/useShop';
import { translatorFor } from '@/locales/translator';
import { selectLanguage } from '@/store/selectors';

import { TreeRoot } from '../ui/TreeRoot';

function Providers({ children }: PropsWithChildren): ReactNode {
  const theme = useActiveTheme();
  const language = useShop(selectLanguage);
  useDeviceWatch();
  useEffect(() => hide(), []);
  return (
    <I18nextProvider i18n={translatorFor(language)}>
      <ThemeProvider theme={theme}>
        <LocaleProvider direction={theme.direction}>
          <KeyboardProvider>
            {/* Every screen has a navy top, in both themes. */}
            <StatusBar style="light" />
            <TreeRoot>{children}</TreeRoot>
          </KeyboardProvider>
        </LocaleProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

/** Keeps the splash up until fonts and settings are read, so nothing shows in the wrong look. */
export function Shell({ children }: PropsWithChildren): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const opening = useShop((state) => state.startup.phase === 'opening');
  if (opening || !(fontsLoaded || fontError)) return null;
  return <Providers>{children}</Providers>;
}
