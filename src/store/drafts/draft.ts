import { formValuesOf, formValuesSchema, snapshotSchema, type WholeRecord } from '@mistmark/domain';
import { dequal } from 'dequal';
import { z } from 'zod';

import { mergeFormValues, mergeSnapshots } from './threeWayMerge';

const contentsSchema = z.object({ values: formValuesSchema, snapshot: snapshotSchema });

const predictorResultSchema = z.object({
  snapshot: snapshotSchema,
  date: z.string(),
  /** True if `date` and `snapshot.timeOfDay` come from the clock, not from the user. */
  usesCurrentTime: z.boolean(),
});
export type PredictorResult = z.infer<typeof predictorResultSchema>;

export const draftSchema = contentsSchema.extend({
  /** Also the id of the treatment that it makes or edits. */
  id: z.string(),
  /** A repeat becomes new when the predictor's Save gives it today's settings and weather. */
  kind: z.enum(['new', 'repeat', 'edit']),
  openedWith: contentsSchema,
  /** The result of the predictor's last Save: the base for merging the next one. */
  predictorResult: predictorResultSchema.optional(),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftContents = z.infer<typeof contentsSchema>;

export function changedParts({
  values,
  snapshot,
  openedWith,
}: Draft): Record<keyof DraftContents, boolean> {
  return {
    values: !dequal(values, openedWith.values),
    snapshot: !dequal(snapshot, openedWith.snapshot),
  };
}

/** Whether losing it would lose any of the grower's work. */
export function holdsWork(draft: Draft): boolean {
  return draft.kind === 'new' || Object.values(changedParts(draft)).includes(true);
}

export function getRecordContents({ treatment, prediction }: WholeRecord): DraftContents {
  return { values: formValuesOf(treatment), snapshot: snapshotSchema.parse(prediction) };
}

/** Reapplies an edit draft's changes to `record`. Any other draft is returned unchanged. */
export function rebaseDraft(draft: Draft, record: WholeRecord | undefined): Draft {
  if (draft.kind !== 'edit' || !record) return draft;
  const base = draft.openedWith;
  const target = getRecordContents(record);
  if (dequal(base, target)) return draft;
  return {
    ...draft,
    openedWith: target,
    values: mergeFormValues({ base: base.values, edited: draft.values, target: target.values }),
    snapshot: mergeSnapshots({
      base: base.snapshot,
      edited: draft.snapshot,
      target: target.snapshot,
    }),
  };
}
