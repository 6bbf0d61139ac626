import { resolve } from 'node:path';

import { test as base, expect } from '@playwright/test';

import { growerAt } from './grower';
import { websiteFrom } from '../../server/src/http/website';
import { startServer } from '../helpers/testServer';

/** A Thursday morning in Perth, when the stand-in weather suits spraying. */
export const NOW = Date.parse('2027-01-07T09:10:00+08:00');
export const TODAY = '2027-01-07';

export const test = base.extend({
  /** Null leaves the clocks alone. */
  startsAt: [NOW, { option: true }],

  sharedServer: [
    async ({ browserName }, provide) => {
      const server = await startServer({}, { website: websiteFrom(resolve('dist/web')) });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async server({ sharedServer, startsAt }, provide) {
    sharedServer.clock.fixedAt = startsAt;
    sharedServer.parts.weather.mode = 'fixed';
    await sharedServer.parts.db.deleteFrom('sign_in_limits').execute();
    await provide(sharedServer);
  },

  account: async ({ server }, provide) => provide(await server.account()),

  /** Opens the website in a page. A console error, or a call to another host, fails the test. */
  async open({ server, startsAt }, provide) {
    const problems = [];
    await provide(async (page) => {
      page.on('pageerror', (error) => problems.push(error.stack));
      page.on('console', (message) => {
        const isRefusedCall = message.text().startsWith('Failed to load resource');
        if (message.type() === 'error' && !isRefusedCall) problems.push(message.text());
      });
      page.on(
        'request',
        (request) =>
          new URL(request.url()).origin === server.url || problems.push(`Called ${request.url()}`),
      );
      if (startsAt) await page.clock.setSystemTime(startsAt);
      await page.goto(server.url);
      return { ...growerAt(page, server), problems };
    });
    expect(problems).toEqual([]);
  },

  visitor: async ({ open, page }, provide) => provide(await open(page)),

  async grower({ visitor, account }, provide) {
    await visitor.signIn(account.email);
    await provide(visitor);
  },

  /** Signs in to the same account in a browser that shares nothing with the first. */
  async secondDevice({ browser, open, account }, provide) {
    const context = await browser.newContext();
    await provide(async () => {
      const device = await open(await context.newPage());
      await device.signIn(account.email);
      return device;
    });
    await context.close();
  },
});

export { expect };
