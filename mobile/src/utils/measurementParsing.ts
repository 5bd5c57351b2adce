import {
  MAX_DEPTH_FT,
  MAX_LENGTH_IN,
  MAX_WATER_TEMP_C,
  MAX_WEIGHT_LB,
  MIN_WATER_TEMP_C,
} from '@/constants/limits';
import type { Units } from '@/types/api';

import { parseTerms, type Term, type TermUnit } from './measurementTerms';
import {
  CENTIMETERS_PER_INCH,
  convertDepth,
  convertFahrenheitToCelsius,
  convertLength,
  convertTemperature,
  convertWeight,
  KILOGRAMS_PER_POUND,
  METERS_PER_FOOT,
  OUNCES_PER_POUND,
  UNIT_SYMBOLS,
} from './units';

export type WeightUnit = 'lb' | 'oz' | 'kg' | 'g';
export type LengthUnit = 'in' | 'ft' | 'mm' | 'cm' | 'm';
export type TemperatureUnit = '°F' | '°C';

export type ParsedMeasurement =
  /** `value` is in the stored unit, and undefined for blank text. */
  | { isValid: true; value: number | undefined }
  /** `message` is for the angler. */
  | { isValid: false; reason: 'syntax' | 'range' | 'missing_unit'; message: string };

interface Quantity {
  name: string;
  /** Converts each accepted unit to the stored unit. */
  converters: Partial<Record<TermUnit, (value: number) => number>>;
  min: number;
  max: number;
  examples: Record<Units, string>;
  formatRange: (units: Units) => string;
}

const METRIC_UNITS: (TermUnit | undefined)[] = ['kg', 'g', 'mm', 'cm', 'm', '°C'];
const INCHES_PER_FOOT = 12;
/** Removes floating-point noise, such as 88.9 cm converting to 35.00000000000001 in. */
const STORED_FRACTION_DIGITS = 6;

/** Rounds down, so that the limit in a message is itself accepted. */
function formatUpperLimit(limit: number, unit: string): string {
  return `up to ${Math.floor(limit * 10) / 10} ${unit}`;
}

const WEIGHT: Quantity = {
  name: 'weight',
  converters: {
    lb: (value) => value,
    oz: (value) => value / OUNCES_PER_POUND,
    kg: (value) => value / KILOGRAMS_PER_POUND,
    g: (value) => value / 1000 / KILOGRAMS_PER_POUND,
  },
  min: 0,
  max: MAX_WEIGHT_LB,
  examples: { imperial: '4.5 or 4 lb 8 oz', metric: '2.5 kg' },
  formatRange: (units) =>
    formatUpperLimit(convertWeight(MAX_WEIGHT_LB, units), UNIT_SYMBOLS[units].weight),
};

const LENGTH: Quantity = {
  name: 'length',
  converters: {
    in: (value) => value,
    ft: (value) => value * INCHES_PER_FOOT,
    mm: (value) => value / 10 / CENTIMETERS_PER_INCH,
    cm: (value) => value / CENTIMETERS_PER_INCH,
    m: (value) => (value * 100) / CENTIMETERS_PER_INCH,
  },
  min: 0,
  max: MAX_LENGTH_IN,
  examples: { imperial: '18.5 in', metric: '47 cm' },
  formatRange: (units) =>
    formatUpperLimit(convertLength(MAX_LENGTH_IN, units), UNIT_SYMBOLS[units].length),
};

const DEPTH: Quantity = {
  name: 'depth',
  converters: {
    in: (value) => value / INCHES_PER_FOOT,
    ft: (value) => value,
    mm: (value) => value / 1000 / METERS_PER_FOOT,
    cm: (value) => value / 100 / METERS_PER_FOOT,
    m: (value) => value / METERS_PER_FOOT,
  },
  min: 0,
  max: MAX_DEPTH_FT,
  examples: { imperial: '12 ft', metric: '3.5 m' },
  formatRange: (units) =>
    formatUpperLimit(convertDepth(MAX_DEPTH_FT, units), UNIT_SYMBOLS[units].depth),
};

const WATER_TEMPERATURE: Quantity = {
  name: 'water temp',
  converters: { '°C': (value) => value, '°F': convertFahrenheitToCelsius },
  min: MIN_WATER_TEMP_C,
  max: MAX_WATER_TEMP_C,
  examples: { imperial: '62 °F', metric: '17 °C' },
  formatRange: (units) => {
    const min = Math.ceil(convertTemperature(MIN_WATER_TEMP_C, units));
    const max = Math.floor(convertTemperature(MAX_WATER_TEMP_C, units));
    return `from ${min} to ${max}${UNIT_SYMBOLS[units].temperature}`;
  },
};

/** Returns NaN when a term's unit does not measure `quantity`. */
function sumTerms(quantity: Quantity, terms: Term[]): number {
  const total = terms.reduce((sum, { value, unit }) => {
    const convertValue = unit && quantity.converters[unit];
    return sum + (convertValue ? convertValue(value) : NaN);
  }, 0);
  return Number(total.toFixed(STORED_FRACTION_DIGITS));
}

function parseMeasurement(
  quantity: Quantity,
  text: string,
  defaultUnit: TermUnit | undefined,
): ParsedMeasurement {
  if (text.trim() === '') {
    return { isValid: true, value: undefined };
  }
  const { name, examples, min, max, formatRange } = quantity;
  const terms = parseTerms(text, defaultUnit);
  const unit = terms?.[0]?.unit ?? defaultUnit;
  if (terms && !unit) {
    return { isValid: false, reason: 'missing_unit', message: `Add a unit to the ${name}.` };
  }
  const units = METRIC_UNITS.includes(unit) ? 'metric' : 'imperial';
  const value = terms ? sumTerms(quantity, terms) : NaN;
  if (Number.isNaN(value)) {
    return {
      isValid: false,
      reason: 'syntax',
      message: `Enter a ${name} like ${examples[units]}.`,
    };
  }
  if (value < min || value > max) {
    return { isValid: false, reason: 'range', message: `Enter a ${name} ${formatRange(units)}.` };
  }
  return { isValid: true, value };
}

/** Reads `4.5`, `2,5`, `4 1/2`, `4 lb 8 oz`, `4-08` or `950 g`. A unit in `text` takes precedence. */
export function parseWeightLb(text: string, defaultUnit?: WeightUnit): ParsedMeasurement {
  return parseMeasurement(WEIGHT, text, defaultUnit);
}

/** Reads `18.5`, `18 ½ in`, `18"`, `1' 6"` or `47 cm`. */
export function parseLengthIn(text: string, defaultUnit?: LengthUnit): ParsedMeasurement {
  return parseMeasurement(LENGTH, text, defaultUnit);
}

export function parseDepthFt(text: string, defaultUnit?: LengthUnit): ParsedMeasurement {
  return parseMeasurement(DEPTH, text, defaultUnit);
}

export function parseWaterTempC(text: string, defaultUnit?: TemperatureUnit): ParsedMeasurement {
  return parseMeasurement(WATER_TEMPERATURE, text, defaultUnit);
}
