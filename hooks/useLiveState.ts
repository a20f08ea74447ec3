import { useRef, useState } from 'react';

interface LiveState<State> {
  shown: State;
  /** The state as of now. A second tap or a finished write can come before the next render. */
  latest: () => State;
  update: (change: Partial<State>) => void;
}

export function useLiveState<State extends object>(initial: State): LiveState<State> {
  const [shown, show] = useState(initial);
  const state = useRef(initial);
  return {
    shown,
    latest: () => state.current,
    update: (change) => {
      state.current = { ...state.current, ...change };
      show(state.current);
    },
  };
}
