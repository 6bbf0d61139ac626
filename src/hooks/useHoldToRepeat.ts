import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';

const REPEAT = { afterMs: 350, firstGapMs: 200, shortestGapMs: 40, speedUp: 0.88 };

/** A tap acts once. Holding repeats, faster and faster. Each act gives a light tick. */
export function useHoldToRepeat(act: () => void): PressableProps {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stop = (): void => clearTimeout(timer.current);
  useEffect(() => stop, []);

  function actOnce(): void {
    act();
    void selectionAsync();
  }

  function repeat(gapMs: number): void {
    actOnce();
    timer.current = setTimeout(
      () => repeat(Math.max(REPEAT.shortestGapMs, gapMs * REPEAT.speedUp)),
      gapMs,
    );
  }

  return {
    onPress: actOnce,
    delayLongPress: REPEAT.afterMs,
    onLongPress: () => repeat(REPEAT.firstGapMs),
    onPressOut: stop,
  };
}
