import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceLocale } from '@/locales/device';

const unread: { locale: DeviceLocale; now: number } = {
  locale: { languages: [], uses24hourClock: null, timeZone: null },
  now: 0,
};

/** The device's locale and clock, as last read. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: unread,
  reducers: {
    localeChanged(state, { payload }: PayloadAction<DeviceLocale>) {
      state.locale = payload;
    },
    clockRead(state, { payload }: PayloadAction<number>) {
      state.now = payload;
    },
  },
});

export const { localeChanged, clockRead } = deviceSlice.actions;
