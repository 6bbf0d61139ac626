import { formValuesSchema, snapshotSchema } from '@mistmark/domain';
import { dequal } from 'dequal';
import { z } from 'zod';

const contentsSchema = z.object({ values: formValuesSchema, snapshot: snapshotSchema });

export const draftSchema = contentsSchema.extend({
  /** Also the id of the treatment that it makes or edits. */
  id: z.string(),
  /** A repeat becomes new when the predictor's Save gives it today's settings and weather. */
  kind: z.enum(['new', 'repeat', 'edit']),
  openedWith: contentsSchema,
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
