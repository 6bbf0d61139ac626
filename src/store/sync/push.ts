import { changeSchema, type PushReply } from '@mistmark/domain';

import {
  isUnsent,
  withDeviceFields,
  withoutDeviceFields,
  type LocalChange,
} from '../records/localRows';
import { rowsPut } from '../records/reducers';
import { selectHeldRow } from '../records/selectors';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { adoptServerRow } from './adopt';
import { selectAllRows } from './queue';

// Small enough for a weak signal, and for the server's body limit with every field at its longest.
const BATCH_ROWS = 200;

function asHeldNow(state: RootState, change: LocalChange): LocalChange[] {
  const row = selectHeldRow(state, change);
  return row ? [{ type: change.type, row } as LocalChange] : [];
}

/** Only the version that was sent is settled. A row edited since then stays in the queue. */
function settled(
  state: RootState,
  sent: LocalChange,
  result: PushReply['results'][number] | undefined,
): LocalChange[] {
  if (result?.id !== sent.row.id) throw new Error('The reply does not match the push');
  return asHeldNow(state, sent)
    .filter(({ row }) => row.updatedAt === sent.row.updatedAt)
    .map((held) =>
      result.outcome === 'rejected'
        ? withDeviceFields(held, {
            syncState: 'failed',
            syncError: `${result.reason ?? 'The server refused it'}.`,
          })
        : adoptServerRow(state, changeSchema.parse({ type: sent.type, row: result.row })),
    );
}

export function pushAll(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend }) => {
    const queue = selectAllRows(getState()).filter(isUnsent);
    while (queue.length > 0 && !signal.aborted) {
      const batch = queue.splice(0, BATCH_ROWS).flatMap((change) => asHeldNow(getState(), change));
      dispatch(rowsPut(batch.map((change) => withDeviceFields(change, { syncState: 'syncing' }))));
      const { results } = await backend.push(batch.map(withoutDeviceFields));
      const updatedRows = batch.flatMap((sent, index) => settled(getState(), sent, results[index]));
      dispatch(rowsPut(updatedRows));
      // adoptServerRow returns a local row when it reapplies a pending photo.
      queue.push(...updatedRows.filter(({ row }) => row.syncState === 'local'));
    }
  };
}
