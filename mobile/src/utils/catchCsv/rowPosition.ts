import type { Coordinates } from '@/types/geo';

import { quoteCell, RowError } from './cells';
import type { Column, Columns } from './columns';
import { parseCoordinate, parseCoordinatePair } from './coordinates';
import { getCell, type TableRow } from './table';

const AXIS_HINTS = {
  lat: { label: 'Latitude', example: '34.4201' },
  lng: { label: 'Longitude', example: '-86.2003' },
};

function readCoordinate(cell: string, axis: keyof Coordinates): number {
  const { label, example } = AXIS_HINTS[axis];
  if (cell === '') {
    throw new RowError(`${label} is missing. Give both coordinates or neither.`);
  }
  const degrees = parseCoordinate(cell, axis);
  if (degrees === undefined) {
    throw new RowError(`${label} ${quoteCell(cell)}: Enter degrees like ${example}.`);
  }
  return degrees;
}

export function readCoordinateColumns(
  row: TableRow,
  latColumn: Column | undefined,
  lngColumn: Column | undefined,
): Coordinates | undefined {
  const latCell = getCell(row, latColumn);
  const lngCell = getCell(row, lngColumn);
  if (latCell === '' && lngCell === '') {
    return undefined;
  }
  return { lat: readCoordinate(latCell, 'lat'), lng: readCoordinate(lngCell, 'lng') };
}

function readCoordinatePair(cell: string): Coordinates | undefined {
  const position = parseCoordinatePair(cell);
  if (cell !== '' && !position) {
    throw new RowError(`Coordinates ${quoteCell(cell)}: Enter degrees like 34.4201, -86.2003.`);
  }
  return position;
}

/** A column named Location holds a lake's name in some files and coordinates in others. */
export function readLocationPair(row: TableRow, { lake }: Columns): Coordinates | undefined {
  return lake?.name === 'location' ? parseCoordinatePair(getCell(row, lake)) : undefined;
}

/** Returns undefined for a row without coordinates, and for 0, 0, which logs write for no fix. */
export function readPosition(row: TableRow, columns: Columns): Coordinates | undefined {
  const position =
    readCoordinateColumns(row, columns.latitude, columns.longitude) ??
    readCoordinatePair(getCell(row, columns.coordinates)) ??
    readLocationPair(row, columns);
  return position?.lat === 0 && position.lng === 0 ? undefined : position;
}
