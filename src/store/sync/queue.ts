import { createSelector } from '@reduxjs/toolkit';

import { unchangedDraftsDiscarded } from '../drafts/draftsSlice';
import { forecastKept } from '../forecastSlice';
import {
  awaitsUpload,
  changesIn,
  isUnsent,
  syncStateOf,
  type LocalChange,
} from '../records/localRows';
import { rowsForgotten } from '../records/reducers';
import { selectRecordsWithDeleted } from '../records/selectors';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { cursorMoved } from './cursorSlice';

// There is no separate queue to fall out of step: it is every row that is not marked as synced.

function setupChanges(setups: RootState['setups']): LocalChange[] {
  return Object.values(setups).map((row) => ({ type: 'setup', row }));
}

export function selectAllRows({ setups, records }: RootState): LocalChange[] {
  return setupChanges(setups).concat(Object.values(records).flatMap(changesIn));
}

export interface Backlog {
  records: number;
  setups: number;
  photos: number;
  /** Why one of them failed, if any has. */
  error: string | undefined;
}

export const selectBacklog = createSelector(
  [
    selectRecordsWithDeleted,
    (state: RootState) => state.records,
    (state: RootState) => state.setups,
  ],
  (shown, records, setups): Backlog | null => {
    const unsettled = shown.filter(({ syncState }) => syncState !== 'synced');
    const unsentSetups = setupChanges(setups).filter(isUnsent);
    if (unsettled.length + unsentSetups.length === 0) return null;
    const rows = unsettled.map(({ treatment }) => records[treatment.id]!);
    return {
      records: rows.filter((record) => changesIn(record).some(isUnsent)).length,
      setups: unsentSetups.length,
      photos: rows.flatMap(({ cards }) => cards.filter(awaitsUpload)).length,
      error: [...unsettled, ...unsentSetups.map(({ row }) => row)].find(
        ({ syncError }) => syncError,
      )?.syncError,
    };
  },
);

/** For a shared browser: keeps only what the server does not have yet. */
export function forgetSynced(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { written }) => {
    // The cursor goes back first, so that a closed tab cannot leave it ahead of the rows.
    dispatch(cursorMoved({ since: null, hasPulledAll: false }));
    dispatch(forecastKept(null));
    dispatch(unchangedDraftsDiscarded());
    await written();

    const { records, setups } = getState();
    const settled = Object.values(records).filter(
      (rows) => syncStateOf(rows).syncState === 'synced',
    );
    dispatch(
      rowsForgotten(
        setupChanges(setups)
          .filter((change) => !isUnsent(change))
          .concat(settled.flatMap(changesIn)),
      ),
    );
  };
}
