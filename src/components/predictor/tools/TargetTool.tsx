import {
  currentModel,
  formatList,
  formatPct,
  PRODUCT_TARGET_SOURCE,
  reachTarget,
  shownPct,
  type SearchResult,
} from '@mistmark/domain';
import type { ReactNode } from 'react';

import { FieldRow, Notice, Text } from '@/components/ui';
import { useCardLearning } from '@/hooks/useCardLearning';
import type { ValidPlanProps } from '@/hooks/usePlanView';
import { useTargetChoice } from '@/hooks/useTargetChoice';
import { useAppSelector } from '@/store/hooks';

import { SuggestionCard } from './SuggestionCard';
import { TargetControls } from './TargetControls';

function outOfReachText({ best, limits }: SearchResult & { isReachable: false }): string {
  const outcome = best
    ? `Nothing reaches this target. The best possible is ${formatPct(best.coveragePct)}.`
    : 'No set-up fits these locks and the sprayer’s ranges.';
  return limits.length > 0 ? `${outcome} It is limited by ${formatList(limits)}.` : outcome;
}

export function TargetTool({ view, inputs }: ValidPlanProps): ReactNode {
  const { locked, aimsByCards } = useAppSelector((state) => state.preferences);
  const { targetPct, minVolume } = useTargetChoice();
  const { trusted } = useCardLearning(view);
  const cards = aimsByCards ? trusted : null;

  const model = cards?.fit.low ?? currentModel;

  const result =
    targetPct.ok && minVolume.ok
      ? reachTarget(
          {
            model,
            measured: cards?.measured ?? null,
            current: inputs,
            locked,
            rig: view.rig,
            minVolumeLHa: minVolume.value,
          },
          targetPct.value,
        )
      : null;

  return (
    <>
      <TargetControls hasCardEstimate={trusted !== null} />
      {cards && (
        <Text variant="caption" tone="blue">
          These figures are the low end of what your cards suggest, among the volumes, speeds and
          nozzles that you have measured. The gauge still shows the prediction.
        </Text>
      )}
      {targetPct.ok && shownPct(model, inputs) >= targetPct.value && (
        <Text variant="caption" tone="green">
          Your settings already give this coverage.
        </Text>
      )}
      {result?.isReachable && (
        <FieldRow least={190}>
          {result.suggestions.map(({ aims, ...rated }) => (
            <SuggestionCard
              key={aims[0]}
              title={aims.join(' · ')}
              {...rated}
              view={view}
              inputs={inputs}
            />
          ))}
        </FieldRow>
      )}
      {result?.isReachable === false && (
        <>
          <Notice tone="amber" text={outOfReachText(result)} />
          {result.best && (
            <SuggestionCard title="Best possible" {...result.best} view={view} inputs={inputs} />
          )}
        </>
      )}
      <Text variant="caption">
        The product label decides the volume and any adjuvant. Product targets:{' '}
        {PRODUCT_TARGET_SOURCE}.
      </Text>
    </>
  );
}
