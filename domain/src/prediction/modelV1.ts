import type { PredictionInputs } from './inputs';
import type { CoverageModel } from './model';

export interface V1Terms {
  basePct: number;
  adjuvantFactor: number;
  weatherFactor: number;
  boomFactor: number;
  timeFactor: number;
  /** What each kind of weather takes from the weather factor, before its floor. */
  heatLoss: number;
  dryAirLoss: number;
  windLoss: number;
}

export function v1Terms(inputs: PredictionInputs): V1Terms {
  const heatLoss = 0.015 * Math.max(0, inputs.temperatureC - 25);
  const dryAirLoss = 0.005 * Math.max(0, 50 - inputs.humidityPct);
  const windLoss = 0.02 * Math.max(0, inputs.windKmh - 10);
  return {
    basePct: 8 + 0.02 * inputs.volumeLHa * (inputs.nozzleSize / 3) * (7 / inputs.speedKmh),
    adjuvantFactor: inputs.adjuvant ? 1.3 : 1,
    weatherFactor: Math.max(0.4, 1 - heatLoss - dryAirLoss - windLoss),
    boomFactor: Math.max(0.6, 1 - 0.003 * Math.abs(inputs.boomHeightCm - 50)),
    timeFactor: inputs.timeOfDay >= '11:00' && inputs.timeOfDay < '15:00' ? 0.9 : 1,
    heatLoss,
    dryAirLoss,
    windLoss,
  };
}

/** Everything that multiplies the base. */
export function v1Multiplier(terms: V1Terms): number {
  return terms.adjuvantFactor * terms.weatherFactor * terms.boomFactor * terms.timeFactor;
}

export const modelV1: CoverageModel = {
  version: 'v1',
  rawPct(inputs: PredictionInputs): number {
    const terms = v1Terms(inputs);
    return terms.basePct * v1Multiplier(terms);
  },
};
