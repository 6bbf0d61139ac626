import { calendarDateSchema, type FormValues, type PredictionSnapshot } from '@mistmark/domain';
import { useWatch } from 'react-hook-form';

import { requiredContext } from '@/contexts/requiredContext';
import type { Draft } from '@/store/drafts/draft';

import type { FieldFocus } from './useFieldFocus';

/** A draft without its typed values, which react-hook-form holds while the form is open. */
export type DraftFrame = Omit<Draft, 'values'>;

interface OpenDraft extends DraftFrame, FieldFocus {
  setSnapshot(snapshot: PredictionSnapshot): void;
}

export const [OpenDraftContext, useOpenDraft] = requiredContext<OpenDraft>('The open draft');

/** Undefined while the date is empty or half typed. */
export function useTreatmentDate(): string | undefined {
  return calendarDateSchema.safeParse(useWatch<FormValues>({ name: 'treatmentDate' })).data;
}
