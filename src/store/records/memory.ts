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

import { createListSelector } from '../createListSelector';
import { selectUnfinishedDrafts } from '../drafts/draftsSlice';
import type { RootState } from '../rootReducer';
import { selectRecords } from './selectors';

export type RememberedField = Exclude<DetailField, 'areaHa'>;

/** Excludes the draft's own record, so it is not compared with itself and saving it rebuilds no index. */
const selectOtherRecords = createListSelector(
  [(state: RootState) => selectRecords(state), (_: RootState, draftId: string) => draftId],
  (records, draftId) => records.filter(({ treatment }) => treatment.id !== draftId),
);

export const selectFieldMemory = createSelector(
  [selectOtherRecords, (_state: RootState, _draftId: string, field: RememberedField) => field],
  (records, field) => rememberValues(records, ({ treatment }) => treatment[field]),
);

const selectProductUses = createSelector(
  [selectOtherRecords],
  (records): (Product & Application)[] =>
    records.flatMap(({ treatment, prediction }) =>
      productsOf(treatment).map((product) => ({ ...product, volumeLHa: prediction.volumeLHa })),
    ),
);

export const selectProductMemory = createSelector(
  [
    selectProductUses,
    (_state: RootState, _draftId: string, field: 'pesticide' | 'activeConstituent') => field,
  ],
  (uses, field) => rememberValues(uses, (use) => use[field]),
);

/** Follows the record made last, and steps over IDs that records or drafts already have. */
export function selectNextJobId(state: RootState, draftId: string): string {
  const latest = leastBy(selectRecords(state), ({ recordedMs }) => -recordedMs);
  if (!latest) return '';
  const recorded = selectFieldMemory(state, draftId, 'jobId');
  const drafted = selectUnfinishedDrafts(state).map(({ values }) => foldText(values.jobId));
  return nextJobId(
    latest.treatment.jobId,
    (jobId) => recorded.has(jobId) || drafted.includes(jobId),
  );
}
