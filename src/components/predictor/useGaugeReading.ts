import { formatPct, formatPoints, predictCoverage } from '@mistmark/domain';

import { useLivePlan } from './livePlan';

interface GaugeReading {
  /** Null while an input is empty or out of range. */
  coveragePct: number | null;
  note: string | null;
}

export function useGaugeReading(): GaugeReading {
  const { inputs, pinnedInputs } = useLivePlan();
  if (!inputs) return { coveragePct: null, note: 'Fix the marked input to see a figure' };
  const { coveragePct } = predictCoverage(inputs);
  if (!pinnedInputs) return { coveragePct, note: null };
  const pinnedPct = predictCoverage(pinnedInputs).coveragePct;
  return {
    coveragePct,
    note: `${formatPoints(coveragePct - pinnedPct)} on pinned ${formatPct(pinnedPct)}`,
  };
}
