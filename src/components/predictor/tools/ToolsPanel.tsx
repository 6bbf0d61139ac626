import { memo, type ReactNode } from 'react';

import { ChipChoice, Panel, Text, type Option } from '@/components/ui';
import { BestTimeTool } from '@/components/weather/BestTimeTool';
import { useLayout } from '@/hooks/useLayout';
import type { PlanProps } from '@/hooks/usePlanView';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesSet, type Preferences } from '@/store/preferencesSlice';

import { TargetTool } from './TargetTool';
import { WhatIfTool } from './WhatIfTool';
import { WhyTool } from './WhyTool';

const OPTIONS: Option<Preferences['tool']>[] = [
  { value: 'bestTime', label: 'Best time' },
  { value: 'target', label: 'Reach a target' },
  { value: 'why', label: 'Why this number' },
  { value: 'whatIf', label: 'What if' },
];

const NEEDING_EVERY_INPUT = { target: TargetTool, why: WhyTool, whatIf: WhatIfTool };

interface ToolChoiceProps extends Pick<Preferences, 'tool'> {
  hasBestTime: boolean;
  onToolChange(): void;
}

const ToolChoice = memo(function ToolChoice({
  tool,
  hasBestTime,
  onToolChange,
}: ToolChoiceProps): ReactNode {
  const dispatch = useAppDispatch();
  const { isPhone } = useLayout();
  return (
    <ChipChoice
      label="Tools"
      options={OPTIONS.filter(({ value }) => hasBestTime || value !== 'bestTime')}
      value={tool}
      onChange={(selectedTool) => {
        dispatch(preferencesSet({ tool: selectedTool }));
        onToolChange();
      }}
      chipClassName={isPhone ? 'min-w-[45%] grow' : ''}
    />
  );
});

function OpenTool({ tool, view }: PlanProps & Pick<Preferences, 'tool'>): ReactNode {
  if (tool === 'bestTime' && view.settings)
    return <BestTimeTool view={view} settings={view.settings} />;
  if (tool === 'bestTime' || !view.inputs)
    return <Text variant="hint">This needs the marked input first.</Text>;
  const Tool = NEEDING_EVERY_INPUT[tool];
  return <Tool view={view} inputs={view.inputs} />;
}

export function ToolsPanel({
  view,
  onToolChange,
}: PlanProps & Pick<ToolChoiceProps, 'onToolChange'>): ReactNode {
  const preferredTool = useAppSelector((state) => state.preferences.tool);
  // Selecting a future hour would overwrite a saved record's weather.
  const hasBestTime = view.draftKind !== 'edit';
  const tool = preferredTool === 'bestTime' && !hasBestTime ? 'why' : preferredTool;
  return (
    <Panel surface="glass" order={3} className="gap-1.5 px-4 py-3">
      <ToolChoice tool={tool} hasBestTime={hasBestTime} onToolChange={onToolChange} />
      <OpenTool tool={tool} view={view} />
    </Panel>
  );
}
