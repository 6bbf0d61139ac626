import { roughPosition, type Position } from '@mistmark/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account';
import { useShowToast } from '@/contexts/toasts';
import { findPosition } from '@/services/location';
import { forecastKept, type Forecast } from '@/store/forecastSlice';

export const WEATHER_UNAVAILABLE = {
  text: 'Weather unavailable – enter manually',
  isProblem: true,
};

interface ForecastRefresh {
  isRefreshing: boolean;
  /** Finds the position first, and shows a toast when either step fails. */
  refresh(onKept?: () => void): void;
  refreshQuietlyAt(position: Position, onSettled?: () => void): void;
}

export function useForecastRefresh(): ForecastRefresh {
  const { backend, store } = useAccount();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  const { mutate, isPending } = useMutation({
    async mutationFn(known: Position | null): Promise<void> {
      const position = roughPosition(known ?? (await findPosition('rough')));
      const forecast = await queryClient.fetchQuery({
        queryKey: ['forecast', position],

        queryFn: async (): Promise<Forecast> => ({
          ...(await backend.hourlyWeather(position)),
          position,
          fetchedAt: Date.now(),
        }),
      });
      store.dispatch(forecastKept(forecast));
    },
  });

  return {
    isRefreshing: isPending,
    refresh: (onKept) =>
      mutate(null, { onSuccess: onKept, onError: () => showToast(WEATHER_UNAVAILABLE) }),
    refreshQuietlyAt: (position, onSettled) => mutate(position, { onSettled }),
  };
}
