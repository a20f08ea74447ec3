import type { Services } from '@/store/services';

const LOCK = 'benchtag-data';

/** One tab holds the lock until it closes. The next in line then reads what that tab left. */
export const claimData: Services['claimData'] = (report) =>
  new Promise((claimed) => {
    // Browsers offer locks and random ids only at localhost and over https.
    if (!window.isSecureContext) return report('insecureAddress');
    const hold = (): Promise<never> => new Promise(() => claimed());
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return hold();
        report('openElsewhere');
        return navigator.locks.request(LOCK, hold);
      })
      // A browser that blocks site data refuses the lock, and then the read, which has its screen.
      .catch(claimed);
  });
