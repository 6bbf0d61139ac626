import { bandOf, FAIR_BAND, type Band } from '@mistmark/domain';
import { scaleLinear } from 'd3-scale';
import { arc } from 'd3-shape';
import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Panel, Text } from '@/components/ui';
import { tones } from '@/theme';

import { BAND_LOOKS, CoverageFigure } from './CoverageFigure';
import { useGaugeReading } from './useGaugeReading';

const DIAMETER = 300;

// Most spraying falls under 40 %, so that part of the scale has most of the dial.
const radiansAt = scaleLinear(
  [0, FAIR_BAND.fromPct, FAIR_BAND.toPct, 40, 100],
  [-2.1, -1.05, 0, 1.25, 2.1],
);

function arcBetween(fromPct: number, toPct: number): string {
  return (
    arc().cornerRadius(6)({
      innerRadius: 131,
      outerRadius: 143,
      startAngle: radiansAt(fromPct),
      endAngle: radiansAt(toPct),
      padAngle: 0.025,
    }) ?? ''
  );
}

const ARCS: [Band, string][] = [
  ['poor', arcBetween(0, FAIR_BAND.fromPct)],
  ['fair', arcBetween(FAIR_BAND.fromPct, FAIR_BAND.toPct)],
  ['good', arcBetween(FAIR_BAND.toPct, 100)],
];

const Dial = memo(function Dial({ lit }: { lit: Band | null }): ReactNode {
  return (
    <Svg
      width={DIAMETER}
      height={DIAMETER}
      viewBox={`${-DIAMETER / 2} ${-DIAMETER / 2} ${DIAMETER} ${DIAMETER}`}
    >
      {ARCS.map(([band, path]) => (
        <Path
          key={band}
          d={path}
          fill={tones[BAND_LOOKS[band].tone]}
          opacity={band === lit ? 1 : 0.42}
        />
      ))}
    </Svg>
  );
});

function Marker({ coveragePct }: { coveragePct: number }): ReactNode {
  const target = radiansAt(coveragePct);
  const radians = useSharedValue(target);
  useEffect(() => radians.set(withTiming(target, { duration: 250 })), [radians, target]);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${radians.get()}rad` }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, turned]}>
      <View className="h-[26px] w-[26px] self-center rounded-full border-[3px] border-ground bg-ink" />
    </Animated.View>
  );
}

function LiveDial(): ReactNode {
  const { coveragePct, note } = useGaugeReading();
  return (
    <>
      <View className="h-[232px] w-[300px] items-center overflow-hidden pt-[82px]">
        <View aria-hidden className="absolute top-0">
          <Dial lit={coveragePct === null ? null : bandOf(coveragePct)} />
          {coveragePct !== null && <Marker coveragePct={coveragePct} />}
        </View>
        <CoverageFigure coveragePct={coveragePct} isHero />
      </View>
      <Text variant="hint" tone="plain" className="px-4 text-center">
        {note ?? `Fair from ${FAIR_BAND.fromPct} %, good above ${FAIR_BAND.toPct} %`}
      </Text>
    </>
  );
}

export const Gauge = memo(function Gauge(): ReactNode {
  return (
    <Panel surface="thinGlass" className="items-center gap-2 py-4">
      <Text variant="section">Predicted coverage</Text>
      <LiveDial />
    </Panel>
  );
});
