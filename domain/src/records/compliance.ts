import { addBusinessDays } from 'date-fns/addBusinessDays';

import { calendarDateOf, momentOf } from './dates';
import { TREATMENT_LABELS, type Treatment } from './treatment';

const BUSINESS_DAYS_TO_RECORD = 2;
const NEEDED_TO_CLOSE = ['address', 'operatorName', 'equipment'] as const;

function businessDaysFrom(calendarDate: string, days: number): string {
  return calendarDateOf(addBusinessDays(momentOf(calendarDate), days));
}

/** The last calendar date on which the record can be made on time. */
export function recordDeadline(treatmentDate: string): string {
  return businessDaysFrom(treatmentDate, BUSINESS_DAYS_TO_RECORD);
}

type Constituent = Pick<Treatment, 'activeConstituent'>;
type ClosingDetails = Pick<Treatment, (typeof NEEDED_TO_CLOSE)[number]> &
  Constituent & { extraProducts: readonly Constituent[] };

export type MissingDetail =
  | { field: (typeof NEEDED_TO_CLOSE)[number]; label: string }
  | { field: 'activeConstituent'; label: string; productIndex: number };

/** A record is open while any of these is missing. */
export function missingDetails(details: ClosingDetails): MissingDetail[] {
  const missing: MissingDetail[] = NEEDED_TO_CLOSE.filter(
    (field) => details[field].trim() === '',
  ).map((field) => ({ field, label: TREATMENT_LABELS[field] }));
  [details, ...details.extraProducts].forEach(({ activeConstituent }, productIndex) => {
    if (activeConstituent.trim() !== '') return;
    const label = `Active constituent${productIndex === 0 ? '' : ` of product ${productIndex + 1}`}`;
    missing.push({ field: 'activeConstituent', label, productIndex });
  });
  return missing;
}

export interface ComplianceBadge {
  colour: 'green' | 'amber' | 'red';
  label: 'On time' | 'Details due' | 'Details overdue' | 'Recorded late';
}

export function complianceBadge(
  record: ClosingDetails & Pick<Treatment, 'treatmentDate' | 'recordedAt'>,
  today: string,
): ComplianceBadge {
  const deadline = recordDeadline(record.treatmentDate);
  // recordedAt is written in the recording device's own offset, so it begins with that day's date.
  if (record.recordedAt.slice(0, 10) > deadline) return { colour: 'red', label: 'Recorded late' };
  if (missingDetails(record).length > 0) {
    if (today > deadline) return { colour: 'amber', label: 'Details overdue' };
    if (today >= businessDaysFrom(deadline, -1)) return { colour: 'amber', label: 'Details due' };
  }
  return { colour: 'green', label: 'On time' };
}
