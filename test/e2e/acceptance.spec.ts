import { cardOnSoil, cardPhoto, cropTo, figureOf, openPlacedCard } from './cropping';
import { expect, test } from './fixtures';
import { tones } from '../../src/theme';

const asRgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((part) => parseInt(part, 16))
    .join(', ')})`;

test('acceptance check 1: empty start', async ({ grower }) => {
  await expect(grower.heading('No treatments yet')).toBeVisible();
  await grower.tap('New prediction');
  await expect(grower.heading('Predictor')).toBeVisible();
});

test('acceptance check 2: fixed-input prediction', async ({ grower }) => {
  await grower.predict();
  await expect(grower.radio('3')).toBeChecked();
  await grower.seesCoverage('10.0 %, fair');
  await expect(grower.gauge).toHaveText('10.0 %Fair');
});

test('acceptance check 3: what if', async ({ grower }) => {
  await grower.predict();
  await grower.toggle('Adjuvant').click();
  expect(await grower.gauge.textContent()).toBe('13.0 %Fair');
});

test('acceptance check 4: validation', async ({ grower, page }) => {
  await grower.predict({ Humidity: '120' });
  await expect(page.getByRole('alert')).toHaveText('Humidity must be 0 to 100 %');
  await expect(grower.button('Save')).toBeDisabled();
  await grower.seesCoverage('not available');
  await grower.seesValues({ Humidity: '120' });
});

test('acceptance check 5: save treatment', async ({ grower, page }) => {
  await grower.record();
  await grower.tap('Back');
  await expect(grower.row('J-041')).toContainText('Sample fungicide');
  await page.reload();
  await expect(grower.row('J-041').getByText('On time')).toHaveCSS('color', asRgb(tones.green));
});

test('acceptance check 6: card without GPS', async ({ grower, context, account }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await grower.record();
  await grower.tap('Add card');
  await grower.sees('Location is turned off');
  await expect(grower.button('Use GPS')).toBeHidden();
  await grower.fill({ Location: 'Row 12 north' });
  await grower.tap('Save card');
  await grower.sees('awaiting photo');
  await expect
    .poll(() => account.rows('card'))
    .toMatchObject([
      { locationText: 'Row 12 north', latitude: null, longitude: null, status: 'placed' },
    ]);
});

test('acceptance check 7: analysis', async ({ visitor: grower, account }) => {
  const area = { left: 300, top: 200, width: 1200, height: 800 };
  await openPlacedCard(grower, account);
  await grower.pickPhoto(await cardOnSoil(25, { width: 2000, height: 1500 }, area), {
    from: 'Take photo',
  });
  await cropTo(grower, 2000, area);
  await grower.tap('Analyse');
  const actual = await figureOf(grower, 'Actual');
  expect(Math.abs(actual - 25)).toBeLessThanOrEqual(2);
  expect([await figureOf(grower, 'Predicted'), await figureOf(grower, 'Difference')]).toEqual([
    10,
    expect.closeTo(actual - 10),
  ]);
});

test('acceptance check 8: tiny crop', async ({ visitor: grower, account, page }) => {
  await openPlacedCard(grower, account);
  await grower.pickPhoto(await cardPhoto({ coveragePct: 25 }));
  await cropTo(grower, 600, { left: 100, top: 100, width: 50, height: 50 });
  await grower.sees('50 × 50 px');
  await grower.tap('Analyse');
  await expect(page.getByRole('alert')).toContainText('at least 100 × 100 px');
  await expect(grower.button('Accept')).toBeHidden();
});

test('acceptance check 9: offline sync', async ({ grower, context, secondDevice }) => {
  await context.setOffline(true);
  await grower.record();
  await grower.tap('Back');
  await expect(grower.row('J-041')).toContainText('Local');
  await grower.sees('1 record still to sync');

  await context.setOffline(false);
  await expect(grower.row('J-041')).toContainText('Synced');
  await expect(grower.text('still to sync')).toBeHidden();
  await expect((await secondDevice()).row('J-041')).toContainText('Sample fungicide');
});

test('acceptance check 10: late badge', async ({ grower }) => {
  await grower.record({ 'Treatment date': '2027-01-04' });
  await grower.sees(/^Thu 7 Jan 2027, 09:\d\d \(UTC\+08:00\)$/);
  await grower.tap('Back');
  await expect(grower.row('J-041')).toContainText('Mon 4 Jan 2027');
  await expect(grower.row('J-041').getByText('Recorded late')).toHaveCSS('color', asRgb(tones.red));
});

test('acceptance check 11: delete', async ({ visitor: grower, account, secondDevice }) => {
  await account.store();
  await grower.signIn(account.email);
  const other = await secondDevice();
  await expect(other.row('J-001')).toBeVisible();

  await grower.row('J-001').click();
  await grower.tap('Delete', 'Cancel', 'Delete', 'Delete treatment');
  await grower.sees('No treatments yet');
  await expect
    .poll(() => account.rows('treatment'))
    .toMatchObject([{ jobId: 'J-001', deletedAt: expect.any(String) }]);
  await other.syncNow();
  await other.sees('No treatments yet');
});

test('acceptance check 12: weather failure', async ({ grower, server, page }) => {
  server.parts.weather.mode = 'fail';
  await grower.predict();
  const [response] = await Promise.all([
    page.waitForResponse(/weather/),
    grower.tap('Fetch weather'),
  ]);
  expect(response.status()).toBe(500);
  await grower.sees('Weather unavailable – enter manually');
  await grower.seesValues({ Temperature: '25', Humidity: '50', Wind: '10' });
});
