import type { Stamp } from '@/models/revision';
import { type Archive, TimelineFullError } from '@/storage/archive';
import { RestartNeededError } from '@/storage/iosSafeguards';

import type { State, Thunk } from '.';
import { changeFailed, changeSaved, type Failure, type SavedChange } from './events';

export type Outcome = 'saved' | 'unchanged' | 'failed';
export type Change = Thunk<Promise<Outcome>>;

interface Turn {
  state: State;
  archive: Archive;
  stamp: Stamp;
}

function failureOf(error: unknown): Failure {
  if (error instanceof TimelineFullError) return 'timelineFull';
  return error instanceof RestartNeededError ? 'restartNeeded' : 'writeFailed';
}

/**
 * The one path of every change. At its turn, `write` works out the change from the state as it then
 * stands and stores it, or answers null if nothing would change. Memory follows only on success.
 */
export function queued(write: (turn: Turn) => Promise<SavedChange | Failure | null>): Change {
  return (dispatch, getState, { queue, archive, now, newId, signalSaved }) =>
    queue.runExclusive(async (): Promise<Outcome> => {
      const state = getState();
      if (state.startup.phase !== 'ready') return 'failed';
      const stamp = { at: new Date(now()).toISOString(), newId };
      const result = await write({ state, archive, stamp }).catch(failureOf);
      if (result === null) return 'unchanged';
      if (typeof result === 'string') {
        dispatch(changeFailed(result));
        return 'failed';
      }
      dispatch(changeSaved(result));
      signalSaved();
      return 'saved';
    });
}
