import type { ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { useCardPhoto } from '@/hooks/useCardPhoto';
import type { LocalCard } from '@/store/records/localRows';
import { tones } from '@/theme';

export function CardThumbnail({ card }: { card: LocalCard }): ReactNode {
  const { uri, isLoading } = useCardPhoto(card);
  return (
    <View
      aria-hidden
      className="h-14 w-14 items-center justify-center overflow-hidden rounded-control bg-well"
    >
      {uri !== null && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {isLoading && <ActivityIndicator color={tones.muted} />}
      {uri === null && !isLoading && (
        <Icon
          icon={card.status === 'placed' ? 'photo-camera' : 'image-not-supported'}
          tone="muted"
          size={24}
        />
      )}
    </View>
  );
}
