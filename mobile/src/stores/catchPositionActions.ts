import { getCatchRecord } from '@/database/catchRecords';
import type { CatchInput } from '@/types/records';
import { deriveCatchContext } from '@/utils/catchDraft/catchContext';
import { findCatchLake } from '@/utils/geo';
import { toTimeMs } from '@/utils/time';

import type { Account } from './account';
import { setCatchPosition } from './catchActions';
import { getPositionTracker } from './positionTracker';

type PositionOutcome = 'settled' | 'needsConfirmation' | 'needsPin';

/** Runs the rest of the GPS timeout of a catch that was saved without a position. */
export async function resolveCatchPosition(
  account: Account,
  { id, caughtAt, positionRequestedAtMs = toTimeMs(caughtAt) }: CatchInput,
): Promise<PositionOutcome> {
  const position = await getPositionTracker(account.device).waitForPosition(positionRequestedAtMs);
  // The catch may have been edited, pinned or deleted during the wait.
  const record = await getCatchRecord(account.database, id);
  if (!record || record.lat !== undefined) {
    return 'settled';
  }
  if (!position) {
    return 'needsPin';
  }
  const sources = account.snapshot.getState();
  const lakeId = record.lakeId && findCatchLake(position, sources.lakes, record.lakeId)?.id;
  await setCatchPosition(account, {
    catchId: id,
    ...position,
    ...deriveCatchContext(sources, record.caughtAt, position, lakeId),
    fixTimeMs: positionRequestedAtMs,
  });
  return position.positionSource === 'stale_last_known' ? 'needsConfirmation' : 'settled';
}
