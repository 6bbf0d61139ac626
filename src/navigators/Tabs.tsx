import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { PredictorScreen } from '@/screens/PredictorScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TreatmentsScreen } from '@/screens/TreatmentsScreen';

import type { TabRoutes } from './routes';
import { TabPill } from './TabPill';

const Tab = createBottomTabNavigator<TabRoutes>();

/** On the website a tab that is behind another stays in the page, where the Tab key would find it. */
function TabPage({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const isBehind = useNavigationState(({ routes, index }) => routes[index]?.key !== routeKey);
  return (
    <View className={isBehind && Platform.OS === 'web' ? 'invisible flex-1' : 'flex-1'}>
      {children}
    </View>
  );
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabPage routeKey={route.key}>{children}</TabPage>}
      tabBar={(props) => <TabPill {...props} />}
    >
      <Tab.Screen name="Treatments" component={TreatmentsScreen} />
      <Tab.Screen name="Predictor" component={PredictorScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
