import {
  coverageCurve,
  CURVE_STOPS,
  FAIR_BAND,
  formatInput,
  formatNumber,
  shownPct,
  type Band,
  type CoverageModel,
  type InputName,
  type PredictionInputs,
} from '@mistmark/domain';
import { scalePow } from 'd3-scale';
import { curveLinear, curveStepAfter, line } from 'd3-shape';
import { Fragment, type ReactNode } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { ChartLabel } from '@/components/ui';
import { colors, tones } from '@/theme';

import { BAND_LOOKS } from '../CoverageFigure';
import { PLOT, type CurveAxis } from './curveAxis';

export interface CurveProps {
  name: InputName;
  inputs: PredictionInputs;
  model: CoverageModel;
  secondModel?: CoverageModel;
}

export function CurveChart({
  name,
  inputs,
  model,
  secondModel,
  width,
  xOf,
  ticks,
}: CurveProps & CurveAxis): ReactNode {
  const stops = CURVE_STOPS[name];
  const curve = coverageCurve(model, inputs, name);
  const secondCurve = secondModel ? coverageCurve(secondModel, inputs, name) : [];
  const topPct = Math.max(30, 10 * Math.ceil(Math.max(...curve, ...secondCurve) / 10));
  // A square-root scale keeps the poor and fair bands readable under a curve that climbs to 100.
  const yOf = scalePow([0, topPct], [PLOT.bottom, PLOT.top]).exponent(topPct > 40 ? 0.5 : 1);
  const pathOf = line<number>((_, index) => xOf(stops[index]!), yOf).curve(
    name === 'timeOfDay' ? curveStepAfter : curveLinear,
  );

  const bands: [Band, number, number][] = [
    ['poor', 0, FAIR_BAND.fromPct],
    ['fair', FAIR_BAND.fromPct, FAIR_BAND.toPct],
    ['good', FAIR_BAND.toPct, topPct],
  ];
  const [x, y] = [xOf(inputs[name]), yOf(shownPct(model, inputs))];

  return (
    <Svg width={width} height={PLOT.height}>
      {bands.map(([band, fromPct, toPct]) => (
        <Fragment key={band}>
          <Rect
            x={PLOT.left}
            y={yOf(toPct)}
            width={width - PLOT.left - PLOT.right}
            height={yOf(fromPct) - yOf(toPct)}
            fill={tones[BAND_LOOKS[band].tone]}
            opacity={0.14}
          />
          <ChartLabel
            x={PLOT.left - 8}
            y={yOf(toPct) + 4}
            textAnchor="end"
          >{`${toPct} %`}</ChartLabel>
          <ChartLabel
            x={width - PLOT.right - 6}
            y={yOf(fromPct) - 4}
            textAnchor="end"
            fill={tones[BAND_LOOKS[band].tone]}
          >
            {BAND_LOOKS[band].label}
          </ChartLabel>
        </Fragment>
      ))}
      {ticks.map((value) => (
        <ChartLabel key={String(value)} x={xOf(value)} y={PLOT.height - 4}>
          {typeof value === 'number' ? formatNumber(value) : formatInput(name, value)}
        </ChartLabel>
      ))}
      {secondModel && (
        <Path
          d={pathOf(secondCurve) ?? ''}
          fill="none"
          stroke={tones.blue}
          strokeWidth={2.5}
          strokeDasharray="6 5"
        />
      )}
      <Path
        d={pathOf(curve) ?? ''}
        fill="none"
        stroke={tones.plain}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Line x1={x} x2={x} y1={PLOT.top} y2={PLOT.bottom} stroke={colors.outline} />
      <Circle cx={x} cy={y} r={9} fill={colors.ink} stroke={colors.ground} strokeWidth={3} />
    </Svg>
  );
}
