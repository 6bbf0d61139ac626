import { describe, expect, test } from 'vitest';

import { NEUTRAL_INPUTS } from '../../../test/helpers/rows';
import { inTimeZone } from '../../../test/helpers/timeZone';
import { weatherReadingSchema } from '../api';
import { modelV1 } from '../prediction';
import { HOUR_MS } from '../records';
import { deltaT } from './deltaT';
import { hourHolding, rainOutlook, withStartTimes } from './forecastHours';
import { assessConditions } from './verdict';
import { assessComingHours, commonestCauses, rateHours, sprayWindows } from './windows';

const PERTH = { latitude: -31.95, longitude: 115.86 };
const MILD = { temperatureC: 20, humidityPct: 60, windKmh: 8, gustKmh: 12, rainMm: 0 };
const NOON = Date.parse('2027-01-07T12:00+08:00');

const assess = (change) =>
  assessConditions({
    ...MILD,
    moment: NOON,
    position: PERTH,
    isWindAt10m: false,
    rain: { kind: 'dry', rainfastHours: 6 },
    ...change,
  });

const hoursFrom = (start, count, changeAt = () => ({})) =>
  withStartTimes(
    Array.from({ length: count }, (_, index) =>
      weatherReadingSchema.parse({
        ...MILD,
        time: new Date(start + index * HOUR_MS).toISOString(),
        ...changeAt(index),
      }),
    ),
  );

// Observations published by the Bureau of Meteorology (product IDW60920).
test.each([
  [5.8, 44, 1000, 3.8],
  [5.2, 94, 981, 0.4],
])(
  'Delta T at %d °C and %d per cent is near the published figure',
  (temperatureC, humidityPct, pressureHpa, published) => {
    expect(Math.abs(deltaT({ temperatureC, humidityPct, pressureHpa }) - published)).toBeLessThan(
      0.3,
    );
  },
);

test.each([
  [-5, 0],
  [20, 60],
  [50, 0],
  [50, 100],
])(
  'Delta T at %d °C and %d per cent solves the psychrometer equation',
  (temperatureC, humidityPct) => {
    const es = (t) => 6.112 * Math.exp((17.62 * t) / (243.12 + t));
    const depression = deltaT({ temperatureC, humidityPct });
    expect(es(temperatureC - depression) - 0.0008 * 1013.25 * depression).toBeCloseTo(
      (es(temperatureC) * humidityPct) / 100,
      6,
    );
  },
);

test.each([
  [{ windKmh: 2.9 }, 'avoid', ['Wind']],
  [{ windKmh: 3 }, 'suitable', []],
  [{ windKmh: 3.9, isWindAt10m: true }, 'avoid', ['Wind']],
  [{ windKmh: 15 }, 'suitable', []],
  [{ windKmh: 20 }, 'caution', ['Wind']],
  [{ windKmh: 20.1, isWindAt10m: true, gustKmh: 30 }, 'avoid', ['Wind']],
  [{ gustKmh: 21 }, 'caution', ['Gusts']],
  [{ humidityPct: 90 }, 'caution', ['Delta T']],
  [{ temperatureC: 26, humidityPct: 35 }, 'caution', ['Delta T']],
  [{ temperatureC: 32, humidityPct: 20 }, 'avoid', ['Delta T']],
  [{ temperatureC: 29 }, 'caution', ['Heat']],
  [{ rain: { kind: 'raining' } }, 'avoid', ['Rain']],
  [{ rain: { kind: 'due', inHours: 3, rainfastHours: 6 } }, 'caution', ['Rain']],
])('%j is %s', (change, verdict, causes) => {
  expect(assess(change)).toMatchObject({ verdict, causes });
});

test('a factor with no data is not checked, never fine', () => {
  expect(assess({ gustKmh: null, rain: { kind: 'unknown' } }).unchecked).toEqual(['Gusts', 'Rain']);
});

