import { weatherReadingSchema, type WeatherReading } from '@mistmark/domain';
import { z } from 'zod';

type Measure = Exclude<keyof WeatherReading, 'time'>;

export const VARIABLES: Record<Measure, { name: string; unit: string; looksBack?: true }> = {
  temperatureC: { name: 'temperature_2m', unit: '°C' },
  humidityPct: { name: 'relative_humidity_2m', unit: '%' },
  windKmh: { name: 'wind_speed_10m', unit: 'km/h' },
  windDirectionDeg: { name: 'wind_direction_10m', unit: '°' },
  gustKmh: { name: 'wind_gusts_10m', unit: 'km/h', looksBack: true },
  rainMm: { name: 'precipitation', unit: 'mm', looksBack: true },
  cloudCoverPct: { name: 'cloud_cover', unit: '%' },
  pressureHpa: { name: 'surface_pressure', unit: 'hPa' },
};

const HOUR_SECONDS = 3600;
const secondsSchema = z.int().min(0).max(1e10);
const unitsSchema = z.object({ time: z.literal('unixtime') }).catchall(z.unknown());

const currentSchema = z.object({
  current_units: unitsSchema,
  current: z.object({ time: secondsSchema }).catchall(z.unknown()),
});
const hourlySchema = z.object({
  hourly_units: unitsSchema,
  hourly: z.object({ time: z.array(secondsSchema) }).catchall(z.array(z.unknown())),
});

/** A value that is null, impossible or in another unit is unknown. Without the main three there is no reading. */
function readingOf(
  seconds: number,
  units: Record<string, unknown>,
  valueOf: (variable: (typeof VARIABLES)[Measure]) => unknown,
): WeatherReading | undefined {
  const measures = Object.entries(VARIABLES).map(([measure, variable]) => {
    const value = weatherReadingSchema.shape[measure as Measure].safeParse(valueOf(variable));
    return [measure, value.success && units[variable.name] === variable.unit ? value.data : null];
  });
  return weatherReadingSchema.safeParse({
    time: new Date(seconds * 1000).toISOString(),
    ...Object.fromEntries(measures),
  }).data;
}

export function readCurrent(reply: unknown): WeatherReading {
  const { current, current_units } = currentSchema.parse(reply);
  const reading = readingOf(current.time, current_units, ({ name }) => current[name]);
  if (!reading) throw new Error('The provider gave no usable temperature, humidity and wind');
  return reading;
}

/** The provider files rain and gusts under the end of their hour; ours go under its start. */
export function readHourly(reply: unknown): WeatherReading[] {
  const { hourly, hourly_units } = hourlySchema.parse(reply);
  const readings = hourly.time.flatMap((seconds, index) => {
    const endIndex = hourly.time.indexOf(seconds + HOUR_SECONDS, index);
    return (
      readingOf(
        seconds,
        hourly_units,
        ({ name, looksBack }) => hourly[name]?.[looksBack ? endIndex : index],
      ) ?? []
    );
  });
  if (readings.length === 0) throw new Error('The provider gave no usable hours');
  return readings;
}
