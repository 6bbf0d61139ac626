import type { ComponentProps, ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

// A field's message and a row of suggestions.
const ROOM_BELOW_FIELD = 120;

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

export function KeyboardScrollView({
  ref,
  ...props
}: ComponentProps<typeof ScrollView> & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={ROOM_BELOW_FIELD}
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

export function useIsKeyboardOpen(): boolean {
  return useKeyboardState((keyboard) => keyboard.isVisible);
}
