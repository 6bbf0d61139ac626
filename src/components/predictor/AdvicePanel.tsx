import { memo, type ReactNode } from 'react';

import { CardEstimateRow } from '@/components/learning/CardEstimateRow';
import { Panel, StatusRow } from '@/components/ui';
import { VerdictRow } from '@/components/weather/VerdictRow';
import type { PlanProps } from '@/hooks/usePlanView';

import { NozzleCheckRow } from './NozzleCheckRow';

export const AdvicePanel = memo(function AdvicePanel({
  view,
  hasVerdict,
}: PlanProps & { hasVerdict: boolean }): ReactNode {
  const { inputs } = view;
  return (
    <Panel surface="glass" order={2} className="px-4 py-2">
      {hasVerdict && <VerdictRow view={view} />}
      {inputs ? (
        <>
          <NozzleCheckRow view={view} inputs={inputs} />
          <CardEstimateRow view={view} inputs={inputs} />
        </>
      ) : (
        <StatusRow
          icon="speed"
          tone="muted"
          title="Pressure not checked"
          detail="It needs every input"
        />
      )}
    </Panel>
  );
});
