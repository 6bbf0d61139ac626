import { expect, test } from 'vitest';

import { DEFAULT_RIG } from '../records';
import { nozzleDuty, pressureFit, pressureFixes } from './nozzle';

test.each([
  [200, 8, 1.333, 3.7],
  [1000, 6, 5, 52.08],
])('%d L/ha at %d km/h through a size 3', (volumeLHa, speedKmh, flow, pressure) => {
  expect(nozzleDuty({ volumeLHa, speedKmh, nozzleSize: 3, spacingCm: 50 })).toEqual({
    flowLMin: expect.closeTo(flow),
    pressureBar: expect.closeTo(pressure),
  });
});

test('offers the nearest speed and the nozzle that fit', () => {
  const delivery = { volumeLHa: 200, speedKmh: 12, nozzleSize: 3 };
  expect(pressureFit(delivery, DEFAULT_RIG)).toBe('high');
  expect(pressureFixes(delivery, DEFAULT_RIG, 50)).toEqual([{ speedKmh: 10 }, { nozzleSize: 4 }]);
});

test('where nothing in the sprayer’s range fits, offers a crawl or less water', () => {
  expect(pressureFixes({ volumeLHa: 1000, speedKmh: 6, nozzleSize: 4 }, DEFAULT_RIG, 50)).toEqual([
    { nozzleSize: 4, speedKmh: 2.5 },
    { volumeLHa: 450 },
  ]);
});

test('never offers less water than the label minimum', () => {
  expect(pressureFixes({ volumeLHa: 1000, speedKmh: 6, nozzleSize: 4 }, DEFAULT_RIG, 500)).toEqual([
    { nozzleSize: 4, speedKmh: 2.5 },
  ]);
});
