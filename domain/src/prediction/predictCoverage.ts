import type { PredictionInputs } from './inputs';
import { bandOf, shownPct, type Band, type CoverageModel } from './model';
import { modelV1 } from './modelV1';

/** The model behind the gauge and every newly saved figure. */
export const currentModel: CoverageModel = modelV1;

export interface Coverage {
  coveragePct: number;
  band: Band;
  modelVersion: string;
}

export function predictCoverage(inputs: PredictionInputs): Coverage {
  const coveragePct = shownPct(currentModel, inputs);
  return { coveragePct, band: bandOf(coveragePct), modelVersion: currentModel.version };
}
