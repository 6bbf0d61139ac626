import { clamp, roundTo } from '../numbers';
import type { PredictionInputs } from './inputs';

export interface CoverageModel {
  /** Stored with each saved prediction. */
  version: string;
  /**
   * Coverage in per cent, before clamping and rounding. The target search relies on two things:
   * more volume never lowers it, and the best boom height does not depend on the other inputs.
   */
  rawPct(inputs: PredictionInputs): number;
}

/** The figure that a grower sees. */
export function shownPct(model: CoverageModel, inputs: PredictionInputs): number {
  return roundTo(clamp(model.rawPct(inputs), 0, 100), 1);
}

export type Band = 'poor' | 'fair' | 'good';

/** Both ends count as fair. */
export const FAIR_BAND = { fromPct: 10, toPct: 20 } as const;

export function bandOf(coveragePct: number): Band {
  if (coveragePct < FAIR_BAND.fromPct) return 'poor';
  return coveragePct > FAIR_BAND.toPct ? 'good' : 'fair';
}
