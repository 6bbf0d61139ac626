import { calendarDateOf, MINUTE_MS } from '@mistmark/domain';
import { useSyncExternalStore } from 'react';

import { onReturnToForeground } from '@/services/foreground';

const CHECK_EVERY_MS = 5000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  const stopListening = onReturnToForeground(onTick);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

/** The start of the present minute. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

export function useToday(): string {
  return useSyncExternalStore(subscribe, () => calendarDateOf(Date.now()));
}
