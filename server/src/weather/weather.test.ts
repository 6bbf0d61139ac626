import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, beforeEach, expect, test } from 'vitest';

import { suiteServer } from '../../../test/helpers/suiteServer';
import { callsAs } from '../../../test/helpers/testServer';
import { buildApp } from '../app';
import { openMeteoProvider } from './openMeteo';

const NINE_AM = Date.parse('2027-01-07T01:00Z') / 1000;
const UNITS = {
  time: 'unixtime',
  temperature_2m: '°C',
  relative_humidity_2m: '%',
  wind_speed_10m: 'km/h',
  wind_gusts_10m: 'km/h',
  wind_direction_10m: '°',
  precipitation: 'mm',
  cloud_cover: '%',
  surface_pressure: 'hPa',
};
const VALUES = {
  time: NINE_AM,
  temperature_2m: 21.4,
  relative_humidity_2m: 58,
  wind_speed_10m: 72,
  wind_gusts_10m: 90,
  wind_direction_10m: 225,
  precipitation: 0,
  cloud_cover: 20,
  surface_pressure: 990.5,
};
const current = (values = {}, units = {}) =>
  JSON.stringify({ current_units: { ...UNITS, ...units }, current: { ...VALUES, ...values } });

let answer, asked;
const provider = createServer((request, response) => {
  asked.push(new URL(request.url, 'http://localhost'));
  if (answer) response.writeHead(answer.status ?? 200).end(answer.body);
}).listen(0, '127.0.0.1');
await once(provider, 'listening');
afterAll(() => void provider.close().closeAllConnections());

const url = `http://127.0.0.1:${provider.address().port}/`;
const server = await suiteServer({ weather: openMeteoProvider({ url, apiKey: 'the-key' }) });
const grower = await server.account();

// Each test asks about a place of its own, so that none is answered from another's cache.
let lon = 100;
const get = (path = '/weather', lat = -31.95224) =>
  grower.call('GET', `${path}?lat=${lat}&lon=${lon}`);
beforeEach(() => {
  [answer, asked] = [{ body: current() }, []];
  lon += 1;
});

test('gives the reading unclamped, with its time and credit, and sends only a rough position', async () => {
  expect((await get()).json()).toEqual({
    time: '2027-01-07T01:00:00.000Z',
    temperatureC: 21.4,
    humidityPct: 58,
    windKmh: 72,
    windDirectionDeg: 225,
    gustKmh: 90,
    rainMm: 0,
    cloudCoverPct: 20,
    pressureHpa: 990.5,
    credit: { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
  });
  expect(asked[0].pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(asked[0].searchParams)).toMatchObject({
    latitude: '-31.95',
    timeformat: 'unixtime',
    timezone: 'GMT',
    apikey: 'the-key',
  });
});

test('simultaneous and later requests for one place share a call', async () => {
  const replies = [...(await Promise.all([get(), get('/weather', -31.951), get()])), await get()];
  expect([replies.map((reply) => reply.statusCode), asked.length]).toEqual([
    [200, 200, 200, 200],
    1,
  ]);
});

test.each([
  ['a null', { body: current({ relative_humidity_2m: null }) }],
  ['text for a number', { body: current({ temperature_2m: '21' }) }],
  ['Fahrenheit', { body: current({}, { temperature_2m: '°F' }) }],
  ['metres a second', { body: current({}, { wind_speed_10m: 'm/s' }) }],
  ['a local time', { body: current({ time: '2027-01-07T09:00' }, { time: 'iso8601' }) }],
  ['a 429', { status: 429, body: '{"error":true,"reason":"Limit exceeded"}' }],
  ['a 200 that is not JSON', { body: 'Unexpected error while streaming data' }],
])('%s never becomes a number, and is not remembered', async (_, failure) => {
  answer = failure;
  expect((await get()).json()).toEqual({
    error: 'weather_unavailable',
    message: expect.any(String),
  });
  answer = { body: current() };
  expect((await get()).statusCode).toBe(200);
});

test('an extra that is null or in another unit is unknown', async () => {
  answer = { body: current({ wind_gusts_10m: null }, { precipitation: 'inch' }) };
  expect((await get()).json()).toMatchObject({ temperatureC: 21.4, gustKmh: null, rainMm: null });
});

test('a provider that never answers times out', async () => {
  answer = null;
  await expect(
    openMeteoProvider({ url, timeoutMs: 20 }).current({ latitude: 0, longitude: 0 }),
  ).rejects.toThrow(/timeout/);
});

test('hours take rain and gusts from the next stamp, and one with a null is left out', async () => {
  const hourly = {
    time: [0, 1, 2].map((hour) => NINE_AM + hour * 3600),
    temperature_2m: [20, null, 22],
    relative_humidity_2m: [60, 60, 60],
    wind_speed_10m: [8, 8, 8],
    precipitation: [9, 1.5, 0],
    wind_gusts_10m: [99, 15, 12],
  };
  answer = { body: JSON.stringify({ hourly_units: UNITS, hourly }) };
  expect((await get('/weather/hourly')).json().hours).toMatchObject([
    { time: '2027-01-07T01:00:00.000Z', rainMm: 1.5, gustKmh: 15 },
    { time: '2027-01-07T03:00:00.000Z', rainMm: null, gustKmh: null },
  ]);
  expect(asked.at(-1).search).toContain('past_hours=168&forecast_hours=73');
});

test.each(['lat=91&lon=0', 'lat=&lon=', 'lat=abc&lon=1', 'lat=1'])(
  '%s is refused',
  async (query) => {
    expect((await grower.call('GET', `/weather?${query}`)).statusCode).toBe(400);
  },
);

test('one account’s calls are limited', async () => {
  const keen = await server.account();
  const replies = await Promise.all(
    Array.from({ length: 301 }, () => keen.call('GET', '/weather?lat=1&lon=1')),
  );
  expect(replies.find((reply) => reply.statusCode === 429).json().message).toContain(
    '300 calls a minute',
  );
  expect((await get()).statusCode).toBe(200);
});

test('with no provider set, the answer is 503', async () => {
  const app = await buildApp({ ...server.parts, weather: null });
  expect((await callsAs(app, grower).call('GET', '/weather?lat=1&lon=1')).statusCode).toBe(503);
});
