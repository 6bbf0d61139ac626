import NetInfo from '@react-native-community/netinfo';

import { API_URL } from './apiUrl';
import type { Connectivity } from './contracts';

// Left alone, netinfo polls a Google address on iOS and accepts only a 204 from it.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async (response) => response.status === 200,
});

let isConnected = true;

export const connectivity: Connectivity = {
  isOnline: () => isConnected,
  // isInternetReachable is null at launch and can be wrongly false after a resume, so it is not used.
  subscribe: (onChange) =>
    NetInfo.addEventListener((state) => {
      isConnected = state.isConnected !== false;
      onChange();
    }),
};
