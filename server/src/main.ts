import { join } from 'node:path';

import closeWithGrace from 'close-with-grace';

import { buildApp } from './app';
import { smtpMailer } from './auth/mailer';
import { connectDatabase } from './db/connect';
import { migrateToLatest } from './db/migrate';
import { LOGGER_OPTIONS } from './http/logging';
import { websiteFrom } from './http/website';
import type { ServerParts } from './parts';
import { startDailyPurge } from './retention/purge';
import { readSettings, settingsSchema } from './settings';
import { openMeteoProvider } from './weather/openMeteo';

async function serve(): Promise<void> {
  const settings = readSettings(settingsSchema);
  const parts: ServerParts = {
    db: connectDatabase(settings.DATABASE_URL),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    weather: settings.WEATHER_URL
      ? openMeteoProvider({ url: settings.WEATHER_URL, apiKey: settings.WEATHER_API_KEY })
      : null,
    authSecret: settings.AUTH_SECRET,
    now: () => new Date(),
  };
  await migrateToLatest(parts.db);

  const app = await buildApp(parts, {
    logger: LOGGER_OPTIONS,
    trustProxy: settings.TRUST_PROXY,
    website: websiteFrom(join(import.meta.dirname, '../../dist/web')),
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  const stopPurging = startDailyPurge(parts, app.log);

  closeWithGrace({ logger: app.log }, async ({ signal, err }) => {
    app.log[err ? 'error' : 'info']({ signal, err }, 'stopping');
    stopPurging();
    await app.close();
    await parts.db.destroy();
  });
}

serve().catch((error: NodeJS.ErrnoException) => {
  console.error(`Mistmark could not start. ${error.message || error.code}`);
  process.exit(1);
});
