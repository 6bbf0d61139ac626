import {
  predictCoverage,
  sprayCardSchema,
  sprayerSetupSchema,
  sprayPredictionSchema,
  treatmentSchema,
  DEFAULT_RIG,
} from '@mistmark/domain';
import { v7 as uuid } from 'uuid';

/** The inputs of acceptance check 2, which model v1 rates at 10.0 %. */
export const NEUTRAL_INPUTS = {
  volumeLHa: 100,
  speedKmh: 7,
  nozzleSize: 3,
  boomHeightCm: 50,
  adjuvant: false,
  timeOfDay: '09:00',
  temperatureC: 25,
  humidityPct: 50,
  windKmh: 10,
} as const;

const updatedAt = '2026-03-02T02:00:00.000Z';

export const aTreatment = (fields = {}) =>
  treatmentSchema.parse({
    id: uuid(),
    userId: uuid(),
    jobId: 'J-001',
    treatmentDate: '2026-03-02',
    recordedAt: '2026-03-02T10:00:00.000+08:00',
    updatedAt,
    address: 'Lot 14, Quarry Road',
    operatorName: 'Zoë Müller',
    equipment: '24 m boom',
    pesticide: 'Sample fungicide',
    activeConstituent: 'Tebuconazole 430 g/L',
    rate: 290,
    rateUnit: 'mL/ha',
    ...fields,
  });

export const aPrediction = (treatment, fields = {}) =>
  sprayPredictionSchema.parse({
    id: uuid(),
    treatmentId: treatment.id,
    updatedAt,
    ...NEUTRAL_INPUTS,
    weatherSource: 'manual',
    predictedCoveragePct: predictCoverage({ ...NEUTRAL_INPUTS, ...fields }).coveragePct,
    modelVersion: 'v1',
    ...fields,
  });

export const aCard = (treatment, fields = {}) =>
  sprayCardSchema.parse({
    id: uuid(),
    treatmentId: treatment.id,
    updatedAt,
    locationText: 'Row 12 north',
    status: 'placed',
    ...fields,
  });

export const anAnalysedCard = (treatment, actualCoveragePct, fields = {}) =>
  aCard(treatment, { status: 'analysed', actualCoveragePct, analysedAt: updatedAt, ...fields });

export const aSetup = (fields = {}) =>
  sprayerSetupSchema.parse({
    id: uuid(),
    updatedAt,
    name: '24 m boom',
    ...NEUTRAL_INPUTS,
    volumeLHa: 200,
    speedKmh: 8,
    ...DEFAULT_RIG,
    boomWidthM: 24,
    tankSizeL: 3000,
    ...fields,
  });

export function aRecord(details = {}, inputs = {}, readings = []) {
  const treatment = aTreatment(details);
  return {
    treatment,
    prediction: aPrediction(treatment, inputs),
    cards: readings.map((reading) => anAnalysedCard(treatment, reading)),
  };
}

export const changesOf = ({ treatment, prediction, cards }) => [
  { type: 'treatment', row: treatment },
  { type: 'prediction', row: prediction },
  ...cards.map((row) => ({ type: 'card', row })),
];
