import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { ChartLabel } from '@/components/ui';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { colors, tones } from '@/theme';

const PLOT = { left: 30, right: 14, top: 26, bottom: 220, height: 260 };

interface Point {
  actualPct: number;
  standardPct: number;
  learnedPct: number | null;
}

export function AgreementChart({ points }: { points: readonly Point[] }): ReactNode {
  const [size, onLayout] = useMeasuredSize();
  const largest = Math.max(
    ...points.flatMap((point) => [point.actualPct, point.standardPct, point.learnedPct ?? 0]),
  );
  const xOf = scaleLinear([0, largest], [PLOT.left, (size?.width ?? 0) - PLOT.right]).nice(5);
  const yOf = xOf.copy().range([PLOT.bottom, PLOT.top]);
  const [, top = 0] = xOf.domain();

  return (
    <View
      accessible
      role="img"
      aria-label="Estimated against measured coverage. The same figures follow in a table."
      onLayout={onLayout}
      style={{ height: PLOT.height }}
    >
      {size && (
        <Svg width={size.width} height={PLOT.height}>
          <ChartLabel x={0} y={12} textAnchor="start">
            Estimated %
          </ChartLabel>
          <ChartLabel x={xOf(top / 2)} y={PLOT.height - 4}>
            Measured %
          </ChartLabel>
          {xOf.ticks(5).map((tick) => (
            <Fragment key={tick}>
              <Line x1={xOf(0)} x2={xOf(top)} y1={yOf(tick)} y2={yOf(tick)} stroke={colors.line} />
              <ChartLabel x={PLOT.left - 8} y={yOf(tick) + 4} textAnchor="end">
                {String(tick)}
              </ChartLabel>
              <ChartLabel x={xOf(tick)} y={PLOT.bottom + 18}>
                {String(tick)}
              </ChartLabel>
            </Fragment>
          ))}
          <Line
            x1={xOf(0)}
            y1={yOf(0)}
            x2={xOf(top)}
            y2={yOf(top)}
            stroke={tones.green}
            strokeDasharray="5 5"
          />
          {points.map(({ actualPct, standardPct, learnedPct }, index) => (
            <Fragment key={index}>
              <Circle
                cx={xOf(actualPct)}
                cy={yOf(standardPct)}
                r={5}
                fill="none"
                stroke={tones.plain}
                strokeWidth={2}
              />
              {learnedPct !== null && (
                <Circle cx={xOf(actualPct)} cy={yOf(learnedPct)} r={5} fill={tones.blue} />
              )}
            </Fragment>
          ))}
        </Svg>
      )}
    </View>
  );
}
