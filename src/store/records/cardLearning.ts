import {
  MIN_CARDED_TREATMENTS,
  weighCards,
  type CardEvidence,
  type Observation,
} from '@mistmark/domain';
import { createSelector } from '@reduxjs/toolkit';

import { createListSelector } from '../createListSelector';
import type { RootState } from '../rootReducer';
import { selectRecords, type ShownRecord } from './selectors';

export interface CardedTreatment extends Observation {
  record: ShownRecord;
}

export interface CardLearning {
  treatments: CardedTreatment[];
  isOfSetup: boolean;
  evidence: CardEvidence | null;
}

const selectCardedRecords = createListSelector(
  [(state: RootState) => selectRecords(state)],
  (records) =>
    records.filter(
      (record): record is ShownRecord & { actualMeanPct: number } => record.actualMeanPct !== null,
    ),
);

/** Depends on the records and the chosen set-up alone, so a changed input never refits. */
export const selectCardLearning = createSelector(
  [selectCardedRecords, (_: RootState, setupId: string | undefined) => setupId],
  (records, setupId): CardLearning => {
    const carded = records.map((record) => ({
      record,
      inputs: record.prediction,
      actualPct: record.actualMeanPct,
    }));
    const ofSetup = carded.filter(({ record }) => record.prediction.setupId === setupId);
    const isOfSetup = ofSetup.length >= MIN_CARDED_TREATMENTS;
    const treatments = isOfSetup ? ofSetup : carded;
    return { treatments, isOfSetup, evidence: weighCards(treatments) };
  },
);
