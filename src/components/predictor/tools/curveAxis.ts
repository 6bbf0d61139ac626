import { CURVE_STOPS, curveMagnitude, type InputName, type InputValue } from '@mistmark/domain';
import { scaleLinear, scaleLog } from 'd3-scale';

export const PLOT = { left: 44, right: 20, top: 10, bottom: 128, height: 150 };

const TICKS: Partial<Record<InputName, readonly InputValue[]>> = {
  volumeLHa: [20, 50, 100, 200, 500, 1000, 3000],
  nozzleSize: CURVE_STOPS.nozzleSize,
  adjuvant: CURVE_STOPS.adjuvant,
  timeOfDay: ['00:00', '06:00', '12:00', '18:00'],
};

export interface CurveAxis {
  width: number;
  ticks: readonly InputValue[];
  xOf(value: InputValue): number;
}

export function curveAxis(name: InputName, width: number): CurveAxis {
  const stops = CURVE_STOPS[name];
  const ends = [stops[0]!, stops.at(-1)!].map(curveMagnitude);
  // On an even scale, every broadacre volume would sit in the first twentieth of the chart.
  const scale = (name === 'volumeLHa' ? scaleLog() : scaleLinear())
    .domain(ends)
    .range([PLOT.left, width - PLOT.right]);
  return {
    width,
    ticks: TICKS[name] ?? scale.ticks(6),
    xOf: (value) => scale(curveMagnitude(value)),
  };
}
