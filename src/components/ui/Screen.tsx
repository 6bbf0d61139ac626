import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';

import { IconButton } from './Button';
import { Heading } from './Text';

interface Props {
  title: string;
  /** Tabs have no way back, and leave the bottom edge to the tab pill. */
  onBack?(): void;
  actions?: ReactNode;
  backdrop?: ReactNode;
  isNarrow?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  actions,
  backdrop,
  isNarrow = false,
  children,
}: Props): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isPhone } = useLayout();
  return (
    <View
      role="main"
      className="flex-1 items-center bg-ground"
      style={{
        paddingTop: top,
        paddingBottom: onBack ? bottom + 4 : 0,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {backdrop}
      <View
        className={`w-full flex-1 ${isNarrow ? 'max-w-[760px]' : 'max-w-[1366px]'} ${isPhone ? 'px-4' : 'px-6'}`}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 py-3">
          <View
            className={`min-h-12 max-w-full flex-row items-center gap-3 ${onBack ? 'grow basis-44' : ''}`}
          >
            {onBack && <IconButton label="Back" icon="chevron-left" onPress={onBack} />}
            <Heading variant="title" numberOfLines={1} className="shrink">
              {title}
            </Heading>
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}
