import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useSession } from '@/hooks/useSession';
import { StorageErrorScreen } from '@/screens/startup/StorageErrorScreen';

import { AccountNavigator } from './AccountNavigator';
import { SignInNavigator } from './SignInNavigator';

export function RootNavigator(): ReactNode {
  const { session } = useSession();

  useEffect(() => {
    if (session.status !== 'restoring') {
      SplashScreen.hide();
    }
  }, [session.status]);

  switch (session.status) {
    case 'restoring':
      return null;
    case 'failed':
      return <StorageErrorScreen />;
    case 'signedOut':
      return <SignInNavigator />;
    case 'signedIn':
      return <AccountNavigator initialTab={session.isRestored ? 'Map' : 'Lakes'} />;
  }
}
