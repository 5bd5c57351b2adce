import Papa from 'papaparse';

import { SEASON_LABELS, STRUCTURE_LABELS } from '@/constants/labels';
import type { Lure, Units } from '@/types/api';
import type { Coordinates } from '@/types/geo';
import type { LakeInput, StoredCatch } from '@/types/records';

import { getLakeCenter } from '../geo';
import { memoize } from '../memoize';
import { getSpeciesLabel, isBass } from '../species';
import { formatInZone, getLocalDate } from '../time';
import {
  convertDepth,
  convertLength,
  convertTemperature,
  convertWeight,
  formatPressureValue,
  formatWindSpeed,
  UNIT_SYMBOLS,
} from '../units';
import { describeSky, getCompassPoint, PRESSURE_TREND_LABELS } from '../weather';
import { FORMULA_PATTERN } from './cells';
import { CSV_POSITION_SOURCE_LABELS } from './labels';
import { type MeasuredField, MEASUREMENTS } from './measurements';

/** Enough for any typed measurement. */
const SHORT_FRACTION_DIGITS = 4;
/** Two more than a stored measurement has, so that a converted one imports unchanged. */
const EXACT_FRACTION_DIGITS = 8;
/** Without it, Excel reads a CSV file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

export interface ExportContext {
  lakes: LakeInput[];
  lures: Pick<Lure, 'id' | 'name'>[];
  units: Units;
}

type Cell = string | number | undefined;
type ExportColumn = [header: string, getCell: (record: StoredCatch) => Cell];

const MEASUREMENT_SOURCES = {
  weight: { property: 'weightLb', quantity: 'weight', convert: convertWeight },
  length: { property: 'lengthIn', quantity: 'length', convert: convertLength },
  depth: { property: 'depthFt', quantity: 'depth', convert: convertDepth },
  waterTemp: { property: 'waterTempC', quantity: 'temperature', convert: convertTemperature },
} as const;

/** Writes a typed 2.5 kg as 2.5, and more digits only where the import would otherwise differ. */
function createMeasurementColumn(field: MeasuredField, units: Units): ExportColumn {
  const { label, parse } = MEASUREMENTS[field];
  const { property, quantity, convert } = MEASUREMENT_SOURCES[field];
  const unit = UNIT_SYMBOLS[units][quantity];
  const convertStored = memoize((storedValue: number) => {
    const value = convert(storedValue, units);
    const reimported = parse(value.toFixed(SHORT_FRACTION_DIGITS), unit);
    const isExact = reimported.isValid && reimported.value === storedValue;
    return Number(value.toFixed(isExact ? SHORT_FRACTION_DIGITS : EXACT_FRACTION_DIGITS));
  });
  return [
    `${label} (${unit})`,
    (record) => (record[property] === undefined ? undefined : convertStored(record[property])),
  ];
}

function createWeatherColumns(units: Units): ExportColumn[] {
  const symbols = UNIT_SYMBOLS[units];
  return [
    ['Sky', ({ weather }) => weather && describeSky(weather)],
    [
      `Air Temp (${symbols.temperature})`,
      ({ weather }) => weather && Math.round(convertTemperature(weather.airTempC, units)),
    ],
    [
      `Wind (${symbols.windSpeed})`,
      ({ weather }) => weather && parseFloat(formatWindSpeed(weather.windSpeedMs, units)),
    ],
    ['Wind From', ({ weather }) => weather && getCompassPoint(weather.windDirDeg)],
    [
      `Pressure (${symbols.pressure})`,
      ({ weather }) => weather && formatPressureValue(weather.pressureHpa, units),
    ],
    ['Pressure Trend', ({ weather }) => weather && PRESSURE_TREND_LABELS[weather.pressureTrend]],
  ];
}

function createColumns({ lakes, lures, units }: ExportContext): ExportColumn[] {
  const lakesById = new Map(lakes.map((lake) => [lake.id, lake]));
  const lureNamesById = new Map(lures.map(({ id, name }) => [id, name]));
  // A catch without coordinates stores its lake's center, which is not exported as its pin.
  const getPin = (record: StoredCatch): Partial<Coordinates> =>
    record.positionSource === 'lake_center' ? {} : record;
  const getCenter = (record: StoredCatch): Partial<Coordinates> | undefined => {
    const lake = lakesById.get(record.lakeId ?? '');
    return record.positionSource === 'lake_center' ? record : lake && getLakeCenter(lake);
  };
  return [
    ['Date', ({ caughtAt, timeZone }) => getLocalDate(caughtAt, timeZone)],
    ['Time', ({ caughtAt, timeZone }) => formatInZone(caughtAt, timeZone, 'HH:mm:ss')],
    ['Lake', ({ lakeId = '' }) => lakesById.get(lakeId)?.name],
    ['Species', ({ species }) => (isBass(species) ? getSpeciesLabel(species) : species)],
    createMeasurementColumn('weight', units),
    createMeasurementColumn('length', units),
    ['Lure', ({ lureId }) => lureNamesById.get(lureId) ?? lureId],
    ['Color', ({ color }) => color],
    ['Technique', ({ technique }) => technique],
    createMeasurementColumn('waterTemp', units),
    createMeasurementColumn('depth', units),
    ['Structure', ({ structureTag }) => structureTag && STRUCTURE_LABELS[structureTag]],
    ['Notes', ({ notes }) => notes],
    ['Season', ({ season }) => SEASON_LABELS[season]],
    ['Latitude', (record) => getPin(record).lat],
    ['Longitude', (record) => getPin(record).lng],
    ...createWeatherColumns(units),
    [
      'Position Source',
      ({ positionSource }) => positionSource && CSV_POSITION_SOURCE_LABELS[positionSource],
    ],
    ['Position Accuracy (m)', ({ positionAccuracyM }) => positionAccuracyM],
    ['Lake Latitude', (record) => getCenter(record)?.lat],
    ['Lake Longitude', (record) => getCenter(record)?.lng],
    ['Time Zone', ({ timeZone }) => timeZone],
    ['UTC Time', ({ caughtAt }) => caughtAt],
    ['Laydown ID', ({ id }) => id],
  ];
}

/** Writes one row per catch, in the angler's units, in the form that parseCatchRows restores. */
export function formatCatchCsv(catches: StoredCatch[], context: ExportContext): string {
  const columns = createColumns(context);
  const rows = catches.map((record) => columns.map(([, getCell]) => getCell(record)));
  const headers = columns.map(([header]) => header);
  const csvText = Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csvText}\r\n`;
}
