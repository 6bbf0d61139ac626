import { mean, median, medianAbsoluteDeviation, sampleStandardDeviation } from 'simple-statistics';

import { clamp } from '../numbers';
import { v1Multiplier, v1Terms, type CoverageModel, type PredictionInputs } from '../prediction';

/** One treatment's inputs and the mean of its cards. */
export interface Observation {
  inputs: PredictionInputs;
  actualPct: number;
}

export interface StainFit {
  centre: CoverageModel;
  /** The ends of the range that should hold 80 % of new treatments. */
  low: CoverageModel;
  high: CoverageModel;
  /** For each observation, the model fitted without it. */
  heldOut: CoverageModel[];
}

// A blank or drenched card would give a k of zero or infinity.
const READABLE_PCT = { min: 0.5, max: 99.5 };
// A treatment is wild when its k is three robust deviations, and at least threefold, from the median.
const WILD = { deviations: 3, leastLogRatio: Math.log(3) };
const DEVIATIONS_PER_MAD = 1.4826;
// A few treatments can agree by luck more closely than cards can be read.
const LEAST_LOG_SPREAD = 0.05;
// Student's t at 90 %, as a series in 1 ÷ degrees of freedom.
const T_90_SERIES = [1.2816, 0.8466, 0.5709, 0.259, 0.0553];

function dose(inputs: PredictionInputs): number {
  return inputs.volumeLHa * v1Multiplier(v1Terms(inputs));
}

/** Stains that land at random, and so overlap, cover 1 − exp(−k × dose) of a card. */
function stainModel(logK: number): CoverageModel {
  const k = Math.exp(logK);
  return { version: 'cards-1', rawPct: (inputs) => 100 * (1 - Math.exp(-k * dose(inputs))) };
}

function logKOf({ inputs, actualPct }: Observation): number {
  const covered = clamp(actualPct, READABLE_PCT.min, READABLE_PCT.max) / 100;
  return Math.log(-Math.log(1 - covered) / dose(inputs));
}

/** Needs three observations or more. */
export function fitStainModel(observations: readonly Observation[]): StainFit {
  const logKs = observations.map(logKOf);
  const middle = median(logKs);
  const reach = Math.max(
    WILD.leastLogRatio,
    WILD.deviations * DEVIATIONS_PER_MAD * medianAbsoluteDeviation(logKs),
  );
  const isTame = (logK: number): boolean => Math.abs(logK - middle) <= reach;

  const tame = logKs.filter(isTame);
  const count = tame.length;
  const centre = mean(tame);
  const t90 = T_90_SERIES.reduce((sum, term, power) => sum + term / (count - 1) ** power, 0);
  const margin =
    t90 * Math.max(LEAST_LOG_SPREAD, sampleStandardDeviation(tame)) * Math.sqrt(1 + 1 / count);

  return {
    centre: stainModel(centre),
    low: stainModel(centre - margin),
    high: stainModel(centre + margin),
    heldOut: logKs.map((logK) =>
      stainModel(isTame(logK) ? (centre * count - logK) / (count - 1) : centre),
    ),
  };
}
