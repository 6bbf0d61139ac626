import { instantWithOffset, type TreatmentDetails } from '@mistmark/domain';
import { v5 as uuidV5 } from 'uuid';

import { changedParts, type Draft } from '../drafts/draft';
import { draftDiscarded } from '../drafts/draftsSlice';
import type { AppThunk } from '../types';
import { saveRows } from './saveRows';

/** The treatment takes the draft's id, so saving twice makes one record. An unchanged part is left alone. */
export function saveTreatment(draft: Draft, details: TreatmentDetails): AppThunk<Promise<void>> {
  return async (dispatch, getState, { userId, now }) => {
    const { id } = draft;
    const held = getState().records[id];
    const changed = draft.kind === 'edit' ? changedParts(draft) : { values: true, snapshot: true };
    const recordedAt = held?.treatment?.recordedAt ?? instantWithOffset(now());
    const treatment = { ...details, id, userId, recordedAt, deletedAt: null };
    // Deterministic, so a retried save cannot push a second prediction for the treatment.
    const predictionId = held?.prediction?.id ?? uuidV5('prediction', id);
    const prediction = { ...draft.snapshot, id: predictionId, treatmentId: id };
    await dispatch(
      saveRows([
        ...(changed.values ? [{ type: 'treatment' as const, row: treatment }] : []),
        ...(changed.snapshot ? [{ type: 'prediction' as const, row: prediction }] : []),
      ]),
    );
  };
}

export function deleteTreatment(treatmentId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { now }) => {
    const treatment = getState().records[treatmentId]?.treatment;
    if (!treatment) return;
    await dispatch(
      saveRows([{ type: 'treatment', row: { ...treatment, deletedAt: now().toISOString() } }]),
    );
    dispatch(draftDiscarded(treatmentId));
  };
}
