import { isReplaceable, settingsOf, WEATHER_INPUTS, type FormValues } from '@mistmark/domain';

import type { Draft, DraftContents, PredictorResult } from './draft';
import { mergeSnapshots } from './threeWayMerge';

type DatedSnapshot = Pick<PredictorResult, 'date' | 'snapshot'>;

function hasDefaultConditions({ usesCurrentTime, snapshot }: PredictorResult): boolean {
  return usesCurrentTime && snapshot.typicalInputs.length === WEATHER_INPUTS.length;
}

/** Applies only what changed in the predictor since its previous result, so form edits survive. */
function mergePredictorResult(draft: Draft, result: PredictorResult): DatedSnapshot {
  const previous = draft.predictorResult;
  if (!previous) return result;

  // resetPlanConditions ran in between. That is not a user edit, so only the settings are merged.
  if (hasDefaultConditions(result) && !hasDefaultConditions(previous)) {
    const { setupId, setupName } = result.snapshot;
    const edited = { ...previous.snapshot, ...settingsOf(result.snapshot), setupId, setupName };
    return {
      date: draft.values.treatmentDate,
      snapshot: mergeSnapshots({ base: previous.snapshot, edited, target: draft.snapshot }),
    };
  }

  const wasTimeEditedInForm =
    draft.values.treatmentDate !== previous.date ||
    draft.snapshot.timeOfDay !== previous.snapshot.timeOfDay;
  // The clock advancing is not a user edit, so it does not override one.
  const shouldKeepFormTime = result.usesCurrentTime && wasTimeEditedInForm;
  const timeOfDay = shouldKeepFormTime ? draft.snapshot.timeOfDay : result.snapshot.timeOfDay;
  const shouldKeepFormDate = shouldKeepFormTime || result.date === previous.date;

  return {
    date: shouldKeepFormDate ? draft.values.treatmentDate : result.date,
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
  const shouldKeepEquipment =
    snapshot.setupId === draft.snapshot.setupId && values.equipment !== '';
  return {
    snapshot,
    values: shouldKeepEquipment ? values : autofillEquipment(values, snapshot.setupName),
  };
}
