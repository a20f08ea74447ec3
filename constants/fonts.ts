import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import Feather from '@expo/vector-icons/Feather';

export const fontFiles = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansArabic_400Regular,
  NotoSansArabic_600SemiBold,
  ...Feather.font,
};

export const fontsOfWeight = {
  400: { latin: 'Inter_400Regular', arabic: 'NotoSansArabic_400Regular' },
  500: { latin: 'Inter_500Medium', arabic: 'NotoSansArabic_400Regular' },
  600: { latin: 'Inter_600SemiBold', arabic: 'NotoSansArabic_600SemiBold' },
  700: { latin: 'Inter_700Bold', arabic: 'NotoSansArabic_600SemiBold' },
} as const;
