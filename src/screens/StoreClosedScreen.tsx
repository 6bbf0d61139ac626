import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, Text } from '@/components/ui';
import { onReturnToForeground } from '@/services/foreground';
import type { SessionActions, SessionState } from '@/store/session';

interface Props {
  state: Exclude<SessionState, { status: 'open' | 'signedOut' }>;
  session: SessionActions;
}

export function StoreClosedScreen({ state, session }: Props): ReactNode {
  const isUnreadable = state.status === 'unreadable';
  // A keychain that was locked can be read once the grower is back.
  useEffect(
    () => (isUnreadable ? onReturnToForeground(session.open) : undefined),
    [isUnreadable, session],
  );

  return (
    <View role="main" className="flex-1 bg-ground">
      {state.status === 'opening' && <EmptyState title="Mistmark" hint="One moment…" />}
      {state.status === 'inAnotherTab' && (
        <EmptyState
          icon="tab"
          title="Mistmark is open in another tab"
          hint="It works in one tab at a time, so that neither can overwrite the other’s records."
        >
          <Button
            label="Use it here"
            variant="primary"
            onPress={() => session.open({ takeOver: true })}
          />
        </EmptyState>
      )}
      {isUnreadable && (
        <EmptyState
          icon="error-outline"
          title="Your records could not be opened"
          hint={`${state.reason} Nothing has been changed or removed.`}
        >
          <Button label="Retry" variant="primary" onPress={session.open} />
          {state.isDamaged && (
            <>
              <Button
                label="Recover from the server"
                onPress={() => session.open({ repair: true })}
              />
              <Text variant="caption" className="max-w-[420px] text-center">
                Recovering keeps everything that can be read, sets the damaged part aside and
                fetches your synced records again.
              </Text>
            </>
          )}
          <Button label="Sign out" variant="quiet" onPress={session.signOut} />
        </EmptyState>
      )}
    </View>
  );
}
