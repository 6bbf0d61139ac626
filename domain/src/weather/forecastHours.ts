import type { WeatherReading } from '../api/weather';
import { HOUR_MS, parseWallClockMs } from '../records/dates';

export interface ForecastHour extends WeatherReading {
  startsAt: number;
}

export function withStartTimes(readings: readonly WeatherReading[]): ForecastHour[] {
  return readings.map((reading) => ({ ...reading, startsAt: Date.parse(reading.time) }));
}

export function hourHolding(
  hours: readonly ForecastHour[],
  moment: number,
): ForecastHour | undefined {
  return hours.find(({ startsAt }) => startsAt <= moment && moment < startsAt + HOUR_MS);
}

/** Whether a provider's weather is too far from the time of spraying to stand for it. */
export function isWeatherOutOfStep(weatherAt: string | null, sprayedAt: Date | number): boolean {
  return weatherAt !== null && Math.abs(parseWallClockMs(weatherAt) - Number(sprayedAt)) > HOUR_MS;
}

export type RainOutlook =
  | { kind: 'raining' }
  | { kind: 'due'; inHours: number; rainfastHours: number }
  | { kind: 'dry'; rainfastHours: number }
  | { kind: 'unknown' };

/** Dry only when every hour of the rainfast time is known to be. */
export function rainOutlook(
  hours: readonly ForecastHour[],
  moment: number,
  rainfastHours: number,
  fallingMm: number | null = null,
): RainOutlook {
  const rainByHour = Array.from(
    { length: rainfastHours + 1 },
    (_, ahead) => hourHolding(hours, moment + ahead * HOUR_MS)?.rainMm ?? null,
  );
  const inHours = rainByHour.findIndex((rainMm) => rainMm !== null && rainMm > 0);
  if ((fallingMm ?? rainByHour[0] ?? 0) > 0) return { kind: 'raining' };
  if (inHours >= 0) return { kind: 'due', inHours: Math.max(1, inHours), rainfastHours };
  return rainByHour.includes(null) ? { kind: 'unknown' } : { kind: 'dry', rainfastHours };
}
