import { hasCatches } from '@/database/catchCounts';
import type { SqlReader } from '@/database/database';
import { getMetadata } from '@/database/repositories/metadataRepository';
import type { LakeInput } from '@/types/records';

import type { Account } from './account';
import { deleteCatches } from './catchActions';
import { type CatchImportInput, importCatches } from './catchImport';
import { deleteLake, saveLake } from './lakeActions';

const LAST_IMPORT_KEY = 'lastImport';

/** What an import added, kept so that it can be undone after a restart too. */
export interface ImportManifest {
  fileName: string;
  importedAtMs: number;
  catchIds: string[];
  lakeIds: string[];
}

interface RunImportInput extends CatchImportInput {
  fileName: string;
  lakes: LakeInput[];
}

async function deleteUnusedLakes(account: Account, lakeIds: string[]): Promise<void> {
  for (const lakeId of lakeIds) {
    if (!(await hasCatches(account.database, { lakeId }))) {
      await deleteLake(account, lakeId);
    }
  }
}

export async function getLastImport(reader: SqlReader): Promise<ImportManifest | undefined> {
  const json = await getMetadata(reader, LAST_IMPORT_KEY);
  return json === undefined ? undefined : (JSON.parse(json) as ImportManifest);
}

/** Adds the lakes and the catches. When it throws, no catch was added. */
export async function runImport(account: Account, input: RunImportInput): Promise<ImportManifest> {
  const { fileName, lakes } = input;
  const lakeIds = lakes.map(({ id }) => id);
  try {
    for (const lake of lakes) {
      await saveLake(account, lake);
    }
    const catchIds = await importCatches(account, input);
    const manifest = {
      fileName,
      importedAtMs: account.device.clock.getTimeMs(),
      catchIds,
      lakeIds,
    };
    // The catches are committed, and the returned manifest can undo them even if this write fails.
    await account.storage.setItem(LAST_IMPORT_KEY, JSON.stringify(manifest)).catch(() => undefined);
    return manifest;
  } catch (error) {
    await deleteUnusedLakes(account, lakeIds);
    throw error;
  }
}

/** Deletes an import's catches, and those of its lakes that have gained no other catch. */
export async function undoImport(account: Account, manifest: ImportManifest): Promise<void> {
  await deleteCatches(account, manifest.catchIds);
  await deleteUnusedLakes(account, manifest.lakeIds);
  await account.storage.removeItem(LAST_IMPORT_KEY);
}
