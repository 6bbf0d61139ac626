import type { PullReply } from '@mistmark/domain';

import { changesIn, withDeviceFields } from '../records/localRows';
import { rowsForgotten, rowsPut } from '../records/reducers';
import { selectHeldRow } from '../records/selectors';
import type { AppThunk } from '../types';
import { adoptServerRow } from './adopt';
import { cursorMoved } from './cursorSlice';
import { selectAllRows } from './queue';

function takePage(changes: PullReply['changes']): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const rows = changes.filter((change) => change.type !== 'purged');
    // An unsent row stays. The server settles the conflict when that row is pushed.
    const uncontested = rows.filter(
      (change) => (selectHeldRow(state, change)?.syncState ?? 'synced') === 'synced',
    );
    dispatch(rowsPut(uncontested.map((change) => adoptServerRow(state, change))));

    const purged = changes
      .filter(({ type }) => type === 'purged')
      .flatMap(({ row }) => state.records[row.id] ?? []);
    dispatch(rowsForgotten(purged.flatMap(changesIn)));
  };
}

export function pullAll(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend }) => {
    for (let isCaughtUp = false; !isCaughtUp;) {
      const { cursor } = getState();
      const { changes, since, more, epoch } = await backend.pull(cursor.since);
      if (signal.aborted) return;
      // saveRows resets the cursor after a failed write, which invalidates this page.
      if (getState().cursor.since !== cursor.since) continue;

      if (cursor.epoch !== null && cursor.epoch !== epoch) {
        // The server was restored from a backup, and may lack anything that it once acknowledged.
        dispatch(
          rowsPut(
            selectAllRows(getState()).map((change) =>
              withDeviceFields(change, { syncState: 'local' }),
            ),
          ),
        );
        dispatch(cursorMoved({ since: null, epoch }));
      } else {
        dispatch(takePage(changes));
        dispatch(cursorMoved({ since, epoch, hasPulledAll: cursor.hasPulledAll || !more }));
        isCaughtUp = !more;
      }
    }
  };
}
