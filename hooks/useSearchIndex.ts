import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { indexPage } from '@/models/search';
import type { State } from '@/store';

/** Folds the stored orders' text a page at a time after the list shows, ahead of any search. */
export function useSearchIndex(): void {
  const store = useStore<State>();
  useEffect(() => {
    const step = (index: number): void => {
      const page = store.getState().book.pages[index];
      if (!page) return;
      indexPage(page);
      timer = setTimeout(() => step(index + 1));
    };
    let timer = setTimeout(() => step(0), 200);
    return () => clearTimeout(timer);
  }, [store]);
}
