import { describe, expect, test } from 'vitest';

import { complianceBadge, missingDetails, recordDeadline } from './compliance';
import { instantWithOffset, nextUpdatedAt } from './dates';
import { earliestHarvestDate, finishDate } from './harvest';
import { treatmentSchema } from './treatment';
import { aTreatment } from '../../../test/helpers/rows';
import { inTimeZone } from '../../../test/helpers/timeZone';

describe.each([
  ['Australia/Perth', '2027-01-08T06:00:00.000+08:00'],
  ['America/Los_Angeles', '2027-01-07T14:00:00.000-08:00'],
])('on a device in %s', (zone, localInstant) => {
  inTimeZone(zone);

  test.each([
    ['Monday', '2027-01-04', '2027-01-06'],
    ['Thursday', '2027-01-07', '2027-01-11'],
    ['Friday', '2027-01-08', '2027-01-12'],
    ['Saturday', '2027-01-09', '2027-01-12'],
    ['Sunday', '2027-01-10', '2027-01-12'],
  ])('a %s spray on %s is due by %s', (_, date, deadline) =>
    expect(recordDeadline(date)).toBe(deadline),
  );

  test.each([
    [{ recordedAt: '2027-01-06T23:59:00-08:00' }, '2027-02-01', 'green', 'On time'],
    [{ recordedAt: '2027-01-07T00:01:00+08:00' }, '2027-01-07', 'red', 'Recorded late'],
    [{ address: '' }, '2027-01-04', 'green', 'On time'],
    [{ address: '' }, '2027-01-05', 'amber', 'Details due'],
    [{ equipment: ' ' }, '2027-01-06', 'amber', 'Details due'],
    [{ activeConstituent: '' }, '2027-01-07', 'amber', 'Details overdue'],
  ])('a Monday spray with %j is, on %s, %s', (fields, today, colour, label) => {
    const treatment = aTreatment({
      treatmentDate: '2027-01-04',
      recordedAt: '2027-01-04T10:00:00+08:00',
      ...fields,
    });
    expect(complianceBadge(treatment, today)).toEqual({ colour, label });
  });

  test('recordedAt keeps the device’s offset', () => {
    expect(instantWithOffset(Date.parse('2027-01-07T22:00Z'))).toBe(localInstant);
  });
});

test('each product of a mix needs its constituent', () => {
  const treatment = aTreatment({
    operatorName: '',
    extraProducts: [{ pesticide: 'Wetter', rate: 1, rateUnit: 'L/ha' }],
  });
  expect(missingDetails(treatment).map(({ label }) => label)).toEqual([
    'Operator name',
    'Active constituent of product 2',
  ]);
});

test('harvest waits for the longest withholding period, from the finish date', () => {
  const finishedOn = finishDate({ treatmentDate: '2026-12-31', finishTime: '01:30' }, '22:00');
  expect(earliestHarvestDate(finishedOn, [{ withholdingDays: 0 }, { withholdingDays: 35 }])).toBe(
    '2027-02-05',
  );
  expect(
    earliestHarvestDate(finishedOn, [{ withholdingDays: 35 }, { withholdingDays: null }]),
  ).toBeNull();
});

test('an edit outranks its earlier version, even on a slow clock', () => {
  expect(nextUpdatedAt(Date.parse('2027-01-01T00:00Z'), '2027-01-07T00:00:00.000Z')).toBe(
    '2027-01-07T00:00:00.001Z',
  );
});

test.each([
  ['a\0b', false],
  ['\ud83c', false],
  ['🌾', true],
])('text %j can be stored: %s', (jobId, isValid) => {
  expect(treatmentSchema.safeParse({ ...aTreatment(), jobId }).success).toBe(isValid);
});
