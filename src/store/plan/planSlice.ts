import {
  calendarDateOf,
  clockTimeOf,
  decimalText,
  instantWithOffset,
  parseDecimal,
  settingsOf,
  stepFrom,
  TYPICAL_WEATHER,
  WEATHER_INPUTS,
  type NumericInput,
  type SprayerSettings,
  type WeatherInput,
} from '@mistmark/domain';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import {
  entriesOf,
  FIRST_PLAN,
  START_OF_DAY,
  textOf,
  type FetchedWeather,
  type Plan,
} from './plan';

function enterText(plan: Plan, name: NumericInput, text: string): void {
  plan.text[name] = text;
  if (!(name in plan.origins)) return;
  plan.origins[name as WeatherInput] = 'typed';
  plan.weatherEdits += 1;
  // With no fetched input the snapshot has no weatherAt, so a fetched direction would be saved as manual.
  const hasFetchedInput = Object.values(plan.origins).includes('fetched');
  if (plan.fetched && !hasFetchedInput) plan.windDirectionDeg = null;
}

function applySettings(plan: Plan, settings: Partial<SprayerSettings>): void {
  Object.assign(plan.text, textOf(settings));
  plan.nozzleSize = settings.nozzleSize ?? plan.nozzleSize;
  plan.adjuvant = settings.adjuvant ?? plan.adjuvant;
}

function applyWeather(
  plan: Plan,
  fetched: FetchedWeather,
  names: readonly WeatherInput[] = WEATHER_INPUTS,
): void {
  for (const name of names) {
    plan.text[name] = decimalText(fetched.reading[name]);
    plan.origins[name] = 'fetched';
  }
  if (names.includes('windKmh')) plan.windDirectionDeg = fetched.reading.windDirectionDeg;
  const time = instantWithOffset(Date.parse(fetched.reading.time));
  plan.fetched = { ...fetched, reading: { ...fetched.reading, time } };
}

export const planSlice = createSlice({
  name: 'plan',
  initialState: FIRST_PLAN,
  reducers: {
    /** Keeps the sprayer's settings. The time and weather start afresh. */
    dayBegan(plan, { payload: day }: PayloadAction<string>) {
      Object.assign(plan, START_OF_DAY, { day });
      Object.assign(plan.text, textOf(TYPICAL_WEATHER));
    },
    typed(plan, { payload }: PayloadAction<{ name: NumericInput; text: string }>) {
      enterText(plan, payload.name, payload.text);
    },
    stepped(
      plan,
      { payload: { name, direction } }: PayloadAction<{ name: NumericInput; direction: 1 | -1 }>,
    ) {
      const parsed = parseDecimal(plan.text[name]);
      enterText(
        plan,
        name,
        parsed.ok ? decimalText(stepFrom(name, parsed.value, direction)) : FIRST_PLAN.text[name],
      );
    },
    settingsApplied(plan, { payload }: PayloadAction<Partial<SprayerSettings>>) {
      applySettings(plan, payload);
    },
    setupChosen(
      plan,
      { payload }: PayloadAction<{ setupId: string | null; settings?: SprayerSettings }>,
    ) {
      plan.setupId = payload.setupId;
      if (payload.settings) applySettings(plan, settingsOf(payload.settings));
    },
    /** `forecast` is for the new time, where the kept forecast reaches it. */
    timeSet(
      plan,
      {
        payload: { timeOfDay, forecast },
      }: PayloadAction<{ timeOfDay: string | null; forecast?: FetchedWeather }>,
    ) {
      plan.timeOfDay = timeOfDay;
      if (timeOfDay === null) plan.sprayDate = null;
      if (forecast && plan.followsForecast)
        applyWeather(
          plan,
          forecast,
          WEATHER_INPUTS.filter((name) => plan.origins[name] === 'fetched'),
        );
    },
    weatherFetched(plan, { payload }: PayloadAction<FetchedWeather>) {
      // This is the weather now, so an hour that was chosen from the forecast gives way to it.
      if (plan.followsForecast)
        Object.assign(plan, { timeOfDay: null, sprayDate: null, followsForecast: false });
      applyWeather(plan, payload);
    },
    /** Does nothing if weatherEdits is no longer `expectedWeatherEdits`: the user typed during the fetch. */
    hourChosen(
      plan,
      {
        payload: { moment, forecast, expectedWeatherEdits },
      }: PayloadAction<{ moment: number; forecast: FetchedWeather; expectedWeatherEdits?: number }>,
    ) {
      if (expectedWeatherEdits !== undefined && expectedWeatherEdits !== plan.weatherEdits) return;
      Object.assign(plan, {
        timeOfDay: clockTimeOf(moment),
        sprayDate: calendarDateOf(moment),
        followsForecast: true,
      });
      applyWeather(plan, forecast);
      plan.weatherEdits += 1;
    },
    weatherConfirmed(plan) {
      for (const name of WEATHER_INPUTS)
        if (plan.origins[name] === 'typical') enterText(plan, name, plan.text[name]);
    },

    pinToggled(plan) {
      plan.pinned = plan.pinned ? null : entriesOf(current(plan));
    },
    pinRestored(plan) {
      Object.assign(plan, current(plan).pinned);
      plan.weatherEdits += 1;
    },
  },
});

export const planActions = planSlice.actions;
export type PlanAction = ReturnType<(typeof planActions)[keyof typeof planActions]>;
export type SendToPlan = (action: PlanAction) => void;
