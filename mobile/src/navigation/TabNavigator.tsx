import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { LakesScreen } from '@/screens/lakes/LakesScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { PlanScreen } from '@/screens/plan/PlanScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Lakes" component={LakesScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
    </Tab.Navigator>
  );
}
