import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SqlReader, TableName } from '@/database/database';

import { useAccount } from './useAccount';

interface DatabaseQueryOptions<Data> {
  /** Must contain every value that `read` depends on. */
  queryKey: QueryKey;
  /** The query runs again after a change to any of these tables. */
  tables: TableName[];
  read: (reader: SqlReader) => Promise<Data>;
  enabled?: boolean;
  /** Keeps showing the previous result while a new `queryKey` loads. */
  keepsPreviousData?: boolean;
}

/** React Query reserves undefined for "not loaded", so an undefined result becomes null. */
type QueryData<Data> = Data extends undefined ? null : Data;

export function useDatabaseQuery<Data>({
  queryKey,
  tables,
  read,
  enabled,
  keepsPreviousData,
}: DatabaseQueryOptions<Data>): UseQueryResult<QueryData<Data>> {
  const { database, storageId } = useAccount();
  return useQuery<QueryData<Data>>({
    queryKey: [storageId, ...queryKey],
    queryFn: async () => ((await read(database)) ?? null) as QueryData<Data>,
    meta: { tables },
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
