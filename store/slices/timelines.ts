import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TimelineEntry } from '@/models/order';

import { changeSaved } from '../events';

/** Entries in the order in which they happened, or why there are none to show. */
export type Timeline = TimelineEntry[] | 'timelineDamaged' | 'timelineUnreadable';

/** The timelines of the orders opened since the app started, by order id. */
export const timelinesSlice = createSlice({
  name: 'timelines',
  initialState: {} as Partial<Record<string, Timeline>>,
  reducers: {
    timelineRead(state, { payload }: PayloadAction<{ orderId: string; timeline: Timeline }>) {
      state[payload.orderId] = payload.timeline;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(changeSaved, (state, { payload: { timeline } }) => {
      if (!timeline || !(timeline.orderId in state)) return;
      if (timeline.entries) state[timeline.orderId] = timeline.entries;
      else delete state[timeline.orderId];
    });
  },
});

export const { timelineRead } = timelinesSlice.actions;
