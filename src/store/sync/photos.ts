import { describeFailure, statusOf } from '@/services/backend';

import { awaitsUpload, type LocalCard } from '../records/localRows';
import { rowsPut } from '../records/reducers';
import { selectHeldCard } from '../records/selectors';
import type { AppThunk } from '../types';

/** Refusals of one photo, which need not hold up the others. */
const PHOTO_REFUSALS = [400, 404, 413, 415];

/** Notes something about a card's photo, unless it has been retaken since. This is no edit. */
function notePhoto(card: LocalCard, fields: Partial<LocalCard>): AppThunk {
  return (dispatch, getState) => {
    const held = selectHeldCard(getState(), card);
    if (held?.photoId === card.photoId)
      dispatch(rowsPut([{ type: 'card', row: { ...held, ...fields } }]));
  };
}

export function uploadPhotos(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend, photos }) => {
    const { records, activity } = getState();
    const ready = Object.values(records)
      .flatMap(({ cards }) => cards.filter(awaitsUpload))
      .filter(({ id, syncState }) => syncState === 'synced' && id !== activity.cardInCapture);

    for (const card of ready) {
      if (signal.aborted) return;
      const part = await photos.asFormPart(card.localImageUri);
      try {
        const outcome = part ? await backend.uploadPhoto(card, part) : { localImageUri: undefined };
        dispatch(notePhoto(card, { ...outcome, syncError: undefined }));
      } catch (error) {
        if (!PHOTO_REFUSALS.includes(statusOf(error) ?? 0)) throw error;
        dispatch(notePhoto(card, { syncError: describeFailure(error) }));
      }
    }
  };
}

/** Resolves to where a card's photo can be shown from, fetching it first if another device took it. */
export function findPhoto(card: LocalCard): AppThunk<Promise<string | null>> {
  return async (dispatch, _, { backend, photos, newId }) => {
    const heldUri =
      card.localImageUri === undefined ? null : await photos.uriOf(card.localImageUri);
    if (heldUri !== null || card.imageKey === null) return heldUri;

    const localImageUri = `${newId()}.jpg`;
    await photos.keepBytes(localImageUri, await backend.downloadPhoto(card));
    dispatch(notePhoto(card, { localImageUri }));
    return photos.uriOf(localImageUri);
  };
}
