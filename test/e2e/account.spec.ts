import { expect, test } from './fixtures';
import { newEmail } from '../helpers/testServer';

test('sign-in explains being offline, a failure and a wrong code, and offers a retry', async ({
  visitor,
  context,
  page,
  server,
}) => {
  const email = newEmail();
  await expect(page).toHaveURL(/\/sign-in$/);
  await context.setOffline(true);
  await visitor.sees('Sign in needs a connection');
  await context.setOffline(false);

  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await visitor.fill({ Email: email });
  await visitor.tap('Sign in');
  await visitor.sees('The server could not be reached');
  await visitor.tap('Retry');
  await visitor.fill({ Code: '0000 0000' });
  await visitor.tap('Continue');
  await visitor.sees('That code is not right');
  await expect(visitor.button('Retry')).toBeVisible();
  await visitor.fill({ Code: server.codes.get(email) });
  await visitor.tap('Continue');
  await visitor.sees('No treatments yet');
});

test('a new device shows progress, not an empty list, until its first pull ends', async ({
  visitor,
  account,
  page,
}) => {
  await account.store();
  let meanwhile;
  await page.route(
    '**/sync/pull*',
    async (route) => {
      await visitor.sees('Fetching your records');
      meanwhile = await page.locator('body').innerText();
      await route.continue();
    },
    { times: 1 },
  );
  await visitor.signIn(account.email);
  await expect(visitor.row('J-001')).toBeVisible();
  expect(meanwhile).not.toContain('No treatments yet');
});

test('a record that keeps failing says why, and syncs when retried', async ({ grower, page }) => {
  await page.route('**/sync/push', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await grower.record();
  await grower.tap('Back');
  for (let attempt = 0; attempt < 3; attempt += 1) await grower.syncNow();
  await expect(grower.row('J-041')).toContainText('The server is not answering properly.');
  await expect(grower.button('Retry')).toBeVisible();
  await page.unroute('**/sync/push');
  await grower.syncNow();
  await expect(grower.row('J-041')).toContainText('Synced');
});

test('sign-out warns, clears what has synced, and keeps the rest from the next account', async ({
  visitor: grower,
  account,
  server,
  page,
}) => {
  await account.store({ jobId: 'Already synced' });
  await grower.signIn(account.email);
  await page.route('**/sync/push', (route) => route.abort());
  await grower.record();
  await grower.tap('Back');
  await grower.tab('Settings').click();
  await grower.tap('Sign out');
  await grower.sees('This device has 1 record still to sync');
  await grower.tap('Sign out anyway');
  await expect(grower.field('Email')).toBeVisible();
  expect(await grower.stored()).not.toContain('Already synced"');

  await page.unroute('**/sync/push');
  const neighbour = await server.account();
  await grower.signIn(neighbour.email);
  await grower.syncNow();
  await grower.sees('No treatments yet');
  expect(await neighbour.rows('treatment')).toEqual([]);

  await grower.tab('Settings').click();
  await grower.tap('Sign out');
  await grower.signIn(account.email);
  for (const jobId of ['J-041', 'Already synced'])
    await expect(grower.row(jobId)).toContainText('Synced');
});

test('two tabs take turns, and neither overwrites the other’s unsynced work', async ({
  grower,
  context,
  open,
}) => {
  await context.route('**/sync/push', (route) => route.abort());
  await grower.record({ 'Job ID': 'First tab' });

  const second = await open(await context.newPage());
  await second.tap('Use it here');
  await grower.sees('Mistmark is open in another tab');
  await second.record({ 'Job ID': 'Second tab' });

  await grower.tap('Use it here', 'Back');
  for (const jobId of ['First tab', 'Second tab']) await expect(grower.row(jobId)).toBeVisible();
});
