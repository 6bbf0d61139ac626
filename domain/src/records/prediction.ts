import type { z } from 'zod';

import { idSchema, syncedFields } from './fields';
import { snapshotSchema } from '../prediction/snapshot';

export const sprayPredictionSchema = snapshotSchema.extend({
  ...syncedFields,
  treatmentId: idSchema,
});
export type SprayPrediction = z.infer<typeof sprayPredictionSchema>;
