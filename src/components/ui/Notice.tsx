import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  blue: { border: 'border-blue', icon: 'info' },
  amber: { border: 'border-amber-tint', icon: 'warning' },
  red: { border: 'border-red-tint', icon: 'error' },
} as const;

interface Props {
  text: string;
  tone?: keyof typeof KINDS;
  icon?: IconName;
  actions?: readonly ButtonProps[];
}

export function Notice({ text, tone = 'blue', icon, actions = [] }: Props): ReactNode {
  useErrorAnnouncement(tone === 'red' ? text : undefined);
  return (
    <View
      className={`min-h-12 flex-row flex-wrap items-center gap-2 rounded-control border bg-panel px-3.5 py-2 ${KINDS[tone].border}`}
    >
      <View className="min-h-8 max-w-full grow basis-72 flex-row items-center gap-2.5">
        <Icon icon={icon ?? KINDS[tone].icon} tone={tone} />
        <Text
          role={tone === 'red' ? 'alert' : 'status'}
          variant="hint"
          tone="plain"
          className="flex-1"
        >
          {text}
        </Text>
      </View>
      {actions.length > 0 && (
        <View className="max-w-full flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}
