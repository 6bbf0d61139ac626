import { expect, test } from 'vitest';

import { NEUTRAL_INPUTS } from '../../../test/helpers/rows';
import {
  simulateGrowers,
  TRIAL_MEANS,
  trialLeaveOneOutError,
} from '../../../test/helpers/simulatedGrowers';
import { predictCoverage } from '../prediction';
import { estimateFromCards, unmeasuredSettings, weighCards } from './cardEvidence';

test('errs by 4 points or less on the published means, where v1 errs by 10.2', () => {
  expect(trialLeaveOneOutError()).toBeLessThanOrEqual(4);
  expect(weighCards(TRIAL_MEANS).learnedErrorPoints).toBeCloseTo(trialLeaveOneOutError());
  expect(weighCards(TRIAL_MEANS).standardErrorPoints).toBeCloseTo(10.2, 1);
});

test('for simulated growers it halves the error, and its range holds 70–90 % of new results', () => {
  const { standardError, learnedError, heldShare } = simulateGrowers(300);
  expect(learnedError).toBeLessThanOrEqual(standardError / 2);
  expect(heldShare).toBeGreaterThanOrEqual(0.7);
  expect(heldShare).toBeLessThanOrEqual(0.9);
});

test('gives nothing from fewer than three treatments, or when v1 fits as well', () => {
  expect(estimateFromCards(TRIAL_MEANS.slice(0, 2), NEUTRAL_INPUTS)).toBeNull();
  const asPredicted = TRIAL_MEANS.map(({ inputs }) => ({
    inputs,
    actualPct: predictCoverage(inputs).coveragePct,
  }));
  expect(estimateFromCards(asPredicted, NEUTRAL_INPUTS)).toBeNull();
});

test.each([0, 85, 100])(
  'one treatment at %d per cent leaves the estimate as it was',
  (actualPct) => {
    expect(
      estimateFromCards([...TRIAL_MEANS, { inputs: NEUTRAL_INPUTS, actualPct }], NEUTRAL_INPUTS),
    ).toEqual(estimateFromCards(TRIAL_MEANS, NEUTRAL_INPUTS));
  },
);

test('identical treatments still give a range', () => {
  const { lowPct, coveragePct, highPct } = estimateFromCards(
    Array(3).fill({ inputs: NEUTRAL_INPUTS, actualPct: 25 }),
    NEUTRAL_INPUTS,
  );
  expect([lowPct < 24, coveragePct, highPct > 26]).toEqual([true, 25, true]);
});

test('names the settings that lie outside what was measured', () => {
  expect(
    unmeasuredSettings(weighCards(TRIAL_MEANS).measured, { ...NEUTRAL_INPUTS, nozzleSize: 4 }),
  ).toEqual(['speedKmh', 'nozzleSize']);
});
