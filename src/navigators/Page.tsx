import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

const IS_WEBSITE = Platform.OS === 'web';

/**
 * On the website, a stack takes the screen underneath out of the layout unless the one above is
 * see-through. The treatments list would then measure its rows as 0 high, and draw every one.
 */
export const KEEP_LAYOUT_BENEATH: NativeStackNavigationOptions = IS_WEBSITE
  ? { presentation: 'transparentModal' }
  : {};

/** Hides a screen that is behind another on the website, where the Tab key would otherwise find it. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const isBehind = !useIsFocused();
  return <View className={isBehind && IS_WEBSITE ? 'invisible flex-1' : 'flex-1'}>{children}</View>;
}
