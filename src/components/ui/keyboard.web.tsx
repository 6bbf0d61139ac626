import { ScrollView, useWindowDimensions } from 'react-native';

import type * as Native from './keyboard';

// A browser shrinks the page for its keyboard.
const SHRUNKEN_HEIGHT = 520;

/** A browser is content with any part of the field in view. This brings its scroll margin in too. */
function revealFocusedField(): void {
  if (document.activeElement?.matches('input, textarea'))
    document.activeElement.scrollIntoView({ block: 'nearest', behavior: 'smooth' });
}

export const KeyboardRoot: typeof Native.KeyboardRoot = ({ children }) => children;

export const KeyboardScrollView: typeof Native.KeyboardScrollView = ({ hasFooter, ...props }) => (
  <ScrollView onFocus={revealFocusedField} onLayout={revealFocusedField} {...props} />
);

export const KeyboardFooter: typeof Native.KeyboardFooter = ({ children }) => children;

export const KeyboardSpacer: typeof Native.KeyboardSpacer = () => null;

export const useIsKeyboardOpen: typeof Native.useIsKeyboardOpen = () =>
  useWindowDimensions().height < SHRUNKEN_HEIGHT &&
  navigator.maxTouchPoints > 0 &&
  document.activeElement instanceof HTMLInputElement;
