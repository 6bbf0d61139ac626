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
import type { Plan } from '@/store/plan/plan';
import { planActions } from '@/store/plan/planSlice';
import { weatherTimeOf } from '@/store/plan/planSnapshot';

import { WeatherOriginLine } from './WeatherOriginLine';

function FetchButton(): ReactNode {
  const { plan, send } = useLivePlan();
  const { fetchWeather, isFetching } = useFetchWeather(plan.weatherEdits, send);
  return (
    <Button label="Fetch weather" icon="my-location" onPress={fetchWeather} isBusy={isFetching} />
  );
}

function OutOfStepNotice({ view: { plan, timeOfDay, moment, send } }: PlanProps): ReactNode {
  const { loadHour, isLoading } = useHourLoader();
  const load = (): void =>
    loadHour(moment, (forecast) => send(planActions.hourChosen({ forecast, moment })));
  if (plan.timeOfDay === null)
    return <Notice tone="amber" text="This weather is over an hour old. Fetch it again." />;
  return (
    <Notice
      tone="amber"
      text={`This weather is not for ${timeOfDay}.`}
      actions={[{ label: 'Load that hour', onPress: load, isBusy: isLoading }]}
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
