import {
  actualMeanPct,
  foldText,
  productsOf,
  treatmentIdOf,
  type Change,
  type WholeRecord,
} from '@mistmark/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';
import {
  syncStateOf,
  type DeviceFields,
  type LocalCard,
  type LocalChange,
  type LocalSetup,
  type RecordRows,
} from './localRows';

export interface ShownRecord extends WholeRecord, DeviceFields {
  cards: LocalCard[];
  actualMeanPct: number | null;
  recordedMs: number;
  searchText: string;
}

/** A treatment never shows without its prediction. */
const shownRecordOf = weakMapMemoize((rows: RecordRows): ShownRecord | undefined => {
  const { treatment, prediction } = rows;
  if (!treatment || !prediction) return undefined;
  const cards = rows.cards
    .filter((card) => card.deletedAt === null)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  return {
    treatment,
    prediction,
    cards,
    ...syncStateOf(rows),
    actualMeanPct: actualMeanPct(cards),
    recordedMs: Date.parse(treatment.recordedAt),
    searchText: foldText(
      [treatment.jobId, ...productsOf(treatment).map(({ pesticide }) => pesticide)].join(' '),
    ),
  };
});

function newestFirst(a: ShownRecord, b: ShownRecord): number {
  const [dateA, dateB] = [a.treatment.treatmentDate, b.treatment.treatmentDate];
  if (dateA === dateB) return b.recordedMs - a.recordedMs;
  return dateA < dateB ? 1 : -1;
}

export const selectRecordsWithDeleted = createSelector(
  [(state: RootState) => state.records],
  (records) =>
    Object.values(records)
      .flatMap((rows) => shownRecordOf(rows) ?? [])
      .sort(newestFirst),
);

export const selectRecords = createSelector([selectRecordsWithDeleted], (records) =>
  records.filter(({ treatment }) => treatment.deletedAt === null),
);

export function selectRecord(state: RootState, treatmentId: string): ShownRecord | undefined {
  const rows = state.records[treatmentId];
  return rows?.treatment?.deletedAt === null ? shownRecordOf(rows) : undefined;
}

/** Those whose job ID and pesticides hold every word that was typed. */
export function searchRecords(records: ShownRecord[], query: string): ShownRecord[] {
  const words = foldText(query).split(' ');
  return records.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

export const selectSetups = createSelector([(state: RootState) => state.setups], (setups) =>
  Object.values(setups)
    .filter((setup) => setup.deletedAt === null)
    .sort((a, b) => a.name.localeCompare(b.name)),
);

export function selectSetup(
  state: RootState,
  setupId: string | null | undefined,
): LocalSetup | undefined {
  return selectSetups(state).find(({ id }) => id === setupId);
}

export function selectHeldCard(
  state: RootState,
  { id, treatmentId }: Pick<LocalCard, 'id' | 'treatmentId'>,
): LocalCard | undefined {
  return state.records[treatmentId]?.cards.find((card) => card.id === id);
}

/** This device's present version of the row that a change names. */
export function selectHeldRow(state: RootState, change: Change): LocalChange['row'] | undefined {
  if (change.type === 'setup') return state.setups[change.row.id];
  if (change.type === 'card') return selectHeldCard(state, change.row);
  return state.records[treatmentIdOf(change)!]?.[change.type];
}
