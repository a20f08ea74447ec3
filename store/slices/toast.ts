import { createSlice } from '@reduxjs/toolkit';

import { changeFailed, changeSaved, type Failure, type Receipt } from '../events';

type ToastContent = Receipt | { kind: 'failed'; failure: Failure };

/** Speaks of the latest change only, so an Undo never outlives the change that it would undo. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as ToastContent | null,
  reducers: { toastEnded: () => null },
  extraReducers: (builder) => {
    builder
      .addCase(changeSaved, (_, { payload }) => payload.receipt ?? null)
      .addCase(changeFailed, (_, { payload }) => ({ kind: 'failed', failure: payload }));
  },
});

export const { toastEnded } = toastSlice.actions;
