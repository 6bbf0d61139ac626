import { explainCoverage, formatPct, formatPoints, formatSigned } from '@mistmark/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { ValidPlanProps } from '@/hooks/usePlanView';
import { tones, type Tone } from '@/theme';

interface BarProps {
  label: string;
  figure: string;
  spoken?: string;
  tone: Tone;
  /** Where it starts and ends, as shares of the chart's width. */
  from: number;
  to: number;
}

const StepBar = memo(function StepBar({
  label,
  figure,
  spoken = figure,
  tone,
  from,
  to,
}: BarProps): ReactNode {
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}, ${spoken}`}
      className="flex-row items-center gap-3"
    >
      <Text variant="hint" tone={tone === 'muted' ? 'muted' : 'plain'} className="w-1/3 max-w-36">
        {label}
      </Text>
      <View className="h-4 flex-1">
        <View
          className="absolute h-4 min-w-[2px] rounded-bar"
          style={{
            left: `${100 * Math.min(from, to)}%`,
            width: `${100 * Math.abs(to - from)}%`,
            backgroundColor: tones[tone],
          }}
        />
      </View>
      <Text variant="strong" tone={tone} className="w-1/5 max-w-24 text-right">
        {figure}
      </Text>
    </View>
  );
});

function toneOf(points: number): Tone {
  if (points === 0) return 'muted';
  return points > 0 ? 'green' : 'red';
}

export function WhyTool({ inputs }: ValidPlanProps): ReactNode {
  const { basePct, steps, coveragePct, summary } = explainCoverage(inputs);
  const widest = Math.max(basePct, ...steps.map((step) => step.totalPct));
  return (
    <>
      <Text variant="strong">{summary}</Text>
      <View role="list" aria-label="From base to result" className="gap-0.5">
        <StepBar
          label="Base"
          figure={formatPct(basePct)}
          tone="blue"
          from={0}
          to={basePct / widest}
        />
        {steps.map(({ label, points, totalPct }) => (
          <StepBar
            key={label}
            label={label}
            figure={formatSigned(points)}
            spoken={formatPoints(points)}
            tone={toneOf(points)}
            from={(totalPct - points) / widest}
            to={totalPct / widest}
          />
        ))}
        <StepBar
          label="Result"
          figure={formatPct(coveragePct)}
          tone="plain"
          from={0}
          to={coveragePct / widest}
        />
      </View>
      <Text variant="caption">
        The base comes from volume, speed and nozzle. Each step is in points.
      </Text>
    </>
  );
}
