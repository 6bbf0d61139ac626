import {
  clamp,
  FORECAST_SPAN,
  HOUR_MS,
  roundTo,
  type Position,
  type WeatherReading,
} from '@mistmark/domain';

import { ApiError } from '../server/src/http/errors';
import type { WeatherProvider } from '../server/src/weather/provider';

export const WEATHER_MODES = ['week', 'fixed', 'fail'] as const;

export interface StandInWeather extends WeatherProvider {
  mode: (typeof WEATHER_MODES)[number];
}

const FIXED = {
  temperatureC: 21,
  humidityPct: 58,
  windKmh: 9,
  windDirectionDeg: 225,
  gustKmh: 14,
  rainMm: 0,
  cloudCoverPct: 20,
  pressureHpa: 1005,
};

/** Any three days running hold a suitable hour, a doubtful one and one to avoid. */
const WEEK = [
  { lowC: 12, highC: 27, dewPointC: 10, peakWindKmh: 17, fromDeg: 225, cloudPct: 15 },
  { lowC: 16, highC: 34, dewPointC: 9, peakWindKmh: 23, fromDeg: 45, cloudPct: 5 },
  {
    lowC: 13,
    highC: 22,
    dewPointC: 12,
    peakWindKmh: 14,
    fromDeg: 300,
    cloudPct: 90,
    rainHours: [15, 16, 17, 18],
  },
  { lowC: 10, highC: 23, dewPointC: 9, peakWindKmh: 13, fromDeg: 200, cloudPct: 45 },
  { lowC: 12, highC: 25, dewPointC: 8, peakWindKmh: 30, fromDeg: 270, cloudPct: 60 },
  {
    lowC: 11,
    highC: 20,
    dewPointC: 10,
    peakWindKmh: 14,
    fromDeg: 250,
    cloudPct: 85,
    rainHours: [4, 5, 6],
  },
  { lowC: 9, highC: 24, dewPointC: 8, peakWindKmh: 12, fromDeg: 135, cloudPct: 10 },
];

function weekReading(moment: number, { longitude }: Position): WeatherReading {
  const solarHours = moment / HOUR_MS + longitude / 15;
  const day = WEEK[Math.floor(solarHours / 24) % WEEK.length]!;
  const isRaining = day.rainHours?.includes(Math.floor(solarHours % 24)) ?? false;
  // 0 before dawn, 1 in the middle of the afternoon.
  const warmth = (1 + Math.cos(((solarHours - 15) * Math.PI) / 12)) / 2;
  const temperatureC = day.lowC + (day.highC - day.lowC) * warmth;
  const windKmh = 3.5 + (day.peakWindKmh - 3.5) * warmth ** 1.5;
  return {
    time: new Date(moment).toISOString(),
    temperatureC: roundTo(temperatureC, 1),
    humidityPct: isRaining
      ? 93
      : Math.round(clamp(100 * 0.939 ** (temperatureC - day.dewPointC), 5, 100)),
    windKmh: roundTo(windKmh, 1),
    windDirectionDeg: Math.round(day.fromDeg + 30 * warmth),
    gustKmh: roundTo(windKmh * 1.35, 1),
    rainMm: isRaining ? 1.4 : 0,
    cloudCoverPct: day.cloudPct,
    pressureHpa: 995,
  };
}

/** A believable week that repeats, one fixed reading, or a 500. */
export function standInWeather(now: () => Date): StandInWeather {
  const readingAt = (moment: number, position: Position): WeatherReading => {
    if (weather.mode === 'fail')
      throw new ApiError(500, 'server_error', 'The stand-in weather was asked to fail.');
    return weather.mode === 'fixed'
      ? { ...FIXED, time: new Date(moment).toISOString() }
      : weekReading(moment, position);
  };
  const weather: StandInWeather = {
    mode: 'week',
    credit: { name: 'Sample weather', url: null },
    current: async (position) => readingAt(Number(now()), position),
    hourly: async (position) => {
      const firstHour = Math.floor(Number(now()) / HOUR_MS) - FORECAST_SPAN.pastHours;
      const length = FORECAST_SPAN.pastHours + FORECAST_SPAN.comingHours;
      return Array.from({ length }, (_, index) =>
        readingAt((firstHour + index) * HOUR_MS, position),
      );
    },
  };
  return weather;
}
