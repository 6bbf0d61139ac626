import {
  daysAfter,
  formatNearbyDate,
  HOUR_MS,
  isWeatherOutOfStep,
  momentOf,
  type FormValues,
} from '@mistmark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { Notice } from '@/components/ui';
import { useNow, useToday } from '@/hooks/useClock';
import type { StackNavigation } from '@/navigators/routes';
import { resetPlanConditions } from '@/store/drafts/openDrafts';
import { useAppDispatch } from '@/store/hooks';

import { useOpenDraft, useTreatmentDate } from './draftContext';
import { WeatherQuestion } from './WeatherQuestion';

/** Warns if the spray time is in the future, or is over an hour from `weatherAt`. */
export function TimingNotice(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const { setValue } = useFormContext<FormValues>();
  const { kind, snapshot } = useOpenDraft();
  const date = useTreatmentDate();
  const today = useToday();
  const now = useNow();
  if (date === undefined) return null;

  const keepAsPlanAction = {
    label: 'Keep as a plan',
    onPress(): void {
      dispatch(resetPlanConditions());
      navigation.popTo('Tabs', { screen: 'Treatments' });
    },
  };
  if (date > today) {
    return (
      kind !== 'edit' && (
        <Notice
          icon="event"
          text={`This is a plan for ${formatNearbyDate(date, today)}. It waits above your treatments, to be saved once you have sprayed.`}
          actions={[keepAsPlanAction]}
        />
      )
    );
  }

  const { weatherAt, timeOfDay } = snapshot;
  const sprayedAt = Number(momentOf(date, timeOfDay));
  const setYesterdayAction = {
    label: 'It was yesterday',
    onPress: (): void => setValue('treatmentDate', daysAfter(today, -1)),
  };
  return (
    <>
      {kind !== 'edit' && sprayedAt > now + HOUR_MS && (
        <Notice
          tone="amber"
          icon="schedule"
          text={`${timeOfDay} today is still to come. Check the date and time before you save.`}
          actions={[setYesterdayAction, keepAsPlanAction]}
        />
      )}
      {weatherAt !== null && isWeatherOutOfStep(weatherAt, sprayedAt) && (
        <WeatherQuestion weatherAt={weatherAt} sprayedAt={sprayedAt} />
      )}
    </>
  );
}
