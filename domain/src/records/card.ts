import { z } from 'zod';

import {
  deletableFields,
  idSchema,
  instantSchema,
  optional,
  percentSchema,
  requiredText,
  text,
  TEXT_LIMITS,
} from './fields';

export const positionSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

const pixels = z.number().min(0).max(100_000);

/** In the pixels of the upright photo, as it was taken. */
const cropSchema = z.object({ x: pixels, y: pixels, w: pixels, h: pixels });
export type Crop = z.infer<typeof cropSchema>;

export const sprayCardSchema = z.object({
  ...deletableFields,
  treatmentId: idSchema,
  locationText: requiredText('Location'),
  latitude: optional(positionSchema.shape.latitude),
  longitude: optional(positionSchema.shape.longitude),
  comments: optional(text('Comments', TEXT_LIMITS.paragraph)),
  status: z.enum(['placed', 'photographed', 'analysed']),
  /** New with each photo, so that a late upload cannot attach itself to a retaken card. */
  photoId: optional(idSchema),
  /** Set by the server alone, once it holds the photo that photoId names. */
  imageKey: optional(text('Image key')),
  crop: optional(cropSchema),
  actualCoveragePct: optional(percentSchema),
  analysedAt: optional(instantSchema),
});
export type SprayCard = z.infer<typeof sprayCardSchema>;

export const CARD_STATUS_LABELS: Record<SprayCard['status'], string> = {
  placed: 'awaiting photo',
  photographed: 'awaiting analysis',
  analysed: 'analysed',
};

export function formatPosition({ latitude, longitude }: Position, decimals: number = 5): string {
  const part = (degrees: number, [positive, negative]: string): string =>
    `${Math.abs(degrees).toFixed(decimals)}° ${degrees < 0 ? negative : positive}`;
  return `${part(latitude, 'NS')}, ${part(longitude, 'EW')}`;
}

export function cardPosition({
  latitude,
  longitude,
}: Pick<SprayCard, 'latitude' | 'longitude'>): Position | null {
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

/** A card's coordinates and comments, where it has them. */
export function describeCardSite(card: SprayCard): string {
  const position = cardPosition(card);
  return [position && formatPosition(position), card.comments].filter(Boolean).join(' · ');
}
