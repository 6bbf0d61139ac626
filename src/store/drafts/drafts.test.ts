import { snapshotSchema, TYPICAL_WEATHER, WEATHER_INPUTS } from '@mistmark/domain';
import { describe, expect, test } from 'vitest';

import { draftChanged, selectUnfinishedDrafts } from './draftsSlice';
import { draftFromPrediction, draftToEdit, draftToRepeat } from './openDrafts';
import { submitDraft } from './submitDraft';
import { openDevice } from '../../../test/helpers/device';
import { aRecord, aSetup } from '../../../test/helpers/rows';
import { planActions } from '../plan/planSlice';
import { rowsPut } from '../records/reducers';
import { forgetSynced } from '../sync/queue';

function buildPredictorResult(inputs = {}, overrides = {}) {
  const snapshot = snapshotSchema.parse(aRecord({}, inputs).prediction);
  return { snapshot, date: '2026-03-02', usesCurrentTime: true, ...overrides };
}

const getDraft = (device, id) => device.getState().drafts[id];

function editDraft(device, id, { values, product, snapshot }) {
  const draft = getDraft(device, id);
  const products = [{ ...draft.values.products[0], ...product }];
  device.dispatch(
    draftChanged({
      id,
      values: { ...draft.values, ...values, products },
      snapshot: { ...draft.snapshot, ...snapshot },
    }),
  );
}

async function submitNewDraft(device) {
  const id = device.dispatch(draftFromPrediction(buildPredictorResult()));
  editDraft(device, id, { values: { jobId: 'J-9' }, product: { pesticide: 'Oil', rate: '2,5' } });
  await device.dispatch(submitDraft(getDraft(device, id)));
}

describe('an edit draft whose record changed after it was opened', () => {
  async function openEditDraft(edits) {
    const device = await openDevice();
    const id = await device.save({ rate: 2900 });
    device.dispatch(draftToEdit(device.records()[0]));
    editDraft(device, id, edits);
    return { device, id, submit: () => device.dispatch(submitDraft(getDraft(device, id))) };
  }

  test('saves its own fields and keeps the other changes', async () => {
    const { device, id, submit } = await openEditDraft({
      values: { notes: 'Gate left open' },
      product: { batchNumber: 'B7' },
    });
    await device.save({ id, rate: 290, operatorLicence: 'L-77' });
    await submit();
    expect(device.records()[0].treatment).toMatchObject({
      notes: 'Gate left open',
      batchNumber: 'B7',
      rate: 290,
      operatorLicence: 'L-77',
    });
  });

  test('keeps a product that was added to the record', async () => {
    const { device, id, submit } = await openEditDraft({ product: { batchNumber: 'B7' } });
    const extraProducts = [{ pesticide: 'Oil', rate: 2, rateUnit: 'L/ha' }];
    await device.save({ id, extraProducts });
    await submit();
    expect(device.records()[0].treatment).toMatchObject({ batchNumber: 'B7', extraProducts });
  });

  test('takes rate and rateUnit from one version', async () => {
    const { device, id, submit } = await openEditDraft({ product: { rate: '290' } });
    await device.save({ id, rate: 0.29, rateUnit: 'L/ha' });
    await submit();
    expect(device.records()[0].treatment).toMatchObject({ rate: 290, rateUnit: 'mL/ha' });
  });

  test('recomputes the coverage from the merged inputs', async () => {
    const { device, id, submit } = await openEditDraft({ snapshot: { adjuvant: true } });
    await device.save({ id }, { volumeLHa: 200 });
    await submit();
    expect(device.records()[0].prediction.predictedCoveragePct).toBe(15.6);
  });

  test('shows the other changes when it is resumed', async () => {
    const { device, id } = await openEditDraft({ values: { notes: 'Gate left open' } });
    await device.save({ id, address: 'Lot 15' });
    device.dispatch(draftToEdit(device.records()[0]));
    expect(getDraft(device, id).values).toMatchObject({
      notes: 'Gate left open',
      address: 'Lot 15',
    });
  });

  test('is rejected if the record was deleted', async () => {
    const { device, submit } = await openEditDraft({ values: { notes: 'Gate left open' } });
    const row = { ...device.records()[0].treatment, deletedAt: '2026-03-03T00:00:00.000Z' };
    device.dispatch(rowsPut([{ type: 'treatment', row }]));
    await expect(submit()).rejects.toThrow('has no treatment to update');
  });
});

