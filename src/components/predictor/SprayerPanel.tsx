import { formatNearbyDate, inputLabel, type NozzleSize } from '@mistmark/domain';
import { memo, useCallback, type ReactNode } from 'react';

import { DateTimeField, FieldRow, Panel, SwitchField } from '@/components/ui';
import { useSetTime } from '@/hooks/useSetTime';
import { planActions } from '@/store/plan/planSlice';

import { InputStepper } from './InputStepper';
import { useLivePlan } from './livePlan';
import { NozzleField } from './NozzleField';

function NozzleInput(): ReactNode {
  const { plan, send } = useLivePlan();
  const setNozzleSize = useCallback(
    (nozzleSize: NozzleSize) => send(planActions.settingsApplied({ nozzleSize })),
    [send],
  );
  return <NozzleField value={plan.nozzleSize} onChange={setNozzleSize} />;
}

function AdjuvantInput(): ReactNode {
  const { plan, send } = useLivePlan();
  const setAdjuvant = useCallback(
    (adjuvant: boolean) => send(planActions.settingsApplied({ adjuvant })),
    [send],
  );
  return (
    <SwitchField label={inputLabel('adjuvant')} value={plan.adjuvant} onChange={setAdjuvant} />
  );
}

const MemoizedDateTimeField = memo(DateTimeField);

function TimeInput(): ReactNode {
  const { plan, send, timeOfDay, date, today, draftKind } = useLivePlan();
  const setTime = useSetTime(plan.sprayDate, send);
  const usesCurrentTime = plan.timeOfDay === null;
  return (
    <MemoizedDateTimeField
      label={inputLabel('timeOfDay')}
      mode="time"
      value={timeOfDay}
      onChange={setTime}
      aside={usesCurrentTime ? 'now' : formatNearbyDate(date, today)}
      clearLabel={usesCurrentTime || draftKind === 'edit' ? undefined : 'Now'}
    />
  );
}

export const SprayerPanel = memo(function SprayerPanel(): ReactNode {
  return (
    <Panel title="Sprayer" surface="glass" order={1}>
      <FieldRow least={190} maxColumns={3}>
        <InputStepper name="volumeLHa" />
        <InputStepper name="speedKmh" />
        <InputStepper name="boomHeightCm" />
        <NozzleInput />
        <AdjuvantInput />
        <TimeInput />
      </FieldRow>
    </Panel>
  );
});
