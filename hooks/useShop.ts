import { useDispatch, useSelector } from 'react-redux';

import type { Formats } from '@/locales/formats';
import type { Dispatch, State } from '@/store';
import { selectFormats } from '@/store/selectors';

export const useShop = useSelector.withTypes<State>();
export const useShopDispatch = useDispatch.withTypes<Dispatch>();

export function useFormats(): Formats {
  return useShop(selectFormats);
}
