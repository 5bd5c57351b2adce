import { z } from 'zod';

import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_WEIGHT_LB,
} from '@/constants/limits';
import type { Units } from '@/types/api';
import type { CatchFormValues } from '@/types/catchDraft';
import type { CatchInput } from '@/types/records';

import {
  parseDepthFt,
  type ParsedMeasurement,
  parseLengthIn,
  parseWaterTempC,
  parseWeightLb,
} from '../measurementParsing';
import { normalizeSpecies } from '../species';
import { MINUTE_MS, toIsoString, toTimeMs } from '../time';
import {
  convertDepth,
  convertLength,
  convertTemperature,
  convertWeight,
  formatNumber,
  OUNCES_PER_POUND,
  splitPounds,
  UNIT_SYMBOLS,
} from '../units';

/** The fields of a catch that the form edits directly. */
type CatchDetails = Pick<
  CatchInput,
  | 'species'
  | 'weightLb'
  | 'lengthIn'
  | 'lureId'
  | 'color'
  | 'technique'
  | 'caughtAt'
  | 'waterTempC'
  | 'depthFt'
  | 'structureTag'
  | 'notes'
>;

const MEASUREMENT_FIELDS = ['weight', 'length', 'waterTemp', 'depth'] as const;
type MeasurementField = (typeof MEASUREMENT_FIELDS)[number];

const MAX_FUTURE_OFFSET_MS = 5 * MINUTE_MS;
/** Rounded down, because the limit rounded to the nearest gram would fail validation. */
const MAX_FIELD_WEIGHT_KG = Math.floor(convertWeight(MAX_WEIGHT_LB, 'metric') * 1000) / 1000;

function formatField(
  storedValue: number | undefined,
  convertValue: (value: number, units: Units) => number,
  units: Units,
  maxFractionDigits: number,
): string {
  return storedValue === undefined
    ? ''
    : formatNumber(convertValue(storedValue, units), maxFractionDigits);
}

/** A weight from a decimal scale stays decimal, since rounding it to ounces would change it. */
function formatWeightFields(
  weightLb: number | undefined,
  units: Units,
): Pick<CatchFormValues, 'weight' | 'ounces'> {
  if (weightLb && units === 'metric') {
    const weightKg = Math.min(convertWeight(weightLb, units), MAX_FIELD_WEIGHT_KG);
    return { weight: formatNumber(weightKg, 3), ounces: '' };
  }
  if (!weightLb || !Number.isInteger(weightLb * OUNCES_PER_POUND)) {
    return { weight: formatField(weightLb, convertWeight, units, 3), ounces: '' };
  }
  const { pounds, ounces } = splitPounds(weightLb);
  return { weight: String(pounds), ounces: ounces === 0 ? '' : String(ounces) };
}

export function createFormValues(details: CatchDetails, units: Units): CatchFormValues {
  return {
    species: details.species,
    ...formatWeightFields(details.weightLb, units),
    length: formatField(details.lengthIn, convertLength, units, units === 'metric' ? 1 : 2),
    lureId: details.lureId,
    color: details.color,
    technique: details.technique,
    caughtAtMs: toTimeMs(details.caughtAt),
    lakeId: null,
    waterTemp: formatField(details.waterTempC, convertTemperature, units, 1),
    depth: formatField(details.depthFt, convertDepth, units, 1),
    structureTag: details.structureTag ?? '',
    notes: details.notes ?? '',
  };
}

function parseWeightFields({ weight, ounces }: CatchFormValues, units: Units): ParsedMeasurement {
  const major = parseWeightLb(weight, UNIT_SYMBOLS[units].weight);
  const minor = parseWeightLb(ounces, 'oz');
  if (!major.isValid || (minor.isValid && !minor.value)) {
    return major;
  }
  if (!minor.isValid || !major.value) {
    return minor;
  }
  if (!Number.isInteger(major.value)) {
    return { isValid: false, reason: 'syntax', message: 'Use decimal pounds or ounces, not both.' };
  }
  if (minor.value !== undefined && minor.value >= 1) {
    return { isValid: false, reason: 'range', message: 'Enter fewer than 16 ounces.' };
  }
  return parseWeightLb(`${major.value} lb ${ounces}`);
}

function parseMeasurements(
  values: CatchFormValues,
  units: Units,
): Record<MeasurementField, ParsedMeasurement> {
  const symbols = UNIT_SYMBOLS[units];
  return {
    weight: parseWeightFields(values, units),
    length: parseLengthIn(values.length, symbols.length),
    waterTemp: parseWaterTempC(values.waterTemp, symbols.temperature),
    depth: parseDepthFt(values.depth, symbols.depth),
  };
}

/** `latestTimeMs` is the current time, or the edited catch's own time if that is later. */
export function createCatchFormSchema(
  units: Units,
  latestTimeMs: number,
): z.ZodType<CatchFormValues, CatchFormValues> {
  return z
    .object({
      species: z.string().max(MAX_NAME_LENGTH).regex(/\S/, 'Enter the species.'),
      weight: z.string(),
      ounces: z.string(),
      length: z.string(),
      lureId: z.string(),
      color: z.string().max(MAX_LABEL_LENGTH),
      technique: z.string().max(MAX_LABEL_LENGTH),
      caughtAtMs: z
        .number()
        .max(latestTimeMs + MAX_FUTURE_OFFSET_MS, 'Pick a time that isn’t in the future.'),
      lakeId: z.string().nullable(),
      waterTemp: z.string(),
      depth: z.string(),
      structureTag: z.custom<CatchFormValues['structureTag']>(),
      notes: z.string().max(MAX_NOTES_LENGTH, `Keep notes to ${MAX_NOTES_LENGTH} characters.`),
    })
    .superRefine((values, context) => {
      const measurements = parseMeasurements(values, units);
      for (const field of MEASUREMENT_FIELDS) {
        const measurement = measurements[field];
        if (!measurement.isValid) {
          context.addIssue({ code: 'custom', path: [field], message: measurement.message });
        }
      }
    });
}

/**
 * Converts validated form values. A measurement whose text is unchanged keeps the exact value of
 * `original`, so that rounding for display never alters a stored number.
 */
export function convertFormValues(
  values: CatchFormValues,
  units: Units,
  original?: CatchDetails,
): CatchDetails {
  const measurements = parseMeasurements(values, units);
  const initialMeasurements =
    original && parseMeasurements(createFormValues(original, units), units);

  function getValue(field: MeasurementField, originalValue?: number): number | undefined {
    const measurement = measurements[field];
    if (!measurement.isValid) {
      throw new Error(`${field} must be validated before conversion, got ${measurement.reason}`);
    }
    const initial = initialMeasurements?.[field];
    return initial?.isValid && initial.value === measurement.value
      ? originalValue
      : measurement.value;
  }

  return {
    species: normalizeSpecies(values.species),
    // Zero means not measured, and must not lower an average.
    weightLb: getValue('weight', original?.weightLb) || undefined,
    lengthIn: getValue('length', original?.lengthIn) || undefined,
    lureId: values.lureId,
    color: values.color,
    technique: values.technique,
    caughtAt: toIsoString(values.caughtAtMs),
    waterTempC: getValue('waterTemp', original?.waterTempC),
    depthFt: getValue('depth', original?.depthFt),
    structureTag: values.structureTag || undefined,
    notes: values.notes.trim() || undefined,
  };
}
