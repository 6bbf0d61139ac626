import { FORECAST_SPAN, type Position } from '@mistmark/domain';

import { cachedByPlace } from './cache';
import { readCurrent, readHourly, VARIABLES } from './openMeteoReply';
import type { WeatherProvider } from './provider';

const VARIABLE_NAMES = Object.values(VARIABLES)
  .map(({ name }) => name)
  .join(',');

interface OpenMeteoSettings {
  url: string;
  apiKey?: string;
  timeoutMs?: number;
}

export function openMeteoProvider({
  url,
  apiKey,
  timeoutMs = 8000,
}: OpenMeteoSettings): WeatherProvider {
  async function ask(
    { latitude, longitude }: Position,
    wanted: Record<string, string>,
  ): Promise<unknown> {
    const query = new URLSearchParams({
      latitude: String(latitude),
      longitude: String(longitude),
      // Local times would carry one offset across a daylight-saving change.
      timeformat: 'unixtime',
      timezone: 'GMT',
      ...wanted,
      ...(apiKey && { apikey: apiKey }),
    });
    const response = await fetch(`${url.replace(/\/$/, '')}/v1/forecast?${query}`, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`The provider answered ${response.status}`);
    return JSON.parse(body);
  }

  return {
    credit: { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
    current: cachedByPlace(async (position) =>
      readCurrent(await ask(position, { current: VARIABLE_NAMES })),
    ),
    hourly: cachedByPlace(async (position) =>
      readHourly(
        await ask(position, {
          hourly: VARIABLE_NAMES,
          past_hours: String(FORECAST_SPAN.pastHours),
          // One more, which holds the last hour's rain and gusts.
          forecast_hours: String(FORECAST_SPAN.comingHours + 1),
        }),
      ),
    ),
  };
}
