import { memo, type ReactNode } from 'react';

import { Button } from '@/components/ui';
import type { PlanProps } from '@/hooks/usePlanView';
import { planActions } from '@/store/plan/planSlice';

export const PinButton = memo(function PinButton({
  view: { plan, inputs, send },
}: PlanProps): ReactNode {
  return (
    <Button
      label={plan.pinned ? 'Unpin' : 'Pin'}
      icon="push-pin"
      disabled={!plan.pinned && !inputs}
      onPress={() => send(planActions.pinToggled())}
    />
  );
});
