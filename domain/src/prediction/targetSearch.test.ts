import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyInputs, decimal } from '../../../test/helpers/arbitraries';
import { NEUTRAL_INPUTS } from '../../../test/helpers/rows';
import { DEFAULT_RIG } from '../records';
import { SETTING_NAMES } from './inputs';
import { shownPct } from './model';
import { modelV1 } from './modelV1';
import { nozzleDuty } from './nozzle';
import { STEPPER_GRID } from './stepperGrid';
import { reachTarget } from './targetSearch';

const GRID = { ...STEPPER_GRID, nozzleSize: [2, 3, 4], adjuvant: [false, true] };
const SPACE = {
  model: modelV1,
  current: NEUTRAL_INPUTS,
  locked: [],
  rig: DEFAULT_RIG,
  minVolumeLHa: 50,
  measured: null,
};

// Unlike v1 it likes speed, fine nozzles, a high boom and no adjuvant.
const contraryModel = {
  version: 'contrary',
  rawPct: (i) =>
    (Math.sqrt(i.volumeLHa * i.speedKmh) / i.nozzleSize) *
    (i.adjuvant ? 0.8 : 1) *
    (2 - Math.abs(i.boomHeightCm - 110) / 100),
};

const anySpace = fc.record({
  model: fc.constantFrom(modelV1, contraryModel),
  current: fc
    .tuple(anyInputs, decimal(40, 300))
    .map(([inputs, volumeLHa]) => ({ ...inputs, volumeLHa })),
  locked: fc.subarray([...SETTING_NAMES]),
  rig: fc.record({
    spacingCm: fc.constantFrom(25, 50),
    minPressureBar: decimal(0.5, 2),
    maxPressureBar: decimal(3, 9),
    minSpeedKmh: decimal(1, 8),
    maxSpeedKmh: decimal(9, 30),
  }),
  minVolumeLHa: fc.constantFrom(20, 50, 80),
  measured: fc.constant(null),
});

function canDeliver({ rig, minVolumeLHa }, settings) {
  const { pressureBar } = nozzleDuty({ ...settings, spacingCm: rig.spacingCm });
  return (
    settings.volumeLHa >= minVolumeLHa &&
    settings.speedKmh >= rig.minSpeedKmh &&
    settings.speedKmh <= rig.maxSpeedKmh &&
    pressureBar >= rig.minPressureBar - 1e-9 &&
    pressureBar <= rig.maxPressureBar + 1e-9
  );
}

function everySetup(space) {
  const vary = (setups, name) =>
    space.locked.includes(name)
      ? setups
      : setups.flatMap((setup) => GRID[name].map((value) => ({ ...setup, [name]: value })));
  const deliverable = ['volumeLHa', 'speedKmh', 'nozzleSize']
    .reduce(vary, [space.current])
    .filter((setup) => canDeliver(space, setup));
  return ['boomHeightCm', 'adjuvant'].reduce(vary, deliverable);
}

const most = (values) => values.reduce((a, b) => Math.max(a, b), -Infinity);

test('every suggestion reaches its target, on the grid, within locks and ranges', () => {
  fc.assert(
    fc.property(anySpace, decimal(3, 25), (space, target) => {
      const { suggestions = [] } = reachTarget(space, target);
      expect(new Set(suggestions.map(({ settings }) => JSON.stringify(settings))).size).toBe(
        suggestions.length,
      );
      for (const { settings, coveragePct } of suggestions) {
        expect(coveragePct).toBe(shownPct(space.model, { ...space.current, ...settings }));
        expect(coveragePct).toBeGreaterThanOrEqual(target);
        expect(canDeliver(space, settings)).toBe(true);
        for (const name of SETTING_NAMES)
          expect(space.locked.includes(name) ? [space.current[name]] : GRID[name]).toContain(
            settings[name],
          );
      }
    }),
    { numRuns: 400 },
  );
});

test('against brute force, it misses no reachable target, lower volume or higher speed', () => {
  fc.assert(
    fc.property(anySpace, decimal(3, 25), (space, target) => {
      const all = everySetup(space);
      const reaching = all.filter((setup) => shownPct(space.model, setup) >= target);
      const result = reachTarget(space, target);
      expect(result.isReachable).toBe(reaching.length > 0);
      if (result.isReachable) {
        const bestFor = (aim) => result.suggestions.find(({ aims }) => aims.includes(aim)).settings;
        expect(bestFor('Least water').volumeLHa).toBe(
          -most(reaching.map((setup) => -setup.volumeLHa)),
        );
        expect(bestFor('Fastest').speedKmh).toBe(most(reaching.map((setup) => setup.speedKmh)));
      } else {
        expect(result.best?.coveragePct ?? -Infinity).toBe(
          most(all.map((setup) => shownPct(space.model, setup))),
        );
      }
    }),
    { numRuns: 150 },
  );
});

test('says what keeps a target out of reach', () => {
  const result = reachTarget(
    { ...SPACE, current: { ...NEUTRAL_INPUTS, windKmh: 30 }, locked: ['adjuvant'] },
    30,
  );
  expect(result.best.coveragePct).toBe(23);
  expect(result.limits).toEqual(
    expect.arrayContaining(['the pressure range', 'the weather', 'the locked adjuvant']),
  );
});

test('keeps to what was measured when asked to', () => {
  const measured = { volumeLHa: [80, 120], speedKmh: [12, 16], nozzleSizes: [3] };
  const { suggestions } = reachTarget({ ...SPACE, measured }, 8);
  expect(
    suggestions.map(({ settings }) => [settings.volumeLHa, settings.speedKmh, settings.nozzleSize]),
  ).toEqual([
    [100, 12, 3],
    [80, 12, 3],
    [100, 16, 3],
  ]);
});

test('uses the measured speed if no stepper value is in the measured range', () => {
  const measured = { volumeLHa: [80, 120], speedKmh: [12.5, 12.5], nozzleSizes: [3] };
  const { suggestions } = reachTarget({ ...SPACE, measured }, 8);
  expect(suggestions[0].settings.speedKmh).toBe(12.5);
});
