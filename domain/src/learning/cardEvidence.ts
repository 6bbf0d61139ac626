import { extent, mean } from 'simple-statistics';

import {
  currentModel,
  NOZZLE_SIZES,
  SETTING_NAMES,
  shownPct,
  wasMeasured,
  type MeasuredRange,
  type PredictionInputs,
  type SettingName,
} from '../prediction';
import { fitStainModel, type Observation, type StainFit } from './stainModel';

export const MIN_CARDED_TREATMENTS = 3;

/** The stain model as fitted to some treatments, and how it and the standard model did on them. */
export interface CardEvidence {
  fit: StainFit;
  measured: MeasuredRange;
  /** Mean absolute errors. The stain model's leaves each treatment out of its own estimate. */
  standardErrorPoints: number;
  learnedErrorPoints: number;
  beatsStandard: boolean;
}

export interface CardEstimate {
  coveragePct: number;
  lowPct: number;
  highPct: number;
}

export function weighCards(observations: readonly Observation[]): CardEvidence | null {
  if (observations.length < MIN_CARDED_TREATMENTS) return null;
  const fit = fitStainModel(observations);
  const standardErrorPoints = mean(
    observations.map(({ inputs, actualPct }) =>
      Math.abs(shownPct(currentModel, inputs) - actualPct),
    ),
  );
  const learnedErrorPoints = mean(
    observations.map(({ inputs, actualPct }, index) =>
      Math.abs(shownPct(fit.heldOut[index]!, inputs) - actualPct),
    ),
  );
  return {
    fit,
    measured: {
      volumeLHa: extent(observations.map(({ inputs }) => inputs.volumeLHa)),
      speedKmh: extent(observations.map(({ inputs }) => inputs.speedKmh)),
      nozzleSizes: NOZZLE_SIZES.filter((size) =>
        observations.some(({ inputs }) => inputs.nozzleSize === size),
      ),
    },
    standardErrorPoints,
    learnedErrorPoints,
    beatsStandard: learnedErrorPoints < standardErrorPoints,
  };
}

export function estimateWith(
  { centre, low, high }: StainFit,
  inputs: PredictionInputs,
): CardEstimate {
  return {
    coveragePct: shownPct(centre, inputs),
    lowPct: shownPct(low, inputs),
    highPct: shownPct(high, inputs),
  };
}

export function unmeasuredSettings(
  measured: MeasuredRange,
  inputs: PredictionInputs,
): SettingName[] {
  return SETTING_NAMES.filter((name) => !wasMeasured(measured, name, inputs[name]));
}

/** Null with too few treatments, or while the standard model fits them as well. */
export function estimateFromCards(
  observations: readonly Observation[],
  inputs: PredictionInputs,
): CardEstimate | null {
  const evidence = weighCards(observations);
  return evidence?.beatsStandard ? estimateWith(evidence.fit, inputs) : null;
}
