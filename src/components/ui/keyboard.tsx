import type { ComponentProps, ReactNode, Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Fits a field's error message and one row of suggestions.
const FIELD_BOTTOM_OFFSET = 120;
const FOOTER_HEIGHT = 64;
// With a hardware keyboard, iPadOS reports its shortcut bar as a keyboard below this height.
const MIN_SOFTWARE_KEYBOARD_HEIGHT = 100;

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

interface KeyboardScrollViewProps extends ComponentProps<typeof ScrollView> {
  ref?: Ref<ScrollView>;
  /** True if a KeyboardFooter follows, which covers the area directly above the keyboard. */
  hasFooter?: boolean;
}

export function KeyboardScrollView({
  ref,
  hasFooter,
  ...props
}: KeyboardScrollViewProps): ReactNode {
  const footerHeight = hasFooter ? FOOTER_HEIGHT : 0;
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={FIELD_BOTTOM_OFFSET + footerHeight}
      extraKeyboardSpace={footerHeight}
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

/** A footer at the bottom of the safe area that moves above the keyboard when it opens. */
export function KeyboardFooter({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}

/** Has the keyboard's height, so the siblings above it shrink to the visible area. */
export function KeyboardSpacer(): ReactNode {
  const height = useKeyboardHeight();
  return <View style={{ height }} />;
}

export function useIsKeyboardOpen(): boolean {
  return useKeyboardHeight() >= MIN_SOFTWARE_KEYBOARD_HEIGHT;
}
