import type { Catalog } from '@/types/api';

import type { SqlReader, Transaction } from '../database';
import { upsertRows } from '../upsertRows';

export async function getCatalog(reader: SqlReader): Promise<Catalog | undefined> {
  const row = await reader.getFirstRow<{ catalog_json: string }>(
    'SELECT catalog_json FROM catalog',
  );
  return row && (JSON.parse(row.catalog_json) as Catalog);
}

export async function getCatalogEtag(reader: SqlReader): Promise<string | undefined> {
  const row = await reader.getFirstRow<{ etag: string | null }>('SELECT etag FROM catalog');
  return row?.etag ?? undefined;
}

export function storeCatalog(
  transaction: Transaction,
  catalog: Catalog,
  etag: string | null,
): Promise<void> {
  return upsertRows(transaction, 'catalog', [
    { id: 1, etag, catalog_json: JSON.stringify(catalog) },
  ]);
}
