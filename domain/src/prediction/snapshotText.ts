import { formatList, formatNumber } from '../numbers';
import {
  NUMERIC_INPUTS,
  WEATHER_INPUTS,
  type InputName,
  type PredictionInputs,
  type SprayerSettings,
} from './inputs';
import type { PredictionSnapshot } from './snapshot';
import { formatInstant } from '../records/dates';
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

/** "200 L/ha · 8 km/h · nozzle 3 · 50 cm · adjuvant" */
export function describeSettings(settings: SprayerSettings): string {
  return [
    formatInput('volumeLHa', settings.volumeLHa),
    formatInput('speedKmh', settings.speedKmh),
    `nozzle ${settings.nozzleSize}`,
    formatInput('boomHeightCm', settings.boomHeightCm),
    settings.adjuvant ? 'adjuvant' : 'no adjuvant',
  ].join(' · ');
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

  const time = weatherAt === null ? '' : ` for ${formatInstant(weatherAt)}`;
  if (weatherSource === 'provider') return `Forecast${time}, wind at 10 m`;
  if (fetchedInputs.length === 0) return 'Entered by hand';
  const height = fetchedInputs.includes('windKmh') ? ' at 10 m' : '';
  return `Entered by hand, with forecast ${listInputs(fetchedInputs)}${height}${time}`;
}
