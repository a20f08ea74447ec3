import { useState } from 'react';

export interface Exit {
  open: boolean;
  /** Starts to hide the overlay, and runs `then` once it is gone. The first call counts. */
  close: (then: () => void) => void;
  onHidden: () => void;
}

/** Lets an overlay finish hiding before anything else shows: iOS cannot open two at once. */
export function useExit(): Exit {
  const [closing, setClosing] = useState<{ finish: () => void }>();
  return {
    open: !closing,
    close: (finish) => setClosing((earlier) => earlier ?? { finish }),
    onHidden: () => closing?.finish(),
  };
}
