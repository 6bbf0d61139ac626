import { expect, test, TODAY } from './fixtures';
import { CHECK_5_DETAILS } from './grower';
import { aSetup } from '../helpers/rows';

test('a repeat job is a complete record in four taps and no typing', async ({
  visitor: grower,
  account,
  page,
}) => {
  const { treatment } = await account.store(
    { jobId: 'J-041', batchNumber: 'B7', finishTime: '11:00', paddock: 'Top dam' },
    { volumeLHa: 220, timeOfDay: '05:00' },
    [12],
  );
  await grower.signIn(account.email);
  await grower.row('J-041').click();
  await page.evaluate(() => {
    window.presses = [];
    for (const type of ['pointerdown', 'keydown'])
      addEventListener(type, () => window.presses.push(type), true);
  });

  await grower.tap('Repeat this job', 'Fetch weather');
  await grower.seesValues({ 'Spray volume': '220', Temperature: '21' });
  await grower.tap('Save');
  await grower.saveTreatment();

  expect(await page.evaluate(() => window.presses)).toEqual(Array(4).fill('pointerdown'));
  await expect(grower.text('Still missing')).toBeHidden();
  const { id, recordedAt, updatedAt, ...details } = treatment;
  await expect
    .poll(() => account.rows('treatment'))
    .toMatchObject([
      treatment,
      { ...details, jobId: 'J-042', treatmentDate: TODAY, batchNumber: null, finishTime: null },
    ]);
  expect((await account.rows('prediction'))[1]).toMatchObject({
    volumeLHa: 220,
    weatherSource: 'provider',
    timeOfDay: expect.stringMatching(/^09:/),
  });
  expect(await account.rows('card')).toHaveLength(1);
});

test('it remembers, without overwriting what was typed', async ({ visitor: grower, account }) => {
  await account.store({
    jobId: 'J-040',
    recordedAt: '2026-03-01T00:00:00Z',
    pesticide: 'Glyphosate',
    activeConstituent: 'Glyphosate 450 g/L',
    rate: 1.5,
    rateUnit: 'L/ha',
  });
  await account.store({ jobId: 'J-041', operatorLicence: 'WA-1' });
  await grower.signIn(account.email);
  await grower.openForm();
  await grower.seesValues({ 'Job ID': 'J-042' });

  await grower.fill({ Pesticide: 'gly' });
  await grower.tap('Glyphosate');
  await grower.seesValues({ 'Active constituent': 'Glyphosate 450 g/L', Rate: '1.5' });
  await grower.fill({ 'Active constituent': 'As typed', Pesticide: 'FUNG' });
  await grower.tap('Sample fungicide');
  await grower.seesValues({ 'Active constituent': 'As typed', Rate: '290' });

  await grower.choose('Rate unit', 'L/ha');
  await grower.seesValues({ Rate: '290' });
  await grower.sees('1,000 times more than the last rate, 290 mL/ha');

  await grower.fill({ 'Operator name': 'zoe mu' });
  await grower.tap('Zoë Müller');
  await grower.fill({ 'Job ID': 'j-041' });
  await grower.sees('J-041 is also the job of Mon 2 Mar 2026');
  await grower.saveTreatment();
  await grower.sees('WA-1');
});

