import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Filter } from '@/models/search';

import { changeSaved } from '../events';

const everything: { query: string; filter: Filter } = { query: '', filter: 'all' };

export const listSlice = createSlice({
  name: 'list',
  initialState: everything,
  reducers: {
    queryTyped(state, { payload }: PayloadAction<string>) {
      state.query = payload;
    },
    filterChosen(state, { payload }: PayloadAction<Filter>) {
      state.filter = payload;
    },
    filtersCleared: () => everything,
  },
  extraReducers: (builder) => {
    // A search or filter left on must not hide a new order.
    builder.addCase(changeSaved, (state, { payload }) =>
      payload.receipt?.kind === 'created' ? everything : state,
    );
  },
});

export const { queryTyped, filterChosen, filtersCleared } = listSlice.actions;
