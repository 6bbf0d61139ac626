import {
  clamp,
  FACTOR_NAMES,
  THRESHOLDS,
  type Assessment,
  type FactorName,
} from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldRow, Icon, StepButton, Text, type IconName } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { preferencesSet } from '@/store/preferencesSlice';

import { VERDICT_LOOKS } from './verdictLooks';

const ICONS: Record<FactorName, IconName> = {
  Wind: 'air',
  Gusts: 'storm',
  'Delta T': 'opacity',
  Heat: 'thermostat',
  Inversion: 'layers',
  Rain: 'grain',
};

function RainfastTime(): ReactNode {
  const store = useAppStore();
  const hours = useAppSelector((state) => state.preferences.rainfastHours);
  const step = (direction: 1 | -1): void => {
    const rainfastHours = clamp(
      store.getState().preferences.rainfastHours + direction,
      1,
      THRESHOLDS.rain.maxRainfastHours,
    );
    store.dispatch(preferencesSet({ rainfastHours }));
  };
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="strong">Rainfast time</Text>
        <Text variant="caption">From the label</Text>
      </View>
      <StepButton label="Rainfast time" direction={-1} onStep={step} />
      <Text aria-live="polite" variant="figure" className="min-w-14 text-center">
        {hours} h
      </Text>
      <StepButton label="Rainfast time" direction={1} onStep={step} />
    </View>
  );
}

export function ConditionTiles({ assessment }: { assessment: Assessment }): ReactNode {
  const { isPhone } = useLayout();
  return (
    <>
      <FieldRow least={isPhone ? 140 : 190}>
        {FACTOR_NAMES.map((name) => {
          const { status, figure, reason } = assessment.findings[name];
          const { icon, tone, word } = VERDICT_LOOKS[status];
          return (
            <View
              key={name}
              role="group"
              aria-label={name}
              className="grow gap-0.5 rounded-control border border-line bg-well p-3"
            >
              <View className="flex-row items-center gap-1.5">
                <Icon icon={ICONS[name]} tone="muted" />
                <Text variant="hint">{name}</Text>
              </View>
              <Text variant="figure">{figure}</Text>
              <View className="flex-row items-center gap-1">
                <Icon icon={icon} tone={tone} size={16} />
                <Text variant="tag" tone={tone}>
                  {word}
                </Text>
              </View>
              <Text variant="caption">{reason}</Text>
            </View>
          );
        })}
      </FieldRow>
      <RainfastTime />
      <Text variant="caption">
        The worst factor sets the verdict. An inversion can only be confirmed on site, and the
        product label comes first.
      </Text>
    </>
  );
}
