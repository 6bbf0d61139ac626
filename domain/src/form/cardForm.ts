import { z } from 'zod';

import { positionSchema, sprayCardSchema } from '../records';
import { typedText } from './typedFields';

const rules = sprayCardSchema.shape;

export const cardFormSchema = z
  .object({
    locationText: typedText(rules.locationText),
    position: positionSchema.nullable(),
    comments: typedText(rules.comments),
  })
  .transform(({ position, ...text }) => ({
    ...text,
    latitude: position?.latitude ?? null,
    longitude: position?.longitude ?? null,
  }));

export type CardPlacement = z.output<typeof cardFormSchema>;