test('a tank mix is planned, saved with its harvest date, and found by any product', async ({
  visitor: grower,
  account,
}) => {
  await account.pushOne('setup', aSetup());
  await grower.signIn(account.email);
  await grower.tap('New prediction', 'Sprayer set-ups', /^24 m boom\./, 'Save', 'Enter the area');
  await expect(grower.field('Area')).toBeFocused();
  await grower.seesValues({ Equipment: '24 m boom' });
  await grower.fill({
    ...CHECK_5_DETAILS,
    Rate: '290',
    Area: '40',
    Price: '20',
    'Withholding days': '35',
    'Finish time': '01:30',
    Crop: 'Wheat',
  });
  await grower.choose('Rate unit', 'mL/ha');
  await grower.choose('Wind direction', 'NE');
  await expect(grower.group('Spray mix')).toHaveText('Spray mix8,000 LSample fungicide11.6 L');
  await expect(grower.group('2 full tanks, each')).toContainText('4.35 L');
  await expect(grower.group('Last tank')).toHaveText('Last tank2,000 LSample fungicide2.9 L');
  for (const figure of ['2 h 05', '$5.80/ha · $232.00']) await grower.sees(figure);

  await grower.tap('Add a product to the mix', 'Add a product to the mix');
  await grower.fill({ Pesticide: 'Wétter', Rate: '100' }, grower.group('Product 3'));
  await grower.fill({ 'Withholding days': '0' }, grower.group('More about Wétter'));
  await grower.tap('Remove product 2');
  await grower.seesValues({ 'Withholding days': '0' }, grower.group('More about Wétter'));
  await grower.choose('Rate unit', 'mL/100 L', grower.group('Product 2'));
  await grower.sees('200 mL/ha at this volume');
  await grower.saveTreatment();
  for (const fact of [
    'Fri 12 Feb 2027',
    '01:30 the next day',
    'Wheat',
    'From NE',
    '100 mL/100 L (200 mL/ha)',
  ])
    await grower.sees(fact);

  await grower.tap('Edit settings');
  await grower.fill({ 'Spray volume': '300' });
  await grower.tap('Save');
  await grower.sees('this dose changes from 200 mL/ha to 300 mL/ha');
  await grower.saveTreatment();
  await grower.seesCoverage('13.3 %, fair');

  await grower.tap('Back');
  await grower.fill({ 'Search by job ID or pesticide': 'nothing' });
  await grower.sees('No treatments match');
  await grower.fill({ 'Search by job ID or pesticide': 'WETT' });
  await expect(grower.row('J-041')).toBeVisible();
});

test('a rate is read in every form that people type, and 0.005 survives editing and sync', async ({
  grower,
  account,
  page,
}) => {
  await grower.openForm(CHECK_5_DETAILS);
  await grower.tap('Enter the area');
  await grower.fill({ Area: '1' });
  await grower.choose('Rate unit', 'kg/ha');
  const refusals = {
    '1,500': 'Is that 1.5 or 1500?',
    '': 'Enter a number',
    '1.2.3': 'just a number',
    '12abc': 'just a number',
    '−2': 'more than 0',
  };
  for (const [Rate, message] of Object.entries(refusals)) {
    await grower.fill({ Rate });
    await expect(page.getByRole('alert')).toContainText(message);
  }
  const readings = {
    1.5: '1.5 kg',
    '.5': '500 g',
    '1,5': '1.5 kg',
    '1 500': '1,500 kg',
    ' 1.5 ': '1.5 kg',
    '1,500.5': '1,500.5 kg',
    '0,005': '5 g',
  };
  for (const [Rate, amount] of Object.entries(readings)) {
    await grower.fill({ Rate });
    await expect(grower.group('Spray mix')).toContainText(`fungicide${amount}`);
  }

  await grower.saveTreatment();
  await grower.tap('Edit details');
  await grower.seesValues({ Rate: '0.005' });
  await grower.fill({ Address: 'Lot 9' });
  await grower.saveTreatment();
  await expect
    .poll(() => account.rows('treatment'))
    .toMatchObject([{ rate: 0.005, rateUnit: 'kg/ha', address: 'Lot 9' }]);
});

test('a draft survives Back, a reload and a 401, and another never overwrites it', async ({
  grower,
  account,
  server,
}) => {
  await grower.openForm({ 'Job ID': 'First', Rate: '1,' });
  await grower.tap('Back');
  await grower.toggle('Adjuvant').click();
  await grower.tap('Save');
  await grower.seesCoverage('13.0 %, fair');
  await grower.reloadOnceStored('"predictedCoveragePct":13');
  await grower.seesValues({ 'Job ID': 'First', Rate: '1,' });

  await grower.tap('Back');
  await grower.openForm({ 'Job ID': 'Second' });
  await grower.tap('Back');
  await grower.tab('Treatments').click();
  await grower.tap('New prediction', 'Save');
  await grower.seesValues({ 'Job ID': '' });
  await grower.tap('Discard draft', 'Discard');

  await server.revokeSessions(account.user);
  await grower.tab('Settings').click();
  await grower.tap('Sync now');
  await grower.sees('You have been signed out');
  await grower.signIn(account.email);
  await grower.tap('Discard Draft: Second', 'Discard');
  await expect(grower.button(/^Draft: /)).toHaveCount(1);
  await grower.tap(/^Draft: First/);
  await grower.seesValues({ Rate: '1,' });
});