describe('a second Save in the predictor', () => {
  async function saveTwice(formEdits, secondResult) {
    const device = await openDevice();
    const id = device.dispatch(draftFromPrediction(buildPredictorResult()));
    editDraft(device, id, formEdits);
    device.dispatch(draftFromPrediction(secondResult, id));
    return getDraft(device, id);
  }

  test('applies a changed setting', async () => {
    const draft = await saveTwice({}, buildPredictorResult({ volumeLHa: 200 }));
    expect(draft.snapshot.volumeLHa).toBe(200);
  });

  test.each([{ timeOfDay: '06:00' }, { windDirectionDeg: 45 }])(
    'keeps %o from the form',
    async (snapshot) => {
      const draft = await saveTwice({ snapshot }, buildPredictorResult({ timeOfDay: '09:05' }));
      expect(draft.snapshot).toMatchObject(snapshot);
    },
  );

  test('keeps the typed weather if the predictor was reset in between', async () => {
    const resetResult = buildPredictorResult({ ...TYPICAL_WEATHER, typicalInputs: WEATHER_INPUTS });
    const draft = await saveTwice({}, resetResult);
    expect(draft.snapshot).toMatchObject({ temperatureC: 25, typicalInputs: [] });
  });

  test.each(['2026-03-01', '2026-03-03'])(
    'keeps the date %s from the form',
    async (treatmentDate) => {
      const draft = await saveTwice({ values: { treatmentDate } }, buildPredictorResult());
      expect(draft.values.treatmentDate).toBe(treatmentDate);
    },
  );

  test('overrides the form with a time that the user set in the predictor', async () => {
    const draft = await saveTwice(
      { snapshot: { timeOfDay: '06:00' } },
      buildPredictorResult({ timeOfDay: '07:30' }, { usesCurrentTime: false }),
    );
    expect(draft.snapshot.timeOfDay).toBe('07:30');
  });
});

test('the predictor creates a new draft if draftId names an edit draft', async () => {
  const device = await openDevice();
  const treatmentId = await device.save();
  device.dispatch(draftToEdit(device.records()[0]));
  const draftId = device.dispatch(draftFromPrediction(buildPredictorResult(), treatmentId));
  expect(draftId).not.toBe(treatmentId);
});

test('a repeat with another set-up replaces the equipment', async () => {
  const device = await openDevice();
  await device.save({ equipment: '24 m boom' });
  const id = device.dispatch(draftToRepeat(device.records()[0]));
  const result = buildPredictorResult({ setupId: aSetup().id, setupName: 'Orchard mister' });
  device.dispatch(draftFromPrediction(result, id));
  expect(getDraft(device, id).values.equipment).toBe('Orchard mister');
});

test('website sign-out discards an unchanged edit draft', async () => {
  const device = await openDevice();
  await device.save();
  device.dispatch(draftToEdit(device.records()[0]));
  await device.dispatch(forgetSynced());
  expect(device.getState().drafts).toEqual({});
});

test('a restart discards a draft whose record was already written', async () => {
  const device = await openDevice();
  await submitNewDraft(device);
  const restarted = await device.restart();
  expect(selectUnfinishedDrafts(restarted.getState())).toEqual([]);
});

test('a repeat does not copy the notes', async () => {
  const device = await openDevice();
  await device.save({ notes: 'Blocked nozzle' });
  const id = device.dispatch(draftToRepeat(device.records()[0]));
  expect(getDraft(device, id).values.notes).toBe('');
});

test('saving a new record resets the time and weather in the predictor', async () => {
  const device = await openDevice();
  device.dispatch(planActions.timeSet({ timeOfDay: '06:00' }));
  device.dispatch(planActions.typed({ name: 'windKmh', text: '5' }));
  await submitNewDraft(device);
  expect(device.getState().plan).toMatchObject({
    timeOfDay: null,
    origins: { windKmh: 'typical' },
  });
});
