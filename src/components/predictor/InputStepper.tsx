import { NUMERIC_INPUTS, type NumericInput } from '@mistmark/domain';
import { useCallback, type ReactNode } from 'react';

import { Stepper } from '@/components/ui';
import { planActions } from '@/store/plan/planSlice';

import { useLivePlan } from './livePlan';

export function InputStepper({ name, aside }: { name: NumericInput; aside?: string }): ReactNode {
  const { plan, errors, send } = useLivePlan();
  const { label, unit, min } = NUMERIC_INPUTS[name];
  const handleStep = useCallback(
    (direction: 1 | -1) => send(planActions.stepped({ name, direction })),
    [name, send],
  );
  const handleChangeText = useCallback(
    (text: string) => send(planActions.typed({ name, text })),
    [name, send],
  );
  return (
    <Stepper
      label={label}
      aside={aside}
      unit={unit}
      isSigned={min < 0}
      text={plan.text[name]}
      error={errors[name]}
      onStep={handleStep}
      onChangeText={handleChangeText}
    />
  );
}
