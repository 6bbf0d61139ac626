import { addYears } from 'date-fns/addYears';

import { calendarDateOf, momentOf } from './dates';

const YEARS_TO_KEEP = 3;

/** The last date on which the record must still be held. */
export function retainUntil(treatmentDate: string): string {
  return calendarDateOf(addYears(momentOf(treatmentDate), YEARS_TO_KEEP));
}
