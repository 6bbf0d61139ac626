import { describeFailure } from '@/services/backend';

import { syncEnded, syncStarted } from '../activitySlice';
import { isUnsent, withDeviceFields } from '../records/localRows';
import { rowsPut } from '../records/reducers';
import type { AppThunk } from '../types';
import { cursorMoved } from './cursorSlice';
import { uploadPhotos } from './photos';
import { pullAll } from './pull';
import { pushAll } from './push';
import { selectAllRows } from './queue';

const FAILURES_BEFORE_FAILED = 3;

/** For rows whose push never got its answer. */
export function requeueInterrupted(): AppThunk {
  return (dispatch, getState) => {
    const interrupted = selectAllRows(getState()).filter(({ row }) => row.syncState === 'syncing');
    dispatch(
      rowsPut(interrupted.map((change) => withDeviceFields(change, { syncState: 'local' }))),
    );
  };
}

/** One whole exchange with the server. Only one may run at a time. */
export function runSync(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { now }) => {
    dispatch(syncStarted());
    try {
      // Pulling first means that the epoch is known before anything is acknowledged under it.
      for (const step of [pullAll, pushAll, uploadPhotos]) await dispatch(step(signal));
      if (!signal.aborted) dispatch(cursorMoved({ lastSyncAt: Number(now()) }));
      dispatch(syncEnded(null));
    } catch (error) {
      const syncError = describeFailure(error);
      dispatch(syncEnded(syncError));
      dispatch(requeueInterrupted());
      if (getState().activity.syncFailures < FAILURES_BEFORE_FAILED) return;
      const unsent = selectAllRows(getState()).filter(
        (change) => isUnsent(change) && change.row.syncError !== syncError,
      );
      dispatch(
        rowsPut(
          unsent.map((change) => withDeviceFields(change, { syncState: 'failed', syncError })),
        ),
      );
    }
  };
}
