import { expect } from '@playwright/test';

export const CHECK_2_INPUTS = {
  'Spray volume': '100',
  'Tractor speed': '7',
  'Boom height': '50',
  Temperature: '25',
  Humidity: '50',
  Wind: '10',
  'Time of day': '09:00',
};
export const CHECK_5_DETAILS = { 'Job ID': 'J-041', Pesticide: 'Sample fungicide', Rate: '1.5' };

/** What a grower can see and do, by the names on the screen. */
export function growerAt(page, server) {
  const named = (role) => (name) => page.getByRole(role, { name, exact: true });
  const [button, radio, tab, heading, group] = ['button', 'radio', 'tab', 'heading', 'group'].map(
    named,
  );
  const field = (label, within = page) =>
    within
      .getByLabel(label, { exact: true })
      .and(page.locator('input, textarea'))
      .filter({ visible: true });
  const text = (words) => page.getByText(words).filter({ visible: true });

  const grower = {
    page,
    button,
    radio,
    tab,
    heading,
    group,
    field,
    text,
    toggle: named('switch'),
    gauge: page.getByRole('img', { name: /^Predicted coverage/ }),
    row: (jobId) => button(new RegExp(`^${jobId}, `)),
    sees: (words) => expect(text(words).first()).toBeVisible(),
    seesCoverage: (reading) =>
      expect(grower.gauge).toHaveAccessibleName(`Predicted coverage ${reading}`),
    async seesValues(values, within = page) {
      for (const [label, value] of Object.entries(values))
        await expect(field(label, within)).toHaveValue(value);
    },
    async tap(...names) {
      for (const name of names) await button(name).click();
    },
    async fill(values, within = page) {
      for (const [label, value] of Object.entries(values)) await field(label, within).fill(value);
    },
    async choose(label, option, within = page) {
      await within.getByRole('button', { name: new RegExp(`^${label}, `) }).click();
      await radio(option).click();
    },
    async signIn(email) {
      await grower.fill({ Email: email });
      await grower.tap('Sign in');
      await expect(field('Code')).toBeVisible();
      await grower.fill({ Code: server.codes.get(email) });
      await grower.tap('Continue');
      await expect(heading('Treatments')).toBeVisible();
      await expect(text('Fetching your records')).toBeHidden();
    },
    async predict(inputs = {}) {
      await tab('Predictor').click();
      await grower.fill({ ...CHECK_2_INPUTS, ...inputs });
    },
    async openForm(details = {}) {
      await grower.predict();
      await grower.tap('Save');
      await grower.fill(details);
    },
    async record(details = {}) {
      await grower.openForm({ ...CHECK_5_DETAILS, ...details });
      await grower.saveTreatment();
    },
    async saveTreatment() {
      await grower.tap('Save treatment');
      await expect(button('Add card')).toBeVisible();
    },
    async syncNow() {
      await tab('Settings').click();
      await expect(button('Sync now')).toHaveAttribute('aria-busy', 'false');
      await Promise.all([page.waitForResponse(/sync\/pull/), grower.tap('Sync now')]);
      await expect(button('Sync now')).toHaveAttribute('aria-busy', 'false');
      await tab('Treatments').click();
    },
    async pickPhoto(
      buffer,
      { from = 'Choose from library', name = 'card.jpg', mimeType = 'image/jpeg' } = {},
    ) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), grower.tap(from)]);
      await chooser.setFiles({ name, mimeType, buffer });
    },
    async drag(from, to) {
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(to.x, to.y, { steps: 8 });
      await page.mouse.up();
    },
    /** Everything that the website holds in its store, as text. */
    stored: () =>
      page.evaluate(
        () =>
          new Promise((resolve) => {
            indexedDB.open('mistmark').onsuccess = ({ target: { result: database } }) => {
              database.transaction('state').objectStore('state').getAll().onsuccess = ({
                target,
              }) => resolve(target.result.join());
            };
          }),
      ),
    /** Reloads once a draft or setting has reached the disk, as it has long before a person could. */
    async reloadOnceStored(words) {
      await expect.poll(grower.stored).toContain(words);
      await page.reload();
    },
  };
  return grower;
}
