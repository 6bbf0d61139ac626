import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import {
  button,
  field,
  fill,
  pick,
  relaunch,
  sees,
  server,
  signIn,
  spinTo,
  storeOnServer,
  syncedRow,
  tap,
} from './app';
import { aSetup } from '../helpers/rows';

const LEAST = { 'Job ID': 'J-9', Pesticide: 'Oil', Rate: '2' };
const lastFocused = () => TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];

async function openForm() {
  await signIn();
  await tap('New prediction', 'Save');
}

test('a repeat job takes four taps', async () => {
  storeOnServer({ jobId: 'J-041', batchNumber: 'B7' }, { volumeLHa: 220 });
  await signIn();
  await tap(/^J-041/);
  await tap('Repeat this job', 'Fetch weather');
  await screen.findByDisplayValue('58');
  await tap('Save', 'Save treatment');
  await syncedRow({ jobId: 'J-042', operatorName: 'Zoë Müller', rate: 290, batchNumber: null });
  await syncedRow({ volumeLHa: 220, weatherSource: 'provider' });
});

test('it suggests, fills from memory, queries an odd rate and plans the tanks of a mix', async () => {
  storeOnServer({ jobId: 'J-041' });
  server.push({ type: 'setup', row: aSetup() });
  await signIn();
  await tap('New prediction', 'Sprayer set-ups', /^24 m boom\./, 'Save', 'Enter the area');
  await fill({ Area: '40', Pesticide: 'fung' });
  await tap('Sample fungicide');
  await sees('4.35 L');
  await fill({ Rate: '2900' });
  await sees('10 times more');

  await tap('Add a product to the mix');
  await fill({ Pesticide: 'Wetter', Rate: '100' }, 1);
  await tap('Rate unit, L/ha');
  await pick('radio', 'mL/100 L');
  await sees('200 mL/ha at this volume');
  await tap('Save treatment');
  await syncedRow({
    jobId: 'J-042',
    extraProducts: [
      expect.objectContaining({ pesticide: 'Wetter', rate: 100, rateUnit: 'mL/100 L' }),
    ],
  });
});

test('a rate is read in every form that people type', async () => {
  await openForm();
  await tap('Enter the area');
  await fill({ Area: '1' });
  const readings = [
    ['1.5', '1.5 L'],
    ['.5', '500 mL'],
    ['1,5', '1.5 L'],
    ['0,005', '5 mL'],
    [' 1.5 ', '1.5 L'],
    ['1 500', '1,500 L'],
    ['1,500.5', '1,500.5 L'],
    ['−2', 'more than 0'],
    ['1.2.3', 'just a number'],
    ['1,500', 'Is that 1.5 or 1500?'],
    ['12abc', 'just a number'],
    ['', 'Enter a number'],
  ];
  for (const [Rate, words] of readings) {
    await fill({ Rate });
    await sees(words);
  }
});

test('Next moves on, Save goes to the first error, and the picker’s future date is refused', async () => {
  await openForm();
  await fill({ 'Job ID': 'J-9' });
  fireEvent(field('Job ID'), 'submitEditing');
  await waitFor(() => expect(lastFocused()).toBe('Address'));
  await tap('Save treatment');
  await waitFor(() => expect(lastFocused()).toBe('Pesticide'));

  await fill(LEAST);
  await spinTo('Treatment date', '2999-01-01T00:00');
  await sees('cannot be in the future');
  await spinTo('Treatment date', '2026-03-02T06:00');
  await tap('Save treatment');
  await syncedRow({ treatmentDate: '2026-03-02' });
});

test('a draft survives a killed app, a double tap makes one record, and saving it unchanged sends nothing', async () => {
  await openForm();
  await fill(LEAST);
  await relaunch('\\"rate\\":\\"2');
  await tap(/^Draft: J-9/);
  const save = await button('Save treatment');
  fireEvent.press(save);
  fireEvent.press(save);
  await sees('Synced');
  expect(server.rows.size).toBe(2);

  await tap('Edit details', 'Save treatment');
  await button('Add card');
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});
