import { changeSchema, nextUpdatedAt, type Change } from '@mistmark/domain';

import { editSaved } from '../activitySlice';
import { cursorMoved } from '../sync/cursorSlice';
import type { AppThunk } from '../types';
import { withDeviceFields, type DeviceFields, type LocalChange } from './localRows';
import { rowsForgotten, rowsPut } from './reducers';
import { selectHeldRow } from './selectors';

type Unstamped<Each> = Each extends Change
  ? {
      type: Each['type'];
      row: Omit<Each['row'], 'updatedAt'> & Pick<DeviceFields, 'localImageUri'>;
    }
  : never;

/**
 * The one way in which a grower's edit reaches the store. It resolves once the rows are on disk.
 * If they cannot be written, it takes them back out and rejects.
 */
export function saveRows(edits: readonly Unstamped<Change>[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { now, written }) => {
    const earlier: LocalChange[] = [];
    const changes = edits.map(({ type, row }) => {
      const held = selectHeldRow(getState(), { type, row } as Change);
      if (held) earlier.push({ type, row: held } as LocalChange);
      const stamped = changeSchema.parse({
        type,
        row: { ...row, updatedAt: nextUpdatedAt(now(), held?.updatedAt) },
      });
      return withDeviceFields(stamped, { syncState: 'local', localImageUri: row.localImageUri });
    });

    dispatch(rowsPut(changes));
    try {
      await written();
    } catch (error) {
      dispatch(rowsForgotten(changes));
      dispatch(rowsPut(earlier));
      // A concurrent pull skips unsent rows, so the restored versions can be behind the cursor.
      dispatch(cursorMoved({ since: null }));
      throw error;
    }
    dispatch(editSaved());
  };
}
