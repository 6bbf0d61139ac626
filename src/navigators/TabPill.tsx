import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text, type Look } from '@/components/ui';
import { useIsKeyboardOpen } from '@/components/ui/keyboard';
import { pressOnSpace } from '@/components/ui/keys';

import type { TabRoutes } from './routes';

const LOOKS: Record<keyof TabRoutes, Look> = {
  Treatments: { icon: 'assignment', tone: 'green' },
  Predictor: { icon: 'water-drop', tone: 'blue' },
  Settings: { icon: 'settings', tone: 'violet' },
};

export function TabPill({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  if (useIsKeyboardOpen()) return null;
  return (
    <View
      role="navigation"
      className="items-center bg-ground px-4 pt-1"
      style={{ paddingBottom: Math.max(insets.bottom, 10) }}
    >
      <View
        role="tablist"
        className="h-[62px] w-full max-w-[420px] flex-row items-center rounded-full border border-line bg-panel px-2"
      >
        {state.routes.map(({ key, name }, index) => {
          const { icon, tone } = LOOKS[name as keyof TabRoutes];
          const isActive = index === state.index;
          const open = (): void => void (isActive || navigation.navigate(name));
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              onPress={open}
              {...pressOnSpace(open)}
              className={`h-11 min-w-11 grow flex-row items-center justify-center gap-2 rounded-full border active:opacity-60 ${isActive ? 'border-violet-line bg-violet-wash' : 'border-transparent'}`}
            >
              <Icon icon={icon} tone={isActive ? tone : 'muted'} size={isActive ? 18 : 24} />
              {isActive && (
                <Text variant="tag" tone={tone}>
                  {name}
                </Text>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
