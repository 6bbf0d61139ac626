import type { CardPlacement, Crop } from '@mistmark/domain';

import type { AppThunk } from '../types';
import type { LocalCard } from './localRows';
import { saveRows } from './saveRows';
import { selectHeldCard } from './selectors';

const NO_PHOTO = {
  status: 'placed',
  photoId: null,
  imageKey: null,
  localImageUri: undefined,
  crop: null,
  actualCoveragePct: null,
  analysedAt: null,
} as const;

export function placeCard(treatmentId: string, placement: CardPlacement): AppThunk<Promise<void>> {
  return (dispatch, _, { newId }) =>
    dispatch(
      saveRows([
        {
          type: 'card',
          row: { id: newId(), treatmentId, deletedAt: null, ...placement, ...NO_PHOTO },
        },
      ]),
    );
}

/** Changes the card as it is now, which a sync may have altered since it was shown. */
export function changeCard(card: LocalCard, changes: Partial<LocalCard>): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      saveRows([
        { type: 'card', row: { ...(selectHeldCard(getState(), card) ?? card), ...changes } },
      ]),
    );
}

export function removeCard(card: LocalCard): AppThunk<Promise<void>> {
  return (dispatch, _, { now }) => dispatch(changeCard(card, { deletedAt: now().toISOString() }));
}

export function discardPhoto(card: LocalCard): AppThunk<Promise<void>> {
  return changeCard(card, NO_PHOTO);
}

/** With a result the card is analysed; without one it is only photographed. */
export function attachPhoto(
  card: LocalCard,
  uri: string,
  result?: { crop: Crop; actualCoveragePct: number },
): AppThunk<Promise<void>> {
  return async (dispatch, _, { photos, newId, now }) => {
    const photoId = newId();
    const localImageUri = `${photoId}.jpg`;
    await photos.keep(localImageUri, uri);
    const outcome: Partial<LocalCard> = result
      ? { ...result, status: 'analysed', analysedAt: now().toISOString() }
      : { status: 'photographed' };
    await dispatch(changeCard(card, { ...NO_PHOTO, photoId, localImageUri, ...outcome }));
  };
}
