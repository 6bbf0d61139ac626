import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decimalText, formatDollars, formatNumber, formatPoints } from './format';
import { parseDecimal } from './parseDecimal';
import { decimal } from '../../../test/helpers/arbitraries';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 1.5 ', 1.5],
  ['.5', 0.5],
  ['0,005', 0.005],
  ['1 500', 1500],
  ['1\u202f500,5', 1500.5],
  ['1,500.5', 1500.5],
  ['1.500,5', 1500.5],
  ['1,500,000', 1500000],
  ['−2', -2],
  ['- 2', -2],
  ['-0', 0],
  ['12.', 12],
  ['007', 7],
])('%j reads as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ ok: true, value });
});

test.each([
  '',
  '  ',
  '-',
  '.',
  '1.2.3',
  '12abc',
  '1e3',
  '0x10',
  '1 5',
  '1,2,3',
  '--2',
  'Infinity',
  '9'.repeat(400),
])('%j is an error', (text) => {
  expect(parseDecimal(text)).toEqual({ ok: false, reason: expect.any(String) });
});

test('1,500 gets a question that names both readings', () => {
  expect(parseDecimal('1,500').reason).toMatch('1.5 or 1500');
});

test('a stored number reads back from its field unchanged', () => {
  fc.assert(
    fc.property(fc.oneof(decimal(-5, 1e6, 3), decimal(0, 1, 9)), (value) => {
      expect(parseDecimal(decimalText(value))).toEqual({ ok: true, value });
    }),
  );
});

test('figures are written for reading', () => {
  expect([
    formatNumber(8000),
    formatNumber(-2.25),
    formatPoints(3.5),
    formatPoints(-0.04),
    formatDollars(1234.5),
  ]).toEqual(['8,000', '−2.3', '+3.5 points', '0.0 points', '$1,234.50']);
});
