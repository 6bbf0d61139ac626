import { currentModel, formatInstant } from '@mistmark/domain';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { describeBacklog } from '@/components/sync/syncLooks';
import { Button, Column, FactList, Notice, Panel, Screen, Text } from '@/components/ui';
import { useAccount } from '@/contexts/account';
import { useConfirm } from '@/contexts/confirmations';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectUnfinishedDrafts } from '@/store/drafts/draftsSlice';
import { useAppSelector } from '@/store/hooks';
import { MAY_BE_SHARED } from '@/store/session';
import { selectBacklog } from '@/store/sync/queue';

export function SettingsScreen(): ReactNode {
  const { user, sync, signOut } = useAccount();
  const { isSyncing, syncError } = useAppSelector((state) => state.activity);
  const lastSyncAt = useAppSelector((state) => state.cursor.lastSyncAt);
  const backlog = useAppSelector(selectBacklog);
  const draftCount = useAppSelector((state) => selectUnfinishedDrafts(state).length);
  const confirm = useConfirm();
  const problem = useIsOnline()
    ? (syncError ?? backlog?.error)
    : 'There is no connection. Your changes will sync when it returns.';

  function signOutOrWarn(): void {
    if (!backlog) return void signOut();
    confirm({
      title: 'Sign out before syncing?',
      text: `This device has ${describeBacklog(backlog)} still to sync. Nothing is lost, but nothing will sync until you sign in here again.`,
      confirmLabel: 'Sign out anyway',
      onConfirm: signOut,
    });
  }

  return (
    <Screen title="Settings" isNarrow>
      <Column>
        <Panel
          title="Account"
          action={<Button label="Sign out" icon="logout" onPress={signOutOrWarn} />}
        >
          <Text selectable variant="strong">
            {user.authSubject}
          </Text>
          <Text variant="caption">
            {MAY_BE_SHARED
              ? 'Signing out clears your synced records from this browser. They stay in your account.'
              : 'Signing out keeps your records on this device, where only your account can open them.'}
          </Text>
        </Panel>
        <Panel
          title="Sync"
          order={1}
          action={
            <Button
              label="Sync now"
              icon="sync"
              variant="primary"
              onPress={sync.syncNow}
              isBusy={isSyncing}
            />
          }
        >
          <FactList
            facts={[
              ['Last sync', lastSyncAt === null ? 'Not yet' : formatInstant(lastSyncAt)],
              ['Waiting to sync', backlog ? describeBacklog(backlog) : 'Nothing'],
              ['Drafts, on this device only', draftCount === 0 ? 'None' : String(draftCount)],
            ]}
          />
          {problem !== undefined && <Notice tone="amber" icon="cloud-off" text={problem} />}
        </Panel>
        <Panel title="Mistmark" order={2}>
          <FactList
            facts={[
              ['Units', 'Metric'],
              ['Prediction model', currentModel.version],
              ['Version', Constants.expoConfig?.version ?? '–'],
            ]}
          />
          <Text variant="caption">
            A prediction is an estimate that has not been fitted to field trials. Check it with
            cards, and follow the product label.
          </Text>
        </Panel>
      </Column>
    </Screen>
  );
}
