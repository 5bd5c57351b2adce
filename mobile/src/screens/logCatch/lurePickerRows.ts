import type { Lure } from '@/types/api';
import { searchLures } from '@/utils/lureSearch';

const MAX_RECENT_LURE_COUNT = 3;
// On Hermes, each localeCompare call constructs a native collator.
const NAME_COLLATOR = new Intl.Collator('en-US');

export type LurePickerRow = { type: 'heading'; title: string } | { type: 'lure'; lure: Lure };

function createLureRow(lure: Lure): LurePickerRow {
  return { type: 'lure', lure };
}

function createSection(title: string, lures: Lure[]): LurePickerRow[] {
  return lures.length === 0 ? [] : [{ type: 'heading', title }, ...lures.map(createLureRow)];
}

/** Lists the matches of `query`, or else each lure once, in the first section that it fits. */
export function listLurePickerRows(
  lures: Lure[],
  query: string,
  recentLureIds: string[],
  confidenceLureIds: string[],
  plannedLureIds: string[],
): LurePickerRow[] {
  if (query.trim() !== '') {
    return searchLures(lures, query).map(createLureRow);
  }
  const recentLures = recentLureIds
    .flatMap((lureId) => lures.filter(({ id }) => id === lureId))
    .slice(0, MAX_RECENT_LURE_COUNT);
  const otherLures = lures
    .filter((lure) => !recentLures.includes(lure))
    .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
  const confidenceLures = otherLures.filter(({ id }) => confidenceLureIds.includes(id));
  const unmarkedLures = otherLures.filter((lure) => !confidenceLures.includes(lure));
  const plannedLures = [...new Set(plannedLureIds)].flatMap((lureId) =>
    unmarkedLures.filter(({ id }) => id === lureId),
  );
  const remainingLures = unmarkedLures.filter((lure) => !plannedLures.includes(lure));
  return [
    ...createSection('Recent', recentLures),
    ...createSection('Confidence baits', confidenceLures),
    ...createSection('In your plan', plannedLures),
    ...createSection(
      remainingLures.length < lures.length ? 'More lures' : 'All lures',
      remainingLures,
    ),
  ];
}
