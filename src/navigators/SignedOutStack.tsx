import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ReactNode } from 'react';

import { SignInScreen } from '@/screens/SignInScreen';

import { CONTAINER_LOOK } from './navigationTheme';
import { SIGNED_OUT_LINKS } from './webLinks';

const Stack = createNativeStackNavigator();

export function SignedOutStack(props: ComponentProps<typeof SignInScreen>): ReactNode {
  return (
    <NavigationContainer {...CONTAINER_LOOK} linking={SIGNED_OUT_LINKS}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Sign in' }}>
        <Stack.Screen name="SignIn">{() => <SignInScreen {...props} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
