import { predictCoverage, type PredictionInputs } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SetupPicker } from '@/components/setup/SetupPicker';
import { Button, Columns, Screen } from '@/components/ui';
import { PlanBackdrop } from '@/components/weather/PlanBackdrop';
import { WeatherPanel } from '@/components/weather/WeatherPanel';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useLayout } from '@/hooks/useLayout';
import type { PlanProps } from '@/hooks/usePlanView';

import { AdvicePanel } from './AdvicePanel';
import { CompactGauge } from './CompactGauge';
import { Gauge } from './Gauge';
import { PinButton } from './PinButton';
import { SprayerPanel } from './SprayerPanel';
import { ToolsPanel } from './tools/ToolsPanel';

interface Props extends PlanProps {
  title: string;
  banner?: ReactNode;
  onBack?(): void;
  onEditSetup?(setupId?: string): void;
  onSave(inputs: PredictionInputs): void;
}

export function Workbench({ title, view, banner, onBack, onEditSetup, onSave }: Props): ReactNode {
  const { inputs, pinnedInputs } = view;
  const { isWide } = useLayout();
  // The figure and the fields change at once. Advice and tools follow, and never hold them up.
  const settledView = useAfterPaint(view);

  const reading = {
    coveragePct: inputs && predictCoverage(inputs).coveragePct,
    pinnedPct: pinnedInputs && predictCoverage(pinnedInputs).coveragePct,
  };
  const save = (
    <Button
      label="Save"
      variant="primary"
      disabled={!inputs}
      onPress={() => inputs && onSave(inputs)}
      className={isWide ? 'flex-1' : 'min-w-20'}
    />
  );

  return (
    <Screen
      title={title}
      onBack={onBack}
      backdrop={<PlanBackdrop view={settledView} />}
      actions={<SetupPicker chosen={view.setup} send={view.send} onEdit={onEditSetup} />}
    >
      {!isWide && (
        <CompactGauge {...reading} view={settledView}>
          {save}
        </CompactGauge>
      )}
      <Columns
        isSideFirst
        side={
          isWide && (
            <>
              <Gauge {...reading} />
              <AdvicePanel view={settledView} hasVerdict />
            </>
          )
        }
        footer={
          isWide && (
            <View className="flex-row gap-3">
              <PinButton view={settledView} />
              {save}
            </View>
          )
        }
      >
        {banner}
        <SprayerPanel view={view} />
        <WeatherPanel view={view} />
        {!isWide && <AdvicePanel view={settledView} hasVerdict={false} />}
        <ToolsPanel view={settledView} />
      </Columns>
    </Screen>
  );
}
