import { leastBy, roundTo } from '../numbers';
import type { PredictionInputs } from './inputs';
import { shownPct } from './model';
import { modelV1, v1Multiplier, v1Terms, type V1Terms } from './modelV1';

export interface ExplanationStep {
  label: string;
  points: number;
  /** The running figure after this step. */
  totalPct: number;
}

export interface Explanation {
  basePct: number;
  steps: ExplanationStep[];
  coveragePct: number;
  summary: string;
}

const NO_EFFECTS = { adjuvantFactor: 1, weatherFactor: 1, boomFactor: 1, timeFactor: 1 };

function effectsInOrder(terms: V1Terms): [string, Partial<V1Terms>][] {
  const { heatLoss, dryAirLoss, windLoss, weatherFactor } = terms;
  const allLosses = heatLoss + dryAirLoss + windLoss;
  // At the weather floor, the three causes share the capped loss in proportion.
  const weatherAfter = (losses: number): Partial<V1Terms> => ({
    weatherFactor:
      losses === allLosses ? weatherFactor : 1 - ((1 - weatherFactor) * losses) / allLosses,
  });
  return [
    ['Adjuvant', { adjuvantFactor: terms.adjuvantFactor }],
    ['Heat', weatherAfter(heatLoss)],
    ['Dry air', weatherAfter(heatLoss + dryAirLoss)],
    ['Wind', weatherAfter(allLosses)],
    ['Boom height', { boomFactor: terms.boomFactor }],
    ['Midday', { timeFactor: terms.timeFactor }],
  ];
}

function summarise(steps: readonly ExplanationStep[]): string {
  const worst = leastBy(steps, (step) => step.points);
  return worst && worst.points < 0
    ? `${worst.label} costs the most: ${(-worst.points).toFixed(1)} points.`
    : 'Nothing is lost to weather, boom height or time of day.';
}

/** Model v1, step by step. Each step is the gap between rounded totals, so they always add up. */
export function explainCoverage(inputs: PredictionInputs): Explanation {
  const terms = v1Terms(inputs);
  const basePct = roundTo(terms.basePct, 1);
  const steps: ExplanationStep[] = [];
  const stepTo = (label: string, totalPct: number): ExplanationStep => ({
    label,
    totalPct,
    points: roundTo(totalPct - (steps.at(-1)?.totalPct ?? basePct), 1),
  });

  let applied = { ...terms, ...NO_EFFECTS };
  for (const [label, effect] of effectsInOrder(terms)) {
    applied = { ...applied, ...effect };
    steps.push(stepTo(label, roundTo(terms.basePct * v1Multiplier(applied), 1)));
  }

  const coveragePct = shownPct(modelV1, inputs);
  const cap = stepTo('Cap at 100 %', coveragePct);
  return {
    basePct,
    steps: cap.points < 0 ? [...steps, cap] : steps,
    coveragePct,
    summary: summarise(steps),
  };
}
