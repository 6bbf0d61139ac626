import { getTimes } from 'suncalc';

import { THRESHOLDS } from './thresholds';
import type { Position } from '../records/card';
import { calendarDateOf, DAY_MS, momentOf } from '../records/dates';

export interface Daylight {
  sunrise: number;
  sunset: number;
}

/** The daylight of the day that holds `moment`: by the sun at a position, else by the clock. */
export function daylightAround(moment: number, position: Position | null): Daylight {
  if (position === null) {
    const { assumedSunrise, assumedSunset } = THRESHOLDS.inversion;
    const day = calendarDateOf(moment);
    return {
      sunrise: Number(momentOf(day, assumedSunrise)),
      sunset: Number(momentOf(day, assumedSunset)),
    };
  }
  const { sunrise, sunset, solarNoon, alwaysUp } = getTimes(
    new Date(moment),
    position.latitude,
    position.longitude,
  );
  const polarHalfDay = alwaysUp ? DAY_MS : 0;
  return {
    sunrise: Number(sunrise ?? Number(solarNoon) - polarHalfDay),
    sunset: Number(sunset ?? Number(solarNoon) + polarHalfDay),
  };
}
