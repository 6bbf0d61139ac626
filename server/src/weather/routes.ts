import {
  positionSchema,
  roughPosition,
  type CurrentWeather,
  type HourlyWeather,
} from '@mistmark/domain';
import { z } from 'zod';

import { ApiError } from '../http/errors';
import type { Routes } from '../parts';

const CALLS_A_MINUTE_PER_ACCOUNT = 300;

const degrees = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'Expected decimal degrees')
  .transform(Number);
const placeSchema = z
  .object({
    lat: degrees.pipe(positionSchema.shape.latitude),
    lon: degrees.pipe(positionSchema.shape.longitude),
  })
  .transform(({ lat, lon }) => roughPosition({ latitude: lat, longitude: lon }));

function noProvider(): never {
  throw new ApiError(503, 'weather_not_set_up', 'This server has no weather provider.');
}

function providerFailed(cause: unknown): never {
  if (cause instanceof ApiError) throw cause;
  throw new ApiError(502, 'weather_unavailable', 'The weather provider gave no usable answer.', {
    cause,
  });
}

export const weatherRoutes: Routes = async (app, { weather }) => {
  const options = {
    schema: { querystring: placeSchema },
    config: { rateLimit: { max: CALLS_A_MINUTE_PER_ACCOUNT } },
  };

  app.get('/weather', options, async ({ query }): Promise<CurrentWeather> => {
    const provider = weather ?? noProvider();
    return { ...(await provider.current(query).catch(providerFailed)), credit: provider.credit };
  });

  app.get('/weather/hourly', options, async ({ query }): Promise<HourlyWeather> => {
    const provider = weather ?? noProvider();
    return { hours: await provider.hourly(query).catch(providerFailed), credit: provider.credit };
  });
};
