import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { recordFacts } from './recordFacts';
import { recordsCsv } from './recordsCsv';
import { aRecord } from '../../../test/helpers/rows';

const exported = (...record) =>
  Papa.parse(recordsCsv([aRecord(...record)], '2027-01-07'), { header: true }).data;

test('a tank mix is one row for each product, with every digit of its rate', () => {
  const rows = exported(
    {
      notes: 'Gate "B",\nsecond line',
      extraProducts: [{ pesticide: 'Metsulfuron', rate: 0.005, rateUnit: 'kg/ha' }],
    },
    { temperatureC: -2, typicalInputs: ['windKmh'] },
    [0, 21],
  );
  expect(rows.map((row) => [row.Pesticide, row.Rate, row['Rate unit']])).toEqual([
    ['Sample fungicide', '290', 'mL/ha'],
    ['Metsulfuron', '0.005', 'kg/ha'],
  ]);
  expect(rows[1]).toMatchObject({
    'Treatment date': '2026-03-02',
    'Operator name': 'Zoë Müller',
    Notes: 'Gate "B",\nsecond line',
    'Temperature (°C)': '-2',
    'Weather source': 'Typical values for wind, not measured',
    'Actual mean coverage (%)': '10.5',
  });
});

test.each([
  '=1+1',
  '+61 400 000 000',
  '-2',
  '@SUM(A1)',
  '=1\n+1',
  '0400111222',
  '1234567890123456',
  '12E4',
  '3-12',
  '1.10',
  'MAR-01',
  '12-May',
  'March 5',
  'SEPT-1',
  '1,200',
  '(12)',
  '$12',
  '12%',
])('%j stays text in a spreadsheet', (text) => {
  expect(exported({ jobId: text, batchNumber: text })[0]).toMatchObject({
    'Job ID': `'${text}`,
    'Batch number': `'${text}`,
  });
});

test('the facts hold what was filled in, and nothing that was not', () => {
  const facts = Object.fromEntries(
    recordFacts(aRecord({ finishTime: '01:00', withholdingDays: 0 })).flatMap(
      (section) => section.facts,
    ),
  );
  expect(facts).toMatchObject({
    'Finish time': '01:00 the next day',
    'Withholding period': '0 days',
    'Earliest harvest': 'Tue 3 Mar 2026',
    Recorded: 'Mon 2 Mar 2026, 10:00 (UTC+08:00)',
  });
  expect(facts).not.toHaveProperty('Crop');
});
