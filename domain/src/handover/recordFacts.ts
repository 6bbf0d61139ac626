import { formatDose, type DetailField } from '../form';
import { decimalText, formatCount, formatDollars } from '../numbers';
import {
  describeWeatherOrigin,
  formatInput,
  inputLabel,
  SETTING_NAMES,
  WEATHER_INPUTS,
  type InputName,
} from '../prediction';
import {
  bulkUnit,
  earliestHarvestDate,
  finishDate,
  formatCalendarDate,
  formatInstant,
  formatRate,
  formatWithOwnOffset,
  instantWithOffset,
  isConcentration,
  PRODUCT_LABELS,
  productsOf,
  recordDeadline,
  retainUntil,
  TREATMENT_LABELS,
  type Product,
  type SprayCard,
  type SprayPrediction,
  type Treatment,
} from '../records';
import { compassPoint } from '../weather';

/** A treatment with its prediction and the cards that have not been removed. */
export interface WholeRecord {
  treatment: Treatment;
  prediction: SprayPrediction;
  cards: readonly SprayCard[];
}

export type Fact = [label: string, value: string];

export interface FactSection {
  title: string;
  facts: Fact[];
}

type PossibleFact = [label: string, value: string | null | false];

function section(title: string, facts: PossibleFact[]): FactSection {
  return { title, facts: facts.filter((fact): fact is Fact => Boolean(fact[1])) };
}

function productFacts(product: Product, volumeLHa: number): PossibleFact[] {
  const { withholdingDays, unitPrice, rateUnit } = product;
  const dose = isConcentration(rateUnit) ? ` (${formatDose({ ...product, volumeLHa })})` : '';
  return [
    [PRODUCT_LABELS.pesticide, product.pesticide],
    [PRODUCT_LABELS.activeConstituent, product.activeConstituent],
    [PRODUCT_LABELS.rate, formatRate(product) + dose],
    [PRODUCT_LABELS.batchNumber, product.batchNumber],
    ['Withholding period', withholdingDays !== null && formatCount(withholdingDays, 'day')],
    [
      PRODUCT_LABELS.unitPrice,
      unitPrice !== null && `${formatDollars(unitPrice)}/${bulkUnit(rateUnit)}`,
    ],
  ];
}

/** Everything that was filled in, as the detail screen and the printed page both show it. */
export function recordFacts({ treatment, prediction }: WholeRecord): FactSection[] {
  const { treatmentDate, finishTime, areaHa, deletedAt } = treatment;
  const products = productsOf(treatment);
  const finishedOn = finishDate(treatment, prediction.timeOfDay);
  const harvestDate = earliestHarvestDate(finishedOn, products);
  const details = (...fields: Exclude<DetailField, 'areaHa'>[]): PossibleFact[] =>
    fields.map((field) => [TREATMENT_LABELS[field], treatment[field]]);
  const inputs = (names: readonly InputName[]): PossibleFact[] =>
    names.map((name) => [inputLabel(name), formatInput(name, prediction[name])]);

  return [
    section('Job', [
      ...details('jobId'),
      [TREATMENT_LABELS.treatmentDate, formatCalendarDate(treatmentDate)],
      ['Start time', prediction.timeOfDay],
      [
        TREATMENT_LABELS.finishTime,
        finishTime && finishTime + (finishedOn === treatmentDate ? '' : ' the next day'),
      ],
      ...details('address', 'paddock', 'crop'),
      [TREATMENT_LABELS.areaHa, areaHa !== null && `${decimalText(areaHa)} ha`],
      ...details('targetPest'),
      ['Earliest harvest', harvestDate && formatCalendarDate(harvestDate)],
      ...details('notes'),
    ]),
    ...products.map((product, index) =>
      section(productTitle(index, products.length), productFacts(product, prediction.volumeLHa)),
    ),
    section(
      'People and equipment',
      details(
        'operatorName',
        'operatorContact',
        'operatorLicence',
        'otherPersons',
        'ownerName',
        'equipment',
      ),
    ),
    section('Sprayer', [['Set-up', prediction.setupName], ...inputs(SETTING_NAMES)]),
    section('Weather', [
      ...inputs(WEATHER_INPUTS),
      [
        'Wind direction',
        prediction.windDirectionDeg !== null && `From ${compassPoint(prediction.windDirectionDeg)}`,
      ],
      ['Source', describeWeatherOrigin(prediction)],
    ]),
    section('Record', [
      ['Due by', formatCalendarDate(recordDeadline(treatmentDate))],
      ['Recorded', formatWithOwnOffset(treatment.recordedAt)],
      [
        'Last changed',
        formatWithOwnOffset(instantWithOffset(lastChangedAt(treatment, prediction))),
      ],
      ['Deleted', deletedAt && formatInstant(deletedAt)],
      ['Keep until', formatCalendarDate(retainUntil(treatmentDate))],
    ]),
  ].filter(({ facts }) => facts.length > 0);
}

export function productTitle(index: number, productCount: number): string {
  return productCount === 1 ? 'Product' : `Product ${index + 1}`;
}

export function lastChangedAt(treatment: Treatment, prediction: SprayPrediction): number {
  return Math.max(Date.parse(treatment.updatedAt), Date.parse(prediction.updatedAt));
}
