import { calendarDateOf, momentOf } from '@mistmark/domain';
import { useCallback } from 'react';

import { selectForecastFor } from '@/store/forecastSlice';
import { useAppStore } from '@/store/hooks';
import { planActions, type SendToPlan } from '@/store/plan/planSlice';

/** Returns a setter for `timeOfDay` that attaches that hour's forecast. An empty `time` means now. */
export function useSetTime(sprayDate: string | null, send: SendToPlan): (time: string) => void {
  const store = useAppStore();
  return useCallback(
    (time) => {
      const timestampMs = time
        ? Number(momentOf(sprayDate ?? calendarDateOf(Date.now()), time))
        : Date.now();
      send(
        planActions.timeSet({
          timeOfDay: time || null,
          forecast: selectForecastFor(store.getState(), timestampMs),
        }),
      );
    },
    [send, sprayDate, store],
  );
}
