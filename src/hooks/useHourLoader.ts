import { useShowToast } from '@/contexts/toasts';
import { selectForecastFor } from '@/store/forecastSlice';
import { useAppStore } from '@/store/hooks';
import type { FetchedWeather } from '@/store/plan/plan';

import { useForecastRefresh, WEATHER_UNAVAILABLE } from './useForecastRefresh';

interface HourLoader {
  isLoading: boolean;
  loadHour(moment: number, onLoaded: (forecast: FetchedWeather) => void): void;
}

/** Takes an hour from the kept forecast, which is for where the weather was last fetched, or else fetches it. */
export function useHourLoader(): HourLoader {
  const store = useAppStore();
  const showToast = useShowToast();
  const { refresh, isRefreshing } = useForecastRefresh();

  return {
    isLoading: isRefreshing,
    loadHour(moment, onLoaded) {
      const loadOr = (otherwise: () => void): void => {
        const forecast = selectForecastFor(store.getState(), moment);
        if (forecast) onLoaded(forecast);
        else otherwise();
      };
      loadOr(() => refresh(() => loadOr(() => showToast(WEATHER_UNAVAILABLE))));
    },
  };
}
