import { z } from 'zod';

import { decimalText, formatNumber } from '../numbers';
import { optional, requiredText, text } from './fields';

export const RATE_UNITS = ['L/ha', 'mL/ha', 'kg/ha', 'g/ha', 'mL/100 L', 'g/100 L'] as const;
export type RateUnit = (typeof RATE_UNITS)[number];

export const PRODUCT_LABELS = {
  pesticide: 'Pesticide',
  activeConstituent: 'Active constituent',
  rate: 'Rate',
  rateUnit: 'Rate unit',
  batchNumber: 'Batch number',
  withholdingDays: 'Withholding days',
  unitPrice: 'Price',
} as const;

export const productSchema = z.object({
  pesticide: requiredText(PRODUCT_LABELS.pesticide),
  activeConstituent: text(PRODUCT_LABELS.activeConstituent).default(''),
  rate: z
    .number()
    .positive('Rate must be more than 0')
    .max(1_000_000, 'Rate can be up to 1,000,000'),
  rateUnit: z.enum(RATE_UNITS),
  batchNumber: optional(text(PRODUCT_LABELS.batchNumber)),
  withholdingDays: optional(
    z.int('Enter whole days').min(0, 'Enter 0 days or more').max(3650, 'Enter up to 3,650 days'),
  ),
  /** Dollars a litre for a liquid, or a kilogram for a solid. */
  unitPrice: optional(
    z.number().min(0, 'Price cannot be negative').max(1_000_000, 'Price can be up to 1,000,000'),
  ),
});
export type Product = z.infer<typeof productSchema>;
export type Rate = Pick<Product, 'rate' | 'rateUnit'>;

/** A quantity of product. Liquids are held in litres and solids in kilograms. */
export interface Amount {
  value: number;
  unit: 'L' | 'kg';
}

const UNIT_MEANINGS: Record<
  RateUnit,
  { unit: Amount['unit']; perUnit: number; isPer100L: boolean }
> = {
  'L/ha': { unit: 'L', perUnit: 1, isPer100L: false },
  'mL/ha': { unit: 'L', perUnit: 1000, isPer100L: false },
  'kg/ha': { unit: 'kg', perUnit: 1, isPer100L: false },
  'g/ha': { unit: 'kg', perUnit: 1000, isPer100L: false },
  'mL/100 L': { unit: 'L', perUnit: 1000, isPer100L: true },
  'g/100 L': { unit: 'kg', perUnit: 1000, isPer100L: true },
};

/** Whether the dose on each hectare follows the spray volume. */
export function isConcentration(rateUnit: RateUnit): boolean {
  return UNIT_MEANINGS[rateUnit].isPer100L;
}

export function bulkUnit(rateUnit: RateUnit): Amount['unit'] {
  return UNIT_MEANINGS[rateUnit].unit;
}

export function dosePerHectare({ rate, rateUnit }: Rate, volumeLHa: number): Amount {
  const { unit, perUnit, isPer100L } = UNIT_MEANINGS[rateUnit];
  return { value: (isPer100L ? (rate * volumeLHa) / 100 : rate) / perUnit, unit };
}

/** The rate exactly as it was recorded. */
export function formatRate({ rate, rateUnit }: Rate): string {
  return `${decimalText(rate)} ${rateUnit}`;
}

/** "4.35 L" or "290 mL": whichever a person would measure out. */
export function formatAmount({ value, unit }: Amount): string {
  if (value >= 1) return `${formatNumber(value, 3)} ${unit}`;
  return `${formatNumber(value * 1000, value < 0.01 ? 3 : 1)} ${unit === 'L' ? 'mL' : 'g'}`;
}
