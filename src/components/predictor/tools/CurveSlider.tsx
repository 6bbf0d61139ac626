import {
  clamp,
  CURVE_STOPS,
  curveMagnitude,
  formatInput,
  formatPct,
  inputLabel,
  leastBy,
  shownPct,
  type InputValue,
} from '@mistmark/domain';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { movableWithoutPointer } from '@/components/ui/keys';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import { curveAxis, PLOT } from './curveAxis';
import { CurveChart, type CurveProps } from './CurveChart';
import { useLivePlan } from '../livePlan';

const MemoizedCurveChart = memo(CurveChart);

export function CurveSlider({
  onChange,
  ...curve
}: CurveProps & { onChange(value: InputValue): void }): ReactNode {
  const { name, model } = curve;
  // curve.inputs is deferred, so a quick key press would step from a stale value.
  const inputs = useLivePlan().inputs ?? curve.inputs;
  const [size, onLayout] = useMeasuredSize();
  const stops = CURVE_STOPS[name];
  const lastStop = stops.length - 1;
  const axis = useMemo(() => size && curveAxis(name, size.width), [name, size]);
  const nearestStop = (distanceOf: (stop: InputValue) => number): InputValue =>
    leastBy(stops, (stop) => Math.abs(distanceOf(stop)))!;
  const currentStop = stops.indexOf(
    nearestStop((stop) => curveMagnitude(stop) - curveMagnitude(inputs[name])),
  );

  function follow({ x }: { x: number }): void {
    const value = axis && nearestStop((stop) => axis.xOf(stop) - x);
    if (value !== null && value !== inputs[name]) onChange(value);
  }
  const dragOrTap = Gesture.Race(
    // Sideways only, so that the page can still be scrolled from here.
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onUpdate(follow),
    Gesture.Tap().runOnJS(true).maxDistance(10).onStart(follow),
  );

  return (
    <GestureDetector gesture={dragOrTap} touchAction="pan-y">
      <View
        collapsable={false}
        role="slider"
        aria-label={`Coverage by ${inputLabel(name).toLowerCase()}`}
        aria-valuemin={0}
        aria-valuemax={lastStop}
        aria-valuenow={currentStop}
        aria-valuetext={`${formatInput(name, inputs[name])}, ${formatPct(shownPct(model, inputs))}`}
        {...movableWithoutPointer((dx, dy) =>
          onChange(stops[clamp(currentStop + dx - dy, 0, lastStop)]!),
        )}
        onLayout={onLayout}
        style={{ height: PLOT.height }}
      >
        {axis && <MemoizedCurveChart {...curve} {...axis} />}
      </View>
    </GestureDetector>
  );
}
