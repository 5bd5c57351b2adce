import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { LegalLinks } from '@/components/LegalLinks';
import { RetryMessage } from '@/components/RetryMessage';
import { TextField } from '@/components/TextField';

import { DeletedAccountNotice } from './DeletedAccountNotice';
import { describeSignInError, INVALID_EMAIL_MESSAGE } from './describeSignInError';
import { SignInLayout } from './SignInLayout';
import { useCodeRequest } from './useCodeRequest';

const signInSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email(INVALID_EMAIL_MESSAGE)),
});

export function SignInScreen(): ReactElement {
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  });
  const submitEmail = (): void => void handleSubmit(({ email }) => codeRequest.mutate(email))();

  return (
    <SignInLayout
      title="Let’s go fishing"
      introduction="Enter your email and we’ll send a six-digit code. No password needed."
    >
      <DeletedAccountNotice />
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label="Email"
            icon="mail-outline"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submitEmail}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      {codeRequest.error && (
        <RetryMessage message={describeSignInError(codeRequest.error)} onRetry={submitEmail} />
      )}
      <Button
        label="Send my code"
        trailing={<Icon name="arrow-forward" color="on-action" />}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
      <View className="grow flex-row items-center justify-center gap-1.5">
        <Icon name="lock-closed" size={14} color="muted" />
        <AppText variant="caption" color="muted" className="shrink">
          No feed. Your spots stay yours.
        </AppText>
      </View>
      <LegalLinks />
    </SignInLayout>
  );
}
