import {
  FORECAST_SPAN,
  formatInstant,
  HOUR_MS,
  parseWallClockMs,
  snapshotSchema,
  withConfirmedWeather,
  withReading,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Notice } from '@/components/ui';
import { useShowToast } from '@/contexts/toasts';
import { useNow } from '@/hooks/useClock';
import { useHourLoader } from '@/hooks/useHourLoader';
import { selectDraft } from '@/store/drafts/draftsSlice';
import { useAppStore } from '@/store/hooks';
import type { FetchedWeather } from '@/store/plan/plan';

import { useOpenDraft } from './draftContext';

export function WeatherQuestion({
  weatherAt,
  sprayedAt,
}: {
  weatherAt: string;
  sprayedAt: number;
}): ReactNode {
  const { id, snapshot, setSnapshot } = useOpenDraft();
  const { isSubmitted } = useFormState();
  const { loadHour, isLoading } = useHourLoader();
  const now = useNow();
  const store = useAppStore();
  const showToast = useShowToast();

  function applyReading({ reading }: FetchedWeather): void {
    const latest = selectDraft(store.getState(), id)?.snapshot ?? snapshot;
    const { data, error } = snapshotSchema.safeParse(withReading(latest, reading));
    if (data) setSnapshot(data);
    else
      showToast({
        text: `That hour’s weather cannot be used. ${error.issues[0]?.message}.`,
        isProblem: true,
      });
  }

  const loadAction = {
    label: 'Load that hour’s weather',
    onPress: (): void => loadHour(sprayedAt, applyReading),
    isBusy: isLoading,
  };
  const confirmAction = {
    label: 'Confirm these values',
    onPress: (): void => setSnapshot(withConfirmedWeather(snapshot)),
  };
  const isInForecastRange = now - sprayedAt <= FORECAST_SPAN.pastHours * HOUR_MS;
  return (
    <Notice
      tone={isSubmitted ? 'red' : 'amber'}
      text={`This weather is for ${formatInstant(parseWallClockMs(weatherAt))}, not for the time of spraying. Before you save, ${isInForecastRange ? 'load' : 'enter'} that hour’s weather or confirm that these values are right.`}
      actions={isInForecastRange ? [loadAction, confirmAction] : [confirmAction]}
    />
  );
}
