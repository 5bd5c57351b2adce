import type { LakeRecord } from '@/types/records';

import { useAccountSnapshot } from './useAccount';

/** Returns the undeleted lakes, oldest first. */
export function useLakes(): LakeRecord[] {
  return useAccountSnapshot((snapshot) => snapshot.lakes);
}

export function useLake(lakeId: string | undefined): LakeRecord | undefined {
  return useAccountSnapshot(({ lakes }) => lakes.find((lake) => lake.id === lakeId));
}

export function useActiveLake(): LakeRecord | undefined {
  return useAccountSnapshot(({ lakes }) => lakes.find((lake) => lake.isActive));
}
