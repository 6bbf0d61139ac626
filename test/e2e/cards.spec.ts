import sharp from 'sharp';

import { cardOnSoil, cardPhoto, cropTo, figureOf, openPlacedCard } from './cropping';
import { expect, test } from './fixtures';

test('a card takes a GPS position, and can be edited and removed', async ({ grower }) => {
  await grower.record();
  await grower.tap('Add card', 'Save card');
  await grower.sees('Location is needed');
  await grower.fill({ Location: 'Row 3' });
  await grower.tap('Use GPS');
  await grower.sees('31.65321° S, 116.66612° E');
  await grower.tap('Save card', 'Edit card Row 3');
  await grower.fill({ Comments: 'Knee high' });
  await grower.tap('Save card');
  await grower.sees('31.65321° S, 116.66612° E · Knee high');
  await grower.tap('Edit card Row 3', 'Remove card', 'Remove');
  await grower.sees('Add each water-sensitive card');
});

test('permission not yet asked for is not denial, and a slow fix never blocks Save', async ({
  grower,
  page,
  context,
}) => {
  await context.clearPermissions();
  await page.evaluate(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await grower.record();
  await grower.tap('Add card', 'Use GPS');
  await grower.fill({ Location: 'Row 3' });
  await grower.tap('Save card');
  await expect(grower.button('Row 3, awaiting photo')).toBeVisible();
});

test('a card is measured offline, and its photo reaches a second device', async ({
  visitor: grower,
  account,
  context,
  page,
  secondDevice,
}) => {
  await openPlacedCard(grower, account);
  await context.setOffline(true);
  await grower.pickPhoto(await cardPhoto({ coveragePct: 17, stain: 'black' }));
  await grower.tap('Analyse');
  for (const share of ['Blue stains 0.0 %', 'Dark stains 17.0 %']) await grower.sees(share);
  await grower.toggle('Show droplet mask').click();
  await expect(page.getByRole('img', { name: 'Droplet mask' })).toBeHidden();
  await grower.tap('Accept');
  await expect(
    page.getByRole('img', { name: 'Row 12 north: predicted 10.0 %, actual 17.0 %' }),
  ).toBeVisible();
  await grower.tap('Back');
  await grower.sees('1 record and 1 photo still to sync');

  await context.setOffline(false);
  await expect(grower.row('J-001')).toHaveAccessibleName(/actual mean 17.0 %.*Synced/);
  const other = await secondDevice();
  await other.row('J-001').click();
  await other.tap('Row 12 north, 17.0 % · +7.0 points');
  await expect(other.page.getByRole('img', { name: 'The card’s photo' })).toHaveJSProperty(
    'naturalWidth',
    600,
  );
});

test('a photo survives a restart, and Retake leaves an accepted result in place', async ({
  visitor: grower,
  account,
  page,
}) => {
  await openPlacedCard(grower, account);
  await grower.pickPhoto(await cardPhoto({ coveragePct: 30 }));
  await expect(grower.button('Analyse')).toBeVisible();
  await page.reload();
  await grower.tap('Crop this photo', 'Analyse', 'Accept');
  const accepted = await figureOf(grower, 'Actual mean');
  expect(accepted).toBeCloseTo(30, 0);
  await grower.tap(/^Row 12 north, /);

  await grower.pickPhoto(await cardPhoto({ coveragePct: 5 }));
  await grower.tap('Analyse');
  expect(await figureOf(grower, 'Actual')).toBeCloseTo(5, 0);
  await grower.tap('Retake', 'Back');
  expect(await figureOf(grower, 'Actual mean')).toBe(accepted);
});

test('a rotated 48-megapixel photo crops where the grower pointed', async ({
  visitor: grower,
  account,
}) => {
  const area = { left: 600, top: 5000, width: 3000, height: 2000 };
  const upright = await cardOnSoil(40, { width: 6000, height: 8000 }, area);
  await openPlacedCard(grower, account);
  await grower.pickPhoto(
    await sharp(upright).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  await grower.sees('6000 × 8000 px');
  await cropTo(grower, 6000, area);
  await grower.tap('Analyse');
  expect(Math.abs((await figureOf(grower, 'Actual')) - 40)).toBeLessThanOrEqual(2);
});

test('the crop moves by keyboard, and a crop that is mostly soil warns but can be accepted', async ({
  visitor: grower,
  account,
}) => {
  await openPlacedCard(grower, account);
  await grower.pickPhoto(
    await cardOnSoil(
      20,
      { width: 1000, height: 800 },
      { left: 300, top: 300, width: 300, height: 200 },
    ),
  );
  await grower.button('Bottom right corner').press('Shift+ArrowLeft');
  await grower.button('Top left corner').press('ArrowDown');
  await grower.sees('900 × 790 px');
  await grower.tap('Analyse');
  await grower.sees('card may not be in frame');
  await grower.tap('Accept');
  await expect(grower.button(/^Row 12 north, \d/)).toBeVisible();
});

for (const file of [
  { name: 'card.jpg', mimeType: 'image/jpeg' },
  { name: 'notes.txt', mimeType: 'text/plain' },
]) {
  test(`text in ${file.name} gets a message and leaves the card as it was`, async ({
    visitor: grower,
    account,
  }) => {
    await openPlacedCard(grower, account);
    await grower.pickPhoto(Buffer.from('Not a picture'), file);
    await grower.sees('That file is not a photo');
    await grower.tap('Back');
    await expect(grower.button('Row 12 north, awaiting photo')).toBeVisible();
  });
}
