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

const selectProductUses = createSelector([selectRecords], (records): (Product & Application)[] =>
  records.flatMap(({ treatment, prediction }) =>
    productsOf(treatment).map((product) => ({ ...product, volumeLHa: prediction.volumeLHa })),
  ),
);

export const selectProductMemory = createSelector(
  [
    (state: RootState) => selectProductUses(state),
    (_: RootState, field: 'pesticide' | 'activeConstituent') => field,
  ],
  (uses, field) => rememberValues(uses, (use) => use[field]),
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
