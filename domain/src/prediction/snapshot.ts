import { z } from 'zod';

import {
  INPUT_NAMES,
  predictionInputsSchema,
  WEATHER_INPUTS,
  type PredictionInputs,
} from './inputs';
import { predictCoverage } from './predictCoverage';
import type { WeatherReading } from '../api/weather';
import { instantWithOffset } from '../records/dates';
import {
  idSchema,
  instantSchema,
  listOf,
  optional,
  percentSchema,
  requiredText,
  text,
} from '../records/fields';

const weatherInputsSchema = listOf(z.enum(WEATHER_INPUTS), WEATHER_INPUTS.length);

/** A prediction as it is saved: its inputs, its result and where its weather came from. */
export const snapshotSchema = predictionInputsSchema.extend({
  weatherSource: z.enum(['manual', 'provider']),
  predictedCoveragePct: percentSchema,
  modelVersion: requiredText('Model version'),
  /** Weather inputs that nobody typed, fetched or confirmed. */
  typicalInputs: weatherInputsSchema,
  /** Of weather whose source is manual, the inputs that are still the provider's. */
  fetchedInputs: weatherInputsSchema,
  /** The time of the provider's reading, with the UTC offset of the recording device. */
  weatherAt: optional(instantSchema),
  /** Where the wind blew from, clockwise from north. */
  windDirectionDeg: optional(z.number().min(0).max(360)),
  setupId: optional(idSchema),
  setupName: optional(text('Set-up name')),
});
export type PredictionSnapshot = z.infer<typeof snapshotSchema>;

/** The stored figure and its model version stand unless an input really changes. */
export function withInputs<Snapshot extends PredictionSnapshot>(
  snapshot: Snapshot,
  changes: Partial<PredictionInputs>,
): Snapshot {
  const changed = { ...snapshot, ...changes };
  if (INPUT_NAMES.every((name) => changed[name] === snapshot[name])) return snapshot;
  const { coveragePct, modelVersion } = predictCoverage(changed);
  return { ...changed, predictedCoveragePct: coveragePct, modelVersion };
}

/** A reading is never clamped, so check the result against snapshotSchema before saving it. */
export function withReading(
  snapshot: PredictionSnapshot,
  reading: WeatherReading,
): PredictionSnapshot {
  const { temperatureC, humidityPct, windKmh, windDirectionDeg, time } = reading;
  return {
    ...withInputs(snapshot, { temperatureC, humidityPct, windKmh }),
    weatherSource: 'provider',
    typicalInputs: [],
    fetchedInputs: [],
    weatherAt: instantWithOffset(Date.parse(time)),
    windDirectionDeg,
  };
}

/** The grower vouches for the values, so they are no longer typical or the provider's. */
export function withConfirmedWeather(snapshot: PredictionSnapshot): PredictionSnapshot {
  return {
    ...snapshot,
    weatherSource: 'manual',
    typicalInputs: [],
    fetchedInputs: [],
    weatherAt: null,
  };
}
