import { parseUnit, type TermUnit } from '../measurementTerms';
import { cleanCell, foldCell } from './cells';

/** Header names per field, lowercase letters only. With several present, the earliest one wins. */
const HEADER_NAMES = {
  date: [
    'date',
    'datetime',
    'dateandtime',
    'datecaught',
    'catchdate',
    'dateofcatch',
    'caughtat',
    'caughton',
    'timestamp',
    'tripdate',
    'when',
    'day',
  ],
  time: ['time', 'timecaught', 'catchtime', 'localtime', 'timeofday'],
  timeZone: ['timezone', 'tz', 'utcoffset'],
  lake: [
    'lake',
    'lakename',
    'bodyofwater',
    'waterbody',
    'lakeriver',
    'reservoir',
    'fishingspot',
    'location',
  ],
  species: ['species', 'fishspecies', 'fishtype', 'typeoffish', 'fish'],
  weight: ['weight', 'wt', 'fishweight'],
  length: ['length', 'len', 'fishlength'],
  lure: ['lure', 'bait', 'lurebait', 'baitlure', 'lureused', 'baitused', 'luretype', 'lurename'],
  color: ['color', 'colour', 'lurecolor', 'lurecolour', 'baitcolor', 'baitcolour'],
  technique: ['technique', 'method', 'methods', 'fishingmethod', 'fishingmethods', 'presentation'],
  waterTemp: ['watertemp', 'watertemperature', 'surfacetemp'],
  depth: ['depth', 'waterdepth'],
  structure: ['structure', 'cover', 'structurecover', 'coverstructure'],
  latitude: ['latitude', 'lat', 'gpslatitude', 'gpslat'],
  longitude: ['longitude', 'lon', 'lng', 'long', 'gpslongitude', 'gpslon', 'gpslong'],
  coordinates: ['coordinates', 'coords', 'gps', 'gpscoordinates', 'latlong', 'latlon', 'latlng'],
  quantity: ['quantity', 'qty', 'numberoffish'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks', 'description'],
  // The remaining fields are read only from Laydown's own export.
  season: ['season'],
  positionSource: ['positionsource'],
  positionAccuracy: ['positionaccuracy'],
  lakeLatitude: ['lakelatitude'],
  lakeLongitude: ['lakelongitude'],
  utcTime: ['utctime'],
  exportedId: ['laydownid'],
};

export type Field = keyof typeof HEADER_NAMES;

export interface Column {
  index: number;
  name: string;
  unit?: TermUnit;
  /** The header's bracketed text, such as `utc` or `dd/mm/yyyy`. */
  qualifier?: string;
}

/** `ounces` is the second column of a weight that is split into pounds and ounces. */
export type Columns = Partial<Record<Field | 'ounces', Column>>;

/** The name implied by a header that is only a unit, such as `Lbs`. */
const NAMES_BY_UNIT: Partial<Record<TermUnit, string>> = {
  lb: 'weight',
  oz: 'weight',
  kg: 'weight',
  g: 'weight',
  in: 'length',
  cm: 'length',
};

const MAX_HEADER_LENGTH = 60;
const BRACKETED_PATTERN = /[([](.*?)[)\]]/;

/** Reads `Weight (lb)`, `weight_lb`, `weightLb`, `Length in inches` and `Lbs`. */
function parseHeader(cell: string, index: number): Column {
  const text = foldCell(
    cleanCell(cell.slice(0, MAX_HEADER_LENGTH)).replace(/([a-z])([A-Z])/g, '$1 $2'),
  );
  const qualifier = BRACKETED_PATTERN.exec(text)?.[1]?.replace(/\.$/, '');
  // `#` stays in the name, so that `Fish #` is not the species.
  const words: string[] = text.replace(BRACKETED_PATTERN, ' ').match(/[a-z]+(?: ?#)?/g) ?? [];
  const trailingUnit = parseUnit(words.at(-1) ?? '');
  if (!trailingUnit) {
    return { index, name: words.join(''), unit: parseUnit(qualifier ?? ''), qualifier };
  }
  const name = words.slice(0, -1).join('').replace(/in$/, '');
  return { index, name: name || (NAMES_BY_UNIT[trailingUnit] ?? ''), unit: trailingUnit };
}

export function matchColumns(headerCells: string[]): Columns {
  const headers = headerCells.map(parseHeader);
  const columns: Columns = {};
  for (const [field, names] of Object.entries(HEADER_NAMES)) {
    const [column] = names.flatMap((name) => headers.filter((header) => header.name === name));
    if (column) {
      columns[field as Field] = column;
    }
  }
  const pounds = headers.find(({ name, unit }) => name === 'weight' && unit === 'lb');
  const ounces = headers.find(({ name, unit }) => name === 'weight' && unit === 'oz');
  return pounds && ounces ? { ...columns, weight: pounds, ounces } : columns;
}
