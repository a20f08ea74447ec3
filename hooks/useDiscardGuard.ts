import { router, useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { holdBrowserExit } from '@/platform/holdBrowserExit';

export interface DiscardAnswers {
  onCancel: () => void;
  onConfirm: () => void;
}

interface DiscardGuard {
  /** Runs `leave` at once, or after the operator agrees to discard. */
  attempt: (leave: () => void) => void;
  /** Set while the question is open. */
  question?: DiscardAnswers;
}

/** Asks before unsaved input is left behind, whether by a control or by the system's Back. */
export function useDiscardGuard(unsaved: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ leave: () => void }>();
  usePreventRemove(unsaved, ({ data }) =>
    setHeld({ leave: () => navigation.dispatch(data.action) }),
  );

  const holdsBrowser = useIsFocused() && unsaved;
  useEffect(() => (holdsBrowser ? holdBrowserExit(router.back) : undefined), [holdsBrowser]);

  return {
    attempt: (leave) => (unsaved ? setHeld({ leave }) : leave()),
    question: held && {
      onCancel: () => setHeld(undefined),
      onConfirm: () => {
        setHeld(undefined);
        held.leave();
      },
    },
  };
}
