import type { ReactNode } from 'react';
import { Text as SvgText, type TextProps } from 'react-native-svg';

import { colors, fonts } from '@/theme';

export function ChartLabel(props: TextProps): ReactNode {
  return (
    <SvgText
      fill={colors.muted}
      fontFamily={fonts.regular}
      fontSize={12}
      textAnchor="middle"
      {...props}
    />
  );
}
