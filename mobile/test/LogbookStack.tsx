import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackParamList } from '@/navigation/routes';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { CatchListScreen } from '@/screens/logbook/CatchListScreen';
import { LogbookScreen } from '@/screens/logbook/LogbookScreen';
import { TripScreen } from '@/screens/logbook/TripScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface LogbookStackProps {
  initialRouteName?: keyof RootStackParamList;
  catchListParams?: RootStackParamList['CatchList'];
}

export function LogbookStack({
  initialRouteName = 'Logbook',
  catchListParams,
}: LogbookStackProps): ReactElement {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Logbook" component={LogbookScreen} />
      <Stack.Screen name="Trip" component={TripScreen} />
      <Stack.Screen name="CatchList" component={CatchListScreen} initialParams={catchListParams} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Navigator>
  );
}
