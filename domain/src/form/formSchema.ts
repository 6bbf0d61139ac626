import { z } from 'zod';

import {
  FUTURE_DATE_MESSAGE,
  MAX_PRODUCTS,
  productSchema,
  treatmentSchema,
  type TreatmentDetails,
} from '../records';
import type { FormValues } from './formValues';
import { typedNumber, typedText } from './typedFields';

const product = productSchema.shape;
const record = treatmentSchema.shape;

export const productFormSchema = z.object({
  pesticide: typedText(product.pesticide),
  activeConstituent: typedText(product.activeConstituent),
  rate: typedNumber(product.rate),
  rateUnit: product.rateUnit,
  batchNumber: typedText(product.batchNumber),
  withholdingDays: typedNumber(product.withholdingDays),
  unitPrice: z
    .string()
    .overwrite((price) => price.replace('$', ''))
    .pipe(typedNumber(product.unitPrice)),
});

export const areaFieldSchema = typedNumber(record.areaHa);

export function treatmentFormSchema(today: string): z.ZodType<TreatmentDetails, FormValues> {
  return z
    .object({
      jobId: typedText(record.jobId),
      treatmentDate: record.treatmentDate.refine((date) => date <= today, FUTURE_DATE_MESSAGE),
      address: typedText(record.address),
      products: z.array(productFormSchema).min(1).max(MAX_PRODUCTS),
      operatorName: typedText(record.operatorName),
      otherPersons: typedText(record.otherPersons),
      equipment: typedText(record.equipment),
      crop: typedText(record.crop),
      paddock: typedText(record.paddock),
      areaHa: areaFieldSchema,
      targetPest: typedText(record.targetPest),
      finishTime: typedText(record.finishTime),
      ownerName: typedText(record.ownerName),
      operatorContact: typedText(record.operatorContact),
      operatorLicence: typedText(record.operatorLicence),
      notes: typedText(record.notes),
    })
    .transform(({ products: [first, ...extraProducts], ...details }) => ({
      ...details,
      ...first!,
      extraProducts,
    }));
}
