import type { Catalog } from '@/types/api';
import type { CatchDraft, CatchPosition } from '@/types/catchDraft';
import type { Coordinates } from '@/types/geo';
import type { CatchInput, LakeRecord } from '@/types/records';

import { findCatchLake, getLakeCenter, getTimeZone } from '../geo';
import { getRegion } from '../region';
import { getSeasonPeriod } from '../season';
import { getDeviceTimeZone, getLocalDate, type Instant, toTimeMs } from '../time';
import { convertFormValues } from './catchForm';

/** The fields of a catch that follow from its time, position and lake. */
type CatchContext = Pick<CatchInput, 'lakeId' | 'timeZone' | 'season'>;

interface ContextSources {
  lakes: LakeRecord[];
  catalog: Catalog;
}

export function getCatchPosition(record: CatchInput): CatchPosition | undefined {
  const { lat, lng, positionSource, positionAccuracyM } = record;
  return lat === undefined || lng === undefined
    ? undefined
    : { lat, lng, positionSource, positionAccuracyM };
}

/** Without a position, the result is provisional and is derived again once there is one. */
export function deriveCatchContext(
  { lakes, catalog }: ContextSources,
  caughtAt: Instant,
  position: Coordinates | undefined,
  lakeId: string | undefined,
): CatchContext {
  const lake = lakes.find(({ id }) => id === lakeId);
  const timeZone = position ? getTimeZone(position) : (lake?.timeZone ?? getDeviceTimeZone());
  const region = lake?.region ?? (position ? getRegion(position) : 'north_intl');
  const { season } = getSeasonPeriod(catalog.seasons, region, getLocalDate(caughtAt, timeZone));
  return { lakeId, timeZone, season };
}

function getDraftLakeId(lakes: LakeRecord[], draft: CatchDraft): string | undefined {
  if (draft.values.lakeId !== null) {
    return draft.values.lakeId || undefined;
  }
  const preferredLakeId = draft.original?.lakeId ?? lakes.find((lake) => lake.isActive)?.id;
  return draft.location.status === 'located'
    ? findCatchLake(draft.location.position, lakes, preferredLakeId)?.id
    : preferredLakeId;
}

/**
 * With location denied, the picker shows a pin at the lake's center from the start, and saving
 * accepts it. After a timeout the angler may not have seen that pin, so it does not count.
 */
function getDraftPosition(lakes: LakeRecord[], draft: CatchDraft): CatchPosition | undefined {
  if (draft.location.status === 'located') {
    return draft.location.position;
  }
  const lake = lakes.find(({ id }) => id === getDraftLakeId(lakes, draft));
  return draft.location.status === 'denied' && lake
    ? { ...getLakeCenter(lake), positionSource: 'manual' }
    : undefined;
}

/** An edit keeps the stored context unless it changes the time, position or lake. */
export function getDraftContext(sources: ContextSources, draft: CatchDraft): CatchContext {
  const { original, values } = draft;
  const position = getDraftPosition(sources.lakes, draft);
  const lakeId = getDraftLakeId(sources.lakes, draft);
  if (
    original &&
    toTimeMs(original.caughtAt) === values.caughtAtMs &&
    original.lat === position?.lat &&
    original.lng === position?.lng &&
    original.lakeId === lakeId
  ) {
    return { lakeId, timeZone: original.timeZone, season: original.season };
  }
  return deriveCatchContext(sources, values.caughtAtMs, position, lakeId);
}

/** `draft.values` must be valid. */
export function convertDraftToCatch(sources: ContextSources, draft: CatchDraft): CatchInput {
  const { catchId, location, original, units, values } = draft;
  return {
    id: catchId,
    ...convertFormValues(values, units, original),
    ...getDraftContext(sources, draft),
    ...getDraftPosition(sources.lakes, draft),
    positionRequestedAtMs: location.status === 'located' ? undefined : location.requestedAtMs,
  };
}
