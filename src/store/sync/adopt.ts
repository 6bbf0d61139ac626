import { nextUpdatedAt, type Change, type SprayCard } from '@mistmark/domain';

import {
  awaitsUpload,
  withDeviceFields,
  type LocalCard,
  type LocalChange,
} from '../records/localRows';
import { selectHeldCard } from '../records/selectors';
import type { RootState } from '../rootReducer';

function getValidImageUri(local: LocalCard | undefined, remote: SprayCard): string | undefined {
  if (local?.photoId !== remote.photoId) return undefined;
  const wasReplaced =
    local.imageKey !== null && remote.imageKey !== null && local.imageKey !== remote.imageKey;
  return wasReplaced ? undefined : local.localImageUri;
}

/** A photoId is a UUID v7, so string order is creation order. */
function hasNewerPendingPhoto(local: LocalCard, remote: SprayCard): boolean {
  return (
    awaitsUpload(local) &&
    remote.deletedAt === null &&
    (local.photoId ?? '') > (remote.photoId ?? '')
  );
}

/** Returns a new version with the placement of `remote` and the photo and result of `local`. */
function reapplyPhoto(local: LocalCard, remote: SprayCard): LocalChange {
  const { locationText, latitude, longitude, comments, deletedAt } = remote;
  // Later than both, or the server would treat the push as a repeat and supersede it again.
  const updatedAt = nextUpdatedAt(Date.parse(local.updatedAt) + 1, remote.updatedAt);
  const row = { ...local, locationText, latitude, longitude, comments, deletedAt, updatedAt };
  return withDeviceFields({ type: 'card', row }, { syncState: 'local' });
}

/** Converts a server row to the row that this device stores. */
export function adoptServerRow(state: RootState, change: Change): LocalChange {
  if (change.type !== 'card') return withDeviceFields(change, { syncState: 'synced' });
  const localCard = selectHeldCard(state, change.row);
  // Adopting the server row unchanged would delete the only copy of the photo.
  if (localCard && hasNewerPendingPhoto(localCard, change.row))
    return reapplyPhoto(localCard, change.row);
  return withDeviceFields(change, {
    syncState: 'synced',
    localImageUri: getValidImageUri(localCard, change.row),
  });
}
