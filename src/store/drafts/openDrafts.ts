import {
  blankFormValues,
  calendarDateOf,
  formValuesOf,
  repeatValuesOf,
  snapshotSchema,
  type PredictionSnapshot,
  type WholeRecord,
} from '@mistmark/domain';

import { planActions } from '../plan/planSlice';
import { selectNextJobId } from '../records/memory';
import type { AppThunk } from '../types';
import { holdsWork } from './draft';
import { draftChanged, draftOpened, selectDraft } from './draftsSlice';

// Each of these returns the id of its draft.

/** Carries on with `draftId` while that draft exists, and otherwise starts another. */
export function draftFromPrediction(
  snapshot: PredictionSnapshot,
  date: string,
  draftId?: string,
): AppThunk<string> {
  return (dispatch, getState, { newId }) => {
    const draft = selectDraft(getState(), draftId);
    const typed = draft?.values ?? { ...blankFormValues(), jobId: selectNextJobId(getState()) };
    const wasDateTyped =
      draft !== undefined && typed.treatmentDate < draft.openedWith.values.treatmentDate;
    const values = {
      ...typed,
      treatmentDate: wasDateTyped ? typed.treatmentDate : date,
      equipment: typed.equipment || (snapshot.setupName ?? ''),
    };
    const id = draft?.id ?? newId();
    dispatch((draft ? draftChanged : draftOpened)({ id, kind: 'new', values, snapshot }));
    return id;
  };
}

/** Resumes an unfinished edit of the record if there is one. */
export function draftToEdit({ treatment, prediction }: WholeRecord): AppThunk<string> {
  return (dispatch, getState) => {
    const { id } = treatment;
    const draft = selectDraft(getState(), id);
    if (!draft || !holdsWork(draft)) {
      dispatch(
        draftOpened({
          id,
          kind: 'edit',
          values: formValuesOf(treatment),
          snapshot: snapshotSchema.parse(prediction),
        }),
      );
    }
    return id;
  };
}

/** Opens a job's settings in the predictor, with its details waiting for the form. */
export function draftToRepeat({ treatment, prediction }: WholeRecord): AppThunk<string> {
  return (dispatch, getState, { newId, now }) => {
    const [id, today] = [newId(), calendarDateOf(now())];
    const values = {
      ...repeatValuesOf(treatment),
      jobId: selectNextJobId(getState()),
      treatmentDate: today,
    };
    dispatch(
      draftOpened({ id, kind: 'repeat', values, snapshot: snapshotSchema.parse(prediction) }),
    );
    dispatch(planActions.dayBegan(today));
    dispatch(planActions.setupChosen({ settings: prediction, setupId: prediction.setupId }));
    return id;
  };
}
