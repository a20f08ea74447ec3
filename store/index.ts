import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { Archive } from '@/storage/archive';

import type { Services } from './services';
import { bookSlice } from './slices/book';
import { deviceSlice } from './slices/device';
import { listSlice } from './slices/list';
import { startupSlice } from './slices/startup';
import { timelinesSlice } from './slices/timelines';
import { toastSlice } from './slices/toast';

const reducer = combineSlices(
  bookSlice,
  deviceSlice,
  listSlice,
  startupSlice,
  timelinesSlice,
  toastSlice,
);

interface ThunkTools extends Omit<Services, 'storage'> {
  archive: Archive;
  /** Every use of the archive waits its turn here. */
  queue: Mutex;
}

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, ThunkTools, UnknownAction>;
export type Thunk<Result> = ThunkAction<Result, State, ThunkTools, UnknownAction>;
export type ShopStore = Store<State> & { dispatch: Dispatch };

export function createShopStore({ storage, ...services }: Services): ShopStore {
  const tools: ThunkTools = { ...services, archive: new Archive(storage), queue: new Mutex() };
  return configureStore({
    reducer,
    // The two development checks would walk every order on every keystroke.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
