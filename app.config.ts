import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'app.benchtag.mobile';
const NAVY = '#0D1B2A';
const NIGHT = '#09131F';

/** What Expo's template and modules would add. Benchtag needs none of them. */
const TEMPLATE_PERMISSIONS = [
  'INTERNET',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

/** AsyncStorage's own cap on Android is 6 MB, which is about one year of orders. */
const withRoomForOrders: ConfigPlugin = (app) =>
  withGradleProperties(app, (config) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = config.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return { ...config, modResults: [...others, { type: 'property', key, value: '512' }] };
  });

const config: ExpoConfig = {
  name: 'Benchtag',
  slug: 'benchtag',
  scheme: 'benchtag',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: TEMPLATE_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', themeColor: NAVY },
  updates: { enabled: false },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The app mirrors itself for its own language; the system must not mirror it a second time.
    [
      'expo-localization',
      { supportedLocales: ['en', 'es', 'pt', 'fr', 'de', 'ar'], supportsRTL: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: NAVY,
        dark: { image: './assets/splash.png', backgroundColor: NIGHT },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default withRoomForOrders(config);
