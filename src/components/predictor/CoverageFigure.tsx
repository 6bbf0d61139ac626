import { bandOf, formatPct, formatPoints, type Band } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import type { Tone } from '@/theme';

export const BAND_LOOKS: Record<Band, { label: string; tone: Tone }> = {
  poor: { label: 'Poor', tone: 'red' },
  fair: { label: 'Fair', tone: 'amber' },
  good: { label: 'Good', tone: 'green' },
};

export interface GaugeReading {
  /** Null while an input is empty or out of range. */
  coveragePct: number | null;
  pinnedPct: number | null;
}

export function gaugeNote({ coveragePct, pinnedPct }: GaugeReading): string | null {
  if (coveragePct === null) return 'Fix the marked input to see a figure';
  return pinnedPct === null
    ? null
    : `${formatPoints(coveragePct - pinnedPct)} on pinned ${formatPct(pinnedPct)}`;
}

export function CoverageFigure({
  coveragePct,
  isHero = false,
}: Pick<GaugeReading, 'coveragePct'> & { isHero?: boolean }): ReactNode {
  const spoken =
    coveragePct === null ? 'not available' : `${formatPct(coveragePct)}, ${bandOf(coveragePct)}`;
  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={`Predicted coverage ${spoken}`}
      className={isHero ? 'items-center' : 'shrink flex-row flex-wrap items-center gap-x-3'}
    >
      <Text variant={isHero ? 'hero' : 'display'} maxFontSizeMultiplier={1}>
        {coveragePct?.toFixed(1) ?? '–'}
        {coveragePct !== null && <Text variant="figure"> %</Text>}
      </Text>
      {coveragePct !== null && <Badge {...BAND_LOOKS[bandOf(coveragePct)]} />}
    </View>
  );
}
