import { cardReadingPct, formatPct, type SprayCard } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Legend, Text } from '@/components/ui';
import { tones } from '@/theme';

const TALLEST_BAR = 84;

function Bar({
  pct,
  largestPct,
  color,
}: {
  pct: number;
  largestPct: number;
  color: string;
}): ReactNode {
  return (
    <View className="min-w-8 items-center">
      <Text variant="caption" tone="plain">
        {pct.toFixed(1)}
      </Text>
      <View
        className="w-7 rounded-bar"
        style={{ height: Math.max(2, (TALLEST_BAR * pct) / largestPct), backgroundColor: color }}
      />
    </View>
  );
}

export function ComparisonChart({
  cards,
  predictedPct,
}: {
  cards: readonly SprayCard[];
  predictedPct: number;
}): ReactNode {
  const measured = cards.flatMap((card) => {
    const actualPct = cardReadingPct(card);
    return actualPct === null ? [] : { ...card, actualPct };
  });
  if (measured.length === 0) return null;
  const largestPct = Math.max(1, predictedPct, ...measured.map(({ actualPct }) => actualPct));

  return (
    <View className="gap-2 pb-1">
      <Legend
        entries={[
          ['Predicted %', tones.muted],
          ['Actual %', tones.blue],
        ]}
      />
      <View className="flex-row flex-wrap gap-2">
        {measured.map(({ id, locationText, actualPct }) => (
          <View
            key={id}
            accessible
            role="img"
            aria-label={`${locationText}: predicted ${formatPct(predictedPct)}, actual ${formatPct(actualPct)}`}
            className="grow basis-20 gap-1"
          >
            <View className="min-h-[104px] flex-row items-end justify-center gap-1">
              <Bar pct={predictedPct} largestPct={largestPct} color={tones.muted} />
              <Bar pct={actualPct} largestPct={largestPct} color={tones.blue} />
            </View>
            <Text variant="caption" numberOfLines={2} className="text-center">
              {locationText}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
