import {
  assessComingHours,
  currentModel,
  FORECAST_SPAN,
  formatAge,
  formatPosition,
  rateHours,
  type SprayerSettings,
} from '@mistmark/domain';
import { useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, IconButton, Text } from '@/components/ui';
import { useForecastRefresh } from '@/hooks/useForecastRefresh';
import type { PlanProps } from '@/hooks/usePlanView';
import { selectForecastFor, selectForecastHours } from '@/store/forecastSlice';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { planActions } from '@/store/plan/planSlice';

import { BestWindows } from './BestWindows';
import { CreditLink } from './CreditLink';
import { HourStrip } from './HourStrip';

export function BestTimeTool({
  view: { now, today, moment, send },
  settings,
}: PlanProps & { settings: SprayerSettings }): ReactNode {
  const store = useAppStore();
  const kept = useAppSelector((state) => state.forecast);
  const allHours = useAppSelector(selectForecastHours);
  const rainfastHours = useAppSelector((state) => state.preferences.rainfastHours);
  const { refresh, isRefreshing } = useForecastRefresh();

  const assessed = useMemo(
    () => (kept ? assessComingHours(allHours, kept.position, now, rainfastHours) : []),
    [kept, allHours, now, rainfastHours],
  );
  const choose = useCallback(
    (startsAt: number) => {
      const forecast = selectForecastFor(store.getState(), startsAt);
      if (forecast) send(planActions.hourChosen({ moment: startsAt, forecast }));
    },
    [send, store],
  );

  if (!kept || assessed.length === 0) {
    return (
      <EmptyState
        icon="wb-twilight"
        title={kept ? 'The last forecast has run out' : 'No forecast yet'}
        hint={`See the coverage and conditions for your settings in each of the next ${FORECAST_SPAN.comingHours} hours.`}
      >
        <Button label="Load forecast" onPress={refresh} isBusy={isRefreshing} />
      </EmptyState>
    );
  }

  const hours = rateHours(currentModel, settings, assessed);
  return (
    <>
      <View className="flex-row items-center gap-2">
        <BestWindows hours={hours} today={today} onChoose={choose} />
        <IconButton
          label="Refresh forecast"
          icon={isRefreshing ? 'hourglass-empty' : 'refresh'}
          onPress={refresh}
        />
      </View>
      <HourStrip hours={hours} today={today} chosenMoment={moment} onChoose={choose} />
      <View className="flex-row flex-wrap gap-x-1">
        <Text variant="caption">
          Fetched {formatAge(kept.fetchedAt, now)} for {formatPosition(kept.position, 2)}. Wind in
          km/h at 10 m.
        </Text>
        <CreditLink credit={kept.credit} />
      </View>
    </>
  );
}
