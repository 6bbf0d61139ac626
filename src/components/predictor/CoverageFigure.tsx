import { bandOf, formatPct, type Band } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import type { Tone } from '@/theme';

export const BAND_LOOKS: Record<Band, { label: string; tone: Tone }> = {
  poor: { label: 'Poor', tone: 'red' },
  fair: { label: 'Fair', tone: 'amber' },
  good: { label: 'Good', tone: 'green' },
};

interface Props {
  coveragePct: number | null;
  isHero?: boolean;
}

export function CoverageFigure({ coveragePct, isHero = false }: Props): ReactNode {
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
