import { formatNumber, roundTo } from '../numbers';
import { deltaT, type Air } from './deltaT';
import type { RainOutlook } from './forecastHours';
import { daylightAround } from './sun';
import { THRESHOLDS } from './thresholds';
import type { Position } from '../records/card';
import { HOUR_MS } from '../records/dates';

export interface Conditions extends Air {
  moment: number;
  position: Position | null;
  windKmh: number;
  /** A provider's wind is for 10 m; a typed wind is taken as measured on site. */
  isWindAt10m: boolean;
  gustKmh: number | null;
  rain: RainOutlook;
}

export type Verdict = 'suitable' | 'caution' | 'avoid';

export interface Finding {
  status: Verdict | 'unchecked';
  figure: string;
  reason: string;
}

function windNearGround({ windKmh, isWindAt10m }: Conditions): number {
  return isWindAt10m ? windKmh * THRESHOLDS.wind.shareAt2m : windKmh;
}

function judgeWind(conditions: Conditions): Finding {
  const { calmKmh, cautionKmh, avoidKmh } = THRESHOLDS.wind;
  const { windKmh, isWindAt10m } = conditions;
  const figure = `${formatNumber(windKmh)} km/h`;
  const [aloft, low] = isWindAt10m ? [' at 10 m', ' at 2 m'] : ['', ''];
  if (windKmh > avoidKmh)
    return {
      status: 'avoid',
      figure,
      reason: `Wind over ${avoidKmh} km/h${aloft}: spray will drift`,
    };
  if (windNearGround(conditions) < calmKmh) {
    return {
      status: 'avoid',
      figure,
      reason: `Wind under ${calmKmh} km/h${low}: fine drops hang in the air`,
    };
  }
  if (windKmh > cautionKmh)
    return {
      status: 'caution',
      figure,
      reason: `Wind over ${cautionKmh} km/h${aloft}: watch for drift`,
    };
  return { status: 'suitable', figure, reason: `Within ${calmKmh}–${cautionKmh} km/h${aloft}` };
}

function judgeGusts({ gustKmh }: Conditions): Finding {
  if (gustKmh === null)
    return { status: 'unchecked', figure: '–', reason: 'Gusts come only with fetched wind' };
  const { cautionKmh } = THRESHOLDS.gusts;
  const figure = `${formatNumber(gustKmh)} km/h`;
  return gustKmh > cautionKmh
    ? { status: 'caution', figure, reason: `Gusts over ${cautionKmh} km/h` }
    : { status: 'suitable', figure, reason: `No gusts over ${cautionKmh} km/h` };
}

function judgeDeltaT(air: Conditions): Finding {
  const { lowC, cautionC, avoidC } = THRESHOLDS.deltaT;
  const value = roundTo(deltaT(air), 1);
  const figure = `${value.toFixed(1)} °C`;
  if (value > avoidC)
    return {
      status: 'avoid',
      figure,
      reason: `Delta T over ${avoidC}: drops dry before they land`,
    };
  if (value > cautionC)
    return { status: 'caution', figure, reason: `Delta T over ${cautionC}: drops dry quickly` };
  if (value < lowC)
    return {
      status: 'caution',
      figure,
      reason: `Delta T under ${lowC}: fine drops last and drift`,
    };
  return { status: 'suitable', figure, reason: `Within ${lowC}–${cautionC} °C` };
}

function judgeHeat({ temperatureC }: Conditions): Finding {
  const { cautionC } = THRESHOLDS.temperature;
  const figure = `${formatNumber(temperatureC)} °C`;
  return temperatureC > cautionC
    ? { status: 'caution', figure, reason: `Over ${cautionC} °C: plants may be stressed` }
    : { status: 'suitable', figure, reason: `Not over ${cautionC} °C` };
}

function judgeInversion(conditions: Conditions): Finding {
  const { marginHours, mixingWindKmh } = THRESHOLDS.inversion;
  const { moment, position } = conditions;
  if (windNearGround(conditions) > mixingWindKmh) {
    return {
      status: 'suitable',
      figure: 'Unlikely',
      reason: `Wind over ${mixingWindKmh} km/h mixes the air`,
    };
  }
  const { sunrise, sunset } = daylightAround(moment, position);
  const margin = marginHours * HOUR_MS;
  const basis = position === null ? ' (by the clock, with no position)' : '';
  return moment >= sunrise + margin && moment < sunset - margin
    ? { status: 'suitable', figure: 'Unlikely', reason: `The sun is well up${basis}` }
    : {
        status: 'caution',
        figure: 'Possible',
        reason: `An inversion is possible${basis}: only a check on site can tell`,
      };
}

function judgeRain({ rain }: Conditions): Finding {
  switch (rain.kind) {
    case 'raining':
      return { status: 'avoid', figure: 'Raining', reason: 'Rain will wash the spray off' };
    case 'due':
      return {
        status: 'caution',
        figure: `In ${rain.inHours} h`,
        reason: `Rain is due within the ${rain.rainfastHours} h rainfast time`,
      };
    case 'dry':
      return {
        status: 'suitable',
        figure: 'None',
        reason: `No rain for ${rain.rainfastHours} h after`,
      };
    case 'unknown':
      return { status: 'unchecked', figure: '–', reason: 'No forecast covers the rainfast time' };
  }
}

export const FACTOR_JUDGES = {
  Wind: judgeWind,
  Gusts: judgeGusts,
  'Delta T': judgeDeltaT,
  Heat: judgeHeat,
  Inversion: judgeInversion,
  Rain: judgeRain,
} as const satisfies Record<string, (conditions: Conditions) => Finding>;
export type FactorName = keyof typeof FACTOR_JUDGES;
export const FACTOR_NAMES = Object.keys(FACTOR_JUDGES) as FactorName[];
