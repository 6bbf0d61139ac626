import {
  predictCoverage,
  WEATHER_INPUTS,
  weatherReadingSchema,
  withInputs,
  type PredictionInputs,
  type PredictionSnapshot,
  type SprayerSetup,
  type WeatherInput,
} from '@mistmark/domain';

import { allOrigins, FIRST_PLAN, textOf, type Origin, type Plan } from './plan';

export function inputsFrom(origins: Plan['origins'], origin: Origin): WeatherInput[] {
  return WEATHER_INPUTS.filter((name) => origins[name] === origin);
}

/** The time that the provider's weather is for, while any of it is in use. */
export function weatherTimeOf({ origins, fetched }: Plan): string | null {
  return fetched && inputsFrom(origins, 'fetched').length > 0 ? fetched.reading.time : null;
}

/** `earlier` is the snapshot being edited. Its figure and its set-up's name stand while they apply. */
export function snapshotOf(
  plan: Plan,
  inputs: PredictionInputs,
  setup: SprayerSetup | undefined,
  earlier?: PredictionSnapshot,
): PredictionSnapshot {
  const { coveragePct, modelVersion } = predictCoverage(inputs);
  const fetchedInputs = inputsFrom(plan.origins, 'fetched');
  const isAllFetched = fetchedInputs.length === WEATHER_INPUTS.length;
  const keepsSetup = earlier?.setupId === plan.setupId;
  return {
    ...(earlier
      ? withInputs(earlier, inputs)
      : { ...inputs, predictedCoveragePct: coveragePct, modelVersion }),
    weatherSource: isAllFetched ? 'provider' : 'manual',
    typicalInputs: inputsFrom(plan.origins, 'typical'),
    fetchedInputs: isAllFetched ? [] : fetchedInputs,
    weatherAt: weatherTimeOf(plan),
    windDirectionDeg: plan.windDirectionDeg,
    setupId: keepsSetup ? earlier.setupId : (setup?.id ?? null),
    setupName: keepsSetup ? earlier.setupName : (setup?.name ?? null),
  };
}

export function planOf(snapshot: PredictionSnapshot, sprayDate: string | null): Plan {
  const { nozzleSize, adjuvant, setupId, timeOfDay, windDirectionDeg, weatherAt } = snapshot;
  const origins = allOrigins(snapshot.weatherSource === 'provider' ? 'fetched' : 'typed');
  for (const name of snapshot.typicalInputs) origins[name] = 'typical';
  for (const name of snapshot.fetchedInputs) origins[name] = 'fetched';
  return {
    ...FIRST_PLAN,
    text: { ...FIRST_PLAN.text, ...textOf(snapshot) },
    nozzleSize,
    adjuvant,
    setupId,
    timeOfDay,
    sprayDate,
    origins,
    windDirectionDeg,
    fetched:
      weatherAt === null
        ? null
        : {
            reading: weatherReadingSchema.parse({ ...snapshot, time: weatherAt }),
            fetchedAt: null,
            credit: null,
          },
  };
}
