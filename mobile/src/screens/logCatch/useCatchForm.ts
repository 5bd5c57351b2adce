import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAccount } from '@/hooks/useAccount';
import { updateDraft } from '@/stores/catchDraft/catchDraftStore';
import type { CatchDraft, CatchFormValues } from '@/types/catchDraft';
import { createCatchFormSchema } from '@/utils/catchDraft/catchForm';
import { toTimeMs } from '@/utils/time';

/** Creates the form of `draft` and copies each change back into it. */
export function useCatchForm(draft: CatchDraft): UseFormReturn<CatchFormValues> {
  const account = useAccount();
  const form = useForm<CatchFormValues>({
    defaultValues: draft.values,
    resolver: (...parameters) => {
      const originalTimeMs = toTimeMs(draft.original?.caughtAt ?? 0);
      const latestTimeMs = Math.max(account.device.clock.getTimeMs(), originalTimeMs);
      return zodResolver(createCatchFormSchema(draft.units, latestTimeMs))(...parameters);
    },
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft(account, { values: { ...values }, isDirty: true }),
      }),
    [account, subscribe],
  );
  return form;
}
