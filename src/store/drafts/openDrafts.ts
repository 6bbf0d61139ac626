import {
  blankFormValues,
  calendarDateOf,
  repeatValuesOf,
  snapshotSchema,
  type WholeRecord,
} from '@mistmark/domain';

import { planActions } from '../plan/planSlice';
import { selectNextJobId } from '../records/memory';
import { selectRecord } from '../records/selectors';
import type { AppThunk } from '../types';
import { applyPredictorResult, autofillEquipment } from './applyPredictorResult';
import {
  getRecordContents,
  holdsWork,
  rebaseDraft,
  type Draft,
  type PredictorResult,
} from './draft';
import { draftChanged, draftOpened, selectDraft, selectPredictorDraft } from './draftsSlice';

/** Resets the predictor's time and weather, so that the next job does not inherit them. */
export function resetPlanConditions(): AppThunk {
  return (dispatch, _, { now }) => {
    dispatch(planActions.dayBegan(calendarDateOf(now())));
  };
}

// Each function below returns the id of its draft.

/** Updates draft `draftId`, or creates a draft if that id names no new or repeat draft. */
export function draftFromPrediction(
  predictorResult: PredictorResult,
  draftId?: string,
): AppThunk<string> {
  return (dispatch, getState, { newId }) => {
    const draft = selectPredictorDraft(getState(), draftId);
    if (draft) {
      const contents = applyPredictorResult(draft, predictorResult);
      dispatch(draftChanged({ id: draft.id, kind: 'new', predictorResult, ...contents }));
      return draft.id;
    }

    const id = newId();
    const { snapshot, date } = predictorResult;
    const values = autofillEquipment(
      { ...blankFormValues(), jobId: selectNextJobId(getState(), id), treatmentDate: date },
      snapshot.setupName,
    );
    dispatch(draftOpened({ id, kind: 'new', predictorResult, values, snapshot }));
    return id;
  };
}

/** Call before the form mounts: a mounted form would write its stale values back as edits. */
export function resumeDraft(draft: Draft): AppThunk<string> {
  return (dispatch, getState) => {
    dispatch(draftChanged(rebaseDraft(draft, selectRecord(getState(), draft.id))));
    return draft.id;
  };
}

/** Resumes an unfinished edit of the record if there is one. */
export function draftToEdit(record: WholeRecord): AppThunk<string> {
  return (dispatch, getState) => {
    const { id } = record.treatment;
    const draft = selectDraft(getState(), id);
    if (draft && holdsWork(draft)) return dispatch(resumeDraft(draft));
    dispatch(draftOpened({ id, kind: 'edit', ...getRecordContents(record) }));
    return id;
  };
}

/** Opens a job's settings in the predictor, with its details waiting for the form. */
export function draftToRepeat({ treatment, prediction }: WholeRecord): AppThunk<string> {
  return (dispatch, getState, { newId, now }) => {
    const [id, today] = [newId(), calendarDateOf(now())];
    const values = {
      ...repeatValuesOf(treatment),
      jobId: selectNextJobId(getState(), id),
      treatmentDate: today,
    };
    dispatch(
      draftOpened({ id, kind: 'repeat', values, snapshot: snapshotSchema.parse(prediction) }),
    );
    dispatch(resetPlanConditions());
    dispatch(planActions.setupChosen({ settings: prediction, setupId: prediction.setupId }));
    return id;
  };
}
