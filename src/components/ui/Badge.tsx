import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const Badge = memo(function Badge({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-raised px-3 py-1">
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text variant={icon ? 'tag' : 'section'} tone={tone}>
        {label}
      </Text>
    </View>
  );
});
