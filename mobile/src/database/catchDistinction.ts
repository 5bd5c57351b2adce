import type { CatchInput } from '@/types/records';
import { MAX_SEASON_SPAN_MS } from '@/utils/season';
import { toTimeMs } from '@/utils/time';

import type { SqlReader } from './database';

type CatchDistinction = 'personalBest' | 'seasonBest' | 'none';

/** Ranks a catch by weight within its species. The only weighed fish is not yet a best. */
export async function getCatchDistinction(
  reader: SqlReader,
  { id, species, weightLb, season, caughtAt }: CatchInput,
): Promise<CatchDistinction> {
  if (weightLb === undefined) {
    return 'none';
  }
  const others = await reader.getFirstRow<{ max_lb: number | null; season_max_lb: number | null }>(
    `SELECT max(weight_lb) AS max_lb,
            max(weight_lb) FILTER (WHERE season = ? AND abs(caught_at_ms - ?) < ?) AS season_max_lb
     FROM catches WHERE deleted_at_ms IS NULL AND species = ? AND id != ?`,
    [season, toTimeMs(caughtAt), MAX_SEASON_SPAN_MS, species, id],
  );
  if (weightLb > (others?.max_lb ?? Infinity)) {
    return 'personalBest';
  }
  return weightLb > (others?.season_max_lb ?? Infinity) ? 'seasonBest' : 'none';
}
