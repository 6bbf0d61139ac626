import {
  clamp,
  daylightAround,
  HOUR_MS,
  type Position,
  type WeatherReading,
} from '@mistmark/domain';
import { LinearGradient as Fade } from 'expo-linear-gradient';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, paddockColors } from '@/theme';

import { clouds, CROP_ROWS, FIELD, GUM_TREES, HILLS, RAIN, SCENE, STARS } from './paddockShapes';

const OVERCAST_FROM_PCT = 70;
const TWILIGHT_MS = 0.75 * HOUR_MS;

interface Props {
  moment: number;
  position: Position | null;
  weather?: Pick<WeatherReading, 'cloudCoverPct' | 'rainMm'>;
  /** For text that sits straight on it. */
  isDimmed?: boolean;
}

function lightOf(
  msIntoDaylight: number,
  cloudPct: number,
): 'night' | 'overcast' | 'twilight' | 'day' {
  if (msIntoDaylight < -TWILIGHT_MS) return 'night';
  if (cloudPct >= OVERCAST_FROM_PCT) return 'overcast';
  return msIntoDaylight < TWILIGHT_MS ? 'twilight' : 'day';
}

export const Backdrop = memo(function Backdrop({
  moment,
  position,
  weather,
  isDimmed = false,
}: Props): ReactNode {
  const skyId = useId();
  const { sunrise, sunset } = daylightAround(moment, position);
  const cloudPct = weather?.cloudCoverPct ?? 20;
  const light = lightOf(Math.min(moment - sunrise, sunset - moment), cloudPct);
  const { sky, hills, crop } = paddockColors[light];
  const isNight = light === 'night';

  const progress = isNight ? 0.78 : clamp((moment - sunrise) / Math.max(1, sunset - sunrise), 0, 1);
  const orb = {
    cx: SCENE.width * (0.1 + 0.8 * progress),
    cy: 300 - 240 * Math.sin(Math.PI * progress),
    fill: isNight ? paddockColors.moon : paddockColors.sun,
  };

  return (
    <View aria-hidden className="absolute inset-x-0 top-0 h-[70%]">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}
        preserveAspectRatio="xMidYMid slice"
        opacity={isDimmed ? 0.6 : 1}
      >
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            {sky.map((color, index) => (
              <Stop key={color} offset={[0, 0.6, 1][index]} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={SCENE.width} height={SCENE.horizon} fill={`url(#${skyId})`} />
        {cloudPct < OVERCAST_FROM_PCT && (
          <>
            {isNight && <Path d={STARS} fill={paddockColors.moon} opacity={0.6} />}
            <Circle {...orb} r={64} opacity={0.08} />
            <Circle {...orb} r={32} opacity={0.3} />
          </>
        )}
        <Path d={clouds(cloudPct)} fill={paddockColors.cloud} opacity={isNight ? 0.06 : 0.13} />
        <Path d={HILLS} fill={hills} />
        <Path d={FIELD} fill={crop} />
        <Path d={CROP_ROWS} fill={paddockColors.shadow} opacity={0.4} />
        <Path d={GUM_TREES} fill={paddockColors.shadow} opacity={0.8} />
        {Boolean(weather?.rainMm) && (
          <Path d={RAIN} stroke={paddockColors.rain} strokeWidth={1.2} opacity={0.35} />
        )}
      </Svg>
      <Fade
        colors={[colors.transparent, colors.ground]}
        locations={[0.62, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});
