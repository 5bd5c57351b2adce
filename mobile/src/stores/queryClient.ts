import { QueryClient, type QueryFilters } from '@tanstack/react-query';

import type { Database, TableName } from '@/database/database';

declare module '@tanstack/react-query' {
  interface Register {
    /** `tables` lists the SQLite tables whose changes invalidate the query. */
    queryMeta: { tables?: TableName[] };
  }
}

export function createQueryClient(): QueryClient {
  // The default networkMode pauses queries and mutations offline, although they run on SQLite.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

async function restartQueries(queryClient: QueryClient, filters: QueryFilters): Promise<void> {
  // Invalidation alone lets a first load finish, although it may have read before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Refetches the queries that read a changed table. A write does not wait for them. */
export function invalidateQueriesOnChange(queryClient: QueryClient, database: Database): void {
  database.addChangeListener((changedTables) => {
    void restartQueries(queryClient, {
      predicate: (query) => query.meta?.tables?.some((table) => changedTables.has(table)) ?? false,
    });
  });
}
