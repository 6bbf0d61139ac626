import {
  describeChange,
  formatNumber,
  formatPct,
  nozzleDuty,
  workRate,
  type RatedSettings,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useApplySettings } from '@/hooks/useApplySettings';
import type { ValidPlanProps } from '@/hooks/usePlanView';

function waterCost(extraLHa: number): string {
  return extraLHa === 0
    ? 'Same water'
    : `${formatNumber(Math.abs(extraLHa))} L/ha ${extraLHa > 0 ? 'more' : 'less'} water`;
}

function workRateCost(speedRatio: number): string {
  const percent = Math.round(100 * (speedRatio - 1));
  return percent === 0
    ? 'Same work rate'
    : `Work rate ${percent > 0 ? 'up' : 'down'} ${Math.abs(percent)} %`;
}

export function SuggestionCard({
  title,
  settings,
  coveragePct,
  view,
  inputs,
}: ValidPlanProps & RatedSettings & { title: string }): ReactNode {
  const apply = useApplySettings({ view, inputs });
  const { boomWidthM, spacingCm } = view.rig;
  const change = describeChange(inputs, settings);
  const hectaresAnHour =
    boomWidthM === null
      ? ''
      : ` · ${formatNumber(workRate(settings.speedKmh, boomWidthM), 0)} ha/h`;

  return (
    <View
      role="group"
      aria-label={title}
      className="grow rounded-control border border-line bg-well p-3"
    >
      <Text variant="tag" tone="blue">
        {title}
      </Text>
      <Text variant="strong">{change ? `Use ${change}` : 'No change needed'}</Text>
      <Text variant="caption">
        {waterCost(settings.volumeLHa - inputs.volumeLHa)} ·{' '}
        {formatNumber(nozzleDuty({ ...settings, spacingCm }).pressureBar)} bar
      </Text>
      <Text variant="caption">
        {workRateCost(settings.speedKmh / inputs.speedKmh) + hectaresAnHour}
      </Text>
      <View className="mt-auto min-h-12 flex-row items-center justify-between pt-1">
        <Text variant="figure">{formatPct(coveragePct)}</Text>
        {change !== '' && (
          <Button label="Apply" subject={title.toLowerCase()} onPress={() => apply(settings)} />
        )}
      </View>
    </View>
  );
}
