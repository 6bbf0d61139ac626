import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { tones } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';

interface Props {
  /** Without one, it shows that work is under way. */
  icon?: IconName;
  title: string;
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 p-4">
      {icon ? (
        <Icon icon={icon} tone="muted" size={48} />
      ) : (
        <ActivityIndicator aria-label={title} size="large" color={tones.blue} />
      )}
      <Heading variant="lead" className="text-center">
        {title}
      </Heading>
      <Text variant="hint" className="mb-2 max-w-[420px] text-center">
        {hint}
      </Text>
      {children}
    </View>
  );
}
