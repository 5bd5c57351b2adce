import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { useUser } from '@/hooks/useUser';

import { describeSignInError } from './describeSignInError';
import { SignInLayout } from './SignInLayout';
import { useCodeRequest } from './useCodeRequest';

/** Replaces an expired token while the account stays open. */
export function ReauthenticationScreen(): ReactElement {
  const { email } = useUser();
  const codeRequest = useCodeRequest();
  return (
    <SignInLayout
      hasBackButton
      title="Sign in again"
      introduction={`Your catches are safe on this phone. To sync them, we’ll send a code to ${email}.`}
    >
      {codeRequest.error && (
        <InlineMessage tone="error" message={describeSignInError(codeRequest.error)} />
      )}
      <Button
        label="Send my code"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email)}
      />
    </SignInLayout>
  );
}
