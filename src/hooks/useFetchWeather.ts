import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account';
import { useShowToast } from '@/contexts/toasts';
import { findPosition } from '@/services/location';
import type { FetchedWeather } from '@/store/plan/plan';
import { planActions, type SendToPlan } from '@/store/plan/planSlice';

import { useForecastRefresh, WEATHER_UNAVAILABLE } from './useForecastRefresh';

/** Fills all three weather fields, or none: none on any failure, and none if one is changed meanwhile. */
export function useFetchWeather(
  weatherEdits: number,
  send: SendToPlan,
): { fetchWeather(): void; isFetching: boolean } {
  const { backend } = useAccount();
  const { refreshQuietlyAt } = useForecastRefresh();
  const showToast = useShowToast();

  const { mutate, isPending } = useMutation<FetchedWeather, Error, number>({
    async mutationFn() {
      const position = await findPosition('rough');
      const { credit, time, ...measures } = await backend.currentWeather(position);
      refreshQuietlyAt(position);
      return {
        reading: { ...measures, time: time ?? new Date().toISOString() },
        fetchedAt: Date.now(),
        credit,
      };
    },
    onSuccess(fetched, editsAtStart) {
      if (editsAtStart === weatherEdits) send(planActions.weatherFetched(fetched));
      else showToast({ text: 'Kept the weather that you entered. Fetch again to replace it.' });
    },
    onError: () => showToast(WEATHER_UNAVAILABLE),
  });

  return { fetchWeather: () => mutate(weatherEdits), isFetching: isPending };
}
