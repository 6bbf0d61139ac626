import { FACTOR_NAMES, type FactorName } from './factors';
import { rainOutlook, type ForecastHour } from './forecastHours';
import { assessConditions, type Assessment } from './verdict';
import { FORECAST_SPAN } from '../api/weather';
import type { PredictionInputs, SprayerSettings } from '../prediction/inputs';
import { shownPct, type CoverageModel } from '../prediction/model';
import type { Position } from '../records/card';
import { calendarDateOf, clockTimeOf, HOUR_MS } from '../records/dates';

export interface AssessedHour {
  weather: ForecastHour;
  date: string;
  timeOfDay: string;
  assessment: Assessment;
}

export interface RatedHour extends AssessedHour {
  coveragePct: number;
}

export interface SprayWindow {
  hours: RatedHour[];
  first: RatedHour;
  endsAt: number;
  peakPct: number;
}

// A window is ranked by its best few hours, so one good hour does not beat a working morning.
const HOURS_THAT_RANK = 3;

/** The verdicts do not depend on the sprayer, so they outlast any change to its settings. */
export function assessComingHours(
  hours: readonly ForecastHour[],
  position: Position,
  now: number,
  rainfastHours: number,
): AssessedHour[] {
  const coming = hours.filter(({ startsAt }) => startsAt + HOUR_MS > now);
  return coming.slice(0, FORECAST_SPAN.comingHours).map((weather) => ({
    weather,
    date: calendarDateOf(weather.startsAt),
    timeOfDay: clockTimeOf(weather.startsAt),
    assessment: assessConditions({
      ...weather,
      moment: weather.startsAt,
      position,
      isWindAt10m: true,
      rain: rainOutlook(coming, weather.startsAt, rainfastHours),
    }),
  }));
}

export function rateHours(
  model: CoverageModel,
  settings: SprayerSettings,
  hours: readonly AssessedHour[],
): RatedHour[] {
  return hours.map((hour) => {
    const { temperatureC, humidityPct, windKmh } = hour.weather;
    const inputs: PredictionInputs = {
      ...settings,
      timeOfDay: hour.timeOfDay,
      temperatureC,
      humidityPct,
      windKmh,
    };
    return { ...hour, coveragePct: shownPct(model, inputs) };
  });
}

function rankingScore({ hours }: SprayWindow): number {
  return hours
    .map((hour) => hour.coveragePct)
    .sort((a, b) => b - a)
    .slice(0, HOURS_THAT_RANK)
    .reduce((sum, coveragePct) => sum + coveragePct);
}

/** Unbroken runs of suitable hours, best first; the earlier of two equals leads. */
export function sprayWindows(hours: readonly RatedHour[]): SprayWindow[] {
  const windows: SprayWindow[] = [];
  for (const hour of hours.filter(({ assessment }) => assessment.verdict === 'suitable')) {
    const { startsAt } = hour.weather;
    if (windows.at(-1)?.endsAt !== startsAt)
      windows.push({ hours: [], first: hour, endsAt: startsAt, peakPct: 0 });
    const open = windows.at(-1)!;
    open.hours.push(hour);
    open.endsAt += HOUR_MS;
    open.peakPct = Math.max(open.peakPct, hour.coveragePct);
  }
  return windows.sort((a, b) => rankingScore(b) - rankingScore(a));
}

/** What spoils the hours, and how many of them, commonest first. */
export function commonestCauses(
  hours: readonly AssessedHour[],
): { name: FactorName; hourCount: number }[] {
  return FACTOR_NAMES.map((name) => ({
    name,
    hourCount: hours.filter(({ assessment }) => assessment.causes.includes(name)).length,
  }))
    .filter(({ hourCount }) => hourCount > 0)
    .sort((a, b) => b.hourCount - a.hourCount);
}
