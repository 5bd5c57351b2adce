import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { showToast } from '@/components/ToastHost';
import { useSession } from '@/hooks/useSession';
import type { RootScreenProps } from '@/navigation/routes';
import { hasErrorCode } from '@/services/errors';

import { CodeInput } from './CodeInput';
import { describeSignInError } from './describeSignInError';
import { CODE_LENGTH } from './extractCode';
import { SignInLayout } from './SignInLayout';

const SIGN_IN_SCREEN_COUNT = 2;

export function SignInCodeScreen({
  route,
  navigation,
}: RootScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { session, requestCode, verifyCode } = useSession();
  const [isReauthentication] = useState(session.status === 'signedIn');
  const [code, setCode] = useState('');

  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(email, enteredCode),
    onSuccess() {
      // After a first sign-in, the account's navigator replaces this one.
      if (isReauthentication && navigation.isFocused()) {
        navigation.pop(SIGN_IN_SCREEN_COUNT);
      }
    },
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onMutate: () => verification.reset(),
    onSuccess() {
      setCode('');
      showToast({ title: 'New code sent' });
    },
  });
  const error = verification.error ?? resend.error;

  function changeCode(enteredCode: string): void {
    if (verification.isPending) {
      return;
    }
    setCode(enteredCode);
    resend.reset();
    verification.reset();
    if (enteredCode.length === CODE_LENGTH) {
      verification.mutate(enteredCode);
    }
  }

  return (
    <SignInLayout
      hasBackButton
      title="Check your email"
      introduction={
        <>
          We sent a six-digit code to{'\n'}
          <AppText variant="subheading" color="accent">
            {email}
          </AppText>
        </>
      }
    >
      <CodeInput
        code={code}
        isInvalid={hasErrorCode(error, 'invalid_code', 'code_expired', 'too_many_attempts')}
        onChange={changeCode}
      />
      <View className="-my-1 min-h-5 items-center">
        {error && <FieldError message={describeSignInError(error)} />}
      </View>
      <Button
        label="Sign in"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <Button
        label="Send a new code"
        variant="text"
        size="medium"
        isDisabled={verification.isPending}
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </SignInLayout>
  );
}
