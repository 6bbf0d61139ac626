import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { PredictorScreen } from '@/screens/PredictorScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TreatmentsScreen } from '@/screens/TreatmentsScreen';

import { Page } from './Page';
import type { TabRoutes } from './routes';
import { TabPill } from './TabPill';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Page>{children}</Page>}
      tabBar={(props) => <TabPill {...props} />}
    >
      <Tab.Screen name="Treatments" component={TreatmentsScreen} />
      <Tab.Screen name="Predictor" component={PredictorScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
