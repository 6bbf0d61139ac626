import { z } from 'zod';

import {
  productSchema,
  productsOf,
  TREATMENT_LABELS,
  type Product,
  type TreatmentDetails,
} from '../records';
import { fieldText } from './typedFields';

export type DetailField = keyof typeof TREATMENT_LABELS;
export const DETAIL_FIELDS = Object.keys(TREATMENT_LABELS) as DetailField[];

function forEachDetail<Value>(valueOf: (field: DetailField) => Value): Record<DetailField, Value> {
  return Object.fromEntries(DETAIL_FIELDS.map((field) => [field, valueOf(field)])) as Record<
    DetailField,
    Value
  >;
}

/** The value that was autofilled into each sibling field, by field name. */
const autofilledSchema = z.record(z.string(), z.string()).optional();

/** True if `value` is empty or was autofilled, so that replacing it loses no user input. */
export function isReplaceable(value: string, autofilledValue: string | undefined): boolean {
  return value.trim() === '' || value === autofilledValue;
}

const productValuesSchema = z.object({
  pesticide: z.string(),
  activeConstituent: z.string(),
  rate: z.string(),
  rateUnit: productSchema.shape.rateUnit,
  batchNumber: z.string(),
  withholdingDays: z.string(),
  unitPrice: z.string(),
  autofilled: autofilledSchema,
});
export type ProductValues = z.infer<typeof productValuesSchema>;

/** The details form exactly as it was typed, right or wrong. */
export const formValuesSchema = z.object({
  ...forEachDetail(() => z.string()),
  products: z.array(productValuesSchema),
  autofilled: autofilledSchema,
});
export type FormValues = z.infer<typeof formValuesSchema>;

export function productValuesOf(product: Partial<Product> = {}): ProductValues {
  return {
    pesticide: fieldText(product.pesticide),
    activeConstituent: fieldText(product.activeConstituent),
    rate: fieldText(product.rate),
    rateUnit: product.rateUnit ?? 'L/ha',
    batchNumber: fieldText(product.batchNumber),
    withholdingDays: fieldText(product.withholdingDays),
    unitPrice: fieldText(product.unitPrice),
  };
}

export function blankFormValues(): FormValues {
  return { ...forEachDetail(() => ''), products: [productValuesOf()] };
}

export function formValuesOf(details: TreatmentDetails): FormValues {
  return {
    ...forEachDetail((field) => fieldText(details[field])),
    products: productsOf(details).map(productValuesOf),
  };
}

function copyProductForRepeat(product: ProductValues): ProductValues {
  const { activeConstituent, rate, withholdingDays, unitPrice } = product;
  return {
    ...product,
    batchNumber: '',
    autofilled: { activeConstituent, rate, withholdingDays, unitPrice },
  };
}

/** A job's details without what belonged to that one run. */
export function repeatValuesOf(details: TreatmentDetails): FormValues {
  const values = formValuesOf(details);
  const { equipment, operatorLicence, operatorContact } = values;
  return {
    ...values,
    jobId: '',
    treatmentDate: '',
    finishTime: '',
    notes: '',
    products: values.products.map(copyProductForRepeat),
    autofilled: { equipment, operatorLicence, operatorContact },
  };
}
