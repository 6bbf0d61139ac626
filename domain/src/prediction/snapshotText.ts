import { formatList, formatNumber } from '../numbers';
import {
  NUMERIC_INPUTS,
  SETTING_NAMES,
  WEATHER_INPUTS,
  type InputName,
  type PredictionInputs,
  type SettingName,
  type SprayerSettings,
} from './inputs';
import type { PredictionSnapshot } from './snapshot';
import { formatInstant, parseWallClockMs } from '../records/dates';
import { compassPoint } from '../weather/compass';

export function inputLabel(name: InputName): string {
  if (name === 'nozzleSize') return 'Nozzle size';
  if (name === 'adjuvant') return 'Adjuvant';
  if (name === 'timeOfDay') return 'Time of day';
  return NUMERIC_INPUTS[name].label;
}

/** One input's value with its unit: "200 L/ha", "Yes", "09:00". */
export function formatInput(name: InputName, value: PredictionInputs[InputName]): string {
  if (name === 'adjuvant') return value ? 'Yes' : 'No';
  if (name === 'nozzleSize' || name === 'timeOfDay') return String(value);
  return `${formatNumber(Number(value), 3)} ${NUMERIC_INPUTS[name].unit}`;
}

function describeSetting(settings: SprayerSettings, name: SettingName): string {
  if (name === 'adjuvant') return settings.adjuvant ? 'adjuvant' : 'no adjuvant';
  return name === 'nozzleSize'
    ? `nozzle ${settings.nozzleSize}`
    : formatInput(name, settings[name]);
}

/** "200 L/ha · 8 km/h · nozzle 3 · 50 cm · adjuvant" */
export function describeSettings(settings: SprayerSettings): string {
  return SETTING_NAMES.map((name) => describeSetting(settings, name)).join(' · ');
}

/** Only what differs: "10 km/h and nozzle 4". Empty when nothing does. */
export function describeChange(from: SprayerSettings, change: Partial<SprayerSettings>): string {
  const to = { ...from, ...change };
  return formatList(
    SETTING_NAMES.filter((name) => to[name] !== from[name]).map((name) =>
      describeSetting(to, name),
    ),
  );
}

/** "21 °C · 58 % · 9 km/h SW". Show describeWeatherOrigin beside it. */
export function describeWeather(snapshot: PredictionSnapshot): string {
  const values = WEATHER_INPUTS.map((name) => formatInput(name, snapshot[name])).join(' · ');
  const { windDirectionDeg } = snapshot;
  return windDirectionDeg === null ? values : `${values} ${compassPoint(windDirectionDeg)}`;
}

/** "temperature and wind" */
export function listInputs(names: readonly InputName[]): string {
  return formatList(names.map((name) => inputLabel(name).toLowerCase()));
}

export type WeatherOrigin = Pick<
  PredictionSnapshot,
  'weatherSource' | 'typicalInputs' | 'fetchedInputs' | 'weatherAt'
>;

/** Where a record's weather came from. It goes wherever that weather is shown. */
export function describeWeatherOrigin(origin: WeatherOrigin): string {
  const { weatherSource, typicalInputs, fetchedInputs, weatherAt } = origin;
  if (typicalInputs.length === WEATHER_INPUTS.length) return 'Typical values, not measured';
  if (typicalInputs.length > 0)
    return `Typical values for ${listInputs(typicalInputs)}, not measured`;

  const time = weatherAt === null ? '' : ` for ${formatInstant(parseWallClockMs(weatherAt))}`;
  if (weatherSource === 'provider') return `Forecast${time}, wind at 10 m`;
  if (fetchedInputs.length === 0) return 'Entered by hand';
  const height = fetchedInputs.includes('windKmh') ? ' at 10 m' : '';
  return `Entered by hand, with forecast ${listInputs(fetchedInputs)}${height}${time}`;
}
