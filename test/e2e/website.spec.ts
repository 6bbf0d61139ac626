import { readFileSync } from 'node:fs';

import { expect, test } from './fixtures';
import { readCsv } from '../helpers/readCsv';

test('each screen has an address, and Back, Forward and reload work', async ({
  grower,
  page,
  server,
}) => {
  await grower.tap('New prediction');
  await expect(page).toHaveURL(/\/predictor$/);
  await grower.tap('Save');
  await expect(page).toHaveURL(/\/drafts\/[\w-]+$/);
  await page.goBack();
  await expect(grower.heading('Predictor')).toBeVisible();
  await page.goForward();
  await grower.fill({ 'Job ID': 'J-7', Pesticide: 'Oil', Rate: '1' });
  await grower.saveTreatment();
  await expect(page).toHaveURL(/\/treatments\/[\w-]+$/);
  await page.goBack();
  await grower.row('J-7').click();
  await page.reload();
  await expect(grower.heading('J-7')).toBeVisible();

  for (const [path, words] of [
    ['settings', 'Metric'],
    ['treatments/constructor', 'This treatment is not here'],
    ['drafts/constructor', 'This draft is not here'],
    ['nowhere', 'J-7'],
  ]) {
    await page.goto(`${server.url}/${path}`);
    await grower.sees(words);
  }
});

test('a treatment can be recorded by keyboard alone', async ({ grower, page }) => {
  const passed = [];
  const tabTo = async (name) => {
    for (let presses = 0; passed.at(-1) !== name; presses += 1) {
      expect(presses, `Tab never reached ${name}`).toBeLessThan(60);
      await page.keyboard.press('Tab');
      passed.push(await page.evaluate(() => document.activeElement.ariaLabel));
    }
  };
  const steps = [
    ['New prediction', '\n'],
    ['Spray volume', '300'],
    ['4', ' '],
    ['Adjuvant', ' '],
    ['Save', '\n'],
    ['Job ID', 'K-1'],
    ['Pesticide', 'Oil'],
    ['Rate', '2'],
    ['Rate unit, L/ha', '\n'],
    ['kg/ha', ' '],
    ['Save treatment', '\n'],
  ];
  for (const [name, keys] of steps) {
    await tabTo(name);
    await page.keyboard.type(keys);
  }
  await grower.sees('2 kg/ha');
  await grower.seesCoverage('17.7 %, fair');
  expect(passed.slice(passed.indexOf('New prediction'))).not.toContain(
    'Search by job ID or pesticide',
  );
});

test('the export holds the listed treatments, and deleted ones on request', async ({
  visitor: grower,
  account,
  page,
}) => {
  await account.store({ jobId: '=1+1', pesticide: 'Öl' });
  await account.store({
    jobId: 'Gone',
    pesticide: 'Öl',
    treatmentDate: '2026-01-01',
    deletedAt: '2026-04-01T00:00:00Z',
  });
  await account.store({ jobId: 'Unlisted' });
  await grower.signIn(account.email);
  await grower.fill({ 'Search by job ID or pesticide': 'ol' });
  await grower.tap('Export');
  await grower.sees('1 treatment from your search');
  await grower.toggle('Include deleted treatments').click();
  const [download] = await Promise.all([page.waitForEvent('download'), grower.tap('Export CSV')]);

  const path = await download.path();
  expect([download.suggestedFilename(), readFileSync(path).toString('hex', 0, 3)]).toEqual([
    'mistmark-treatments-2027-01-07.csv',
    'efbbbf',
  ]);
  expect(readCsv(path).map((row) => [row['Job ID'], row.Pesticide, Boolean(row.Deleted)])).toEqual([
    ["'=1+1", 'Öl', false],
    ['Gone', 'Öl', true],
  ]);
});

test('the printed page holds the record, and its text stays text', async ({
  visitor: grower,
  account,
  page,
}) => {
  await account.store(
    { jobId: '</title><b>J</b>', notes: '=1+1 <img src=x>' },
    { typicalInputs: ['windKmh'] },
    [12.5],
  );
  await page.addInitScript(
    () =>
      (window.print = () =>
        (top.printed = {
          text: document.body.textContent,
          tags: document.querySelectorAll('b, img').length,
        })),
  );
  await grower.signIn(account.email);
  await grower.tap(/^<\/title>/, 'Print');
  await expect.poll(() => page.evaluate(() => window.printed?.tags)).toBe(0);
  const { text } = await page.evaluate(() => window.printed);
  for (const words of [
    'Spray record </title><b>J</b>',
    '=1+1 <img src=x>',
    '290 mL/ha',
    'Typical values for wind',
    '12.5 %',
  ])
    expect(text).toContain(words);
});

test('a crash in a screen shows a way back', async ({ visitor: grower, account, page }) => {
  await account.store({}, { boomHeightCm: 137 });
  await grower.signIn(account.email);
  await page.evaluate(() => {
    const { abs } = Math;
    Math.abs = (value) => (value === 137 ? value.crashTheDetailScreen() : abs(value));
  });
  await grower.row('J-001').click();
  await grower.sees('This screen could not be shown');
  await grower.tap('Go to Treatments');
  await expect(grower.row('J-001')).toBeVisible();
  expect(grower.problems.splice(0).join()).toContain('crashTheDetailScreen');
});
