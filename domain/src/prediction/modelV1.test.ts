import fc from 'fast-check';
import { expect, test } from 'vitest';

import { explainCoverage } from './explain';
import { predictCoverage } from './predictCoverage';
import { withInputs } from './snapshot';
import { stepFrom } from './stepperGrid';
import { anyInputs, decimal } from '../../../test/helpers/arbitraries';
import { readCsv } from '../../../test/helpers/readCsv';
import { aRecord, NEUTRAL_INPUTS } from '../../../test/helpers/rows';

const pct = (inputs) => predictCoverage(inputs).coveragePct;

test('matches all 100 reference rows', () => {
  const rows = readCsv('test/fixtures/prediction-v1.csv');
  expect(rows).toHaveLength(100);
  expect(rows.map(predictCoverage)).toEqual(
    rows.map(({ coveragePct, band }) => ({ coveragePct, band, modelVersion: 'v1' })),
  );
});

test.each([
  ['the adjuvant multiplies the whole base', { adjuvant: true }, 13, 'fair'],
  ['10:59 is not midday', { timeOfDay: '10:59' }, 10, 'fair'],
  ['11:00 is midday', { timeOfDay: '11:00' }, 9, 'poor'],
  ['15:00 is not midday', { timeOfDay: '15:00' }, 10, 'fair'],
  ['an exact half rounds up', { volumeLHa: 195, speedKmh: 4, nozzleSize: 2 }, 12.6, 'fair'],
  ['the band goes by the rounded figure', { volumeLHa: 602 }, 20, 'fair'],
  ['above 20 is good', { volumeLHa: 605 }, 20.1, 'good'],
])('%s', (_, change, coveragePct, band) => {
  expect(predictCoverage({ ...NEUTRAL_INPUTS, ...change })).toMatchObject({ coveragePct, band });
});

test('stays within 0–100, never falls with volume and never rises with wind', () => {
  fc.assert(
    fc.property(anyInputs, decimal(0, 60), (inputs, more) => {
      expect(pct(inputs)).toBeGreaterThanOrEqual(0);
      expect(pct(inputs)).toBeLessThanOrEqual(100);
      expect(pct({ ...inputs, volumeLHa: inputs.volumeLHa + more })).toBeGreaterThanOrEqual(
        pct(inputs),
      );
      expect(pct({ ...inputs, windKmh: inputs.windKmh + more })).toBeLessThanOrEqual(pct(inputs));
    }),
    { numRuns: 1000 },
  );
});

test('the explanation adds up to the figure shown', () => {
  fc.assert(
    fc.property(anyInputs, (inputs) => {
      const { basePct, steps } = explainCoverage(inputs);
      expect(steps.reduce((sum, step) => sum + step.points, basePct)).toBeCloseTo(pct(inputs), 9);
    }),
    { numRuns: 1000 },
  );
});

test('at the weather floor, heat, dry air and wind share the capped loss', () => {
  const { steps, summary } = explainCoverage({
    ...NEUTRAL_INPUTS,
    temperatureC: 45,
    humidityPct: 10,
    windKmh: 60,
  });
  expect(steps.map((step) => step.points)).toEqual([0, -1.2, -0.8, -4, 0, 0]);
  expect(summary).toBe('Wind costs the most: 4.0 points.');
});

test('the clamp is a step of its own', () => {
  const { steps } = explainCoverage({ ...NEUTRAL_INPUTS, volumeLHa: 1000, speedKmh: 1 });
  expect(steps.at(-1)).toEqual({ label: 'Cap at 100 %', points: -48, totalPct: 100 });
});

test('a figure from an unknown model stands until an input is edited', () => {
  const { prediction } = aRecord({}, { modelVersion: 'v9', predictedCoveragePct: 41.5 });
  expect(withInputs(prediction, { volumeLHa: 100 })).toBe(prediction);
  expect(withInputs(prediction, { volumeLHa: 200 })).toMatchObject({
    modelVersion: 'v1',
    predictedCoveragePct: 12,
  });
});

test.each([
  [95, 1, 100],
  [100, 1, 110],
  [153, -1, 150],
  [1000, 1, 1100],
  [3000, 1, 3000],
  [9000, -1, 3000],
  [20, -1, 20],
])('a volume of %d stepped by %d is %d', (from, direction, to) =>
  expect(stepFrom('volumeLHa', from, direction)).toBe(to),
);
