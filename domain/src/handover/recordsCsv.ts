import Papa from 'papaparse';

import { actualMeanPct } from '../cards';
import { DETAIL_FIELDS } from '../form';
import {
  describeWeatherOrigin,
  inputLabel,
  NUMERIC_INPUTS,
  type NumericInput,
} from '../prediction';
import {
  complianceBadge,
  earliestHarvestDate,
  finishDate,
  instantWithOffset,
  PRODUCT_LABELS,
  productsOf,
  TREATMENT_LABELS,
  type Product,
} from '../records';
import { compassPoint } from '../weather';
import { lastChangedAt, type WholeRecord } from './recordFacts';

type Cell = string | number | null;
type Column = [heading: string, cell: Cell];

const START_TIME_COLUMN = 'Start time';
const LEADING_COLUMNS = [
  TREATMENT_LABELS.jobId,
  TREATMENT_LABELS.treatmentDate,
  START_TIME_COLUMN,
  TREATMENT_LABELS.finishTime,
  PRODUCT_LABELS.pesticide,
  PRODUCT_LABELS.activeConstituent,
  PRODUCT_LABELS.rate,
  PRODUCT_LABELS.rateUnit,
];

const MONTH_PATTERN =
  '(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)';

/** Text that a spreadsheet would run as a formula, or change into a number, date or time. */
const REREAD_BY_SPREADSHEETS = [
  /^(\s*[=+\-@＝＋－＠]|[\t\r])/,
  /^(0\d+|\d{12,}|\d*\.\d*0|\d+(\.\d+)?e[+-]?\d+)$/i,
  /^\d+([-/:]\d+){1,2}$/,
  // 1,200 or (12) or $12 or 12%
  /^(\d+(,\d{3})+(\.\d+)?|\([\d,.]+\)|\$[\d,.]+|[\d,.]+%)$/,
  // March 5 or SEPT-1
  new RegExp(`^${MONTH_PATTERN}[-/ ]?\\d[-/, \\d]*$`, 'i'),
  // 12-May or 12 May 2027
  new RegExp(`^\\d+[-/ ]?${MONTH_PATTERN}([-/ ]?\\d+)?$`, 'i'),
];

function keptAsText(cell: Cell): Cell {
  return typeof cell === 'string' && REREAD_BY_SPREADSHEETS.some((pattern) => pattern.test(cell))
    ? `'${cell}`
    : cell;
}

function detailColumns({ treatment }: WholeRecord): Column[] {
  return DETAIL_FIELDS.map((field) => {
    const isOurFormat = field === 'treatmentDate' || field === 'finishTime';
    const heading = TREATMENT_LABELS[field] + (field === 'areaHa' ? ' (ha)' : '');
    return [heading, isOurFormat ? treatment[field] : keptAsText(treatment[field])];
  });
}

function productColumns(product: Product): Column[] {
  return (Object.keys(PRODUCT_LABELS) as (keyof Product)[]).map((field) => [
    PRODUCT_LABELS[field] + (field === 'unitPrice' ? ' ($ per L or kg)' : ''),
    keptAsText(product[field]),
  ]);
}

function sprayingColumns({ treatment, prediction, cards }: WholeRecord, today: string): Column[] {
  const { windDirectionDeg, timeOfDay } = prediction;
  return [
    [
      'Earliest harvest',
      earliestHarvestDate(finishDate(treatment, timeOfDay), productsOf(treatment)),
    ],
    [START_TIME_COLUMN, timeOfDay],
    ['Set-up', keptAsText(prediction.setupName)],
    [inputLabel('nozzleSize'), prediction.nozzleSize],
    [inputLabel('adjuvant'), prediction.adjuvant ? 'Yes' : 'No'],
    ...Object.entries(NUMERIC_INPUTS).map(([name, { label, unit }]): Column => [
      `${label} (${unit})`,
      prediction[name as NumericInput],
    ]),
    ['Wind from', windDirectionDeg === null ? null : compassPoint(windDirectionDeg)],
    ['Weather source', describeWeatherOrigin(prediction)],
    ['Predicted coverage (%)', prediction.predictedCoveragePct],
    ['Model version', keptAsText(prediction.modelVersion)],
    ['Actual mean coverage (%)', actualMeanPct(cards)],
    ['Record status', complianceBadge(treatment, today).label],
    ['Recorded', treatment.recordedAt],
    ['Last changed', instantWithOffset(lastChangedAt(treatment, prediction))],
    ['Deleted', treatment.deletedAt],
    ['Record ID', treatment.id],
  ];
}

/** One row for each product. The byte-order mark tells Excel that the file is UTF-8. */
export function recordsCsv(records: readonly WholeRecord[], today: string): string {
  const rows = records.flatMap((record) => {
    const [details, spraying] = [detailColumns(record), sprayingColumns(record, today)];
    return productsOf(record.treatment).map((product) =>
      Object.fromEntries([...details, ...productColumns(product), ...spraying]),
    );
  });
  const columns = [...new Set([...LEADING_COLUMNS, ...Object.keys(rows[0] ?? {})])];
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(rows, { columns, quotes: (cell) => typeof cell === 'string' })
  );
}
