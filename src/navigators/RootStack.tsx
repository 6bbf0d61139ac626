import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { CardCaptureScreen } from '@/screens/CardCaptureScreen';
import { CardEditorScreen } from '@/screens/CardEditorScreen';
import { DraftSettingsScreen } from '@/screens/DraftSettingsScreen';
import { SetupEditorScreen } from '@/screens/SetupEditorScreen';
import { TreatmentDetailScreen } from '@/screens/TreatmentDetailScreen';
import { TreatmentFormScreen } from '@/screens/TreatmentFormScreen';

import { CONTAINER_LOOK } from './navigationTheme';
import { KEEP_LAYOUT_BENEATH, Page } from './Page';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';
import { SIGNED_IN_LINKS } from './webLinks';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactNode {
  return (
    <NavigationContainer {...CONTAINER_LOOK} linking={SIGNED_IN_LINKS}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...KEEP_LAYOUT_BENEATH }}
        screenLayout={({ navigation, children }) => (
          <Page>
            <CrashBoundary onGoHome={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}>
              {children}
            </CrashBoundary>
          </Page>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="SetupEditor"
          component={SetupEditorScreen}
          options={{ title: 'Sprayer set-up' }}
        />
        <Stack.Screen
          name="TreatmentForm"
          component={TreatmentFormScreen}
          options={{ title: 'Treatment details' }}
        />
        <Stack.Screen
          name="TreatmentDetail"
          component={TreatmentDetailScreen}
          options={{ title: 'Treatment' }}
        />
        <Stack.Screen
          name="CardEditor"
          component={CardEditorScreen}
          options={{ title: 'Spray card' }}
        />
        {/* Dragging a curve or a crop must not turn into a swipe back. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen
            name="DraftSettings"
            component={DraftSettingsScreen}
            options={{ title: 'Settings and weather' }}
          />
          <Stack.Screen
            name="CardCapture"
            component={CardCaptureScreen}
            options={{ title: 'Card photo' }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
