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

/** Products have no ids, so the key is the pesticide name and its occurrence index. */
function indexProducts(products: ProductValues[]): Map<string, ProductValues> {
  const productsByKey = new Map<string, ProductValues>();
  for (const product of products) {
    let occurrence = 0;
    while (productsByKey.has(`${occurrence}:${product.pesticide}`)) occurrence += 1;
    productsByKey.set(`${occurrence}:${product.pesticide}`, product);
  }
  return productsByKey;
}

function mergeProducts(versions: Versions<ProductValues[]>): ProductValues[] {
  const baseProducts = indexProducts(versions.base);
  const editedProducts = indexProducts(versions.edited);
  const targetProducts = indexProducts(versions.target);
  const wasListEdited = !dequal([...editedProducts.keys()], [...baseProducts.keys()]);

  return [...(wasListEdited ? editedProducts : targetProducts)].map(([key, product]) => {
    const base = baseProducts.get(key);
    const edited = editedProducts.get(key);
    const target = targetProducts.get(key);
    return base && edited && target
      ? mergeFields(PRODUCT_GROUPS, { base, edited, target })
      : product;
  });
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
