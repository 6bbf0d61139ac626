import { useSyncExternalStore } from 'react';

import { connectivity } from '@/services/connectivity';

export function useIsOnline(): boolean {
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
