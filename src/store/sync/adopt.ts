import type { Change } from '@mistmark/domain';

import { withDeviceFields, type LocalChange } from '../records/localRows';
import { selectHeldCard } from '../records/selectors';
import type { RootState } from '../rootReducer';

function photoStillHeld(state: RootState, change: Change): string | undefined {
  if (change.type !== 'card') return undefined;
  const [held, { photoId, imageKey }] = [selectHeldCard(state, change.row), change.row];
  if (held?.photoId !== photoId) return undefined;
  const wasReplaced = held.imageKey !== null && imageKey !== null && held.imageKey !== imageKey;
  return wasReplaced ? undefined : held.localImageUri;
}

/** The server's row as this device is to hold it. */
export function adopted(state: RootState, change: Change): LocalChange {
  return withDeviceFields(change, {
    syncState: 'synced',
    localImageUri: photoStillHeld(state, change),
  });
}
