import type { UseQueryResult } from '@tanstack/react-query';

import { CATCH_RECORD_TABLES } from '@/database/catchRecords';
import { getLogbook, type Logbook } from '@/database/logbook';
import type { LogbookFilter } from '@/database/logbookFilterSql';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { useRowLimit } from './useRowLimit';

export function useLogbook(filter: LogbookFilter): {
  logbook: UseQueryResult<Logbook>;
  loadMore: () => void;
} {
  const { limit, extendLimit } = useRowLimit(JSON.stringify(filter));
  const logbook = useDatabaseQuery({
    queryKey: ['logbook', filter, limit],
    tables: CATCH_RECORD_TABLES,
    keepsPreviousData: true,
    read: (reader) => getLogbook(reader, filter, limit),
  });

  function loadMore(): void {
    if (logbook.data?.hasMore && !logbook.isPlaceholderData) {
      extendLimit();
    }
  }

  return { logbook, loadMore };
}
