import { expect, NOW, test } from './fixtures';
import { CHECK_5_DETAILS } from './grower';

const FETCHED = { Temperature: '21', Humidity: '58', Wind: '9' };
const UNAVAILABLE = 'Weather unavailable – enter manually';

async function forecastAt(account, localTime) {
  const { hours } = (await account.call('GET', '/weather/hourly?lat=-31.65&lon=116.67')).json();
  return hours.find(({ time }) => Date.parse(time) === Date.parse(`${localTime}+08:00`));
}

test('fetched weather fills all three fields, and the record says where it came from', async ({
  grower,
  account,
}) => {
  await grower.tap('New prediction', 'Fetch weather');
  await grower.seesValues(FETCHED);
  await grower.sees('Conditions suit spraying');
  await grower.tap('Save');
  await grower.fill(CHECK_5_DETAILS);
  await grower.saveTreatment();
  await grower.sees('Forecast for Thu 7 Jan 2027, 09:10, wind at 10 m');
  await expect
    .poll(() => account.rows('prediction'))
    .toMatchObject([
      { weatherSource: 'provider', windKmh: 9, windDirectionDeg: 225, modelVersion: 'v1' },
    ]);

  await grower.tap('Edit settings');
  await grower.fill({ Wind: '12' });
  await grower.tap('Save');
  await grower.saveTreatment();
  await expect
    .poll(() => account.rows('prediction'))
    .toMatchObject([{ weatherSource: 'manual', windKmh: 12 }]);
});

test('typical weather gets no verdict until it is confirmed, and its record says so', async ({
  grower,
}) => {
  await grower.tap('New prediction');
  await grower.sees('Conditions not checked');
  await grower.tap('Save');
  await grower.fill(CHECK_5_DETAILS);
  await grower.saveTreatment();
  await grower.sees('Typical values, not measured');
  await grower.tap('Back', 'New prediction', 'Confirm weather');
  await grower.sees('gusts and rain not checked');
});

test('a gale that the model rates fair is one to avoid, with reasons', async ({ grower }) => {
  await grower.predict({ 'Spray volume': '1500', Wind: '60' });
  await grower.seesCoverage('15.2 %, fair');
  await expect(grower.button('Save')).toBeEnabled();
  await grower.tap(/^Avoid spraying\. Wind over 20 km\/h/);
  await expect(grower.group('Rain')).toContainText('Not checked');
});

test('a fetch never overwrites what was typed while it was under way', async ({ grower, page }) => {
  await page.route('**/weather?*', (route) =>
    grower.fill({ Wind: '14' }).then(() => route.continue()),
  );
  await grower.tap('New prediction', 'Fetch weather');
  await grower.sees('Kept the weather that you entered');
  await grower.seesValues({ Temperature: '20', Humidity: '60', Wind: '14' });
});

