import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { cardImage } from '../../dev/sample/cardImage';
import { seedSampleUser } from '../../dev/sample/seedSampleUser';

const SIZES = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  desktop: { width: 1600, height: 950 },
};

function tooSmallOrCutOff() {
  const controls = document.querySelectorAll(
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]',
  );
  return [...controls]
    .filter((control) => {
      const { width, height, left, right } = control.getBoundingClientRect();
      const isInHourStrip = /^\d\d:\d\d /.test(control.ariaLabel);
      return (
        width > 0 &&
        (Math.min(width, height) < 43.9 || (!isInHourStrip && (left < 0 || right > innerWidth)))
      );
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const [size, viewport] of Object.entries(SIZES)) {
  test.describe(size, () => {
    test.use({ viewport, reducedMotion: 'reduce' });

    test('every screen fits, has thumb-sized controls and no serious axe finding', async ({
      visitor: grower,
      page,
      server,
      account,
    }) => {
      test.slow();
      const check = async (screen) => {
        await page.screenshot({ path: `test-results/screens/${size}-${screen}.png` });
        const { violations } = await new AxeBuilder({ page })
          .options({ resultTypes: ['violations'] })
          .setLegacyMode()
          .analyze();
        const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(tooSmallOrCutOff), screen).toEqual([]);
      };
      const checkSheet = async (opener, screen) => {
        await grower.tap(opener);
        await check(screen);
        await grower.tap('Close');
      };

      server.parts.weather.mode = 'week';
      await seedSampleUser(server.parts, account.email);
      await grower.sees('Email');
      await check('sign-in');
      await grower.signIn(account.email);

      await grower.tap('New prediction');
      await check('predictor-first');
      await grower.tap('Sprayer set-ups');
      await check('setups');
      await grower.tap('Edit 24 m boom, fungicide');
      await check('setup-editor');
      await grower.tap('Back', 'Sprayer set-ups', /^24 m boom, fungicide\./, 'Fetch weather');
      await grower.sees('Best window');
      await check('predictor');
      await checkSheet(/^(Conditions suit|Spray with|Avoid)/, 'conditions');
      await checkSheet(/^Your cards suggest/, 'comparison');
      await grower.fill({ 'Spray volume': '300' });
      await checkSheet(/bar is too high/, 'nozzle');
      for (const tool of ['Best time', 'Reach a target', 'Why this number', 'What if']) {
        await grower.radio(tool).click();
        await grower
          .radio(tool)
          .evaluate((chip) =>
            chip.closest('[role=radiogroup]').parentElement.scrollIntoView({ block: 'end' }),
          );
        await check(tool.toLowerCase().replaceAll(' ', '-'));
      }

      await grower.tab('Treatments').click();
      await grower.row('J-014').click();
      await grower.sees('Keep until');
      await check('detail');
      await grower.tap('Add card');
      await check('card-editor');
      await grower.fill({ Location: 'Row 12 north' });
      await grower.tap('Save card', /^Row 12 north/);
      await check('capture');
      await grower.pickPhoto(
        await cardImage({ coveragePct: 18, stain: 'navy', tiltDeg: 3, width: 1200, height: 800 })
          .jpeg()
          .toBuffer(),
      );
      await expect(grower.button('Crop area')).toBeVisible();
      await check('crop');
      await grower.tap('Analyse');
      await expect(page.getByRole('img', { name: 'Droplet mask' })).toBeVisible();
      await check('result');
      await grower.tap('Accept', 'Repeat this job', 'Save');
      await grower.fill({ 'Operator name': '' });
      await check('form');
      await grower.tap('More details');
      await grower.fill({ Notes: 'Long text. '.repeat(200) });
      await check('form-more');
      await grower.tap('Back');
      await grower.tab('Treatments').click();
      await check('treatments');
      await grower.tab('Settings').click();
      await check('settings');
    });
  });
}