test('a double tap on either Save makes one record and leaves no draft', async ({ grower }) => {
  const tapTwice = (name) =>
    grower.button(name).evaluate((button) => [button.click(), button.click()]);
  await grower.predict();
  await tapTwice('Save');
  await grower.fill(CHECK_5_DETAILS);
  await tapTwice('Save treatment');
  await expect(grower.heading('J-041')).toBeVisible();
  await grower.tap('Back');
  await expect(grower.row('J-041')).toHaveCount(1);
  await expect(grower.button(/^Draft: /)).toHaveCount(0);
});

test('saving a record unchanged changes nothing, even one from a newer model', async ({
  visitor: grower,
  account,
}) => {
  await account.store(
    { notes: ' spaced ' },
    { modelVersion: 'v9', predictedCoveragePct: 41.5, weatherSource: 'provider' },
  );
  const before = await account.pull();
  await grower.signIn(account.email);
  await grower.row('J-001').click();
  await grower.tap('Edit details', 'More details');
  await grower.saveTreatment();
  await grower.tap('Edit settings', 'Save');
  await grower.saveTreatment();
  await grower.seesCoverage('41.5 %, good');
  await grower.tap('Back');
  await grower.syncNow();
  expect(await account.pull()).toEqual(before);
});

test('Next moves on, a missing detail is a tap from its field, and Save goes to the first error', async ({
  grower,
  page,
}) => {
  await grower.openForm({ 'Job ID': 'J-1' });
  for (const label of ['Address', 'Pesticide', 'Active constituent', 'Rate', 'Operator name']) {
    await page.keyboard.press('Enter');
    await expect(grower.field(label)).toBeFocused();
  }
  await grower.tap('Equipment is missing');
  await expect(grower.field('Equipment')).toBeFocused();
  await grower.tap('Save treatment');
  await expect(grower.field('Pesticide')).toBeFocused();

  await grower.tap('More details');
  await grower.fill({ ...CHECK_5_DETAILS, Notes: 'x'.repeat(2001) });
  await grower.tap('More details', 'Save treatment');
  await expect(grower.field('Notes')).toBeFocused();
  await expect(grower.text('Notes can be up to 2000 characters')).toBeInViewport();
  await grower.seesValues({ Notes: 'x'.repeat(2001) });
});

test('with the keyboard up on a phone, the field and its message stay in view', async ({
  grower,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await grower.openForm({ Rate: '12abc' });
  await page.setViewportSize({ width: 390, height: 450 });
  for (const part of [grower.field('Rate'), page.getByRole('alert')])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('a full disk keeps the form open with a message, until there is room', async ({
  grower,
  page,
}) => {
  await grower.openForm(CHECK_5_DETAILS);
  await page.evaluate(() => {
    window.realPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await grower.tap('Save treatment');
  await grower.sees('Not saved: this device’s storage may be full');
  await grower.seesValues(CHECK_5_DETAILS);

  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.realPut));
  await grower.saveTreatment();
  await page.reload();
  await expect(grower.heading('J-041')).toBeVisible();
});

for (const [timezoneId, localTime] of [
  ['Australia/Perth', '2027-01-07T06:00:00+08:00'],
  ['America/Los_Angeles', '2027-01-07T23:30:00-08:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, startsAt: Date.parse(localTime) });

    test(`today is the 7th at ${localTime}`, async ({ grower, account }) => {
      await grower.record();
      await expect
        .poll(() => account.rows('treatment'))
        .toMatchObject([
          { treatmentDate: TODAY, recordedAt: expect.stringContaining(localTime.slice(0, 14)) },
        ]);
    });
  });
}
