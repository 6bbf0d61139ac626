import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import { API_URL } from './apiUrl';
import type { Connectivity } from './contracts';
import { onReturnToForeground } from './foreground';

const HEALTH_URL = `${API_URL}/health`;
const HEALTH_TIMEOUT_MS = 10_000;

const listeners = new Set<() => void>();
let isConnected = true;

function setConnected(value: boolean): void {
  isConnected = value;
  listeners.forEach((listener) => listener());
}

/** iOS delivers no network events in the background, so netinfo can stay offline after a resume. */
async function recheckConnection(): Promise<void> {
  if (isConnected) return;
  const [result] = await Promise.allSettled([
    axios.get(HEALTH_URL, { timeout: HEALTH_TIMEOUT_MS }),
  ]);
  if (result.status === 'fulfilled') setConnected(true);
}

// By default, netinfo polls a Google URL on iOS and accepts only status 204.
NetInfo.configure({
  reachabilityUrl: HEALTH_URL,
  reachabilityTest: async (response) => response.status === 200,
});
// isInternetReachable is null at launch and can be wrongly false after a resume, so it is not used.
NetInfo.addEventListener((state) => setConnected(state.isConnected !== false));
onReturnToForeground(recheckConnection);

export const connectivity: Connectivity = {
  isOnline: () => isConnected,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
