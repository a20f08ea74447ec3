import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

/** A sheet draws its own backdrop and motion over the screen below. */
const SHEET: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

export function Routes(): ReactNode {
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.background } }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Screen name="quick-add" options={SHEET} />
        <Stack.Screen name="orders/[number]/status" options={SHEET} />
        <Stack.Screen name="settings/language" options={SHEET} />
      </Stack>
    </ThemeProvider>
  );
}
