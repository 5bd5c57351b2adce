import type { UseQueryResult } from '@tanstack/react-query';

import { CATCH_RECORD_TABLES, getCatchRecord } from '@/database/catchRecords';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { CatchRecord } from '@/types/records';

/** The data is null for a missing or deleted catch. */
export function useCatch(catchId: string): UseQueryResult<CatchRecord | null> {
  return useDatabaseQuery({
    queryKey: ['catch', catchId],
    tables: CATCH_RECORD_TABLES,
    read: (reader) => getCatchRecord(reader, catchId),
  });
}
