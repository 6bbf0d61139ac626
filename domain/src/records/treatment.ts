import { z } from 'zod';

import {
  calendarDateSchema,
  deletableFields,
  idSchema,
  instantSchema,
  listOf,
  optional,
  requiredText,
  text,
  TEXT_LIMITS,
} from './fields';
import { productSchema, type Product } from './product';
import { clockTimeSchema } from '../prediction/inputs';

export const MAX_PRODUCTS = 10;
export const FUTURE_DATE_MESSAGE = 'Treatment date cannot be in the future';

/** The names that the form, the record, the printed page and the spreadsheet share. */
export const TREATMENT_LABELS = {
  jobId: 'Job ID',
  treatmentDate: 'Treatment date',
  address: 'Address',
  operatorName: 'Operator name',
  otherPersons: 'Other persons',
  equipment: 'Equipment',
  crop: 'Crop',
  paddock: 'Paddock',
  areaHa: 'Area',
  targetPest: 'Target pest',
  finishTime: 'Finish time',
  ownerName: 'Owner or client',
  operatorContact: 'Operator contact',
  operatorLicence: 'Licence number',
  notes: 'Notes',
} as const;

/** The first product's fields sit on the treatment itself; the rest of a tank mix follows them. */
export const treatmentSchema = z.object({
  ...deletableFields,
  userId: idSchema,
  jobId: requiredText(TREATMENT_LABELS.jobId),
  treatmentDate: calendarDateSchema,
  /** Keeps the UTC offset of the device that made the record. */
  recordedAt: instantSchema,
  address: text(TREATMENT_LABELS.address).default(''),
  operatorName: text(TREATMENT_LABELS.operatorName).default(''),
  otherPersons: optional(text(TREATMENT_LABELS.otherPersons)),
  equipment: text(TREATMENT_LABELS.equipment).default(''),
  ...productSchema.shape,
  extraProducts: listOf(productSchema, MAX_PRODUCTS - 1),
  crop: optional(text(TREATMENT_LABELS.crop)),
  paddock: optional(text(TREATMENT_LABELS.paddock)),
  areaHa: optional(
    z.number().positive('Area must be more than 0').max(100_000, 'Area can be up to 100,000 ha'),
  ),
  targetPest: optional(text(TREATMENT_LABELS.targetPest)),
  /** A time before the start means that the job ran past midnight. */
  finishTime: optional(clockTimeSchema),
  ownerName: optional(text(TREATMENT_LABELS.ownerName)),
  operatorContact: optional(text(TREATMENT_LABELS.operatorContact)),
  operatorLicence: optional(text(TREATMENT_LABELS.operatorLicence)),
  notes: optional(text(TREATMENT_LABELS.notes, TEXT_LIMITS.paragraph)),
});
export type Treatment = z.infer<typeof treatmentSchema>;

/** What the grower fills in. */
export type TreatmentDetails = Omit<
  Treatment,
  'id' | 'userId' | 'recordedAt' | 'updatedAt' | 'deletedAt'
>;

export function productsOf(treatment: Product & Pick<Treatment, 'extraProducts'>): Product[] {
  const { pesticide, activeConstituent, rate, rateUnit, batchNumber, withholdingDays, unitPrice } =
    treatment;
  return [
    { pesticide, activeConstituent, rate, rateUnit, batchNumber, withholdingDays, unitPrice },
    ...treatment.extraProducts,
  ];
}
