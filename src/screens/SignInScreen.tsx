import type { ComponentProps, ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInPanel } from '@/components/sign-in/SignInPanel';
import { Column, Heading, Text } from '@/components/ui';
import { Backdrop } from '@/components/weather/Backdrop';
import { useNow } from '@/hooks/useClock';

import mark from '../../assets/mark.png';

const MARK_SIZE = { width: 104, height: 104 };

export function SignInScreen(props: ComponentProps<typeof SignInPanel>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-ground">
      <Backdrop moment={useNow()} position={null} isDimmed />
      <Column>
        <View
          className="w-full max-w-[460px] grow justify-center gap-8 self-center px-4"
          style={{ paddingTop: top + 24, paddingBottom: bottom + 24 }}
        >
          <View className="items-center gap-2">
            <Image aria-hidden source={mark} style={MARK_SIZE} />
            <Heading variant="title">Mistmark</Heading>
            <Text className="text-center">
              Predict spray coverage, record the treatment and check it on water-sensitive cards.
            </Text>
          </View>
          <SignInPanel {...props} />
        </View>
      </Column>
    </View>
  );
}
