import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';

import { IconButton } from './Button';
import { Heading } from './Text';

interface Props {
  title: string;
  onClose(): void;
  isWide?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, isWide = false, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { isPhone } = useLayout();
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        className={`flex-1 items-center bg-scrim px-3 ${isPhone ? 'justify-end' : 'justify-center'}`}
        style={{ paddingTop: top + 24, paddingBottom: bottom + 16 }}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        <View
          className={`w-full shrink rounded-panel border border-outline bg-panel ${isWide ? 'max-w-[720px]' : 'max-w-[460px]'}`}
        >
          <View className="flex-row items-center justify-between gap-2 p-4 pb-2">
            <Heading variant="lead" className="shrink">
              {title}
            </Heading>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName="gap-3 p-4 pt-1"
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