test('rain counts within the rainfast time, and a gap in the forecast is not dry', () => {
  const hours = hoursFrom(NOON, 12, (index) => ({ rainMm: index === 7 ? 1.2 : 0 }));
  expect(rainOutlook(hours, NOON, 6).kind).toBe('dry');
  expect(rainOutlook(hours, NOON, 8)).toMatchObject({ kind: 'due', inHours: 7 });
  expect(rainOutlook(hours, NOON + 7.5 * HOUR_MS, 6).kind).toBe('raining');
  expect(rainOutlook(hours, NOON + 8 * HOUR_MS, 6).kind).toBe('unknown');
});

describe.each([
  [
    'Australia/Perth',
    PERTH,
    '2027-01-07',
    {
      '07:00': 'caution',
      '07:45': 'suitable',
      '17:00': 'suitable',
      '17:45': 'caution',
      '00:10': 'caution',
    },
  ],
  [
    'Australia/Adelaide',
    { latitude: -34.93, longitude: 138.6 },
    '2026-10-04',
    { '08:30': 'caution', '09:10': 'suitable', '17:00': 'suitable', '17:40': 'caution' },
  ],
  [
    'America/Los_Angeles',
    { latitude: 34.05, longitude: -118.24 },
    '2027-01-07',
    { '08:40': 'caution', '09:20': 'suitable', '15:20': 'caution', '23:30': 'caution' },
  ],
])('inversions in %s', (zone, position, date, expected) => {
  inTimeZone(zone);
  const inversionAt = (time, change) =>
    assess({ position, moment: Number(new Date(`${date}T${time}`)), ...change }).findings.Inversion;

  test('follow the local sun', () => {
    for (const [time, status] of Object.entries(expected))
      expect(inversionAt(time).status, time).toBe(status);
  });

  test('are mixed away by wind over 11 km/h at 2 m', () => {
    expect(inversionAt('02:00', { windKmh: 12 }).status).toBe('suitable');
    expect(inversionAt('02:00', { windKmh: 12, isWindAt10m: true }).status).toBe('caution');
  });

  test('go by the clock with no position, and say so', () => {
    expect(inversionAt('16:30', { position: null })).toMatchObject({
      status: 'caution',
      reason: expect.stringContaining('by the clock'),
    });
  });
});

describe('in Adelaide as daylight saving begins', () => {
  inTimeZone('Australia/Adelaide');

  test('hours carry the local half hour and skip the lost one', () => {
    const start = Date.parse('2026-10-03T15:00Z');
    const hours = hoursFrom(start, 4);
    expect(assessComingHours(hours, PERTH, start, 6).map((hour) => hour.timeOfDay)).toEqual([
      '00:30',
      '01:30',
      '03:30',
      '04:30',
    ]);
    expect(hourHolding(hours, Number(new Date('2026-10-04T04:00')))).toBe(hours[2]);
  });
});

describe('best windows', () => {
  inTimeZone('Australia/Perth');
  const rate = (changeAt) =>
    rateHours(
      modelV1,
      NEUTRAL_INPUTS,
      assessComingHours(hoursFrom(NOON, 30, changeAt), PERTH, NOON, 6),
    );

  test('a working morning outranks one good hour', () => {
    const windows = sprayWindows(rate((index) => (index > 0 && index < 8 ? { windKmh: 25 } : {})));
    expect(
      windows.map(({ first, hours, peakPct }) => [
        first.date,
        first.timeOfDay,
        hours.length,
        peakPct,
      ]),
    ).toEqual([
      ['2027-01-08', '08:00', 10, 10],
      ['2027-01-07', '12:00', 1, 9],
    ]);
  });

  test('with none, the cause is named', () => {
    const hours = rate(() => ({ windKmh: 25 }));
    expect(sprayWindows(hours)).toEqual([]);
    expect(commonestCauses(hours)).toEqual([{ name: 'Wind', hourCount: 30 }]);
  });
});
