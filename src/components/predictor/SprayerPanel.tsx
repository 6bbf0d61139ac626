import { formatNearbyDate, inputLabel, type NozzleSize } from '@mistmark/domain';
import { useCallback, type ReactNode } from 'react';

import { DateTimeField, FieldRow, Panel, SwitchField } from '@/components/ui';
import type { PlanProps } from '@/hooks/usePlanView';
import { useSetTime } from '@/hooks/useSetTime';
import { planActions } from '@/store/plan/planSlice';

import { InputStepper, stepperProps } from './InputStepper';
import { NozzleField } from './NozzleField';

export function SprayerPanel({ view }: PlanProps): ReactNode {
  const { plan, send } = view;
  const setTime = useSetTime(plan.sprayDate, send);
  const setNozzle = useCallback(
    (nozzleSize: NozzleSize) => send(planActions.settingsApplied({ nozzleSize })),
    [send],
  );
  const setAdjuvant = useCallback(
    (adjuvant: boolean) => send(planActions.settingsApplied({ adjuvant })),
    [send],
  );
  const followsClock = plan.timeOfDay === null;
  return (
    <Panel title="Sprayer" surface="glass" order={1}>
      <FieldRow least={190}>
        <InputStepper {...stepperProps(view, 'volumeLHa')} />
        <InputStepper {...stepperProps(view, 'speedKmh')} />
        <InputStepper {...stepperProps(view, 'boomHeightCm')} />
        <NozzleField value={plan.nozzleSize} onChange={setNozzle} />
        <SwitchField label={inputLabel('adjuvant')} value={plan.adjuvant} onChange={setAdjuvant} />
        <DateTimeField
          label={inputLabel('timeOfDay')}
          mode="time"
          value={view.timeOfDay}
          onChange={setTime}
          aside={followsClock ? 'now' : formatNearbyDate(view.date, view.today)}
          clearLabel={followsClock ? undefined : 'Now'}
        />
      </FieldRow>
    </Panel>
  );
}
