import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Resettable } from '@/storage/readBook';

import { bookOpened } from '../events';
import type { ClaimObstacle } from '../services';

type Obstacle = ClaimObstacle | 'readFailed' | 'newerFormat';

interface Startup {
  phase: 'opening' | 'ready' | Obstacle;
  /** Damaged values that the operator has yet to acknowledge. */
  reset: Resettable[];
}

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { phase: 'opening', reset: [] } as Startup,
  reducers: {
    startupBlocked(state, { payload }: PayloadAction<Obstacle>) {
      state.phase = payload;
    },
    resetAcknowledged(state, { payload }: PayloadAction<Resettable>) {
      state.reset = state.reset.filter((value) => value !== payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(bookOpened, (_, { payload }) => ({ phase: 'ready', reset: payload.reset }));
  },
});

export const { startupBlocked, resetAcknowledged } = startupSlice.actions;
