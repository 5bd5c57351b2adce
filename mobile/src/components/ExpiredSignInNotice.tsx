import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useNeedsSignIn } from '@/hooks/useNeedsSignIn';

import { InlineMessage } from './InlineMessage';

/** Renders nothing while the token is valid. */
export function ExpiredSignInNotice(): ReactNode {
  const navigation = useNavigation();
  const needsSignIn = useNeedsSignIn();
  return (
    needsSignIn && (
      <InlineMessage
        tone="warning"
        icon="log-in"
        message="Your sign-in expired."
        action={{ label: 'Sign in again', onPress: () => navigation.navigate('SignIn') }}
      />
    )
  );
}
