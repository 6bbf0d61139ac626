import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Panel, Text } from '@/components/ui';
import { useIsKeyboardOpen } from '@/components/ui/keyboard';
import { VerdictRow } from '@/components/weather/VerdictRow';
import { useLayout } from '@/hooks/useLayout';
import type { PlanProps } from '@/hooks/usePlanView';

import { CoverageFigure } from './CoverageFigure';
import { PinButton } from './PinButton';
import { SaveButton } from './SaveButton';
import { useGaugeReading } from './useGaugeReading';

function LiveFigure({ isNoteVisible }: { isNoteVisible: boolean }): ReactNode {
  const { coveragePct, note } = useGaugeReading();
  return (
    <View className="flex-1">
      <CoverageFigure coveragePct={coveragePct} />
      {isNoteVisible && note !== null && (
        <Text variant="caption" tone="plain" className="pb-1">
          {note}
        </Text>
      )}
    </View>
  );
}

/** Stays above the scrolling inputs when the columns stack, with the verdict and Save. */
export function CompactGauge({ view }: PlanProps): ReactNode {
  const { isPhone } = useLayout();
  const isKeyboardOpen = useIsKeyboardOpen();
  return (
    <View className="pb-3">
      <Panel surface="glass" className="px-4 py-1">
        <View className="min-h-16 flex-row items-center gap-3">
          <LiveFigure isNoteVisible={!isPhone || !isKeyboardOpen} />
          {!isPhone && (
            <>
              <View className="w-[42%]">
                <VerdictRow view={view} />
              </View>
              <PinButton view={view} />
            </>
          )}
          <SaveButton className="min-w-20" />
        </View>
        {isPhone && !isKeyboardOpen && (
          <View className="border-t border-line">
            <VerdictRow view={view} />
          </View>
        )}
      </Panel>
    </View>
  );
}
