import { treatmentIdOf, type Change } from '@mistmark/domain';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { LocalCard, LocalChange, LocalSetup, RecordRows } from './localRows';

export const rowsPut = createAction<readonly LocalChange[]>('rows/put');
/** Forgets rows on this device. A grower's delete is a put with deletedAt set. */
export const rowsForgotten = createAction<readonly Change[]>('rows/forgotten');

/** By treatment id. */
export type RecordsState = Record<string, RecordRows>;
export type SetupsState = Record<string, LocalSetup>;

/** Each row that an action names, with what is to stand in its place. */
function replacementsIn(action: UnknownAction): [Change, LocalChange['row'] | undefined][] {
  if (rowsPut.match(action)) return action.payload.map((change) => [change, change.row]);
  return rowsForgotten.match(action) ? action.payload.map((change) => [change, undefined]) : [];
}

// These are written without Immer, which would walk and freeze every stored row at the first edit.

export function recordsReducer(state: RecordsState = {}, action: UnknownAction): RecordsState {
  let next = state;
  for (const [change, row] of replacementsIn(action)) {
    const treatmentId = treatmentIdOf(change);
    if (treatmentId === null) continue;
    if (next === state) next = { ...state };
    const held = next[treatmentId] ?? { cards: [] };
    const rows =
      change.type === 'card'
        ? {
            ...held,
            cards: held.cards
              .filter(({ id }) => id !== change.row.id)
              .concat((row as LocalCard | undefined) ?? []),
          }
        : { ...held, [change.type]: row };
    if (rows.treatment || rows.prediction || rows.cards.length > 0) next[treatmentId] = rows;
    else delete next[treatmentId];
  }
  return next;
}

export function setupsReducer(state: SetupsState = {}, action: UnknownAction): SetupsState {
  let next = state;
  for (const [change, row] of replacementsIn(action)) {
    if (change.type !== 'setup') continue;
    if (next === state) next = { ...state };
    if (row) next[row.id] = row as LocalSetup;
    else delete next[change.row.id];
  }
  return next;
}
