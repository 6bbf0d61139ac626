import type { Connectivity } from './contracts';

const EVENTS = ['online', 'offline'];

// Where a browser has navigator.connection, netinfo listens to that alone and can miss these events.
export const connectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(onChange) {
    EVENTS.forEach((event) => window.addEventListener(event, onChange));
    return () => EVENTS.forEach((event) => window.removeEventListener(event, onChange));
  },
};
