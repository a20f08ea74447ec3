import { createSlice, freeze, isAnyOf } from '@reduxjs/toolkit';

import { emptyBook } from '@/models/book';

import { bookOpened, changeSaved } from '../events';

/** Mirrors storage: it takes a new book only once that book has been read or written. */
export const bookSlice = createSlice({
  name: 'book',
  initialState: emptyBook('USD'),
  reducers: {},
  extraReducers: (builder) => {
    // Immer stops at a frozen object; otherwise it would walk every order to freeze it.
    builder.addMatcher(isAnyOf(bookOpened, changeSaved), (_, { payload }) => freeze(payload.book));
  },
});
