import { BlurView } from 'expo-blur';
import { MotiView } from 'moti';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Heading } from './Text';

const SURFACES = { solid: 'bg-panel', glass: 'bg-glass', thinGlass: 'bg-thin-glass' } as const;
const [HIDDEN, SHOWN] = [
  { opacity: 0, translateY: 10 },
  { opacity: 1, translateY: 0 },
];

interface RiseProps {
  /** Its place among the things that appear together. */
  order?: number;
  durationMs?: number;
  children: ReactNode;
}

export function Rise({ order = 0, durationMs = 350, children }: RiseProps): ReactNode {
  if (useReducedMotion()) return children;
  return (
    <MotiView
      from={HIDDEN}
      animate={SHOWN}
      transition={{ type: 'timing', duration: durationMs, delay: order * 50 }}
    >
      {children}
    </MotiView>
  );
}

const Frost = memo(function Frost(): ReactNode {
  return <BlurView intensity={40} tint="dark" style={StyleSheet.absoluteFill} />;
});

interface PanelProps extends Omit<RiseProps, 'durationMs'> {
  title?: string;
  /** Sits opposite the title. */
  action?: ReactNode;
  /** Glass is for panels over the backdrop. */
  surface?: keyof typeof SURFACES;
  className?: string;
}

export function Panel({
  title,
  action,
  surface = 'solid',
  order,
  className = 'gap-2 p-4 pt-3',
  children,
}: PanelProps): ReactNode {
  return (
    <Rise order={order}>
      <View className="overflow-hidden rounded-panel border border-line">
        {surface !== 'solid' && <Frost />}
        <View className={`${SURFACES[surface]} ${className}`}>
          {title !== undefined && (
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <Heading className="shrink">{title}</Heading>
              {action}
            </View>
          )}
          {children}
        </View>
      </View>
    </Rise>
  );
}
