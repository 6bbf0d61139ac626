import { z } from 'zod';

import { deletableFields, optional, requiredText } from './fields';
import {
  NUMERIC_INPUTS,
  quantitySchema,
  sprayerSettingsSchema,
  type Quantity,
} from '../prediction/inputs';

export const RIG_QUANTITIES = {
  spacingCm: { label: 'Nozzle spacing', unit: 'cm', min: 10, max: 200 },
  minPressureBar: { label: 'Lowest pressure', unit: 'bar', min: 0.5, max: 40 },
  maxPressureBar: { label: 'Highest pressure', unit: 'bar', min: 0.5, max: 40 },
  minSpeedKmh: { ...NUMERIC_INPUTS.speedKmh, label: 'Lowest speed' },
  maxSpeedKmh: { ...NUMERIC_INPUTS.speedKmh, label: 'Highest speed' },
  boomWidthM: { label: 'Boom width', unit: 'm', min: 0.5, max: 80 },
  tankSizeL: { label: 'Tank size', unit: 'L', min: 1, max: 30_000 },
} as const satisfies Record<string, Quantity>;

const rigSchema = z.object({
  spacingCm: quantitySchema(RIG_QUANTITIES.spacingCm),
  minPressureBar: quantitySchema(RIG_QUANTITIES.minPressureBar),
  maxPressureBar: quantitySchema(RIG_QUANTITIES.maxPressureBar),
  minSpeedKmh: quantitySchema(RIG_QUANTITIES.minSpeedKmh),
  maxSpeedKmh: quantitySchema(RIG_QUANTITIES.maxSpeedKmh),
  boomWidthM: optional(quantitySchema(RIG_QUANTITIES.boomWidthM)),
  tankSizeL: optional(quantitySchema(RIG_QUANTITIES.tankSizeL)),
});

/** What the machine is and can do, as against how it is set for one job. */
export type Rig = z.infer<typeof rigSchema>;

export const DEFAULT_RIG: Rig = {
  spacingCm: 50,
  minPressureBar: 1,
  maxPressureBar: 6,
  minSpeedKmh: 4,
  maxSpeedKmh: 25,
  boomWidthM: null,
  tankSizeL: null,
};

export const setupDetailsSchema = z
  .object({ name: requiredText('Name'), ...sprayerSettingsSchema.shape, ...rigSchema.shape })
  .refine((rig) => rig.minPressureBar < rig.maxPressureBar, {
    path: ['maxPressureBar'],
    error: 'Highest pressure must be above the lowest',
  })
  .refine((rig) => rig.minSpeedKmh <= rig.maxSpeedKmh, {
    path: ['maxSpeedKmh'],
    error: 'Highest speed cannot be below the lowest',
  });
export type SetupDetails = z.infer<typeof setupDetailsSchema>;

export const sprayerSetupSchema = setupDetailsSchema.safeExtend(deletableFields);
export type SprayerSetup = z.infer<typeof sprayerSetupSchema>;
