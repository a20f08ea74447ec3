import { createAction } from '@reduxjs/toolkit';

import type { Book } from '@/models/book';
import type { Status, TimelineEntry } from '@/models/order';
import type { Opening } from '@/storage/readBook';

/** What the operator is told about a saved change. */
export type Receipt =
  | { kind: 'created' | 'deleted'; number: number }
  | { kind: 'moved'; number: number; from: Status; to: Status };

export type Failure =
  'writeFailed' | 'restartNeeded' | 'timelineDamaged' | 'timelineUnreadable' | 'timelineFull';

export interface SavedChange {
  book: Book;
  /** The changed order's whole timeline; null entries once the order is deleted. */
  timeline?: { orderId: string; entries: TimelineEntry[] | null };
  receipt?: Receipt;
}

export const bookOpened = createAction<Opening>('bookOpened');
export const changeSaved = createAction<SavedChange>('changeSaved');
export const changeFailed = createAction<Failure>('changeFailed');
