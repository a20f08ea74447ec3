import type { Services } from '@/store/services';

/** A phone runs one copy of the app, so the data is always its own. */
export const claimData: Services['claimData'] = () => Promise.resolve();
