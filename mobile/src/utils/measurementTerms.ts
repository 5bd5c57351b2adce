const UNIT_PATTERNS = {
  lb: /^(lbs?|pounds?|#)$/,
  oz: /^(ozs?|ounces?)$/,
  kg: /^(kgs?|kilos?|kilograms?)$/,
  g: /^(gr?|grams?)$/,
  in: /^(ins?|inch(es)?|"|'')$/,
  ft: /^(ft|foot|feet|')$/,
  mm: /^(mm|millimet(er|re)s?)$/,
  cm: /^(cms?|centimet(er|re)s?)$/,
  m: /^(m|met(er|re)s?)$/,
  '°F': /^(f|fahrenheit)$/,
  '°C': /^(c|celsius)$/,
} as const;

export type TermUnit = keyof typeof UNIT_PATTERNS;

/** One number of a measurement with its unit: `4 lb 8 oz` has two terms. */
export interface Term {
  value: number;
  unit: TermUnit | undefined;
}

const TERM_UNITS = Object.keys(UNIT_PATTERNS) as TermUnit[];

/** The only unit that may follow another, and how many of it make one of the first. */
const MINOR_UNITS: Partial<Record<TermUnit, { unit: TermUnit; countPerMajor: number }>> = {
  lb: { unit: 'oz', countPerMajor: 16 },
  kg: { unit: 'g', countPerMajor: 1000 },
  ft: { unit: 'in', countPerMajor: 12 },
  m: { unit: 'cm', countPerMajor: 100 },
};

const MAX_TEXT_LENGTH = 60;
const NUMBER = String.raw`(?:\d+[ -])?\d+/\d+|\d+(?:[.,]\d*)?|[.,]\d+`;
const UNIT = String.raw`[a-z]+|''|["'#]`;
const TERMS_PATTERN = new RegExp(
  `^(-)?(${NUMBER})(?: ?(${UNIT})\\.?(?:[ ,-]*(${NUMBER})(?: ?(${UNIT})\\.?)?)?)?$`,
);
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
/** Tournament notation for pounds and ounces: `4-08`. */
const POUNDS_OUNCES_PATTERN = /^(\d+) ?- ?(\d{1,2})$/;
const THOUSANDS_PATTERN = /^[1-9]\d?[.,]\d{3}$/;

function normalizeText(text: string): string {
  return (
    text
      // NFKC expands a vulgar fraction in place, which would turn 4½ into 41/2.
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .replace(/[º˚]/g, '°')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/°|degrees?|deg/g, ' ')
      .replace(/⁄/g, '/')
      .replace(/[‘’′]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/[−–]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Returns the unit that `text` names, such as `lbs`, `Inches` or `°F`. */
export function parseUnit(text: string): TermUnit | undefined {
  const name = normalizeText(text);
  return TERM_UNITS.find((unit) => UNIT_PATTERNS[unit].test(name));
}

/** Returns NaN for an improper fraction, which is more often a date or a missing space. */
function parseNumber(text: string, unit: TermUnit | undefined): number {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    const ratio = Number(numerator) / Number(denominator);
    return ratio < 1 ? Number(whole) + ratio : NaN;
  }
  // No fish is weighed to the milligram, so 1,200 g and 1.200 g have a thousands separator.
  const hasThousandsSeparator = unit === 'g' && THOUSANDS_PATTERN.test(text);
  return Number(text.replace(/[.,]/, hasThousandsSeparator ? '' : '.'));
}

function parseTerm(
  numberText: string,
  unitText: string | undefined,
  defaultUnit: TermUnit | undefined,
): Term | undefined {
  const unit = unitText === undefined ? defaultUnit : parseUnit(unitText);
  const value = parseNumber(numberText, unit);
  const hasUnknownUnit = unitText !== undefined && unit === undefined;
  return hasUnknownUnit || Number.isNaN(value) ? undefined : { value, unit };
}

/** Splits a measurement into one or two terms. Returns undefined when `text` is malformed. */
export function parseTerms(text: string, defaultUnit: TermUnit | undefined): Term[] | undefined {
  let normalizedText = normalizeText(text);
  if (defaultUnit === 'lb' || defaultUnit === undefined) {
    normalizedText = normalizedText.replace(POUNDS_OUNCES_PATTERN, '$1 lb $2 oz');
  }
  const match = normalizedText.length <= MAX_TEXT_LENGTH && TERMS_PATTERN.exec(normalizedText);
  if (!match) {
    return undefined;
  }
  const [, sign, majorNumber = '', majorUnit, minorNumber, minorUnit] = match;
  const major = parseTerm(majorNumber, majorUnit, defaultUnit);
  if (!major || minorNumber === undefined) {
    return major && [{ ...major, value: sign ? -major.value : major.value }];
  }
  const expected = major.unit && MINOR_UNITS[major.unit];
  const minor = parseTerm(minorNumber, minorUnit, expected?.unit);
  if (sign || !expected || minor?.unit !== expected.unit || minor.value >= expected.countPerMajor) {
    return undefined;
  }
  return [major, minor];
}
