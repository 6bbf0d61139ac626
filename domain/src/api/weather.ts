import { z } from 'zod';

import { roundTo } from '../numbers';
import type { Position } from '../records/card';
import { instantSchema, optional, percentSchema } from '../records/fields';

export const FORECAST_SPAN = { pastHours: 7 * 24, comingHours: 72 } as const;

/** To about 1 km: near enough for weather, without giving away where a person stands. */
export function roughPosition({ latitude, longitude }: Position): Position {
  return { latitude: roundTo(latitude, 2), longitude: roundTo(longitude, 2) };
}

export const weatherReadingSchema = z.object({
  time: instantSchema,
  temperatureC: z.number().min(-100).max(100),
  humidityPct: percentSchema,
  /** At 10 m above the ground. */
  windKmh: z.number().min(0).max(500),
  /** Where the wind blows from, clockwise from north. */
  windDirectionDeg: optional(z.number().min(0).max(360)),
  gustKmh: optional(z.number().min(0).max(500)),
  rainMm: optional(z.number().min(0).max(1000)),
  cloudCoverPct: optional(percentSchema),
  /** At ground level. */
  pressureHpa: optional(z.number().min(300).max(1100)),
});
export type WeatherReading = z.infer<typeof weatherReadingSchema>;

export const weatherCreditSchema = z.object({ name: z.string(), url: optional(z.httpUrl()) });
export type WeatherCredit = z.infer<typeof weatherCreditSchema>;

/** Only temperature, humidity and wind are certain to be there. */
export const currentWeatherSchema = weatherReadingSchema.extend({
  time: optional(instantSchema),
  credit: optional(weatherCreditSchema),
});
export type CurrentWeather = z.infer<typeof currentWeatherSchema>;

/**
 * In time order. Rain and gusts describe the hour that begins at `time`. An hour that lacks its
 * temperature, humidity or wind is left out.
 */
export const hourlyWeatherSchema = z.object({
  hours: z.array(weatherReadingSchema),
  credit: weatherCreditSchema,
});
export type HourlyWeather = z.infer<typeof hourlyWeatherSchema>;
