import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Coordinates } from '@/types/geo';
import type { LakeInput } from '@/types/records';

import type { ParsedCatch } from '../catchCsv/parseCatchRows';
import { findCatchLake, getTimeZone } from '../geo';
import { groupItems } from '../groups';
import { memoize } from '../memoize';
import { getRegion } from '../region';

/** More names than this suggest a column of spots rather than lakes. */
export const MAX_NEW_LAKE_COUNT = 100;
const MAX_LAKE_QUESTION_COUNT = 20;
const GENERIC_WORD_PATTERN = /\b(?:lake|lk|reservoir|res|the)\b|[\s.,'’-]/g;

/** Rows without coordinates that share a lake name, for which the angler picks a lake. */
export interface LakeQuestion {
  /** Empty for the rows that name no lake, and for the rarest of very many names. */
  lakeName: string;
  catchCount: number;
}

/** Lake IDs by LakeQuestion.lakeName. An empty ID skips the rows. */
export type LakeAnswers = Map<string, string>;

/** Makes `Guntersville` and `Lake Guntersville` equal. */
function createLakeKey(name: string): string {
  return name.toLowerCase().replace(GENERIC_WORD_PATTERN, '') || name.toLowerCase();
}

/** An exported catch that was itself imported without coordinates has only its lake's center. */
export function getKnownPosition(parsed: ParsedCatch): Coordinates | undefined {
  return parsed.position ?? parsed.exported?.lakeCenter;
}

/** Creates a lookup of the lake that a row names. Among equal names, the nearest wins. */
function createNamedLakeFinder(lakes: LakeInput[]): (parsed: ParsedCatch) => LakeInput | undefined {
  const lakesByKey = groupItems(lakes, (lake) => createLakeKey(lake.name));
  const listLakesByName = memoize((name: string) => lakesByKey.get(createLakeKey(name)) ?? []);
  return (parsed) => {
    const sameNameLakes = listLakesByName(parsed.lakeName);
    const position = getKnownPosition(parsed);
    const isAmbiguous = sameNameLakes.length > 1 && position !== undefined;
    return (
      (isAmbiguous ? findCatchLake(position, sameNameLakes, undefined) : undefined) ??
      sameNameLakes[0]
    );
  };
}

/** Groups the rows whose lake is not among `lakes` by that lake, largest group first. */
function groupByUnknownLake(catches: ParsedCatch[], lakes: LakeInput[]): ParsedCatch[][] {
  const findNamedLake = createNamedLakeFinder(lakes);
  const getLakeKey = memoize(createLakeKey);
  const unmatched = catches.filter((parsed) => !findNamedLake(parsed));
  const groups = groupItems(unmatched, ({ lakeName }) => getLakeKey(lakeName));
  return [...groups.values()].sort((first, second) => second.length - first.length);
}

/** A catch's own position is on the water, where a mean of several may not be. */
function findLakeCenter(group: ParsedCatch[]): Coordinates | undefined {
  const positions = group
    .flatMap(({ exported, position }) => exported?.lakeCenter ?? position ?? [])
    .sort((first, second) => first.lat - second.lat);
  return positions[Math.floor(positions.length / 2)];
}

interface UnsavedLake {
  name: string;
  center: Coordinates;
}

/** Lists the lakes that the file names and locates but the account lacks, most fished first. */
export function listUnsavedLakes(catches: ParsedCatch[], lakes: LakeInput[]): UnsavedLake[] {
  return groupByUnknownLake(catches, lakes).flatMap((group) => {
    const name = group[0]?.lakeName ?? '';
    const center = findLakeCenter(group);
    return center && name !== '' && name.length <= MAX_NAME_LENGTH ? [{ name, center }] : [];
  });
}

export function createImportedLake({ name, center }: UnsavedLake, id: string): LakeInput {
  return {
    id,
    name,
    centerLat: center.lat,
    centerLng: center.lng,
    region: getRegion(center),
    timeZone: getTimeZone(center),
  };
}

export function listLakeQuestions(catches: ParsedCatch[], lakes: LakeInput[]): LakeQuestion[] {
  const unlocated = catches.filter((parsed) => !getKnownPosition(parsed));
  const counts = new Map<string, number>();
  groupByUnknownLake(unlocated, lakes).forEach((group, index) => {
    const lakeName = index < MAX_LAKE_QUESTION_COUNT ? (group[0]?.lakeName ?? '') : '';
    counts.set(lakeName, (counts.get(lakeName) ?? 0) + group.length);
  });
  return [...counts].map(([lakeName, catchCount]) => ({ lakeName, catchCount }));
}

/** Creates a lookup of each row's lake: by name, else by position, else by the angler's answer. */
export function createLakeFinder(
  lakes: LakeInput[],
  answers: LakeAnswers,
): (parsed: ParsedCatch) => LakeInput | undefined {
  const findNamedLake = createNamedLakeFinder(lakes);
  const lakeIdsByKey = new Map([...answers].map(([name, id]) => [createLakeKey(name), id]));
  const findAnsweredLake = memoize((lakeName: string) => {
    const lakeId = lakeIdsByKey.get(createLakeKey(lakeName)) ?? lakeIdsByKey.get('');
    return lakes.find(({ id }) => id === lakeId);
  });
  return (parsed) => {
    const position = getKnownPosition(parsed);
    if (!position) {
      return findNamedLake(parsed) ?? findAnsweredLake(parsed.lakeName);
    }
    const wasExportedWithoutLake = parsed.exported !== undefined && parsed.lakeName === '';
    return wasExportedWithoutLake
      ? undefined
      : (findNamedLake(parsed) ?? findCatchLake(position, lakes, undefined));
  };
}
