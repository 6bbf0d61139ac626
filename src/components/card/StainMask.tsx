import { STAIN } from '@mistmark/domain';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import type { CardResult } from '@/hooks/useCardCapture';
import { stainColors } from '@/theme';

import { PhotoOverlay } from './FittedPhoto';

/** One rectangle for each run of stained pixels along a row, as a path for each kind of stain. */
function runsOf(mask: Uint8Array, width: number): { blue: string; dark: string } {
  const runs = { blue: [] as string[], dark: [] as string[] };
  for (let rowStart = 0, y = 0; rowStart < mask.length; rowStart += width, y += 1) {
    for (let x = 0; x < width;) {
      const kind = mask[rowStart + x];
      const from = x;
      while (x < width && mask[rowStart + x] === kind) x += 1;
      if (kind !== STAIN.none)
        (kind === STAIN.blue ? runs.blue : runs.dark).push(`M${from} ${y}H${x}v1H${from}z`);
    }
  }
  return { blue: runs.blue.join(''), dark: runs.dark.join('') };
}

export function StainMask({
  cutOut,
  measurement: { mask, outline },
  scale,
}: CardResult & { scale: number }): ReactNode {
  const runs = useMemo(() => runsOf(mask, cutOut.width), [mask, cutOut.width]);
  return (
    <View accessible role="img" aria-label="Droplet mask">
      <PhotoOverlay
        photo={cutOut}
        scale={scale}
        litPath={outline.length > 0 ? `M${outline.join('L')}Z` : ''}
      >
        <Path d={runs.blue} fill={stainColors.blue} />
        <Path d={runs.dark} fill={stainColors.dark} />
      </PhotoOverlay>
    </View>
  );
}
