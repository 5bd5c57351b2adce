import type { Catalog, PositionSource } from '@/types/api';
import type { Coordinates } from '@/types/geo';
import type { CatchInput, LakeInput } from '@/types/records';

import { forEachInBatches } from '../batches';
import type { BadRow, ParsedCatch, ParsedRows } from '../catchCsv/parseCatchRows';
import { getCaughtAtMs } from '../catchCsv/rowTime';
import { getLakeCenter, getTimeZone } from '../geo';
import { memoize } from '../memoize';
import { getRegion } from '../region';
import { getSeasonPeriod } from '../season';
import { getLocalDate, toIsoString } from '../time';
import { createIdAssigner, findDuplicateIds } from './duplicates';
import { createLakeFinder, getKnownPosition, type LakeAnswers } from './lakes';

export interface ImportContext {
  /** The saved lakes and those that the import will add. */
  lakes: LakeInput[];
  lakeAnswers: LakeAnswers;
  seasons: Catalog['seasons'];
  storedCatches: CatchInput[];
}

export interface ImportRow {
  line: number;
  record: CatchInput & Coordinates;
  hasApproximateTime: boolean;
}

export interface ImportPreview {
  additions: ImportRow[];
  duplicates: ImportRow[];
  errors: BadRow[];
}

function getPositionSource({ position, exported }: ParsedCatch): PositionSource | undefined {
  if (!position) {
    return 'lake_center';
  }
  return exported && exported.positionSource !== 'lake_center'
    ? exported.positionSource
    : 'imported';
}

/** The returned function yields undefined for a row that has neither coordinates nor a lake. */
function createRecordBuilder(
  context: ImportContext,
): (parsed: ParsedCatch) => ImportRow['record'] | undefined {
  const findLake = createLakeFinder(context.lakes, context.lakeAnswers);
  const assignId = createIdAssigner();
  const findRegion = memoize(
    getRegion,
    ({ lat, lng }: Coordinates) => `${lat.toFixed(1)},${lng.toFixed(1)}`,
  );
  return (parsed) => {
    const lake = findLake(parsed);
    const position = getKnownPosition(parsed) ?? (lake && getLakeCenter(lake));
    if (!position) {
      return undefined;
    }
    const { exported, species, weightLb, lengthIn, lureId } = parsed;
    const timeZone = exported?.timeZone ?? getTimeZone(position);
    const caughtAtMs = getCaughtAtMs(parsed.time, timeZone);
    const identity = { caughtAt: toIsoString(caughtAtMs), species, weightLb, lengthIn, lureId };
    const region = lake?.region ?? findRegion(position);
    const { season } = getSeasonPeriod(context.seasons, region, getLocalDate(caughtAtMs, timeZone));
    return {
      id: assignId(identity, exported?.id),
      ...identity,
      ...position,
      lakeId: lake?.id,
      positionSource: getPositionSource(parsed),
      positionAccuracyM: exported?.positionAccuracyM,
      timeZone,
      season: exported?.season ?? season,
      color: parsed.color,
      technique: parsed.technique,
      waterTempC: parsed.waterTempC,
      depthFt: parsed.depthFt,
      structureTag: parsed.structureTag,
      notes: parsed.notes,
    };
  };
}

/** Sorts a file's rows into new catches, duplicates and bad rows. It stores nothing. */
export async function previewImport(
  parsedRows: ParsedRows,
  context: ImportContext,
): Promise<ImportPreview> {
  const buildRecord = createRecordBuilder(context);
  const rows: ImportRow[] = [];
  const errorsByLine = new Map(parsedRows.errors.map((error) => [error.line, error]));
  await forEachInBatches(parsedRows.catches, (parsed) => {
    const { line, time } = parsed;
    const record = buildRecord(parsed);
    if (record) {
      rows.push({ line, record, hasApproximateTime: time.isApproximate });
    } else {
      errorsByLine.set(line, { line, message: 'It has no coordinates, and no lake was picked.' });
    }
  });
  const duplicateIds = findDuplicateIds(rows, context.storedCatches);
  return {
    additions: rows.filter(({ record }) => !duplicateIds.has(record.id)),
    duplicates: rows.filter(({ record }) => duplicateIds.has(record.id)),
    errors: [...errorsByLine.values()].sort((first, second) => first.line - second.line),
  };
}
