import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { anyDetails, anyProduct, decimal } from '../../../test/helpers/arbitraries';
import { aTreatment } from '../../../test/helpers/rows';
import { formatAmount } from '../records';
import { doseChangeNotice, unusualRateQuery } from './doseAdvice';
import { treatmentFormSchema } from './formSchema';
import { blankFormValues, formValuesOf, productValuesOf } from './formValues';
import { nextJobId } from './nextJobId';
import { rememberValues, suggestValues } from './suggestions';
import { planTanks } from './tankPlan';

describe('the details form', () => {
  const schema = treatmentFormSchema('2027-01-07');
  const filled = (details = {}, product = {}) =>
    schema.safeParse({
      ...blankFormValues(),
      jobId: ' J-041 ',
      treatmentDate: '2027-01-07',
      ...details,
      products: [{ ...productValuesOf(), pesticide: 'Sample fungicide', rate: '1,5', ...product }],
    });

  test('needs only job ID, pesticide, rate and date', () => {
    expect(filled().data).toMatchObject({
      jobId: 'J-041',
      rate: 1.5,
      address: '',
      otherPersons: null,
      areaHa: null,
      extraProducts: [],
    });
  });

  test('takes a price with its dollar sign', () =>
    expect(filled({}, { unitPrice: '$12.50' }).data.unitPrice).toBe(12.5));

  test.each([
    [{ treatmentDate: '2027-01-08' }, {}, 'cannot be in the future'],
    [{ jobId: ' ' }, {}, 'Job ID is needed'],
    [{ address: 'x'.repeat(201) }, {}, 'up to 200 characters'],
    [{}, { rate: '' }, 'Enter a number'],
    [{}, { rate: '0' }, 'more than 0'],
    [{}, { withholdingDays: '1.5' }, 'whole days'],
  ])('refuses %j %j', (details, product, message) => {
    expect(filled(details, product).error.issues.map((issue) => issue.message)).toEqual([
      expect.stringContaining(message),
    ]);
  });

  test('gives back any record that it was opened with', () => {
    fc.assert(
      fc.property(anyDetails, (details) => {
        const treatment = aTreatment(details);
        expect(treatment).toMatchObject(schema.parse(formValuesOf(treatment)));
      }),
    );
  });
});

describe('the tank plan', () => {
  const job = { areaHa: 40, volumeLHa: 200, speedKmh: 8, tankSizeL: 3000, boomWidthM: 24 };
  const said = ({ mixL, amounts }) => [mixL, ...amounts.map(formatAmount)];

  test('40 ha at 200 L/ha is two tanks and 2,000 L', () => {
    const plan = planTanks({
      ...job,
      products: [
        { rate: 290, rateUnit: 'mL/ha', unitPrice: 20 },
        { rate: 2.5, rateUnit: 'g/100 L', unitPrice: null },
      ],
    });
    expect(said(plan.total)).toEqual([8000, '11.6 L', '200 g']);
    expect([plan.fullTanks.count, ...said(plan.fullTanks)]).toEqual([2, 3000, '4.35 L', '75 g']);
    expect(said(plan.partTank)).toEqual([2000, '2.9 L', '50 g']);
    expect(plan.sprayingMinutes).toBe(125);
    expect(plan.cost).toEqual({
      perHectare: expect.closeTo(5.8),
      perJob: expect.closeTo(232),
      isComplete: false,
    });
  });

  test('an exact number of tanks leaves no part tank', () => {
    expect(
      planTanks({ ...job, areaHa: 1.1, volumeLHa: 100, tankSizeL: 55, products: [] }),
    ).toMatchObject({ fullTanks: { count: 2 }, partTank: null });
  });

  test('the tanks add up to the totals', () => {
    const anyJob = fc.record({
      areaHa: decimal(0.1, 900),
      volumeLHa: decimal(20, 3000),
      tankSizeL: decimal(10, 9000),
      products: fc.array(anyProduct),
    });
    fc.assert(
      fc.property(anyJob, (varied) => {
        const { total, fullTanks, partTank } = planTanks({ ...job, ...varied });
        const inTanks = (of) =>
          (fullTanks ? fullTanks.count * of(fullTanks) : 0) + (partTank ? of(partTank) : 0);
        expect(partTank?.mixL ?? 0).toBeLessThan(varied.tankSizeL);
        expect(inTanks((load) => load.mixL) / total.mixL).toBeCloseTo(1, 6);
        total.amounts.forEach(({ value }, index) =>
          expect(inTanks((load) => load.amounts[index].value) / value).toBeCloseTo(1, 6),
        );
      }),
    );
  });
});

test.each([
  ['J-041', 'J-042'],
  ['J-099', 'J-100'],
  ['2027-9b', '2027-10b'],
  ['41/2027', '42/2027'],
  ['North', 'North-2'],
  ['A-1', 'A-3'],
])('the job after %s is %s', (latest, next) =>
  expect(nextJobId(latest, (folded) => folded === 'a-2')).toBe(next),
);

test('suggestions ignore case and accents, and lead with the best match', () => {
  const memory = rememberValues(
    ['Ann Zoeller', 'Zoë Müller', 'zoe muller', 'Bob', null],
    (name) => name,
  );
  expect(suggestValues(memory, 'ZOE')).toEqual(['Zoë Müller', 'Ann Zoeller']);
  expect(suggestValues(memory, 'Bob')).toEqual([]);
});

test.each([
  [290, 'L/ha', '1,000 times more'],
  [0.29, 'L/ha', null],
  [1450, 'mL/ha', '5 times more'],
  [58, 'mL/ha', '5 times less'],
  [145, 'mL/100 L', null],
])('after 290 mL/ha, %d %s is queried as: %s', (rate, rateUnit, query) => {
  expect(
    unusualRateQuery(
      { rate, rateUnit, volumeLHa: 200 },
      { rate: 290, rateUnit: 'mL/ha', volumeLHa: 100 },
    ),
  ).toEqual(query && expect.stringContaining(query));
});

test('a changed volume is pointed out only where it changes the dose', () => {
  expect(doseChangeNotice({ rate: 100, rateUnit: 'mL/100 L', volumeLHa: 300 }, 200)).toContain(
    'from 200 mL/ha to 300 mL/ha',
  );
  expect(doseChangeNotice({ rate: 100, rateUnit: 'mL/ha', volumeLHa: 300 }, 200)).toBeNull();
});
