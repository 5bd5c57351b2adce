import {
  type LengthUnit,
  parseDepthFt,
  type ParsedMeasurement,
  parseLengthIn,
  parseWaterTempC,
  parseWeightLb,
  type TemperatureUnit,
  type WeightUnit,
} from '../measurementParsing';
import type { TermUnit } from '../measurementTerms';
import { expandExponent } from './cells';
import type { Columns } from './columns';
import { getCell, type TableRow } from './table';

export type MeasuredField = 'weight' | 'length' | 'depth' | 'waterTemp';

interface Measurement {
  label: string;
  /** A `unit` of another quantity yields a syntax error. */
  parse: (text: string, unit: TermUnit | undefined) => ParsedMeasurement;
  /** The answers offered when neither the header nor the cell names a unit. */
  units: TermUnit[];
}

export const MEASUREMENTS: Record<MeasuredField, Measurement> = {
  weight: {
    label: 'Weight',
    parse: (text, unit) => parseWeightLb(text, unit as WeightUnit),
    units: ['lb', 'oz', 'kg', 'g'],
  },
  length: {
    label: 'Length',
    parse: (text, unit) => parseLengthIn(text, unit as LengthUnit),
    units: ['in', 'cm', 'mm'],
  },
  depth: {
    label: 'Depth',
    parse: (text, unit) => parseDepthFt(text, unit as LengthUnit),
    units: ['ft', 'm'],
  },
  waterTemp: {
    label: 'Water temperature',
    parse: (text, unit) => parseWaterTempC(text, unit as TemperatureUnit),
    units: ['°F', '°C'],
  },
};

export const MEASURED_FIELDS = Object.keys(MEASUREMENTS) as MeasuredField[];

/** Returns the field's cell, joined with the ounces column for a weight that has one. */
export function getMeasurementText(row: TableRow, columns: Columns, field: MeasuredField): string {
  const text = expandExponent(getCell(row, columns[field]));
  const ouncesText = field === 'weight' ? getCell(row, columns.ounces) : '';
  return ouncesText === '' ? text : `${text || '0'} lb ${ouncesText} oz`;
}
