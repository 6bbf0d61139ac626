import type { StoreClaim } from './contracts';

/** An installed app has one window, so the store is always its own. */
export const storeClaim: StoreClaim = { request: async () => true };
