import { z } from 'zod';

import {
  sprayCardSchema,
  sprayerSetupSchema,
  sprayPredictionSchema,
  treatmentSchema,
} from '../records';

export const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('treatment'), row: treatmentSchema }),
  z.object({ type: z.literal('prediction'), row: sprayPredictionSchema }),
  z.object({ type: z.literal('card'), row: sprayCardSchema }),
  z.object({ type: z.literal('setup'), row: sprayerSetupSchema }),
]);
export type Change = z.infer<typeof changeSchema>;
export type RowType = Change['type'];

/** The treatment that a row is or belongs to. A set-up has none. */
export function treatmentIdOf({ type, row }: Change): string | null {
  if (type === 'setup') return null;
  return type === 'treatment' ? row.id : row.treatmentId;
}

/** All that a purge leaves of a treatment. Its prediction and cards went with it. */
const purgedChangeSchema = z.object({
  type: z.literal('purged'),
  row: z.object({ id: z.uuid() }),
});

/** One result for each change, in the order sent. `row` is the stored row, of the change's type. */
export const pushReplySchema = z.object({
  results: z.array(
    z.object({
      id: z.string().nullable(),
      outcome: z.enum(['applied', 'superseded', 'rejected']),
      row: z.unknown().optional(),
      reason: z.string().optional(),
    }),
  ),
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullReplySchema = z.object({
  changes: z.array(z.discriminatedUnion('type', [changeSchema, purgedChangeSchema])),
  /** A timestamp that the server issued, to be sent back unchanged. */
  since: z.string(),
  more: z.boolean(),
  epoch: z.string(),
});
export type PullReply = z.infer<typeof pullReplySchema>;
