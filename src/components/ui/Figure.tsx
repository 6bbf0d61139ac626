import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export const Figure = memo(function Figure({
  label,
  value,
  className,
}: {
  label: string;
  value: string;
  className?: string;
}): ReactNode {
  return (
    <View role="group" aria-label={`${label} ${value}`} className={className}>
      <Text variant="caption">{label}</Text>
      <Text variant="figure">{value}</Text>
    </View>
  );
});