test('denied location changes no field', async ({ grower, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await grower.tap('New prediction', 'Fetch weather');
  await grower.sees(UNAVAILABLE);
  await grower.seesValues({ Temperature: '20' });
});

test('a position that never comes times out', async ({ grower, page }) => {
  await page.evaluate(
    () => (navigator.geolocation.getCurrentPosition = () => (window.wasAsked = true)),
  );
  await grower.tap('New prediction', 'Fetch weather');
  await expect.poll(() => page.evaluate(() => window.wasAsked)).toBe(true);
  await page.clock.runFor(12_000);
  await grower.sees(UNAVAILABLE);
});

test('the kept forecast works offline, follows the settings and keeps time and weather in step', async ({
  grower,
  account,
  server,
  context,
  page,
}) => {
  server.parts.weather.mode = 'week';
  await grower.tap('New prediction', 'Load forecast');
  await grower.sees('Best window today 09:00–13:00');
  await page.clock.setSystemTime(NOW + 31 * 60_000);
  await grower.reloadOnceStored('cloudCoverPct');
  await grower.sees(/Fetched \d\d min ago for 31.65° S, 116.67° E/);
  await context.setOffline(true);

  await grower.toggle('Adjuvant').click();
  await grower.tap(/^10:00 today, 13\.1 %, Suitable/);
  await grower.seesValues({
    'Time of day': '10:00',
    Wind: String((await forecastAt(account, '2027-01-07T10:00')).windKmh),
  });
  await grower.seesCoverage('13.1 %, fair');

  await grower.fill({ 'Time of day': '15:20' });
  await grower.tap('Fetch weather');
  await grower.sees(UNAVAILABLE);
  await grower.seesValues({
    'Time of day': '15:20',
    Wind: String((await forecastAt(account, '2027-01-07T15:00')).windKmh),
  });
});

test.describe('on a morning before rain', () => {
  test.use({ startsAt: Date.parse('2027-01-09T08:10+08:00') });

  test('a longer rainfast time brings forecast rain into the verdict', async ({
    grower,
    server,
  }) => {
    server.parts.weather.mode = 'week';
    await grower.tap('New prediction', 'Fetch weather', /^Conditions suit spraying/);
    await expect(grower.group('Rain')).toContainText('No rain for 6 h after');
    await grower.tap('Increase rainfast time', 'Increase rainfast time');
    await expect(grower.group('Rain')).toContainText('Rain is due within the 8 h rainfast time');
  });
});

test.describe('in the evening', () => {
  test.use({ startsAt: Date.parse('2027-01-07T19:00+08:00') });
  test.beforeEach(({ server }) => void (server.parts.weather.mode = 'week'));

  test('a 06:00 job is not saved with 19:00 weather', async ({ grower, account }) => {
    await grower.tap('New prediction', 'Fetch weather');
    await grower.sees('Forecast for 19:00 today');
    await grower.tap('Save');
    await grower.fill({ ...CHECK_5_DETAILS, 'Time of spraying': '06:00' });
    await grower.tap('Save treatment');
    await expect(grower.page.getByRole('alert')).toContainText('not for the time of spraying');
    await grower.tap('Load that hour’s weather');
    await grower.sees('Forecast for Thu 7 Jan 2027, 06:00');
    await grower.saveTreatment();
    const { temperatureC } = await forecastAt(account, '2027-01-07T06:00');
    await expect
      .poll(() => account.rows('prediction'))
      .toMatchObject([
        { timeOfDay: '06:00', weatherAt: '2027-01-07T06:00:00.000+08:00', temperatureC },
      ]);
  });

  test('a forecast hour selected in the draft settings updates the form date', async ({
    grower,
  }) => {
    await grower.openForm();
    await grower.tap('Change settings and weather', 'Load forecast', /^02:00 tomorrow/, 'Save');
    await grower.seesValues({ 'Treatment date': '2027-01-08' });
  });

  test('a plan for tomorrow waits above the list, and cannot become today’s record by accident', async ({
    grower,
  }) => {
    await grower.tap('New prediction', 'Load forecast', /^02:00 tomorrow/, 'Save');
    await grower.fill(CHECK_5_DETAILS);
    await grower.tap('Save treatment');
    await grower.sees('Treatment date cannot be in the future');
    await grower.tap('Keep as a plan', /^Plan: J-041/);
    await grower.fill({ 'Treatment date': '2027-01-07' });
    await grower.tap('Save treatment', 'Confirm these values');
    await grower.saveTreatment();
    await grower.sees('Entered by hand');
  });
});

test('typed weather is saved without the fetched wind direction', async ({ grower, account }) => {
  await grower.tap('New prediction', 'Fetch weather');
  await grower.sees('at 10 m');
  await grower.record();
  await expect
    .poll(() => account.rows('prediction'))
    .toMatchObject([{ weatherAt: null, windDirectionDeg: null }]);
});

test('a record from another time zone is edited without a weather prompt', async ({
  visitor: grower,
  account,
}) => {
  await account.store(
    {},
    { weatherSource: 'provider', weatherAt: '2026-03-02T09:00:00.000+11:00' },
  );
  await grower.signIn(account.email);
  await grower.row('J-001').click();
  await grower.tap('Edit details');
  await grower.fill({ Address: 'Lot 15' });
  await grower.saveTreatment();
  await grower.sees('Forecast for Mon 2 Mar 2026, 09:00');
});

test('a spray time later today can be moved to yesterday', async ({ grower }) => {
  await grower.openForm({ 'Time of spraying': '23:00' });
  await grower.sees('23:00 today is still to come');
  await grower.tap('It was yesterday');
  await grower.seesValues({ 'Treatment date': '2027-01-06' });
});

test('the right arrow key selects the next forecast hour', async ({ grower, server }) => {
  server.parts.weather.mode = 'week';
  await grower.tap('New prediction', 'Load forecast');
  await grower.group('Forecast hours').press('ArrowRight');
  await grower.seesValues({ 'Time of day': '10:00' });
});
