import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Mailer } from './auth/mailer';
import type { Database } from './db/tables';
import type { WeatherProvider } from './weather/provider';

export interface ServerParts {
  db: Database;
  mailer: Mailer;
  /** Null when no provider is set. */
  weather: WeatherProvider | null;
  authSecret: string;
  now(): Date;
}

export type Routes = FastifyPluginAsyncZod<ServerParts>;
