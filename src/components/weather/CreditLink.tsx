import type { WeatherCredit } from '@mistmark/domain';
import type { ReactNode } from 'react';
import { Linking, Pressable } from 'react-native';

import { Text } from '@/components/ui';

export function CreditLink({ credit: { name, url } }: { credit: WeatherCredit }): ReactNode {
  if (url === null) return <Text variant="caption">{name}</Text>;
  return (
    <Pressable
      role="link"
      onPress={() => Linking.openURL(url)}
      className="-my-3 min-h-11 justify-center active:opacity-60"
    >
      <Text variant="caption" className="underline">
        Weather data by {name}
      </Text>
    </Pressable>
  );
}
