import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { deleteCatch } from '@/stores/catchActions';
import type { CatchRecord } from '@/types/records';

export type CatchDeletion = UseMutationResult<void, Error, CatchRecord>;

/** Its `variables` keep the deleted record, which the screen shows until it has closed. */
export function useCatchDeletion(): CatchDeletion {
  const account = useAccount();
  return useMutation({ mutationFn: (record: CatchRecord) => deleteCatch(account, record.id) });
}
