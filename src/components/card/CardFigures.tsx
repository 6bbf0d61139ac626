import { formatPct, formatPoints } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui';

export function CardFigures({
  actualPct,
  predictedPct,
}: {
  actualPct: number;
  predictedPct: number;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
      <Figure label="Actual" value={formatPct(actualPct)} />
      <Figure label="Predicted" value={formatPct(predictedPct)} />
      <Figure label="Difference" value={formatPoints(actualPct - predictedPct)} />
    </View>
  );
}
