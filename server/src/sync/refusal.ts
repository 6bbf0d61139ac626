import { datesOnEarth, FUTURE_DATE_MESSAGE, treatmentIdOf, type Change } from '@mistmark/domain';

import type { Ledger } from './ledger';

/** Why a well-formed change cannot be stored, or null when it can. */
export function refusalOf(change: Change, ledger: Ledger): string | null {
  const treatmentId = treatmentIdOf(change);
  if (treatmentId === null) return null;
  if (ledger.find('purged', treatmentId))
    return 'This treatment was deleted, and its three years have ended';

  const { type, row } = change;
  if (type === 'treatment') {
    if (row.userId !== ledger.account.userId) return 'This treatment was made in another account';
    return row.treatmentDate > datesOnEarth(ledger.account.now).latest ? FUTURE_DATE_MESSAGE : null;
  }

  if (!ledger.find('treatment', treatmentId)) return 'Its treatment has not reached the server';
  const stored = ledger.find(type, row.id);
  if (stored && stored.treatment_id !== treatmentId) return 'It belongs to another treatment';
  const isSecondPrediction =
    type === 'prediction' && (ledger.predictionIdOf(treatmentId) ?? row.id) !== row.id;
  return isSecondPrediction ? 'Its treatment already has a prediction' : null;
}
