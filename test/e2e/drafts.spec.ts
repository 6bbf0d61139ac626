import { expect, test } from './fixtures';

test('a draft past its deadline is marked overdue in the list', async ({ grower }) => {
  await grower.openForm({ 'Treatment date': '2027-01-04' });
  await grower.tap('Back');
  await grower.tab('Treatments').click();
  await grower.sees('not yet a record, was due yesterday');
});

test('Fetch weather in a draft loads the weather for the time of spraying', async ({
  grower,
  server,
}) => {
  server.parts.weather.mode = 'week';
  await grower.openForm({ 'Treatment date': '2027-01-06' });
  await grower.tap('Change settings and weather', 'Fetch weather');
  await grower.sees('Forecast for 09:00 yesterday');
});

test('the settings of a saved record do not offer Best time', async ({ grower }) => {
  await grower.record();
  await grower.tap('Edit settings');
  await expect(grower.radio('Why this number')).toBeChecked();
  await expect(grower.radio('Best time')).toBeHidden();
});
