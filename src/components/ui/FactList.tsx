import type { Fact } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function FactList({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <View>
      {facts.map(([label, value]) => (
        <View key={label} className="flex-row justify-between gap-4 border-t border-line py-2">
          <Text tone="muted" className="max-w-[55%]">
            {label}
          </Text>
          <Text selectable variant="strong" className="min-w-0 flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
