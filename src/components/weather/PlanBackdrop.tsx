import { hourHolding } from '@mistmark/domain';
import { memo, type ReactNode } from 'react';

import type { PlanProps } from '@/hooks/usePlanView';
import { selectForecastHours } from '@/store/forecastSlice';
import { useAppSelector } from '@/store/hooks';

import { Backdrop } from './Backdrop';

/** The paddock as it will look at the plan's time. */
export const PlanBackdrop = memo(function PlanBackdrop({
  view: { moment, plan },
}: PlanProps): ReactNode {
  const position = useAppSelector((state) => state.forecast?.position ?? null);
  const hours = useAppSelector(selectForecastHours);
  return (
    <Backdrop
      moment={moment}
      position={position}
      weather={hourHolding(hours, moment) ?? plan.fetched?.reading}
    />
  );
});
