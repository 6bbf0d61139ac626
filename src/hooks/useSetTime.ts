import { calendarDateOf, momentOf } from '@mistmark/domain';

import { selectForecastFor } from '@/store/forecastSlice';
import { useAppStore } from '@/store/hooks';
import { planActions, type SendToPlan } from '@/store/plan/planSlice';

/** Sets a plan's time of day, with that hour's forecast at hand. Empty text goes back to the clock. */
export function useSetTime(sprayDate: string | null, send: SendToPlan): (time: string) => void {
  const store = useAppStore();
  return (time) => {
    const moment = time
      ? Number(momentOf(sprayDate ?? calendarDateOf(Date.now()), time))
      : Date.now();
    send(
      planActions.timeSet({
        timeOfDay: time || null,
        forecast: selectForecastFor(store.getState(), moment),
      }),
    );
  };
}
