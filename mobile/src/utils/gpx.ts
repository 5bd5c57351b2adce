import type { StoredCatch } from '@/types/records';

import { removeControlCharacters } from './catchCsv/cells';
import type { ExportContext } from './catchCsv/formatCatchCsv';
import { hasPin, type Pinned } from './catchPin';
import { getSpeciesLabel } from './species';
import { formatInZone, toIsoString, toTimeMs } from './time';
import { formatDepth, formatLength, formatWeight } from './units';

const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const COORDINATE_FRACTION_DIGITS = 7;

function escapeXml(text: string): string {
  return removeControlCharacters(text).replace(/[&<>]/g, (match) => XML_ENTITIES[match] ?? match);
}

function joinNonEmptyParts(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function formatWaypoint(
  record: Pinned<StoredCatch>,
  waypointNumber: number,
  { lures, units }: ExportContext,
): string {
  const { lat, lng, caughtAt, timeZone, weightLb, lengthIn, depthFt } = record;
  const weight = weightLb ? formatWeight(weightLb, units) : undefined;
  // Chartplotters shorten names to as few as 10 characters and merge equal ones.
  const name = joinNonEmptyParts(
    [`LD${waypointNumber}`, weight?.replaceAll(' ', ''), getSpeciesLabel(record.species)],
    ' ',
  );
  const description = joinNonEmptyParts(
    [
      formatInZone(caughtAt, timeZone, 'MMM D YYYY h:mm A'),
      lengthIn ? formatLength(lengthIn, units) : undefined,
      lures.find(({ id }) => id === record.lureId)?.name,
      record.color,
      depthFt ? `${formatDepth(depthFt, units)} deep` : undefined,
    ],
    ', ',
  );
  return [
    `  <wpt lat="${lat.toFixed(COORDINATE_FRACTION_DIGITS)}" lon="${lng.toFixed(COORDINATE_FRACTION_DIGITS)}">`,
    `    <time>${toIsoString(toTimeMs(caughtAt)).replace(/\.\d+/, '')}</time>`,
    `    <name>${escapeXml(name)}</name>`,
    `    <desc>${escapeXml(description)}</desc>`,
    '    <sym>Fishing Area</sym>',
    '  </wpt>',
  ].join('\n');
}

/** Writes a GPX 1.1 waypoint for each catch that has a pin. */
export function formatGpx(catches: StoredCatch[], context: ExportContext): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Laydown" xmlns="http://www.topografix.com/GPX/1/1">',
    ...catches.filter(hasPin).map((record, index) => formatWaypoint(record, index + 1, context)),
    '</gpx>',
    '',
  ].join('\n');
}
