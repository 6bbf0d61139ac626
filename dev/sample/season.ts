import {
  daysAfter,
  DEFAULT_RIG,
  instantWithOffset,
  momentOf,
  predictCoverage,
  roundTo,
  settingsOf,
  sprayCardSchema,
  sprayerSetupSchema,
  sprayPredictionSchema,
  treatmentSchema,
  type Change,
  type PredictionInputs,
  type SprayerSetup,
} from '@mistmark/domain';
import { randomLcg } from 'd3-random';
import { v7 as uuid } from 'uuid';

import { CARD_SPOTS, JOBS, OPERATORS, PADDOCKS, SETUPS } from './farm';

interface Season {
  userId: string;
  today: string;
  treatmentCount: number;
  spanDays: number;
  /** All but this many of the newest treatments have three measured cards. */
  uncardedCount: number;
}

function cycle<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length]!;
}

function treatmentChanges(
  season: Season,
  index: number,
  setup: SprayerSetup,
  random: () => number,
): Change[] {
  const age = season.treatmentCount - 1 - index;
  const treatmentDate = daysAfter(
    season.today,
    -1 - Math.floor((age * season.spanDays) / season.treatmentCount),
  );
  const isLate = age % 10 === 4 && daysAfter(treatmentDate, 6) < season.today;
  const recorded = momentOf(daysAfter(treatmentDate, isLate ? 6 : 0), '18:30');
  const [treatmentId, updatedAt] = [uuid(), recorded.toISOString()];

  const inputs: PredictionInputs = {
    ...settingsOf(setup),
    volumeLHa: setup.volumeLHa + cycle([0, -30, 20, -10, 30], index),
    speedKmh: setup.speedKmh + cycle([0, 2, -1], index),
    timeOfDay: cycle(['08:30', '09:15', '10:00', '15:30'], index),
    temperatureC: Math.round(15 + random() * 11),
    humidityPct: Math.round(45 + random() * 25),
    windKmh: Math.round(5 + random() * 9),
  };
  const { coveragePct, modelVersion } = predictCoverage(inputs);
  const treatment = treatmentSchema.parse({
    id: treatmentId,
    userId: season.userId,
    jobId: `J-${String(index + 1).padStart(3, '0')}`,
    treatmentDate,
    recordedAt: instantWithOffset(recorded),
    updatedAt,
    equipment: age === 1 ? '' : '24 m trailed boom',
    ...cycle(JOBS, index),
    ...cycle(PADDOCKS, index),
    ...cycle(OPERATORS, index),
  });
  const prediction = sprayPredictionSchema.parse({
    id: uuid(),
    treatmentId,
    updatedAt,
    ...inputs,
    weatherSource: 'manual',
    windDirectionDeg: cycle([225, 135, 270], index),
    predictedCoveragePct: coveragePct,
    modelVersion,
    setupId: setup.id,
    setupName: setup.name,
  });
  const cards = (age >= season.uncardedCount ? CARD_SPOTS : []).map((locationText) =>
    sprayCardSchema.parse({
      id: uuid(),
      treatmentId,
      updatedAt,
      locationText,
      status: 'analysed',
      analysedAt: updatedAt,
      actualCoveragePct: roundTo(0.2 * inputs.volumeLHa ** 0.9 * (0.7 + 0.6 * random()), 1),
    }),
  );
  return [
    { type: 'treatment', row: treatment },
    { type: 'prediction', row: prediction },
    ...cards.map((row): Change => ({ type: 'card', row })),
  ];
}

export function sampleSeason(season: Season): Change[] {
  const random = randomLcg(42);
  const updatedAt = momentOf(daysAfter(season.today, -season.spanDays)).toISOString();
  const setups = SETUPS.map((setup) =>
    sprayerSetupSchema.parse({ id: uuid(), updatedAt, ...DEFAULT_RIG, ...setup }),
  );
  return [
    ...setups.map((row): Change => ({ type: 'setup', row })),
    ...Array.from({ length: season.treatmentCount }).flatMap((_, index) =>
      treatmentChanges(season, index, cycle(setups, index), random),
    ),
  ];
}
