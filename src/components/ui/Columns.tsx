import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { KeyboardFooter, KeyboardScrollView, KeyboardSpacer } from './keyboard';

const FILL = { flexGrow: 1 };

interface ColumnProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
  hasFooter?: boolean;
}

/** A scrolling stack of panels that keeps the focused field clear of the keyboard. */
export function Column({ children, ref, hasFooter }: ColumnProps): ReactNode {
  return (
    <KeyboardScrollView
      ref={ref}
      hasFooter={hasFooter}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={FILL}
    >
      <View className="grow gap-3">{children}</View>
    </KeyboardScrollView>
  );
}

interface ColumnsProps extends Omit<ColumnProps, 'hasFooter'> {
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
  const hasStackedFooter = !isWide && Boolean(footer);
  return (
    <View className={`flex-1 gap-4 ${isSideFirst ? 'flex-row-reverse' : 'flex-row'}`}>
      <View className="flex-1">
        <Column ref={ref} hasFooter={hasStackedFooter}>
          {children}
          {!isWide && side}
        </Column>
        {hasStackedFooter && (
          <KeyboardFooter>
            <View className="bg-ground py-2">{footer}</View>
          </KeyboardFooter>
        )}
      </View>
      {isWide && (
        <View className="w-1/3 pb-2">
          <ScrollView
            className="grow-0"
            contentContainerClassName="gap-3"
            keyboardShouldPersistTaps="handled"
          >
            {side}
          </ScrollView>
          <View className="pt-3">{footer}</View>
          <KeyboardSpacer />
        </View>
      )}
    </View>
  );
}
