import type { TokenVault } from './contracts';

const KEY = 'mistmark-session-token';

// A browser has no keychain. The website's content policy lets no other script run beside ours.
export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
