import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import cors from '@fastify/cors';
import closeWithGrace from 'close-with-grace';
import plugin from 'fastify-plugin';
import { z } from 'zod';

import { ensureDatabase } from './database';
import { seedSampleUser } from './sample/seedSampleUser';
import { standInWeather, WEATHER_MODES } from './standInWeather';
import { buildApp } from '../server/src/app';
import { connectDatabase } from '../server/src/db/connect';
import { migrateToLatest } from '../server/src/db/migrate';
import { LOGGER_OPTIONS } from '../server/src/http/logging';
import type { ServerParts } from '../server/src/parts';
import { readSettings, settingsSchema } from '../server/src/settings';
import { openMeteoProvider } from '../server/src/weather/openMeteo';

const SAMPLE_EMAIL = 'grower@example.com';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Error('--lan needs a network that the iPad is on too.');
  return found.address;
}

async function develop(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, 'app-port': { type: 'string', default: '8081' } },
  });
  const settings = readSettings(
    settingsSchema.pick({ PORT: true, WEATHER_URL: true, WEATHER_API_KEY: true }),
  );
  const host = flags.lan ? lanAddress() : 'localhost';
  const apiUrl = `http://${host}:${settings.PORT}`;
  const appUrls = [host, 'localhost', '127.0.0.1'].map(
    (name) => `http://${name}:${flags['app-port']}`,
  );

  const now = (): Date => new Date();
  const standIn = standInWeather(now);
  const parts: ServerParts = {
    db: connectDatabase(await ensureDatabase('mistmark_dev')),
    mailer: {
      sendSignInCode: async (email, code) =>
        console.log(`\n  Sign-in code for ${email}: ${code}\n`),
    },
    weather: settings.WEATHER_URL
      ? openMeteoProvider({ url: settings.WEATHER_URL, apiKey: settings.WEATHER_API_KEY })
      : standIn,
    authSecret: randomBytes(32).toString('hex'),
    now,
  };
  await migrateToLatest(parts.db);
  await seedSampleUser(parts, SAMPLE_EMAIL);

  const app = await buildApp(parts, {
    logger: { ...LOGGER_OPTIONS, level: 'warn' },
    // Expo serves the website from its own port while developing.
    website: plugin(
      async (api) =>
        void (await api.register(cors, { origin: appUrls, methods: ['GET', 'POST', 'PUT'] })),
    ),
  });
  app.post(
    '/dev/weather/:mode',
    async ({ params }) =>
      (standIn.mode = z.object({ mode: z.enum(WEATHER_MODES) }).parse(params).mode),
  );
  await app.listen({ host: flags.lan ? '0.0.0.0' : 'localhost', port: settings.PORT });

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', flags['app-port']],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_NO_TELEMETRY: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  );
  const { close } = closeWithGrace({ onSecondSignal: () => {} }, async () => {
    expo.kill();
    await app.close();
    await parts.db.destroy();
  });
  expo.on('exit', close);

  console.log(`
  Mistmark   http://localhost:${flags['app-port']}${flags.lan ? `\n  iPad       exp://${host}:${flags['app-port']}` : ''}
  API        ${apiUrl}
  Sign in as ${SAMPLE_EMAIL} for a season of records, or any other address to start empty.
  Each sign-in code is printed here.
  Stand-in weather: curl -X POST ${apiUrl}/dev/weather/<${WEATHER_MODES.join('|')}>
`);
}

develop().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
