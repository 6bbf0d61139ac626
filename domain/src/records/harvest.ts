import { daysAfter } from './dates';
import type { Product } from './product';
import type { Treatment } from './treatment';

export function runsPastMidnight(startTime: string, finishTime: string | null): boolean {
  return finishTime ? finishTime < startTime : false;
}

export function finishDate(
  { treatmentDate, finishTime }: Pick<Treatment, 'treatmentDate' | 'finishTime'>,
  startTime: string,
): string {
  return runsPastMidnight(startTime, finishTime) ? daysAfter(treatmentDate, 1) : treatmentDate;
}

/** Null unless every product has a withholding period: the unknown one could be the longest. */
export function earliestHarvestDate(
  finishedOn: string,
  products: readonly Pick<Product, 'withholdingDays'>[],
): string | null {
  const periods = products.map((product) => product.withholdingDays);
  return periods.every((days) => days !== null)
    ? daysAfter(finishedOn, Math.max(...periods))
    : null;
}
