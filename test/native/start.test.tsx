import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';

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
  syncedRow,
  tap,
} from './app';
import { ipad } from './ipad';

test('signs in, predicts with fetched weather, saves, and has the record after a relaunch', async () => {
  await signIn();
  await sees('No treatments yet');
  await tap('New prediction', 'Fetch weather');
  await screen.findByDisplayValue('58');
  await fill({
    'Spray volume': '100',
    'Tractor speed': '7',
    Temperature: '25',
    Humidity: '50',
    Wind: '10',
  });
  await spinTo('Time of day', '2027-01-07T09:00');
  await pick('switch', 'Adjuvant');
  expect(screen.getByLabelText('Predicted coverage 13.0 %, fair')).toBeOnTheScreen();

  await tap('Save');
  await fill({ 'Job ID': 'J-041', Pesticide: 'Sample fungicide', Rate: '1.5' });
  await tap('Save treatment');
  await syncedRow({ jobId: 'J-041', rate: 1.5 });
  expect(server.calls.find(({ path }) => path === '/weather')).toMatchObject({
    authorization: 'Bearer sample-token',
  });

  await relaunch();
  expect(await button(/^J-041, Sample fungicide, .*predicted 13.0 %.*On time/)).toBeOnTheScreen();
});

test('the predictor ticks, takes a minus sign and draws each tool', async () => {
  await signIn();
  await tap('New prediction', 'Increase spray volume');
  expect([field('Spray volume').props.value, selectionAsync.mock.calls.length]).toEqual(['160', 1]);
  expect(StyleSheet.flatten((await button('Pin')).props.style)).toMatchObject({
    minHeight: 44,
    borderRadius: 12,
  });
  expect(field('Temperature').props.keyboardType).toBe('numbers-and-punctuation');
  for (const [tool, words] of [
    ['Reach a target', 'Least water'],
    ['Why this number', 'Dry air'],
    ['What if', 'Drag along the curve'],
  ]) {
    await pick('radio', tool);
    await sees(words);
  }
});

test('a locked keychain is no sign-out', async () => {
  await signIn();
  ipad.isLocked = true;
  await relaunch();
  await sees('Your records could not be opened');
  ipad.isLocked = false;
  await tap('Retry');
  await sees('No treatments yet');
});

test('a token left by an earlier install signs nobody in', async () => {
  await signIn();
  await AsyncStorage.clear();
  await relaunch();
  expect(await button('Sign in')).toBeOnTheScreen();
});

test('reachability is asked of our own server, and offline sign-in says so', async () => {
  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.calls[0];
  expect([reachabilityUrl.endsWith('/health'), await reachabilityTest({ status: 200 })]).toEqual([
    true,
    true,
  ]);

  await signIn();
  await pick('tab', 'Settings');
  await tap('Sign out');
  await button('Sign in');
  expect(ipad.keychain.size).toBe(0);
  const [notify] = NetInfo.addEventListener.mock.lastCall;
  act(() => notify({ isConnected: false }));
  await sees('Sign in needs a connection');
  act(() => notify({ isConnected: true, isInternetReachable: false }));
  expect(await button('Sign in')).toBeEnabled();
});
