import type { Units } from '@/types/api';

// Values are stored in lb, in, ft, °C, m/s and hPa, and converted only for input and display.
export const OUNCES_PER_POUND = 16;
export const KILOGRAMS_PER_POUND = 0.45359237;
export const CENTIMETERS_PER_INCH = 2.54;
export const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const SECONDS_PER_HOUR = 3600;
const HECTOPASCALS_PER_INCH_OF_MERCURY = 33.863886;

export const UNIT_SYMBOLS = {
  imperial: {
    weight: 'lb',
    length: 'in',
    depth: 'ft',
    temperature: '°F',
    windSpeed: 'mph',
    pressure: 'inHg',
  },
  metric: {
    weight: 'kg',
    length: 'cm',
    depth: 'm',
    temperature: '°C',
    windSpeed: 'km/h',
    pressure: 'hPa',
  },
} as const satisfies Record<Units, Record<string, string>>;

interface WeightPart {
  value: string;
  unit: 'lb' | 'oz' | 'kg';
}

/** Rounds to at most `maxFractionDigits` and omits trailing zeros. */
export function formatNumber(value: number, maxFractionDigits: number): string {
  return String(Number(value.toFixed(maxFractionDigits)));
}

export function convertWeight(weightLb: number, units: Units): number {
  return units === 'metric' ? weightLb * KILOGRAMS_PER_POUND : weightLb;
}

export function convertLength(lengthIn: number, units: Units): number {
  return units === 'metric' ? lengthIn * CENTIMETERS_PER_INCH : lengthIn;
}

export function convertDepth(depthFt: number, units: Units): number {
  return units === 'metric' ? depthFt * METERS_PER_FOOT : depthFt;
}

export function convertTemperature(tempC: number, units: Units): number {
  return units === 'metric' ? tempC : (tempC * 9) / 5 + 32;
}

export function convertFahrenheitToCelsius(tempF: number): number {
  return ((tempF - 32) * 5) / 9;
}

/** Rounds to whole ounces before splitting, so that `ounces` is never 16. */
export function splitPounds(weightLb: number): { pounds: number; ounces: number } {
  const totalOunces = Math.round(weightLb * OUNCES_PER_POUND);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: totalOunces % OUNCES_PER_POUND,
  };
}

export function getWeightParts(weightLb: number, units: Units): WeightPart[] {
  if (units === 'metric') {
    return [{ value: formatNumber(convertWeight(weightLb, units), 2), unit: 'kg' }];
  }
  const { pounds, ounces } = splitPounds(weightLb);
  const poundPart: WeightPart = { value: String(pounds), unit: 'lb' };
  const ouncePart: WeightPart = { value: String(ounces), unit: 'oz' };
  if (ounces === 0) {
    return [poundPart];
  }
  return pounds === 0 ? [ouncePart] : [poundPart, ouncePart];
}

/** Examples: `5 lb 12 oz`, `14 oz`, `2.5 kg`. */
export function formatWeight(weightLb: number, units: Units): string {
  return getWeightParts(weightLb, units)
    .map(({ value, unit }) => `${value} ${unit}`)
    .join(' ');
}

/** The scale's format, for totals and culls. Examples: `15.30 lb`, `6.94 kg`. */
export function formatDecimalWeight(weightLb: number, units: Units): string {
  return `${convertWeight(weightLb, units).toFixed(2)} ${UNIT_SYMBOLS[units].weight}`;
}

/** Examples: `21.25 in`, `54 cm`. */
export function formatLength(lengthIn: number, units: Units): string {
  const value = formatNumber(convertLength(lengthIn, units), units === 'metric' ? 1 : 2);
  return `${value} ${UNIT_SYMBOLS[units].length}`;
}

/** Examples: `12 ft`, `3.7 m`. */
export function formatDepth(depthFt: number, units: Units): string {
  return `${formatNumber(convertDepth(depthFt, units), 1)} ${UNIT_SYMBOLS[units].depth}`;
}

/** Examples: `4–6 ft`, `1.2–1.8 m`. */
export function formatDepthRange(minDepthFt: number, maxDepthFt: number, units: Units): string {
  return `${formatNumber(convertDepth(minDepthFt, units), 1)}–${formatDepth(maxDepthFt, units)}`;
}

/** Example: `58°`. */
export function formatTemperature(tempC: number, units: Units): string {
  return `${formatNumber(convertTemperature(tempC, units), 0)}°`;
}

/** Examples: `11 mph`, `18 km/h`. */
export function formatWindSpeed(windSpeedMs: number, units: Units): string {
  const speed = (windSpeedMs * SECONDS_PER_HOUR) / (units === 'metric' ? 1000 : METERS_PER_MILE);
  return `${Math.round(speed)} ${UNIT_SYMBOLS[units].windSpeed}`;
}

/** The value without its unit. Examples: `29.92`, `1013`. */
export function formatPressureValue(pressureHpa: number, units: Units): string {
  return units === 'metric'
    ? pressureHpa.toFixed(0)
    : (pressureHpa / HECTOPASCALS_PER_INCH_OF_MERCURY).toFixed(2);
}

/** Examples: `12 ft`, `3.2 mi`, `40 m`, `5.1 km`. */
export function formatDistance(distanceM: number, units: Units): string {
  if (units === 'metric') {
    const meters = Math.round(distanceM);
    return meters < 1000 ? `${meters} m` : `${formatNumber(distanceM / 1000, 1)} km`;
  }
  const feet = Math.round(distanceM / METERS_PER_FOOT);
  return feet < 1000 ? `${feet} ft` : `${formatNumber(distanceM / METERS_PER_MILE, 1)} mi`;
}

/** Decimal units, rounded up so that a file over a limit never reads as equal to it. */
export function formatBytes(byteCount: number): string {
  if (byteCount < 1e6) {
    return `${Math.ceil(byteCount / 1e3)} KB`;
  }
  if (byteCount < 1e9) {
    return `${Math.ceil(byteCount / 1e5) / 10} MB`;
  }
  return `${Math.ceil(byteCount / 1e8) / 10} GB`;
}
