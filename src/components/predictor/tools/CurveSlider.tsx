import {
  clamp,
  CURVE_STOPS,
  curveMagnitude,
  formatInput,
  formatPct,
  inputLabel,
  shownPct,
  type InputValue,
} from '@mistmark/domain';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { movableWithoutPointer } from '@/components/ui/keys';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import { CurveChart, PLOT, type CurveProps } from './CurveChart';

export function CurveSlider({
  onChange,
  ...curve
}: CurveProps & { onChange(value: InputValue): void }): ReactNode {
  const { name, inputs, model } = curve;
  const [size, onLayout] = useMeasuredSize();
  const stops = CURVE_STOPS[name];
  const lastStop = stops.length - 1;
  const xOf = scaleLinear([0, lastStop], [PLOT.left, (size?.width ?? 0) - PLOT.right]);
  const currentStop = scaleLinear(stops.map(curveMagnitude), [...stops.keys()]).clamp(true)(
    curveMagnitude(inputs[name]),
  );

  const moveTo = (stop: number): void => onChange(stops[clamp(Math.round(stop), 0, lastStop)]!);
  const follow = ({ x }: { x: number }): void => moveTo(xOf.invert(x));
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
        aria-valuenow={Math.round(currentStop)}
        aria-valuetext={`${formatInput(name, inputs[name])}, ${formatPct(shownPct(model, inputs))}`}
        {...movableWithoutPointer((dx, dy) => moveTo(currentStop + dx - dy))}
        onLayout={onLayout}
        style={{ height: PLOT.height }}
      >
        {size && <CurveChart {...curve} width={size.width} xOf={xOf} currentStop={currentStop} />}
      </View>
    </GestureDetector>
  );
}
