import { describeChange, settingsOf, type SprayerSettings } from '@mistmark/domain';

import { useShowToast } from '@/contexts/toasts';
import { planActions } from '@/store/plan/planSlice';

import type { ValidPlanProps } from './usePlanView';

/** Applies suggested settings, and offers to undo them. */
export function useApplySettings({
  view: { send },
  inputs,
}: ValidPlanProps): (change: Partial<SprayerSettings>) => void {
  const showToast = useShowToast();
  return (change) => {
    send(planActions.settingsApplied(change));
    showToast({
      text: `Now ${describeChange(inputs, change)}`,
      onUndo: () => send(planActions.settingsApplied(settingsOf(inputs))),
    });
  };
}
