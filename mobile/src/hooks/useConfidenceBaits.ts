import type { ConfidenceBait } from '@/types/api';

import { useAccountSnapshot } from './useAccount';

export function useConfidenceBaits(): ConfidenceBait[] {
  return useAccountSnapshot((snapshot) => snapshot.confidenceBaits);
}
