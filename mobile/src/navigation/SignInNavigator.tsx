import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SignInCodeScreen } from '@/screens/signIn/SignInCodeScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';

import { Stack } from './Stack';
import { useNavigationTheme } from './useNavigationTheme';

export function SignInNavigator(): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
