import { HOUR_MS } from '@mistmark/domain';

import { useShowToast } from '@/contexts/toasts';
import { selectForecastFor } from '@/store/forecastSlice';
import { useAppStore } from '@/store/hooks';
import type { FetchedWeather } from '@/store/plan/plan';

import { useForecastRefresh, WEATHER_UNAVAILABLE } from './useForecastRefresh';

type OnLoaded = (forecast: FetchedWeather) => void;

interface HourLoader {
  isLoading: boolean;
  /** Fetches the hour for the current position, and shows a toast on failure. */
  fetchHour(timestampMs: number, onLoaded: OnLoaded): void;
  /** Like fetchHour, but uses the cached forecast's position and falls back to its data. */
  loadHour(timestampMs: number, onLoaded: OnLoaded): void;
}

export function useHourLoader(): HourLoader {
  const store = useAppStore();
  const showToast = useShowToast();
  const { refresh, refreshQuietlyAt, isRefreshing } = useForecastRefresh();

  function readCachedHour(timestampMs: number, onLoaded: OnLoaded): void {
    const hour = selectForecastFor(store.getState(), timestampMs);
    if (hour) onLoaded(hour);
    else showToast(WEATHER_UNAVAILABLE);
  }

  function fetchHour(timestampMs: number, onLoaded: OnLoaded): void {
    refresh(() => readCachedHour(timestampMs, onLoaded));
  }

  function loadHour(timestampMs: number, onLoaded: OnLoaded): void {
    const { forecast } = store.getState();
    if (!forecast || !selectForecastFor(store.getState(), timestampMs)) {
      fetchHour(timestampMs, onLoaded);
    } else if (Date.now() - forecast.fetchedAt > HOUR_MS) {
      // Uses the cached position, because a record is often entered away from the paddock.
      refreshQuietlyAt(forecast.position, () => readCachedHour(timestampMs, onLoaded));
    } else {
      readCachedHour(timestampMs, onLoaded);
    }
  }

  return { isLoading: isRefreshing, fetchHour, loadHour };
}
