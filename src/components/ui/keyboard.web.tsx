import { ScrollView, useWindowDimensions } from 'react-native';

import type * as Native from './keyboard';

// A browser shrinks the page for its keyboard and scrolls the focused field into view by itself.
const SHRUNKEN_HEIGHT = 520;

export const KeyboardRoot: typeof Native.KeyboardRoot = ({ children }) => children;

export const KeyboardScrollView: typeof Native.KeyboardScrollView = (props) => (
  <ScrollView {...props} />
);

export const useIsKeyboardOpen: typeof Native.useIsKeyboardOpen = () =>
  useWindowDimensions().height < SHRUNKEN_HEIGHT &&
  navigator.maxTouchPoints > 0 &&
  document.activeElement instanceof HTMLInputElement;
