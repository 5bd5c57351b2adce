import Ionicons from '@expo/vector-icons/Ionicons';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/ToastHost';
import type { DeviceServices } from './device/deviceServices';
import { SessionProvider } from './hooks/SessionProvider';
import { ThemeProvider } from './hooks/ThemeProvider';
import { DeviceContext } from './hooks/useDevice';
import { RootNavigator } from './navigation/RootNavigator';
import { RenderErrorScreen } from './screens/startup/RenderErrorScreen';
import type { SessionStore } from './stores/sessionStore';

const FONTS = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

interface AppProps {
  device: DeviceServices;
  sessionStore: SessionStore;
}

export function App({ device, sessionStore }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <ThemeProvider>
              <ErrorBoundary
                FallbackComponent={RenderErrorScreen}
                onError={() => SplashScreen.hide()}
              >
                <SessionProvider store={sessionStore}>
                  <RootNavigator />
                </SessionProvider>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
