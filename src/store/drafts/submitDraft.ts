import { datesOnEarth, formValuesOf, treatmentFormSchema } from '@mistmark/domain';
import { dequal } from 'dequal';

import { selectRecord } from '../records/selectors';
import { saveTreatment } from '../records/treatmentEdits';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { getRecordContents, rebaseDraft, type Draft } from './draft';
import { draftDiscarded, selectUnfinishedDrafts } from './draftsSlice';
import { resetPlanConditions } from './openDrafts';

/** True if `draft` edits a record that was deleted or has not been pulled yet. */
export function selectIsOrphaned(state: RootState, draft: Pick<Draft, 'id' | 'kind'>): boolean {
  return draft.kind === 'edit' && !selectRecord(state, draft.id);
}

/** Saves a validated draft. An edit applies to the record's current version, which sync may have replaced. */
export function submitDraft(draft: Draft): AppThunk<Promise<void>> {
  return async (dispatch, getState, { now }) => {
    if (selectIsOrphaned(getState(), draft))
      throw new Error(`Edit draft ${draft.id} has no treatment to update`);
    const rebased = rebaseDraft(draft, selectRecord(getState(), draft.id));
    // treatmentDate can come from a device in a time zone that is a day ahead.
    const details = treatmentFormSchema(datesOnEarth(now()).latest).parse(rebased.values);
    await dispatch(saveTreatment(rebased, details));
    if (draft.kind !== 'edit') dispatch(resetPlanConditions());
  };
}

/** Removes drafts left by a process exit between the record's write and the draft's removal. */
export function discardSubmittedDrafts(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, values, snapshot } of selectUnfinishedDrafts(getState())) {
      const record = selectRecord(getState(), id);
      if (!record) continue;
      const details = treatmentFormSchema(record.treatment.treatmentDate).safeParse(values).data;
      if (details && dequal({ values: formValuesOf(details), snapshot }, getRecordContents(record)))
        dispatch(draftDiscarded(id));
    }
  };
}
