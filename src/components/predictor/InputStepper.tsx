import { NUMERIC_INPUTS, type NumericInput } from '@mistmark/domain';
import { memo, useCallback, type ReactNode } from 'react';

import { Stepper } from '@/components/ui';
import type { PlanView } from '@/hooks/usePlanView';
import { planActions, type SendToPlan } from '@/store/plan/planSlice';

interface Props {
  name: NumericInput;
  text: string;
  error: string | undefined;
  send: SendToPlan;
  aside?: string;
}

/** Only one input's own share of the plan, so that changing it draws no other again. */
export function stepperProps({ plan, errors, send }: PlanView, name: NumericInput): Props {
  return { name, text: plan.text[name], error: errors[name], send };
}

export const InputStepper = memo(function InputStepper({ name, send, ...field }: Props): ReactNode {
  const { label, unit, min } = NUMERIC_INPUTS[name];
  const step = useCallback(
    (direction: 1 | -1) => send(planActions.stepped({ name, direction })),
    [name, send],
  );
  return (
    <Stepper
      {...field}
      label={label}
      unit={unit}
      isSigned={min < 0}
      onStep={step}
      onChangeText={(text) => send(planActions.typed({ name, text }))}
    />
  );
});
