import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceLocale } from '@/locales/device';
import { withIosSafeguards } from '@/storage/iosSafeguards';
import type { Services } from '@/store/services';

import { claimData } from './claimData';
import { lightHaptic } from './haptics';

function readLocale(): DeviceLocale {
  const [{ uses24hourClock, timeZone }] = getCalendars();
  const languages = getLocales().map(({ languageCode, regionCode }) => ({
    languageCode,
    regionCode,
  }));
  return { languages, uses24hourClock, timeZone };
}

export const deviceServices: Services = {
  storage: Platform.OS === 'ios' ? withIosSafeguards(AsyncStorage) : AsyncStorage,
  now: () => Date.now(),
  newId: randomUUID,
  readLocale,
  claimData,
  signalSaved: lightHaptic,
};
