import type { FormValues, Product } from '@mistmark/domain';
import type { FieldPathByValue } from 'react-hook-form';

export type FieldName = FieldPathByValue<FormValues, string>;

const PICKED_FIELDS: readonly FieldName[] = ['treatmentDate', 'finishTime'];

/** The fields as they run down the screen. */
export function fieldOrder(productCount: number): { shown: FieldName[]; folded: FieldName[] } {
  const ofEachProduct = (...fields: (keyof Product)[]): FieldName[] =>
    Array.from({ length: productCount }).flatMap((_, index) =>
      fields.map((field) => `products.${index}.${field}` as const),
    );
  return {
    shown: [
      'jobId',
      'treatmentDate',
      'address',
      ...ofEachProduct('pesticide', 'activeConstituent', 'rate'),
      'operatorName',
      'otherPersons',
      'equipment',
    ],
    folded: [
      'crop',
      'paddock',
      'areaHa',
      'targetPest',
      'finishTime',
      'ownerName',
      'operatorContact',
      'operatorLicence',
      ...ofEachProduct('batchNumber', 'withholdingDays', 'unitPrice'),
      'notes',
    ],
  };
}

export function nextTypedField(
  fields: readonly FieldName[],
  current: FieldName,
): FieldName | undefined {
  return fields.slice(fields.indexOf(current) + 1).find((field) => !PICKED_FIELDS.includes(field));
}
