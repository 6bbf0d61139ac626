import { memo, type ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useAccount } from '@/contexts/account';
import { useAppSelector } from '@/store/hooks';
import { selectRecords } from '@/store/records/selectors';
import { selectBacklog } from '@/store/sync/queue';

import { describeBacklog } from './syncLooks';

export const SyncBanner = memo(function SyncBanner(): ReactNode {
  const { sync } = useAccount();
  const backlog = useAppSelector(selectBacklog);
  const isSyncing = useAppSelector((state) => state.activity.isSyncing);
  const isPartlyPulled = useAppSelector(
    (state) => !state.cursor.hasPulledAll && selectRecords(state).length > 0,
  );

  if (!backlog)
    return (
      isPartlyPulled && (
        <Notice icon="cloud-download" text="More of your records are still to be fetched" />
      )
    );
  const text = `${describeBacklog(backlog)} still to sync`;
  if (backlog.error === undefined) return <Notice icon="cloud-upload" text={text} />;
  return (
    <Notice
      tone="amber"
      icon="sync-problem"
      text={`${text}. ${backlog.error}`}
      actions={[{ label: 'Retry', onPress: sync.syncNow, isBusy: isSyncing }]}
    />
  );
});
