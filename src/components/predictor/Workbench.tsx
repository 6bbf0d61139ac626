import type { PredictionInputs } from '@mistmark/domain';
import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useMemo, useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { SetupPicker } from '@/components/setup/SetupPicker';
import { Columns, Screen } from '@/components/ui';
import { PlanBackdrop } from '@/components/weather/PlanBackdrop';
import { WeatherPanel } from '@/components/weather/WeatherPanel';
import { useShowToast } from '@/contexts/toasts';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useLayout } from '@/hooks/useLayout';
import type { PlanProps } from '@/hooks/usePlanView';

import { AdvicePanel } from './AdvicePanel';
import { CompactGauge } from './CompactGauge';
import { Gauge } from './Gauge';
import { LivePlanContext } from './livePlan';
import { PinButton } from './PinButton';
import { SaveButton } from './SaveButton';
import { SprayerPanel } from './SprayerPanel';
import { ToolsPanel } from './tools/ToolsPanel';

interface Props extends PlanProps {
  title: string;
  banner?: ReactNode;
  onBack?(): void;
  onEditSetup?(setupId?: string): void;
  onSave(inputs: PredictionInputs): void;
}

const WorkbenchLayout = memo(function WorkbenchLayout({
  title,
  view,
  banner,
  onBack,
  onEditSetup,
}: Props): ReactNode {
  const { isWide, isPhone } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const scrollToTools = useCallback(() => {
    // On a phone the tools panel can be taller than the viewport, so its top would scroll away.
    if (!isPhone) requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }, [isPhone]);

  return (
    <Screen
      title={title}
      onBack={onBack}
      backdrop={<PlanBackdrop view={view} />}
      actions={<SetupPicker chosen={view.setup} send={view.send} onEdit={onEditSetup} />}
    >
      {!isWide && <CompactGauge view={view} />}
      <Columns
        ref={scrollRef}
        isSideFirst
        side={
          isWide && (
            <>
              <Gauge />
              <AdvicePanel view={view} hasVerdict />
            </>
          )
        }
        footer={
          isWide && (
            <View className="flex-row gap-3">
              <PinButton view={view} />
              <SaveButton className="flex-1" />
            </View>
          )
        }
      >
        {banner}
        <SprayerPanel />
        <WeatherPanel view={view} />
        {!isWide && <AdvicePanel view={view} hasVerdict={false} />}
        <ToolsPanel view={view} onToolChange={scrollToTools} />
      </Columns>
    </Screen>
  );
});

export function Workbench(props: Props): ReactNode {
  const { view, onSave } = props;
  const livePlan = useMemo(() => ({ ...view, onSave }), [view, onSave]);
  // The advice and tool panels render one frame later, so they do not delay the gauge's paint.
  const deferredProps = useAfterPaint(props);

  // An Undo toast acts on this plan, so it is dismissed when the screen loses focus.
  const showToast = useShowToast();
  useFocusEffect(useCallback(() => () => showToast(null), [showToast]));

  return (
    <LivePlanContext value={livePlan}>
      <WorkbenchLayout {...deferredProps} />
    </LivePlanContext>
  );
}
