import { FREE_LAKE_COUNT } from '@/constants/limits';
import type { LakeRecord } from '@/types/records';

/** Reports whether the server refused `lake` because another device took the free lake first. */
export function isLakeOverLimit(lake: LakeRecord): boolean {
  return lake.syncErrorCode === 'lake_limit';
}

export function canAddLake(lakes: readonly LakeRecord[], isPro: boolean): boolean {
  return isPro || lakes.length < FREE_LAKE_COUNT;
}

/** A locked lake can be viewed and deleted, but neither edited nor made active. */
export function isLakeLocked(
  lake: LakeRecord,
  lakes: readonly LakeRecord[],
  isPro: boolean,
): boolean {
  if (isPro || lake.isActive) {
    return false;
  }
  return isLakeOverLimit(lake) || lakes.some((other) => other.isActive && !isLakeOverLimit(other));
}
