import type { StoreClaim } from './contracts';

// Long enough for a page that is being reloaded to let go.
const WAIT_MS = 1000;

let isHeld = false;

export const storeClaim: StoreClaim = {
  request: ({ takeOver, onLost }) =>
    new Promise((resolve) => {
      if (isHeld) return resolve(true);
      if (!isSecureContext) throw new Error('The website needs an https address.');
      navigator.locks
        .request(
          'mistmark-store',
          takeOver ? { steal: true } : { signal: AbortSignal.timeout(WAIT_MS) },
          () => {
            isHeld = true;
            resolve(true);
            return new Promise<never>(() => {});
          },
        )
        .catch(() => {
          if (isHeld) onLost();
          isHeld = false;
          resolve(false);
        });
    }),
};
