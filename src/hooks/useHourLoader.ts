import { HOUR_MS } from '@mistmark/domain';

import { useShowToast } from '@/contexts/toasts';
import { selectForecastFor } from '@/store/forecastSlice';
import { useAppStore } from '@/store/hooks';
import type { FetchedWeather } from '@/store/plan/plan';

import { useForecastRefresh, WEATHER_UNAVAILABLE } from './useForecastRefresh';

interface HourLoader {
  isLoading: boolean;
  loadHour(timestampMs: number, onLoaded: (forecast: FetchedWeather) => void): void;
}

export function useHourLoader(): HourLoader {
  const store = useAppStore();
  const showToast = useShowToast();
  const { refresh, refreshQuietlyAt, isRefreshing } = useForecastRefresh();

  return {
    isLoading: isRefreshing,
    loadHour(timestampMs, onLoaded) {
      function loadFromCache(): void {
        const hour = selectForecastFor(store.getState(), timestampMs);
        if (hour) onLoaded(hour);
        else showToast(WEATHER_UNAVAILABLE);
      }

      const { forecast } = store.getState();
      if (!forecast || !selectForecastFor(store.getState(), timestampMs)) {
        refresh(loadFromCache);
      } else if (Date.now() - forecast.fetchedAt > HOUR_MS) {
        // Uses the cached position, because a record is often entered away from the paddock.
        refreshQuietlyAt(forecast.position, loadFromCache);
      } else {
        loadFromCache();
      }
    },
  };
}
