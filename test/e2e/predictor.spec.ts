import { expect, NOW, test } from './fixtures';

test('a first run shows its starting values, the gauge and Save without scrolling', async ({
  grower,
}) => {
  await grower.tap('New prediction');
  const values = {
    'Spray volume': '150',
    'Tractor speed': '10',
    'Boom height': '50',
    'Time of day': /^09:1\d$/,
    Temperature: '20',
    Humidity: '60',
    Wind: '8',
  };
  await grower.seesValues(values);
  for (const control of [
    ...Object.keys(values).map((label) => grower.field(label)),
    grower.radio('3'),
    grower.toggle('Adjuvant'),
    grower.gauge,
    grower.button('Save'),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
});

test('a stepper steps, and when held runs on to its limit', async ({ grower, page }) => {
  await grower.predict({ 'Spray volume': '97' });
  await grower.tap('Increase spray volume', 'Increase spray volume', 'Decrease tractor speed');
  await grower.seesValues({ 'Spray volume': '110', 'Tractor speed': '6.5' });
  await grower.button('Decrease spray volume').hover();
  await page.mouse.down();
  await grower.seesValues({ 'Spray volume': '20' });
});

test('numbers are read as they are typed, and stay as they are typed', async ({ grower }) => {
  await grower.predict({ 'Spray volume': '1 500', Temperature: '−2', 'Tractor speed': '7,0' });
  await grower.seesCoverage('38.0 %, good');
  await grower.seesValues({ 'Spray volume': '1 500', 'Tractor speed': '7,0' });
  await grower.fill({ 'Spray volume': '1,500' });
  await grower.sees('Is that 1.5 or 1500?');
  await grower.seesCoverage('not available');
});

test('the time follows the clock, and a new day keeps the sprayer but not the weather', async ({
  grower,
  page,
}) => {
  await grower.predict({ 'Spray volume': '237', Temperature: '31' });
  await grower.tap('Now');
  await page.clock.setSystemTime(NOW + 3 * 3_600_000);
  await page.clock.runFor(5000);
  await grower.seesValues({ 'Time of day': /^12:1\d$/, Temperature: '31' });

  await page.clock.setSystemTime(NOW + 24 * 3_600_000);
  await grower.reloadOnceStored('237');
  await grower.seesValues({ 'Spray volume': '237', Temperature: '20' });
  await grower.sees('Typical values, not measured');
});

test('Why this number adds up, and names the largest loss', async ({ grower, page, context }) => {
  await context.setOffline(true);
  await grower.predict({ Wind: '20', Temperature: '29', 'Time of day': '12:00' });
  await grower.radio('Why this number').click();
  await grower.sees('Wind costs the most: 2.0 points.');
  await expect(page.getByRole('listitem')).toHaveText([
    'Base10.0 %',
    'Adjuvant0.0',
    'Heat−0.6',
    'Dry air0.0',
    'Wind−2.0',
    'Boom height0.0',
    'Midday−0.7',
    'Result6.7 %',
  ]);
});

test('What if compares with a pinned set-up, and one tap restores it', async ({ grower }) => {
  await grower.predict();
  await grower.tap('Pin');
  await grower.radio('What if').click();
  await grower.fill({ 'Spray volume': '200' });
  await grower.sees('+2.0 points on pinned 10.0 %');
  await grower.sees('100 L/ha → 200 L/ha');
  await grower.tap('Restore pinned');
  await grower.seesCoverage('10.0 %, fair');
});

test('dragging, tapping or pressing arrows along a curve sets its input', async ({
  grower,
  page,
}) => {
  await grower.predict();
  await grower.radio('What if').click();
  const curve = page.getByRole('slider');
  await curve.scrollIntoViewIfNeeded();
  await curve.hover();
  const { x, y, width } = await curve.boundingBox();
  await grower.drag({ x: x + 100, y: y + 60 }, { x: x + width, y: y + 60 });
  await grower.seesValues({ 'Spray volume': '3000' });
  await curve.press('ArrowLeft');
  await grower.seesValues({ 'Spray volume': '2900' });

  await grower.choose('Vary', 'Adjuvant');
  await curve.click({ position: { x: width - 30, y: 60 } });
  await expect(grower.toggle('Adjuvant')).toBeChecked();
  await grower.choose('Vary', 'Time of day');
  await curve.press('ArrowRight');
  await grower.seesValues({ 'Time of day': '09:15' });
});

test('the nozzle check offers what fits, and never blocks Save', async ({ grower }) => {
  await grower.predict({ 'Spray volume': '200', 'Tractor speed': '12' });
  await expect(grower.button('Save')).toBeEnabled();
  await grower.tap(/^8.3 bar is too high/, 'Use nozzle 4');
  await grower.sees('4.7 bar at the nozzle');
});

test('Reach a target applies a suggestion with undo, respects locks and says what is in the way', async ({
  grower,
  page,
}) => {
  await grower.predict();
  await grower.radio('Reach a target').click();
  await grower.choose('Aim for', 'Fungicide, above 15 %');
  await grower.seesValues({ 'Label minimum': '80' });
  await grower.tap(/^Apply .*least water/);
  await expect(grower.gauge).toHaveAccessibleName(/ 15\.[1-9] %/);
  await grower.tap('Undo');
  await grower.seesCoverage('10.0 %, fair');

  for (const name of ['Volume locked', 'Adjuvant locked'])
    await page.getByRole('checkbox', { name }).click();
  await grower.sees(/The best possible is 9\.\d %\. It is limited by the locked spray volume/);

  await page.getByRole('checkbox', { name: 'Volume locked' }).click();
  await grower.choose('Aim for', 'A number of my own');
  await grower.fill({ 'Target coverage': '5', 'Label minimum': '70' });
  await expect(grower.group(/Least water/)).toContainText('Use 70 L/ha');
});

test('a set-up is saved, picked, noted on a record, synced, renamed and deleted', async ({
  grower,
  account,
  secondDevice,
}) => {
  await grower.predict({ 'Spray volume': '200' });
  await grower.tap('Sprayer set-ups', 'New set-up from these settings');
  await grower.fill({ Name: 'Big boom', 'Nozzle spacing': '25', 'Highest pressure': '0,8' });
  await grower.tap('Back', 'Cancel', 'Save set-up');
  await grower.sees('Highest pressure must be above the lowest');
  await grower.fill({ 'Highest pressure': '8' });
  await grower.tap('Save set-up');
  await grower.sees('0.58 L/min each · range 1–8 bar');
  await grower.record();
  await expect.poll(() => account.rows('prediction')).toMatchObject([{ setupName: 'Big boom' }]);

  const other = await secondDevice();
  await other.tap('New prediction', 'Sprayer set-ups', /^Big boom\./);
  await other.seesValues({ 'Spray volume': '200', 'Tractor speed': '7' });
  await other.tap('Big boom, sprayer set-up', 'Edit Big boom');
  await other.fill({ Name: 'Old boom' });
  await other.tap(
    'Save set-up',
    'Old boom, sprayer set-up',
    'Edit Old boom',
    'Delete set-up',
    'Delete',
  );
  await expect(other.button('Sprayer set-ups')).toBeVisible();
});

test('cards give a second estimate from three treatments on, and less water to aim by', async ({
  visitor: grower,
  account,
}) => {
  await account.store({}, { volumeLHa: 80, speedKmh: 14 }, [20, 24]);
  await account.store({}, { volumeLHa: 120, speedKmh: 14 }, [31]);
  await account.store({ deletedAt: '2026-04-01T00:00:00Z' }, {}, [90]);
  await grower.signIn(account.email);
  await grower.predict();
  await grower.sees('Measure cards on 1 more treatment');

  await account.store({}, { volumeLHa: 100, speedKmh: 14 }, [27]);
  await grower.syncNow();
  await grower.predict();
  await grower.sees('From 3 carded treatments · tractor speed outside what you measured');
  await grower.seesCoverage('10.0 %, fair');
  await grower.tap(/^Your cards suggest 24–30 %/);
  await expect(
    grower.page
      .getByRole('dialog', { name: 'How predictions compare with your cards' })
      .getByRole('row'),
  ).toHaveCount(4);
  await grower.tap('Close');

  await grower.radio('What if').click();
  await expect(grower.page.getByRole('slider').locator('path')).toHaveCount(2);
  await grower.radio('Reach a target').click();
  await grower.choose('Aim for', 'Translocated herbicide, above 8 %');
  await grower.toggle('Aim by my cards').click();
  await expect(grower.group(/Least water/)).toContainText('Use 80 L/ha and 14 km/h');
});
