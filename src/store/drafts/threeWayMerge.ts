import {
  DETAIL_FIELDS,
  SETTING_NAMES,
  WEATHER_INPUTS,
  withInputs,
  type FormValues,
  type PredictionSnapshot,
  type ProductValues,
} from '@mistmark/domain';
import { dequal } from 'dequal';

/** `edited` and `target` both descend from `base`. In a conflict, `edited` wins. */
interface Versions<Value> {
  base: Value;
  edited: Value;
  target: Value;
}

// The fields in a group are only valid together, so a merge takes them from one version.
type FieldGroups<Value> = (keyof Value)[][];

const DETAIL_GROUPS: FieldGroups<FormValues> = DETAIL_FIELDS.map((field) => [field]);

const PRODUCT_GROUPS: FieldGroups<ProductValues> = [
  ['activeConstituent'],
  ['rate', 'rateUnit'],
  ['batchNumber'],
  ['withholdingDays'],
  ['unitPrice'],
];

const SNAPSHOT_GROUPS: FieldGroups<PredictionSnapshot> = [
  ...SETTING_NAMES.map((name) => [name]),
  ['timeOfDay'],
  [...WEATHER_INPUTS, 'weatherSource', 'typicalInputs', 'fetchedInputs', 'weatherAt'],
  ['windDirectionDeg'],
  ['setupId', 'setupName'],
];

function mergeFields<Value>(
  groups: FieldGroups<Value>,
  { base, edited, target }: Versions<Value>,
): Value {
  const merged = { ...target };
  for (const group of groups) {
    if (group.every((field) => dequal(edited[field], base[field]))) continue;
    for (const field of group) merged[field] = edited[field];
  }
  return merged;
}

function listPesticides(products: ProductValues[]): string[] {
  return products.map((product) => product.pesticide);
}

/** Products have no ids, so they merge by field only if all versions list the same pesticides. */
function mergeProducts({ base, edited, target }: Versions<ProductValues[]>): ProductValues[] {
  if (dequal(edited, base)) return target;
  const hasSamePesticides = [edited, target].every((products) =>
    dequal(listPesticides(products), listPesticides(base)),
  );
  if (!hasSamePesticides) return edited;
  return target.map((product, index) =>
    mergeFields(PRODUCT_GROUPS, { base: base[index]!, edited: edited[index]!, target: product }),
  );
}

export function mergeFormValues(versions: Versions<FormValues>): FormValues {
  const products = mergeProducts({
    base: versions.base.products,
    edited: versions.edited.products,
    target: versions.target.products,
  });
  return { ...mergeFields(DETAIL_GROUPS, versions), products };
}

export function mergeSnapshots(versions: Versions<PredictionSnapshot>): PredictionSnapshot {
  const merged = mergeFields(SNAPSHOT_GROUPS, versions);
  const { predictedCoveragePct, modelVersion } = withInputs(versions.target, merged);
  return { ...merged, predictedCoveragePct, modelVersion };
}
