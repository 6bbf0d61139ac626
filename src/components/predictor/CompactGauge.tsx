import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Panel, Text } from '@/components/ui';
import { useIsKeyboardOpen } from '@/components/ui/keyboard';
import { VerdictRow } from '@/components/weather/VerdictRow';
import { useLayout } from '@/hooks/useLayout';
import type { PlanProps } from '@/hooks/usePlanView';

import { CoverageFigure, gaugeNote, type GaugeReading } from './CoverageFigure';
import { PinButton } from './PinButton';

/** Stays above the scrolling inputs when the columns stack, with the verdict and Save. */
export function CompactGauge({
  view,
  children,
  ...reading
}: GaugeReading & PlanProps & { children: ReactNode }): ReactNode {
  const { isPhone } = useLayout();
  const isCramped = useIsKeyboardOpen() && isPhone;
  const note = gaugeNote(reading);
  return (
    <View className="pb-3">
      <Panel surface="glass" className="px-4 py-1">
        <View className="min-h-16 flex-row items-center gap-2">
          <View className="flex-1">
            <CoverageFigure coveragePct={reading.coveragePct} />
          </View>
          {!isPhone && <PinButton view={view} />}
          {children}
        </View>
        {note !== null && (
          <Text variant="caption" tone="plain" className="pb-1">
            {note}
          </Text>
        )}
        {!isCramped && (
          <View className="border-t border-line">
            <VerdictRow view={view} />
          </View>
        )}
      </Panel>
    </View>
  );
}
