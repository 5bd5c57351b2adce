import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { hideToast } from '@/components/ToastHost';
import { useAccountSnapshot } from '@/hooks/useAccount';
import { FilterContext } from '@/hooks/useCatchFilter';
import { CatchDetailScreen } from '@/screens/catchDetail/CatchDetailScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { LakeFormScreen } from '@/screens/lakes/LakeFormScreen';
import { CatchListScreen } from '@/screens/logbook/CatchListScreen';
import { LogbookScreen } from '@/screens/logbook/LogbookScreen';
import { TripScreen } from '@/screens/logbook/TripScreen';
import { LogCatchSheet } from '@/screens/logCatch/LogCatchSheet';
import { LureDetailScreen } from '@/screens/lures/LureDetailScreen';
import { LureLibraryScreen } from '@/screens/lures/LureLibraryScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { PlanDetailScreen } from '@/screens/plan/PlanDetailScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ReauthenticationScreen } from '@/screens/signIn/ReauthenticationScreen';
import { SignInCodeScreen } from '@/screens/signIn/SignInCodeScreen';
import { createFilterStore } from '@/stores/filterStore';

import type { TabParamList } from './routes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const FIRST_LAKE_STATE: InitialState = {
  index: 1,
  routes: [{ name: 'Tabs', state: { routes: [{ name: 'Lakes' }] } }, { name: 'LakeForm' }],
};

export function AccountNavigator({ initialTab }: { initialTab: keyof TabParamList }): ReactElement {
  const theme = useNavigationTheme();
  const hasLake = useAccountSnapshot(({ lakes }) => lakes.length > 0);
  const [filterStore] = useState(createFilterStore);
  // A toast's text and actions belong to this account, and must not outlive its sign-out.
  useEffect(() => hideToast, []);
  const tabState = { routes: [{ name: 'Tabs', state: { routes: [{ name: initialTab }] } }] };
  return (
    <FilterContext value={filterStore}>
      <NavigationContainer theme={theme} initialState={hasLake ? tabState : FIRST_LAKE_STATE}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="LakeForm" component={LakeFormScreen} />
          <Stack.Screen name="CatchDetail" component={CatchDetailScreen} />
          <Stack.Screen name="CatchList" component={CatchListScreen} />
          <Stack.Screen name="Logbook" component={LogbookScreen} />
          <Stack.Screen name="Trip" component={TripScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
          <Stack.Screen name="LureLibrary" component={LureLibraryScreen} />
          <Stack.Screen name="LureDetail" component={LureDetailScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="SignIn" component={ReauthenticationScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </Stack.Navigator>
        <LogCatchSheet />
      </NavigationContainer>
    </FilterContext>
  );
}
