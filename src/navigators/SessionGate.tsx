import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { AccountContext } from '@/contexts/account';
import { StoreClosedScreen } from '@/screens/StoreClosedScreen';
import { createSession, type SessionState } from '@/store/session';

import { RootStack } from './RootStack';
import { SignedOutStack } from './SignedOutStack';

void SplashScreen.preventAutoHideAsync();

/** The store opens while the fonts are still loading; `isReady` says when they have. */
export function SessionGate({ isReady }: { isReady: boolean }): ReactNode {
  const [state, setState] = useState<SessionState>({ status: 'opening' });
  const [session] = useState(() => createSession(setState));
  const hasSomethingToShow = isReady && state.status !== 'opening';

  useEffect(() => {
    void session.open();
    return session.close;
  }, [session]);
  useEffect(() => {
    if (hasSomethingToShow) void SplashScreen.hideAsync();
  }, [hasSomethingToShow]);

  if (!isReady) return null;
  if (state.status === 'signedOut')
    return <SignedOutStack expiredEmail={state.expiredEmail} onSignedIn={session.signIn} />;
  if (state.status !== 'open') return <StoreClosedScreen state={state} session={session} />;
  return (
    <AccountContext value={{ ...state.account, signOut: session.signOut }}>
      <Provider store={state.account.store}>
        <RootStack />
      </Provider>
    </AccountContext>
  );
}
