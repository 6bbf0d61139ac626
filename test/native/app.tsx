import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ipad } from './ipad';
import { App } from '../../App';
import { SAMPLE_USER, startMemoryServer } from '../helpers/memorySyncServer';
import { aRecord, changesOf } from '../helpers/rows';

export let server;

beforeEach(async () => {
  server = await startMemoryServer();
  ipad.reset();
  ipad.serverUrl = server.url;
  await AsyncStorage.clear();
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });
});
afterEach(() => void server.stop());

export const button = (name) => screen.findByRole('button', { name });
export const field = (label, index = 0) => screen.getAllByLabelText(label)[index];
export const sees = async (words) =>
  expect(await screen.findAllByText(words, { exact: false })).not.toEqual([]);

export async function tap(...names) {
  for (const name of names) await pick('button', name);
}

export async function pick(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function fill(values, index = 0) {
  for (const [label, value] of Object.entries(values)) {
    const input = await waitFor(() => field(label, index));
    await act(async () => {
      fireEvent(input, 'focus');
      fireEvent.changeText(input, value);
    });
  }
}

/** Opens the native date or time picker, and spins it to a local time. */
export async function spinTo(label, localTime) {
  await tap(new RegExp(`^${label}, `));
  const picker = screen.UNSAFE_root.findByType('RNDateTimePicker');
  fireEvent(picker, 'change', { nativeEvent: { timestamp: Number(new Date(localTime)) } });
  await tap('Done');
}

export function storeOnServer(...[details, ...rest]) {
  const record = aRecord({ userId: SAMPLE_USER.id, ...details }, ...rest);
  changesOf(record).forEach(server.push);
  return record;
}

export async function signIn() {
  render(<App />);
  await fill({ Email: SAMPLE_USER.authSubject });
  await tap('Sign in');
  await fill({ Code: '12345678' });
  await tap('Continue');
  await button('New prediction');
  await waitFor(() => expect(screen.queryByText('Fetching your records')).toBeNull());
}

/** Kills the app once `words` have reached the disk, and launches it again. */
export async function relaunch(words = '') {
  await waitFor(async () =>
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(
      words,
    ),
  );
  screen.unmount();
  render(<App />);
}

export const syncedRow = (fields) =>
  waitFor(() => expect([...server.rows.values()]).toContainEqual(expect.objectContaining(fields)));
