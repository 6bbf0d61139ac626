import { hourHolding, hourlyWeatherSchema, positionSchema, withStartTimes } from '@mistmark/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FetchedWeather } from './plan/plan';
import type { RootState } from './rootReducer';

/** The last forecast, kept so that it can be used out of range of a tower. */
export const forecastSchema = hourlyWeatherSchema.extend({
  position: positionSchema,
  fetchedAt: z.number(),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const forecastSlice = createSlice({
  name: 'forecast',
  initialState: null as Forecast | null,
  reducers: { forecastKept: (_, { payload }: PayloadAction<Forecast | null>) => payload },
});

export const { forecastKept } = forecastSlice.actions;

export const selectForecastHours = createSelector(
  [(state: RootState) => state.forecast],
  (forecast) => withStartTimes(forecast?.hours ?? []),
);

export function selectForecastFor(state: RootState, moment: number): FetchedWeather | undefined {
  const { forecast } = state;
  const reading = hourHolding(selectForecastHours(state), moment);
  return forecast && reading
    ? { reading, fetchedAt: forecast.fetchedAt, credit: forecast.credit }
    : undefined;
}
