import type { CatchPrefill } from './catchPrefill';
import type { SqlReader } from './database';

const RECENT_CATCH_COUNT = 200;

/** Returns each recent lure with the color and technique of its latest catch, newest first. */
export function listRecentTackle(reader: SqlReader): Promise<CatchPrefill[]> {
  // With a single max(), SQLite takes the other columns from the row that holds the maximum.
  return reader.getRows<CatchPrefill>(
    `SELECT lure_id AS lureId, color, technique, max(caught_at_ms) AS caughtAtMs
     FROM (
       SELECT lure_id, color, technique, caught_at_ms FROM catches
       WHERE deleted_at_ms IS NULL ORDER BY caught_at_ms DESC LIMIT ?
     )
     WHERE lure_id != '' GROUP BY lure_id ORDER BY caughtAtMs DESC`,
    [RECENT_CATCH_COUNT],
  );
}
