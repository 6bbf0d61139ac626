import { clamp } from '@mistmark/domain';
import { useWindowDimensions } from 'react-native';

import { LARGEST_TEXT_SCALE } from '@/components/ui/Text';

interface Layout {
  /** There is room for two columns. */
  isWide: boolean;
  isPhone: boolean;
  textScale: number;
}

/** Larger text leaves less room, so it counts as a narrower window. */
export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const textScale = clamp(fontScale, 1, LARGEST_TEXT_SCALE);
  return { isWide: width / textScale >= 1000, isPhone: width / textScale < 700, textScale };
}
