import { isReplaceable, type FormValues } from '@mistmark/domain';

import type { Draft, DraftContents, PredictorResult } from './draft';
import { mergeSnapshots } from './threeWayMerge';

type DatedSnapshot = Pick<PredictorResult, 'date' | 'snapshot'>;

/** Applies only what changed in the predictor since its previous result, so form edits survive. */
function mergePredictorResult(draft: Draft, result: PredictorResult): DatedSnapshot {
  const previous = draft.predictorResult;
  if (!previous) return result;

  const wasTimeEditedInForm =
    draft.values.treatmentDate !== previous.date ||
    draft.snapshot.timeOfDay !== previous.snapshot.timeOfDay;
  // The clock advancing is not a user edit, so it does not override one.
  const keepsFormTime = result.usesCurrentTime && wasTimeEditedInForm;
  const timeOfDay = keepsFormTime ? draft.snapshot.timeOfDay : result.snapshot.timeOfDay;
  const keepsFormDate = keepsFormTime || result.date === previous.date;

  return {
    date: keepsFormDate ? draft.values.treatmentDate : result.date,
    snapshot: mergeSnapshots({
      base: previous.snapshot,
      edited: { ...result.snapshot, timeOfDay },
      target: draft.snapshot,
    }),
  };
}

/** Sets `equipment` to `setupName`, unless the user typed the current value. */
export function autofillEquipment(values: FormValues, setupName: string | null): FormValues {
  if (setupName === null || !isReplaceable(values.equipment, values.autofilled?.equipment))
    return values;
  return {
    ...values,
    equipment: setupName,
    autofilled: { ...values.autofilled, equipment: setupName },
  };
}

export function applyPredictorResult(draft: Draft, result: PredictorResult): DraftContents {
  const { date, snapshot } = mergePredictorResult(draft, result);
  const values = { ...draft.values, treatmentDate: date };
  const keepsEquipment = snapshot.setupId === draft.snapshot.setupId && values.equipment !== '';
  return {
    snapshot,
    values: keepsEquipment ? values : autofillEquipment(values, snapshot.setupName),
  };
}
