import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { button, field, fill, pick, sees, signIn, storeOnServer, tap } from './app';
import { ipad } from './ipad';
import { App } from '../../App';

async function emitForegroundEvent() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}

async function openCardEditor() {
  storeOnServer();
  await signIn();
  await tap(/^J-001/, 'Add card');
}

test('the GPS field returns after location is allowed in the system settings', async () => {
  ipad.location = 'denied';
  await openCardEditor();
  await sees('Location is turned off');
  ipad.location = 'granted';
  await emitForegroundEvent();
  expect(await button('Use GPS')).toBeOnTheScreen();
});

test('a GPS fix with 3 km accuracy is rejected', async () => {
  ipad.locationAccuracyM = 3000;
  await openCardEditor();
  await tap('Use GPS');
  await sees('The position is too rough');
});

test('a field error is announced to the screen reader', async () => {
  await signIn();
  await tap('New prediction');
  await fill({ Humidity: '120' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('100'),
  );
});

test('the VoiceOver increment action moves the what-if slider', async () => {
  await signIn();
  await tap('New prediction');
  await pick('radio', 'What if');
  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(field('Spray volume')).toHaveDisplayValue('160');
});

test('a stale offline state is corrected on resume if the server answers', async () => {
  render(<App />);
  const [emitNetInfoState] = NetInfo.addEventListener.mock.lastCall;
  act(() => emitNetInfoState({ isConnected: false }));
  await sees('Sign in needs a connection');
  await emitForegroundEvent();
  await waitFor(async () => expect(await button('Sign in')).toBeEnabled());
});
