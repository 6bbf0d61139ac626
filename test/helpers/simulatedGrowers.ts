import { estimateFromCards, predictCoverage } from '@mistmark/domain';
import { randomLcg, randomNormal } from 'd3-random';
import { mean } from 'simple-statistics';

import { NEUTRAL_INPUTS } from './rows';

/** Mean card coverage in Borger et al. 2013 (30 and 150 L/ha) and 2015 (50, 75 and 100 L/ha). */
export const TRIAL_MEANS = [
  [30, 5],
  [150, 32],
  [50, 9],
  [75, 15],
  [100, 26],
].map(([volumeLHa, actualPct]) => ({
  inputs: { ...NEUTRAL_INPUTS, speedKmh: 23, volumeLHa },
  actualPct,
}));

export const trialLeaveOneOutError = () =>
  mean(
    TRIAL_MEANS.map((held) => {
      const others = TRIAL_MEANS.filter((other) => other !== held);
      return Math.abs(estimateFromCards(others, held.inputs).coveragePct - held.actualPct);
    }),
  );

/** Growers whose sprayers do not follow the fitted form: six treatments each, then ten new ones. */
export function simulateGrowers(count) {
  const random = randomLcg(7);
  const scatter = randomNormal.source(random)(0, 0.25);
  const between = (low, high) => low + random() * (high - low);

  const results = Array.from({ length: count }).flatMap(() => {
    const [density, volumePower, speedPower] = [
      between(0.1, 0.35),
      between(0.7, 1.3),
      between(-0.4, 0),
    ];
    const [usualVolume, adjuvantGain] = [between(60, 160), between(1, 1.4)];
    const spray = () => {
      const inputs = {
        ...NEUTRAL_INPUTS,
        volumeLHa: usualVolume * between(0.7, 1.3),
        speedKmh: between(10, 22),
        adjuvant: random() < 0.4,
        temperatureC: between(12, 30),
        windKmh: between(4, 16),
      };
      const stains =
        density *
        (inputs.volumeLHa / 100) ** volumePower *
        (inputs.speedKmh / 16) ** speedPower *
        (inputs.adjuvant ? adjuvantGain : 1);
      return {
        inputs,
        actualPct: Math.min(100, 100 * (1 - Math.exp(-stains)) * Math.exp(scatter())),
      };
    };
    const history = Array.from({ length: 6 }, spray);
    return Array.from({ length: 10 }, spray).map(({ inputs, actualPct }) => ({
      actualPct,
      standard: predictCoverage(inputs),
      learned: estimateFromCards(history, inputs),
    }));
  });

  const shown = results.filter(({ learned }) => learned);
  return {
    standardError: mean(
      results.map(({ standard, actualPct }) => Math.abs(standard.coveragePct - actualPct)),
    ),
    // A grower who is shown no second estimate is left with the standard one.
    learnedError: mean(
      results.map(({ learned, standard, actualPct }) =>
        Math.abs((learned ?? standard).coveragePct - actualPct),
      ),
    ),
    heldShare: mean(
      shown.map(({ learned, actualPct }) =>
        Number(actualPct >= learned.lowPct && actualPct <= learned.highPct),
      ),
    ),
  };
}
