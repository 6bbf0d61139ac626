import 'react-native-gesture-handler/jestSetup';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { configure } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

import { ipad } from './ipad';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/page.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('expo-secure-store', () => jest.requireActual('./ipad').secureStore);
jest.mock('expo-location', () => jest.requireActual('./ipad').location);
jest.mock('expo-file-system', () => jest.requireActual('./ipad').fileSystem);
jest.mock('expo-image-picker', () => jest.requireActual('./ipad').imagePicker);
jest.mock('expo-image-manipulator', () => jest.requireActual('./ipad').imageManipulator);

configure({ asyncUtilTimeout: 20_000 });

// Sync and storage update the screen in their own time, outside act(). Any other error fails the test.
const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
afterEach(() =>
  expect(errors.mock.calls.splice(0).filter(([message]) => !/act\(\.\.\.\)/.test(message))).toEqual(
    [],
  ),
);

// There is no native XMLHttpRequest here, so calls reach the in-memory server through Node.
axios.defaults.adapter = async (config) => {
  const isUpload = config.data instanceof FormData;
  if (isUpload) ipad.uploads.push(...config.data.getParts());
  const reply = await new Promise((resolve, reject) =>
    request(
      ipad.serverUrl + axios.getUri(config),
      { method: config.method, headers: config.headers.toJSON(), agent: false },
      resolve,
    )
      .on('error', reject)
      .end(isUpload ? '' : config.data),
  );
  const response = {
    status: reply.statusCode,
    headers: reply.headers,
    data: await text(reply),
    config,
  };
  if (!config.validateStatus(response.status))
    throw new AxiosError('Refused', undefined, config, null, response);
  return response;
};
