import { describe, expect, test } from 'vitest';

import { actualMeanPct } from './actualMean';
import { cropProblem, dragCorner, measuredSize, slideCrop } from './crop';
import { measureCard } from './measureCard';
import { drawCard } from '../../../dev/sample/drawCard';
import { aCard, anAnalysedCard, aTreatment } from '../../../test/helpers/rows';

function painted(colourAt) {
  const data = new Uint8Array(200 * 200 * 4);
  for (let pixel = 0; pixel < 200 * 200; pixel += 1)
    data.set([...colourAt(pixel % 200), 255], pixel * 4);
  return { data, width: 200, height: 200 };
}
const YELLOW = [240, 220, 60];

describe.each([
  { stain: 'blue' },
  { stain: 'navy' },
  { stain: 'black' },
  { stain: 'navy', light: 'warm' },
  { stain: 'black', light: 'dim' },
  { stain: 'navy', isHalfShaded: true },
  { stain: 'black', tiltDeg: 3 },
  { stain: 'blue', tiltDeg: 6 },
])('a generated card, %j', (scene) => {
  test.each([0, 2, 10, 25, 50, 75, 90])('at %d per cent reads within a point', (coveragePct) => {
    const card = drawCard({ ...scene, coveragePct });
    const result = measureCard(card);
    expect(Math.abs(result.coveragePct - card.stainedPct)).toBeLessThanOrEqual(1);
    expect(result.bluePct + result.darkPct).toBeCloseTo(result.coveragePct);
    expect(result).toMatchObject({ outOfFrame: false, isLooseCrop: Boolean(scene.tiltDeg) });
  });
});

test('a clean blue quarter reads 25 %, all of it by the blue test', () => {
  const result = measureCard(painted((x) => (x < 50 ? [20, 40, 200] : YELLOW)));
  expect(result).toMatchObject({
    coveragePct: 25,
    bluePct: 25,
    darkPct: 0,
    outOfFrame: false,
    isLooseCrop: false,
  });
  expect(result.mask.filter(Boolean)).toHaveLength(10_000);
});

test.each([
  [[100, 100, 121], 100],
  [[100, 100, 120], 0],
  [[130, 160, 250], 0],
])('the blue test on %j covers %d per cent', (colour, bluePct) => {
  expect(measureCard(painted(() => colour)).bluePct).toBe(bluePct);
});

test.each([
  ['a card beside 35 % of bench', (x) => (x < 70 ? [200, 200, 200] : YELLOW), true],
  ['a card beside 25 % of bench', (x) => (x < 50 ? [200, 200, 200] : YELLOW), false],
  ['a blue-green leaf', () => [40, 110, 90], true],
  ['a black frame', () => [0, 0, 0], true],
])('tells whether %s is in frame', (_, colourAt, outOfFrame) => {
  expect(measureCard(painted(colourAt)).outOfFrame).toBe(outOfFrame);
});

test('each side of a crop needs 100 source pixels, and a crop is never scaled up', () => {
  expect(cropProblem({ w: 100, h: 100 })).toBeNull();
  expect(cropProblem({ w: 4000, h: 99 })).toMatch('100 × 100');
  expect(measuredSize({ w: 300, h: 120 })).toEqual({ width: 300, height: 120 });
  expect(measuredSize({ w: 3000, h: 4000 })).toEqual({ width: 750, height: 1000 });
});

test('a crop stays on the photo and its corners never cross', () => {
  const [crop, photo] = [
    { x: 100, y: 100, w: 200, h: 200 },
    { width: 400, height: 400 },
  ];
  expect(dragCorner(crop, { isLeft: true, isTop: false }, 900, 900, photo)).toEqual({
    x: 290,
    y: 100,
    w: 10,
    h: 300,
  });
  expect(slideCrop(crop, -900, 900, photo)).toEqual({ x: 0, y: 200, w: 200, h: 200 });
});

test('the mean counts a card at 0 %, but not a removed or unmeasured one', () => {
  const treatment = aTreatment();
  const removed = anAnalysedCard(treatment, 90, { deletedAt: treatment.updatedAt });
  expect(
    actualMeanPct([
      anAnalysedCard(treatment, 0),
      anAnalysedCard(treatment, 15),
      aCard(treatment),
      removed,
    ]),
  ).toBe(7.5);
  expect(actualMeanPct([aCard(treatment)])).toBeNull();
});
