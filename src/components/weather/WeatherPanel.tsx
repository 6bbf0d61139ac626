import {
  compassPoint,
  isWeatherOutOfStep,
  WEATHER_INPUTS,
  type WeatherInput,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InputStepper } from '@/components/predictor/InputStepper';
import { useLivePlan } from '@/components/predictor/livePlan';
import { Button, FieldRow, Heading, Notice, Panel } from '@/components/ui';
import { useFetchWeather } from '@/hooks/useFetchWeather';
import { useHourLoader } from '@/hooks/useHourLoader';
import type { PlanProps } from '@/hooks/usePlanView';
import type { FetchedWeather, Plan } from '@/store/plan/plan';
import { planActions } from '@/store/plan/planSlice';
import { weatherTimeOf } from '@/store/plan/planSnapshot';

import { WeatherOriginLine } from './WeatherOriginLine';

function usePlanHourLoader(): { fetchPlanHour(): void; loadPlanHour(): void; isLoading: boolean } {
  const { plan, moment, send } = useLivePlan();
  const { fetchHour, loadHour, isLoading } = useHourLoader();
  const applyHour = (forecast: FetchedWeather): void =>
    send(planActions.hourChosen({ forecast, moment, expectedWeatherEdits: plan.weatherEdits }));
  return {
    fetchPlanHour: () => fetchHour(moment, applyHour),
    loadPlanHour: () => loadHour(moment, applyHour),
    isLoading,
  };
}

function FetchButton(): ReactNode {
  const { plan, send, draftKind, moment, now } = useLivePlan();
  const { fetchWeather, isFetching } = useFetchWeather(plan.weatherEdits, send);
  const { fetchPlanHour, isLoading } = usePlanHourLoader();
  const isDraftForAnotherHour =
    draftKind !== undefined && isWeatherOutOfStep(new Date(now).toISOString(), moment);
  return (
    <Button
      label="Fetch weather"
      icon="my-location"
      onPress={isDraftForAnotherHour ? fetchPlanHour : fetchWeather}
      isBusy={isFetching || isLoading}
    />
  );
}

function OutOfStepNotice({ view: { plan, timeOfDay } }: PlanProps): ReactNode {
  const { loadPlanHour, isLoading } = usePlanHourLoader();
  if (plan.timeOfDay === null)
    return <Notice tone="amber" text="This weather is over an hour old. Fetch it again." />;
  return (
    <Notice
      tone="amber"
      text={`This weather is not for ${timeOfDay}.`}
      actions={[{ label: 'Load that hour', onPress: loadPlanHour, isBusy: isLoading }]}
    />
  );
}

function asideFor({ origins, windDirectionDeg }: Plan, name: WeatherInput): string | undefined {
  if (origins[name] === 'typical') return 'typical';
  if (name !== 'windKmh' || origins[name] === 'typed') return undefined;
  return windDirectionDeg === null ? 'at 10 m' : `${compassPoint(windDirectionDeg)}, at 10 m`;
}

export function WeatherPanel({ view }: PlanProps): ReactNode {
  const { plan, send } = view;

  return (
    <Panel surface="glass" order={2}>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="max-w-full grow basis-60">
          <Heading>Weather</Heading>
          <WeatherOriginLine view={view} />
        </View>
        {Object.values(plan.origins).includes('typical') && (
          <Button
            label="Confirm"
            subject="weather"
            icon="check"
            onPress={() => send(planActions.weatherConfirmed())}
          />
        )}
        <FetchButton />
      </View>
      <FieldRow least={190}>
        {WEATHER_INPUTS.map((name) => (
          <InputStepper key={name} name={name} aside={asideFor(plan, name)} />
        ))}
      </FieldRow>
      {isWeatherOutOfStep(weatherTimeOf(plan), view.moment) && <OutOfStepNotice view={view} />}
    </Panel>
  );
}
