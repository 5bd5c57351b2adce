import { FREE_LAKE_COUNT } from '@/constants/limits';
import { listCatchHistory } from '@/database/catchHistory';
import type { PickedDocument } from '@/device/documents';
import type { Account } from '@/stores/account';
import type { ImportManifest } from '@/stores/importActions';
import type { LakeInput } from '@/types/records';
import { parseCatchRows, type ParsedRows } from '@/utils/catchCsv/parseCatchRows';
import {
  type FormatAnswers,
  type FormatInspection,
  inspectFormat,
} from '@/utils/catchCsv/questions';
import {
  assertImportableSize,
  InvalidFileError,
  readTable,
  SAVE_AS_UTF8_HINT,
  type Table,
} from '@/utils/catchCsv/table';
import {
  createImportedLake,
  type LakeAnswers,
  type LakeQuestion,
  listLakeQuestions,
  listUnsavedLakes,
  MAX_NEW_LAKE_COUNT,
} from '@/utils/catchImport/lakes';
import { type ImportPreview, previewImport } from '@/utils/catchImport/previewImport';

/** A parsed file with the angler's decisions about its lakes. */
export interface ImportDraft {
  rows: ParsedRows;
  /** The file's lakes that the account lacks and the tier has room for. */
  newLakes: LakeInput[];
  /** How many more the tier has no room for. */
  excessLakeCount: number;
  savesNewLakes: boolean;
  lakeAnswers: LakeAnswers;
}

export type ImportStep =
  | { name: 'start'; refusal?: string }
  | { name: 'reading' }
  | { name: 'format'; table: Table; inspection: FormatInspection }
  | { name: 'lakes'; draft: ImportDraft; questions: LakeQuestion[] }
  | { name: 'preview'; draft: ImportDraft; preview: ImportPreview; hasFailed?: boolean }
  | { name: 'importing'; storedCount: number; totalCount: number }
  | { name: 'done'; preview: ImportPreview; manifest: ImportManifest };

export type StepOf<Name extends ImportStep['name']> = Extract<ImportStep, { name: Name }>;

/** The new lakes that a catch of the preview is on. */
export function listLakesToSave({ draft, preview }: StepOf<'preview'>): LakeInput[] {
  const usedLakeIds = new Set(preview.additions.map(({ record }) => record.lakeId));
  return draft.newLakes.filter(({ id }) => usedLakeIds.has(id));
}

/** Leads to the lake questions while any is unanswered, and then to the preview. */
export async function resolveDraft(account: Account, draft: ImportDraft): Promise<ImportStep> {
  const { rows, newLakes, savesNewLakes, lakeAnswers } = draft;
  const { lakes: savedLakes, catalog } = account.snapshot.getState();
  const lakes = savesNewLakes ? [...savedLakes, ...newLakes] : savedLakes;
  const questions = listLakeQuestions(rows.catches, lakes);
  if (questions.some(({ lakeName }) => !lakeAnswers.has(lakeName))) {
    return { name: 'lakes', draft, questions };
  }
  const storedCatches = await listCatchHistory(account.database);
  const context = { lakes, lakeAnswers, seasons: catalog.seasons, storedCatches };
  return { name: 'preview', draft, preview: await previewImport(rows, context) };
}

export async function parseTable(
  account: Account,
  isPro: boolean,
  table: Table,
  answers: FormatAnswers,
): Promise<ImportStep> {
  const { clock, createUuid } = account.device;
  const { lakes, catalog } = account.snapshot.getState();
  const rows = await parseCatchRows(table, {
    answers,
    lures: catalog.lures,
    nowMs: clock.getTimeMs(),
  });
  const unsavedLakes = listUnsavedLakes(rows.catches, lakes);
  const allowedCount = isPro ? MAX_NEW_LAKE_COUNT : Math.max(0, FREE_LAKE_COUNT - lakes.length);
  const newLakes = unsavedLakes
    .slice(0, allowedCount)
    .map((lake) => createImportedLake(lake, createUuid()));
  return resolveDraft(account, {
    rows,
    newLakes,
    excessLakeCount: unsavedLakes.length - newLakes.length,
    savesNewLakes: true,
    lakeAnswers: new Map(),
  });
}

/** Leads to the format questions, if the file has any. Throws InvalidFileError. */
export async function openDocument(
  account: Account,
  isPro: boolean,
  document: PickedDocument,
): Promise<ImportStep> {
  assertImportableSize(document.sizeBytes);
  const text = await document.readText().catch(() => {
    throw new InvalidFileError(`This file couldn’t be read as text. ${SAVE_AS_UTF8_HINT}`);
  });
  const table = readTable(text);
  const inspection = inspectFormat(table);
  return inspection.questions.length > 0
    ? { name: 'format', table, inspection }
    : parseTable(account, isPro, table, inspection.answers);
}
