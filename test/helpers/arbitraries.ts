import { NUMERIC_INPUTS, RATE_UNITS } from '@mistmark/domain';
import fc from 'fast-check';

export const decimal = (min, max, places = 1) =>
  fc
    .integer({ min: Math.round(min * 10 ** places), max: max * 10 ** places })
    .map((n) => n / 10 ** places);

const clockTime = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));

export const anyInputs = fc.record(
  {
    ...Object.fromEntries(
      Object.entries(NUMERIC_INPUTS).map(([name, { min, max }]) => [name, decimal(min, max)]),
    ),
    nozzleSize: fc.constantFrom(2, 3, 4),
    adjuvant: fc.boolean(),
    timeOfDay: clockTime,
  },
  { noNullPrototype: true },
);

const anyText = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 20 }),
    fc.constantFrom('Zoë', '北の畑', 'حقل', '👩🏽‍🌾', '"\\</b>', '=1+1'),
  )
  .map((text) => text.trim())
  .filter(Boolean);

const productFields = {
  pesticide: anyText,
  activeConstituent: anyText,
  rate: decimal(0.001, 5000, 3),
  rateUnit: fc.constantFrom(...RATE_UNITS),
  batchNumber: fc.option(anyText),
  withholdingDays: fc.option(fc.nat(200)),
  unitPrice: fc.option(decimal(0, 900, 2)),
};
export const anyProduct = fc.record(productFields);

export const anyDetails = fc.record({
  ...productFields,
  extraProducts: fc.array(anyProduct, { maxLength: 3 }),
  jobId: anyText,
  address: anyText,
  operatorName: anyText,
  paddock: fc.option(anyText),
  notes: fc.option(anyText),
  areaHa: fc.option(decimal(0.1, 2000)),
  finishTime: fc.option(clockTime),
});
