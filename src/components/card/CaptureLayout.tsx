import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Notice, Panel } from '@/components/ui';

interface Props {
  title: string;
  picture: ReactNode;
  problem?: string;
  warning?: string;
  buttons: ReactNode;
  children: ReactNode;
}

/** The picture takes all the room that is left and never scrolls, so it can be dragged on. */
export function CaptureLayout({
  title,
  picture,
  problem,
  warning,
  buttons,
  children,
}: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height;
  return (
    <View className={`flex-1 gap-3 pb-3 ${isSideBySide ? 'flex-row' : ''}`}>
      <View className="flex-1 overflow-hidden rounded-panel border border-line bg-panel">
        {picture}
      </View>
      <View className={`gap-3 ${isSideBySide ? 'w-1/3 min-w-80' : 'max-h-[60%]'}`}>
        <ScrollView tabIndex={0} className="grow-0">
          <Panel title={title}>{children}</Panel>
        </ScrollView>
        {warning !== undefined && <Notice tone="amber" text={warning} />}
        {problem !== undefined && <Notice tone="red" text={problem} />}
        <View className="flex-row flex-wrap gap-3">{buttons}</View>
      </View>
    </View>
  );
}
