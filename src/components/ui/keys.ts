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

type MoveHandler = (dx: number, dy: number) => void;

/** Props that make a view one tab stop and call `onMove` for each arrow key. */
export function getArrowKeyProps(onMove: MoveHandler): object {
  return {
    tabIndex: 0,
    onKeyDown(event: KeyPress): void {
      const arrow = ARROWS[event.key];
      if (!arrow) return;
      event.preventDefault();
      const stepCount = event.shiftKey ? STEPS_WITH_SHIFT : 1;
      onMove(arrow.dx * stepCount, arrow.dy * stepCount);
    },
  };
}

/** Lets whatever can be dragged also be moved by arrow keys and by a screen reader's actions. */
export function movableWithoutPointer(onMove: MoveHandler): ViewProps {
  return {
    ...getArrowKeyProps(onMove),
    accessible: true,
    accessibilityActions: [
      ...Object.entries(ARROWS).map(([name, { label }]) => ({ name, label })),
      ...Object.keys(SLIDER_ACTION_KEYS).map((name) => ({ name })),
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const arrow = ARROWS[SLIDER_ACTION_KEYS[actionName] ?? actionName];
      if (arrow) onMove(arrow.dx, arrow.dy);
    },
  };
}
