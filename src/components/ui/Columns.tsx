import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { KeyboardScrollView } from './keyboard';

const FILL = { flexGrow: 1 };

interface ColumnProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A scrolling stack of panels that keeps the focused field clear of the keyboard. */
export function Column({ children, ref }: ColumnProps): ReactNode {
  return (
    <KeyboardScrollView ref={ref} keyboardShouldPersistTaps="handled" contentContainerStyle={FILL}>
      <View className="grow gap-3">{children}</View>
    </KeyboardScrollView>
  );
}

interface ColumnsProps extends ColumnProps {
  /** The narrow column. It follows the main one when they stack. */
  side: ReactNode;
  isSideFirst?: boolean;
  /** Stays in view: under the narrow column, or under both when they stack. */
  footer?: ReactNode;
}

/** The main column keeps its place in the tree, so turning the iPad loses neither focus nor scroll. */
export function Columns({
  side,
  isSideFirst = false,
  footer,
  children,
  ref,
}: ColumnsProps): ReactNode {
  const { isWide } = useLayout();
  return (
    <View className={`flex-1 gap-4 ${isSideFirst ? 'flex-row-reverse' : 'flex-row'}`}>
      <View className="flex-1">
        <Column ref={ref}>
          {children}
          {!isWide && side}
        </Column>
        {!isWide && footer && <View className="py-2">{footer}</View>}
      </View>
      {isWide && (
        <View className="w-1/3 gap-3 pb-2">
          <ScrollView
            className="grow-0"
            contentContainerClassName="gap-3"
            keyboardShouldPersistTaps="handled"
          >
            {side}
          </ScrollView>
          {footer}
        </View>
      )}
    </View>
  );
}
