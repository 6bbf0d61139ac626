import {
  formatInstant,
  formatNearbyDate,
  isWeatherOutOfStep,
  momentOf,
  snapshotSchema,
  withConfirmedWeather,
  withReading,
} from '@mistmark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Notice } from '@/components/ui';
import { useShowToast } from '@/contexts/toasts';
import { useToday } from '@/hooks/useClock';
import { useHourLoader } from '@/hooks/useHourLoader';
import type { StackNavigation } from '@/navigators/routes';
import { selectDraft } from '@/store/drafts/draftsSlice';
import { useAppStore } from '@/store/hooks';
import type { FetchedWeather } from '@/store/plan/plan';

import { useOpenDraft, useTreatmentDate } from './draftContext';

function WeatherQuestion({
  weatherAt,
  sprayedAt,
}: {
  weatherAt: string;
  sprayedAt: number;
}): ReactNode {
  const { id, snapshot, setSnapshot } = useOpenDraft();
  const { isSubmitted } = useFormState();
  const { loadHour, isLoading } = useHourLoader();
  const store = useAppStore();
  const showToast = useShowToast();

  function take({ reading }: FetchedWeather): void {
    const latest = selectDraft(store.getState(), id)?.snapshot ?? snapshot;
    const { data, error } = snapshotSchema.safeParse(withReading(latest, reading));
    if (data) setSnapshot(data);
    else
      showToast({
        text: `That hour’s weather cannot be used. ${error.issues[0]?.message}.`,
        isProblem: true,
      });
  }

  return (
    <Notice
      tone={isSubmitted ? 'red' : 'amber'}
      text={`This weather is for ${formatInstant(weatherAt)}, not for the time of spraying. Before you save, load that hour’s weather or confirm that these values are right.`}
      actions={[
        {
          label: 'Load that hour’s weather',
          onPress: () => loadHour(sprayedAt, take),
          isBusy: isLoading,
        },
        {
          label: 'Confirm these values',
          onPress: () => setSnapshot(withConfirmedWeather(snapshot)),
        },
      ]}
    />
  );
}

/** Speaks up when the date is still to come, or the provider's weather is for another time. */
export function TimingNotice(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const {
    kind,
    snapshot: { weatherAt, timeOfDay },
  } = useOpenDraft();
  const date = useTreatmentDate();
  const today = useToday();
  if (date === undefined) return null;

  if (date > today) {
    return (
      kind !== 'edit' && (
        <Notice
          icon="event"
          text={`This is a plan for ${formatNearbyDate(date, today)}. It waits above your treatments, to be saved once you have sprayed.`}
          actions={[
            {
              label: 'Keep as a plan',
              onPress: () => navigation.popTo('Tabs', { screen: 'Treatments' }),
            },
          ]}
        />
      )
    );
  }
  const sprayedAt = Number(momentOf(date, timeOfDay));
  return (
    weatherAt !== null &&
    isWeatherOutOfStep(weatherAt, sprayedAt) && (
      <WeatherQuestion weatherAt={weatherAt} sprayedAt={sprayedAt} />
    )
  );
}
