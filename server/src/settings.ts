import { existsSync } from 'node:fs';

import { z } from 'zod';

const PROXY_MESSAGE = 'Give the addresses or ranges of your proxies, such as 127.0.0.1,10.0.0.0/8';

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string('Give the address of PostgreSQL')
    .regex(/^postgres(ql)?:\/\//, 'Begin it with postgres://'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Give an address such as smtps://user:password@mail.example.com',
  }),
  MAIL_FROM: z.string('Give the sender of sign-in mail').includes('@'),
  AUTH_SECRET: z.string('Give 32 or more random characters').min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .union(
      [
        z.stringbool({ truthy: ['true'], falsy: ['false'] }),
        z
          .string()
          .transform((list) => list.split(',').map((address) => address.trim()))
          .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_MESSAGE))),
      ],
      PROXY_MESSAGE,
    )
    .default(false),
  WEATHER_URL: z.url({ protocol: /^https?$/ }).optional(),
  WEATHER_API_KEY: z.string().optional(),
});

/** Reads the environment, then .env. A setting that is left empty counts as not set. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(`Check these settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
