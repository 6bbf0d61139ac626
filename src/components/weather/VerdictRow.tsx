import { compassPoint, formatList, type Assessment } from '@mistmark/domain';
import { memo, type ReactNode } from 'react';

import { AdviceRow } from '@/components/predictor/AdviceRow';
import { StatusRow } from '@/components/ui';
import { useAssessment } from '@/hooks/useAssessment';
import type { PlanProps } from '@/hooks/usePlanView';

import { ConditionTiles } from './ConditionTiles';
import { VERDICT_LOOKS } from './verdictLooks';

function summarise(
  { findings, causes, unchecked }: Assessment,
  windDirectionDeg: number | null,
): string {
  const [first, ...others] = causes;
  if (first)
    return findings[first].reason + (others.length > 0 ? ` (and ${others.length} more)` : '');
  const direction = windDirectionDeg === null ? '' : ` ${compassPoint(windDirectionDeg)}`;
  const rest =
    unchecked.length > 0
      ? `${formatList(unchecked).toLowerCase()} not checked`
      : `wind ${findings.Wind.figure}${direction}`;
  return `Delta T ${findings['Delta T'].figure} · ${rest}`;
}

export const VerdictRow = memo(function VerdictRow({ view }: PlanProps): ReactNode {
  const assessment = useAssessment(view);
  if (!assessment)
    return <StatusRow {...VERDICT_LOOKS.unchecked} detail="Fetch, type or confirm the weather" />;
  const look = VERDICT_LOOKS[assessment.verdict];
  return (
    <AdviceRow
      {...look}
      sheetTitle={look.title}
      detail={summarise(assessment, view.plan.windDirectionDeg)}
    >
      {() => <ConditionTiles assessment={assessment} />}
    </AdviceRow>
  );
});
