import { z } from 'zod';

import { formatNumber, parseDecimal, type ParsedDecimal } from '../numbers';

export interface Quantity {
  label: string;
  unit: string;
  min: number;
  max: number;
}

export const NUMERIC_INPUTS = {
  volumeLHa: { label: 'Spray volume', unit: 'L/ha', min: 20, max: 3000 },
  speedKmh: { label: 'Tractor speed', unit: 'km/h', min: 1, max: 30 },
  boomHeightCm: { label: 'Boom height', unit: 'cm', min: 20, max: 200 },
  temperatureC: { label: 'Temperature', unit: '°C', min: -5, max: 50 },
  humidityPct: { label: 'Humidity', unit: '%', min: 0, max: 100 },
  windKmh: { label: 'Wind', unit: 'km/h', min: 0, max: 60 },
} as const satisfies Record<string, Quantity>;
export type NumericInput = keyof typeof NUMERIC_INPUTS;

export const WEATHER_INPUTS = ['temperatureC', 'humidityPct', 'windKmh'] as const;
export type WeatherInput = (typeof WEATHER_INPUTS)[number];

export const NOZZLE_SIZES = [2, 3, 4] as const;
export type NozzleSize = (typeof NOZZLE_SIZES)[number];

function rangeMessage({ label, unit, min, max }: Quantity): string {
  return `${label} must be ${formatNumber(min, 3)} to ${formatNumber(max)} ${unit}`;
}

export function quantitySchema(quantity: Quantity): z.ZodNumber {
  const message = rangeMessage(quantity);
  return z.number().min(quantity.min, message).max(quantity.max, message);
}

/** Typed text as a number within the quantity's limits. It is never clamped. */
export function parseQuantity(quantity: Quantity, text: string): ParsedDecimal {
  const parsed = parseDecimal(text);
  const isOutside = parsed.ok && (parsed.value < quantity.min || parsed.value > quantity.max);
  return isOutside ? { ok: false, reason: rangeMessage(quantity) } : parsed;
}

export const clockTimeSchema = z.iso.time({ precision: -1, error: 'Enter a time such as 06:30' });

export const sprayerSettingsSchema = z.object({
  volumeLHa: quantitySchema(NUMERIC_INPUTS.volumeLHa),
  speedKmh: quantitySchema(NUMERIC_INPUTS.speedKmh),
  nozzleSize: z.literal(NOZZLE_SIZES, 'Nozzle size must be 2, 3 or 4'),
  boomHeightCm: quantitySchema(NUMERIC_INPUTS.boomHeightCm),
  adjuvant: z.boolean(),
});
export type SprayerSettings = z.infer<typeof sprayerSettingsSchema>;

export type SettingName = keyof SprayerSettings;
export const SETTING_NAMES: readonly SettingName[] = sprayerSettingsSchema.keyof().options;

export function settingsOf(source: SprayerSettings): SprayerSettings {
  const { volumeLHa, speedKmh, nozzleSize, boomHeightCm, adjuvant } = source;
  return { volumeLHa, speedKmh, nozzleSize, boomHeightCm, adjuvant };
}

export const predictionInputsSchema = sprayerSettingsSchema.extend({
  timeOfDay: clockTimeSchema,
  temperatureC: quantitySchema(NUMERIC_INPUTS.temperatureC),
  humidityPct: quantitySchema(NUMERIC_INPUTS.humidityPct),
  windKmh: quantitySchema(NUMERIC_INPUTS.windKmh),
});
export type PredictionInputs = z.infer<typeof predictionInputsSchema>;
export type InputName = keyof PredictionInputs;
export const INPUT_NAMES: readonly InputName[] = predictionInputsSchema.keyof().options;

export const FIRST_RUN_SETTINGS: SprayerSettings = {
  volumeLHa: 150,
  speedKmh: 10,
  nozzleSize: 3,
  boomHeightCm: 50,
  adjuvant: false,
};

export const TYPICAL_WEATHER: Record<WeatherInput, number> = {
  temperatureC: 20,
  humidityPct: 60,
  windKmh: 8,
};
