import {
  calendarDateOf,
  clockTimeOf,
  decimalText,
  FIRST_RUN_SETTINGS,
  momentOf,
  NUMERIC_INPUTS,
  parseQuantity,
  predictionInputsSchema,
  SETTING_NAMES,
  settingsOf,
  TYPICAL_WEATHER,
  weatherCreditSchema,
  weatherReadingSchema,
  type NumericInput,
  type PredictionInputs,
  type SprayerSettings,
  type WeatherInput,
} from '@mistmark/domain';
import { z } from 'zod';

const NUMERIC_NAMES = Object.keys(NUMERIC_INPUTS) as NumericInput[];

const originSchema = z.enum(['typical', 'typed', 'fetched']);
export type Origin = z.infer<typeof originSchema>;

const fetchedSchema = z.object({
  reading: weatherReadingSchema,
  fetchedAt: z.number().nullable(),
  credit: weatherCreditSchema.nullable(),
});
export type FetchedWeather = z.infer<typeof fetchedSchema>;

const entriesSchema = predictionInputsSchema.pick({ nozzleSize: true, adjuvant: true }).extend({
  /** Each number exactly as it stands in its field. */
  text: z.record(z.enum(NUMERIC_NAMES), z.string()),
  setupId: z.string().nullable(),
  /** Null follows the clock. */
  timeOfDay: z.string().nullable(),
  /** Null is today. */
  sprayDate: z.string().nullable(),
  origins: z.object({
    temperatureC: originSchema,
    humidityPct: originSchema,
    windKmh: originSchema,
  }),
  fetched: fetchedSchema.nullable(),
  windDirectionDeg: z.number().nullable(),
  /** Once an hour has been chosen from the forecast, the weather keeps in step with the time. */
  followsForecast: z.boolean(),
});
export type PlanEntries = z.infer<typeof entriesSchema>;

/** What stands in the predictor. */
export const planSchema = entriesSchema.extend({
  /** The day on which the time and weather were entered. */
  day: z.string(),
  /** Counts changes by hand, so that a fetch can tell when one happened while it was under way. */
  weatherEdits: z.number(),
  pinned: entriesSchema.nullable(),
});
export type Plan = z.infer<typeof planSchema>;

export function entriesOf({ day, weatherEdits, pinned, ...entries }: Plan): PlanEntries {
  return entries;
}

export function textOf(values: Partial<Record<NumericInput, number>>): Partial<Plan['text']> {
  return Object.fromEntries(
    NUMERIC_NAMES.flatMap((name) =>
      values[name] === undefined ? [] : [[name, decimalText(values[name])]],
    ),
  );
}

export function allOrigins(origin: Origin): Record<WeatherInput, Origin> {
  return { temperatureC: origin, humidityPct: origin, windKmh: origin };
}

export const START_OF_DAY = {
  timeOfDay: null,
  sprayDate: null,
  origins: allOrigins('typical'),
  fetched: null,
  windDirectionDeg: null,
  followsForecast: false,
  pinned: null,
} satisfies Partial<Plan>;

export const FIRST_PLAN: Plan = {
  ...START_OF_DAY,
  text: textOf({ ...FIRST_RUN_SETTINGS, ...TYPICAL_WEATHER }) as Plan['text'],
  nozzleSize: FIRST_RUN_SETTINGS.nozzleSize,
  adjuvant: FIRST_RUN_SETTINGS.adjuvant,
  setupId: null,
  day: '',
  weatherEdits: 0,
};

export interface ReadPlan {
  /** Null while any input is empty or out of range. */
  inputs: PredictionInputs | null;
  settings: SprayerSettings | null;
  errors: Partial<Record<NumericInput, string>>;
  date: string;
  timeOfDay: string;
  moment: number;
}

export function readPlan(plan: PlanEntries, now: number): ReadPlan {
  const [date, timeOfDay] = [
    plan.sprayDate ?? calendarDateOf(now),
    plan.timeOfDay ?? clockTimeOf(now),
  ];
  const inputs = {
    nozzleSize: plan.nozzleSize,
    adjuvant: plan.adjuvant,
    timeOfDay,
  } as PredictionInputs;
  const errors: ReadPlan['errors'] = {};
  for (const name of NUMERIC_NAMES) {
    const parsed = parseQuantity(NUMERIC_INPUTS[name], plan.text[name]);
    if (parsed.ok) inputs[name] = parsed.value;
    else errors[name] = parsed.reason;
  }
  return {
    inputs: Object.keys(errors).length === 0 ? inputs : null,
    settings: SETTING_NAMES.some((name) => name in errors) ? null : settingsOf(inputs),
    errors,
    date,
    timeOfDay,
    moment: Number(momentOf(date, timeOfDay)),
  };
}
