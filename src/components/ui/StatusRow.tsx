import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type Look } from './Icon';
import { Text } from './Text';

export interface Status extends Look {
  title: string;
  detail: string;
}

const ROW = 'min-h-14 flex-row items-center gap-3 py-1.5';

export function StatusRow({
  icon,
  tone,
  title,
  detail,
  onPress,
}: Status & { onPress?(): void }): ReactNode {
  const content = (
    <>
      <Icon icon={icon} tone={tone} size={24} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${title}. ${detail}`}
      onPress={onPress}
      className={`${ROW} active:opacity-60`}
    >
      {content}
      <Icon icon="chevron-right" tone="muted" />
    </Pressable>
  );
}
