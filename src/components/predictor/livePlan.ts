import type { PredictionInputs } from '@mistmark/domain';

import { requiredContext } from '@/contexts/requiredContext';
import type { PlanView } from '@/hooks/usePlanView';

interface LivePlan extends PlanView {
  onSave(inputs: PredictionInputs): void;
}

/**
 * The plan without deferral, for the input fields, the gauge and the Save button.
 * All other components receive a `view` prop that is deferred by one frame.
 */
export const [LivePlanContext, useLivePlan] = requiredContext<LivePlan>('LivePlanContext');
