import { settingsOf, type SetupDetails, type SprayerSetup } from '@mistmark/domain';
import { dequal } from 'dequal';

import { planActions } from '../plan/planSlice';
import type { AppThunk } from '../types';
import { saveRows } from './saveRows';

/** A new set-up becomes the predictor's, and so does a change to the settings of the one in use. */
export function saveSetup(details: SetupDetails, setupId?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { newId }) => {
    const id = setupId ?? newId();
    const before = getState().setups[id];
    await dispatch(saveRows([{ type: 'setup', row: { ...details, id, deletedAt: null } }]));
    if (
      !before ||
      (getState().plan.setupId === id && !dequal(settingsOf(before), settingsOf(details)))
    ) {
      dispatch(planActions.setupChosen({ setupId: id, settings: details }));
    }
  };
}

export function deleteSetup(setup: SprayerSetup): AppThunk<Promise<void>> {
  return (dispatch, _, { now }) =>
    dispatch(saveRows([{ type: 'setup', row: { ...setup, deletedAt: now().toISOString() } }]));
}
