import {
  foldText,
  leastBy,
  nextJobId,
  productsOf,
  rememberValues,
  type Application,
  type DetailField,
  type Product,
} from '@mistmark/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectUnfinishedDrafts } from '../drafts/draftsSlice';
import type { RootState } from '../rootReducer';
import { selectRecords } from './selectors';

export type RememberedField = Exclude<DetailField, 'areaHa'>;

export const selectFieldMemory = createSelector(
  [selectRecords, (_: RootState, field: RememberedField) => field],
  (records, field) => rememberValues(records, ({ treatment }) => treatment[field]),
);

type ProductUse = Product & Application & { treatmentId: string };

const selectProductUses = createSelector([selectRecords], (records): ProductUse[] =>
  records.flatMap(({ treatment, prediction }) =>
    productsOf(treatment).map((product) => ({
      ...product,
      volumeLHa: prediction.volumeLHa,
      treatmentId: treatment.id,
    })),
  ),
);

export const selectProductMemory = createSelector(
  [
    (state: RootState) => selectProductUses(state),
    (_: RootState, field: 'pesticide' | 'activeConstituent') => field,
    (_state: RootState, _field: string, excludedTreatmentId?: string) => excludedTreatmentId,
  ],
  (uses, field, excludedTreatmentId) =>
    rememberValues(
      uses.filter((use) => use.treatmentId !== excludedTreatmentId),
      (use) => use[field],
    ),
);

/** Follows the record made last, and steps over IDs that records or drafts already have. */
export function selectNextJobId(state: RootState): string {
  const latest = leastBy(selectRecords(state), ({ recordedMs }) => -recordedMs);
  if (!latest) return '';
  const recorded = selectFieldMemory(state, 'jobId');
  const drafted = selectUnfinishedDrafts(state).map(({ values }) => foldText(values.jobId));
  return nextJobId(
    latest.treatment.jobId,
    (jobId) => recorded.has(jobId) || drafted.includes(jobId),
  );
}
