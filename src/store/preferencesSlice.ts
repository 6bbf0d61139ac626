import { INPUT_NAMES, SETTING_NAMES, TARGET_NAMES, THRESHOLDS } from '@mistmark/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** How the grower last left the predictor's tools. */
export const preferencesSchema = z.object({
  tool: z.enum(['bestTime', 'target', 'why', 'whatIf']).default('bestTime'),
  curveInput: z.enum(INPUT_NAMES).default('volumeLHa'),
  target: z.enum([...TARGET_NAMES, 'number']).default('good'),
  targetText: z.string().default('15'),
  /** By target, since each kind of product has its own label. */
  minVolumeTexts: z.record(z.string(), z.string()).default({}),
  locked: z.array(z.enum(SETTING_NAMES)).default([]),
  aimsByCards: z.boolean().default(false),
  rainfastHours: z.number().default(THRESHOLDS.rain.defaultRainfastHours),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesSet: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
  },
});

export const { preferencesSet } = preferencesSlice.actions;
