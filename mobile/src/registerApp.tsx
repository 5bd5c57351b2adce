import '../global.css';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import type { DeviceServices } from './device/deviceServices';
import { createSessionStore } from './stores/sessionStore';

export function registerApp(device: DeviceServices): void {
  void SplashScreen.preventAutoHideAsync();
  const sessionStore = createSessionStore(device);
  void sessionStore.getState().restoreSession();
  registerRootComponent(() => <App device={device} sessionStore={sessionStore} />);
}
