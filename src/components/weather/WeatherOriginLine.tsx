import {
  calendarDateOf,
  clockTimeOf,
  formatAge,
  formatNearbyDate,
  listInputs,
  parseWallClockMs,
  WEATHER_INPUTS,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { PlanProps } from '@/hooks/usePlanView';
import { inputsFrom } from '@/store/plan/planSnapshot';

import { CreditLink } from './CreditLink';

export function WeatherOriginLine({ view: { plan, now, today } }: PlanProps): ReactNode {
  const typical = inputsFrom(plan.origins, 'typical');
  if (typical.length > 0) {
    return (
      <Text variant="caption" tone="amber">
        Typical {typical.length === WEATHER_INPUTS.length ? 'values' : listInputs(typical)}, not
        measured
      </Text>
    );
  }
  if (!plan.fetched || inputsFrom(plan.origins, 'fetched').length === 0)
    return <Text variant="caption">Entered by hand</Text>;

  const { reading, fetchedAt, credit } = plan.fetched;
  const moment = parseWallClockMs(reading.time);
  const age = fetchedAt === null ? '' : `, fetched ${formatAge(fetchedAt, now)}`;
  return (
    <View className="flex-row flex-wrap gap-x-1">
      <Text variant="caption">
        Forecast for {clockTimeOf(moment)} {formatNearbyDate(calendarDateOf(moment), today) + age}.
      </Text>
      {credit && <CreditLink credit={credit} />}
    </View>
  );
}
