import type { ViewProps } from 'react-native';

// react-native-web passes onKeyDown through to the page, which React Native's types do not describe.
interface KeyPress {
  key: string;
  shiftKey: boolean;
  preventDefault(): void;
}

/** A browser presses only buttons with the space bar. This adds it to radios, checkboxes and switches. */
export function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyPress): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

const ARROWS: Record<string, { label: string; dx: number; dy: number }> = {
  ArrowLeft: { label: 'Move left', dx: -1, dy: 0 },
  ArrowRight: { label: 'Move right', dx: 1, dy: 0 },
  ArrowUp: { label: 'Move up', dx: 0, dy: -1 },
  ArrowDown: { label: 'Move down', dx: 0, dy: 1 },
};
const STEPS_WITH_SHIFT = 10;
// A screen reader sends these actions to a view with role="slider".
const SLIDER_ACTION_KEYS: Record<string, string> = {
  increment: 'ArrowRight',
  decrement: 'ArrowLeft',
};

/** Lets whatever can be dragged also be moved by arrow keys and by a screen reader's actions. */
export function movableWithoutPointer(onMove: (dx: number, dy: number) => void): ViewProps {
  const move = (key: string, steps: number): void => {
    const arrow = ARROWS[key];
    if (arrow) onMove(arrow.dx * steps, arrow.dy * steps);
  };
  const keyboard: object = {
    onKeyDown(event: KeyPress): void {
      if (event.key in ARROWS) event.preventDefault();
      move(event.key, event.shiftKey ? STEPS_WITH_SHIFT : 1);
    },
  };
  return {
    ...keyboard,
    accessible: true,
    tabIndex: 0,
    accessibilityActions: [
      ...Object.entries(ARROWS).map(([name, { label }]) => ({ name, label })),
      ...Object.keys(SLIDER_ACTION_KEYS).map((name) => ({ name })),
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      move(SLIDER_ACTION_KEYS[actionName] ?? actionName, 1),
  };
}
