import { useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { RootStackParamList } from '@/navigation/routes';
import { LureDetailScreen } from '@/screens/lures/LureDetailScreen';
import { LureLibraryScreen } from '@/screens/lures/LureLibraryScreen';
import { PlanDetailScreen } from '@/screens/plan/PlanDetailScreen';
import { PlanScreen } from '@/screens/plan/PlanScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

function PaywallStub(): ReactElement {
  return <Text>Paywall {JSON.stringify(useRoute().params)}</Text>;
}

/** The plan and lure screens, with a Paywall that prints its route parameters. */
export function PlanStack({
  initialRouteName = 'Tabs',
}: {
  initialRouteName?: 'Tabs' | 'LureLibrary';
}): ReactElement {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={PlanScreen} />
      <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
      <Stack.Screen name="LureLibrary" component={LureLibraryScreen} />
      <Stack.Screen name="LureDetail" component={LureDetailScreen} />
      <Stack.Screen name="Paywall" component={PaywallStub} />
    </Stack.Navigator>
  );
}
