import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';

/** Emails a code to the given address and opens the code screen. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const navigation = useNavigation();
  const { requestCode } = useSession();
  return useMutation({
    mutationFn: (email: string) => requestCode(email),
    onSuccess: (_result, email) => navigation.navigate('SignInCode', { email }),
  });
}
