import {
  estimateWith,
  formatCount,
  listInputs,
  MIN_CARDED_TREATMENTS,
  unmeasuredSettings,
  type PredictionInputs,
} from '@mistmark/domain';
import type { ReactNode } from 'react';

import { AdviceRow } from '@/components/predictor/AdviceRow';
import type { Status } from '@/components/ui';
import { useCardLearning } from '@/hooks/useCardLearning';
import type { ValidPlanProps } from '@/hooks/usePlanView';
import type { CardLearning } from '@/store/records/cardLearning';

import { ModelComparison } from './ModelComparison';

function statusOf(
  { treatments, evidence }: CardLearning,
  inputs: PredictionInputs,
): Omit<Status, 'icon'> {
  if (!evidence) {
    const needed = formatCount(
      MIN_CARDED_TREATMENTS - treatments.length,
      treatments.length > 0 ? 'more treatment' : 'treatment',
    );
    return {
      tone: 'muted',
      title: 'No estimate from your cards yet',
      detail: `Measure cards on ${needed}`,
    };
  }
  const basis = `From ${formatCount(treatments.length, 'carded treatment')}`;
  if (!evidence.beatsStandard)
    return { tone: 'muted', title: 'The prediction fits your cards as well', detail: basis };

  const { lowPct, highPct } = estimateWith(evidence.fit, inputs);
  const unmeasured = unmeasuredSettings(evidence.measured, inputs);
  return {
    tone: 'blue',
    title: `Your cards suggest ${Math.floor(lowPct)}–${Math.ceil(highPct)} %`,
    detail:
      unmeasured.length > 0
        ? `${basis} · ${listInputs(unmeasured)} outside what you measured`
        : basis,
  };
}

export function CardEstimateRow({ view, inputs }: ValidPlanProps): ReactNode {
  const learning = useCardLearning(view);
  return (
    <AdviceRow
      icon="scatter-plot"
      sheetTitle="How predictions compare with your cards"
      {...statusOf(learning, inputs)}
    >
      {() => <ModelComparison {...learning} />}
    </AdviceRow>
  );
}
