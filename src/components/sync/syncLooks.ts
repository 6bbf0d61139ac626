import { formatCount, formatList } from '@mistmark/domain';

import type { Look } from '@/components/ui';
import type { SyncState } from '@/store/records/localRows';
import type { Backlog } from '@/store/sync/queue';

export const SYNC_LOOKS: Record<SyncState, Look & { label: string }> = {
  local: { label: 'Local', icon: 'tablet-mac', tone: 'muted' },
  syncing: { label: 'Syncing', icon: 'sync', tone: 'blue' },
  synced: { label: 'Synced', icon: 'cloud-done', tone: 'muted' },
  failed: { label: 'Failed', icon: 'sync-problem', tone: 'red' },
};

/** "2 records and 1 photo" */
export function describeBacklog({ records, setups, photos }: Backlog): string {
  const counts = Object.entries({ record: records, 'set-up': setups, photo: photos });
  return formatList(
    counts.filter(([, count]) => count > 0).map(([noun, count]) => formatCount(count, noun)),
  );
}
