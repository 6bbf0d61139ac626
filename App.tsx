import './global.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { KeyboardRoot } from '@/components/ui/keyboard';
import { ConfirmationHost } from '@/contexts/confirmations';
import { ToastHost } from '@/contexts/toasts';
import { useBundledFonts } from '@/hooks/useBundledFonts';
import { SessionGate } from '@/navigators/SessionGate';

// Offline, a call fails at once. It must not wait, and then change a field an hour later.
// Nothing is cached past its screen: what is worth keeping goes in the user's own store.
const CALLS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function App(): ReactNode {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: CALLS, mutations: CALLS } }),
  );
  const areFontsSettled = useBundledFonts();

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardRoot>
          <QueryClientProvider client={queryClient}>
            <ToastHost>
              <ConfirmationHost>
                <CrashBoundary>
                  <SessionGate isReady={areFontsSettled} />
                </CrashBoundary>
              </ConfirmationHost>
            </ToastHost>
          </QueryClientProvider>
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
